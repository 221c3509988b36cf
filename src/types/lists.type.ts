import type { Food } from './food.type';

export interface Favourite {
  foodId: number;
  /** USDA's name when the food was starred. */
  name: string;
  /** Null once the food has left the catalogue. */
  food: Food | null;
  addedAt: string;
}

/** A grocery row. Its position is its place in the list. */
export interface GroceryItem {
  id: string;
  /** Null for a row that the user typed. */
  foodId: number | null;
  label: string;
  quantityText: string;
  checked: boolean;
  createdAt: string;
  foodGone: boolean;
}

export type GroceryEdit = (list: GroceryItem[]) => GroceryItem[];

/** The stored list on either side of an edit. */
export interface GroceryChange {
  before: GroceryItem[];
  after: GroceryItem[];
}

export interface GroceryAddition {
  /** The row to append, unless the list has one for the same thing. */
  item: GroceryItem;
  /** How much a recipe needs. */
  grams?: number;
}
