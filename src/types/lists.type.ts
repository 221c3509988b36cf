import type { Food } from './food.type';

export interface Favourite {
  foodId: number;
  /** USDA's name when the food was starred. */
  name: string;
  /** Null if `foodId` is not in the current catalogue. */
  food: Food | null;
  addedAt: string;
}

/** A grocery row. Its stored `position` is its index in the list. */
export interface GroceryItem {
  id: string;
  /** Null for a custom item. */
  foodId: number | null;
  label: string;
  quantityText: string;
  checked: boolean;
  createdAt: string;
  /** True if `foodId` is set but is not in the current catalogue. */
  isFoodMissing: boolean;
}

/** A pure function from the current list to the next. */
export type GroceryEdit = (items: GroceryItem[]) => GroceryItem[];

/** The stored list before and after one edit. Unchanged items are the same objects in both. */
export interface GroceryChange {
  before: GroceryItem[];
  after: GroceryItem[];
}

export interface GroceryAddition {
  /** Appended unless the list has a duplicate of it. */
  item: GroceryItem;
  /** A recipe's amount, merged into the row's `quantityText`. */
  grams?: number;
}

/** The state of a quantity input. */
export interface QuantityDraft {
  text: string;
  error?: string;
}
