import type { Diet, Food, Nutrients } from './food.type';

export type MealSlot = 'breakfast' | 'lunch' | 'dinner' | 'snack';

export interface IngredientEntry {
  foodId: number;
  /** For the whole recipe, in the state that the food's name gives: raw, dry, cooked or drained. */
  grams: number;
  /** The household equivalent of `grams`: "1 tsp", "2 cloves". */
  measure?: string;
  /** A variety or state that the food's plain name omits: "spaghetti", "drained". */
  note?: string;
}

export interface RecipeEntry {
  /** Never reused. */
  id: number;
  title: string;
  summary: string;
  imageAsset: string;
  meal: MealSlot;
  diet: Diet;
  servings: number;
  /** Preparation plus cooking time, excluding overnight chilling. */
  minutes: number;
  overnight?: boolean;
  /** Unique by `foodId`. */
  ingredients: IngredientEntry[];
  steps: string[];
}

export interface Ingredient extends IngredientEntry {
  /** Null if `foodId` is not in the catalogue. */
  food: Food | null;
}

/** A `RecipeEntry` joined with its catalogue foods. */
export interface Recipe extends RecipeEntry {
  ingredients: Ingredient[];
  perServing: Nutrients;
  /** True if an ingredient's `food` is null, which makes `perServing` a lower bound. */
  incomplete: boolean;
}

export interface RecipeSearchResult {
  matches: Recipe[];
  /** Synonyms of the search text that produced matches. */
  otherNames: string[];
  /** A corrected search text that has matches. Null unless `matches` is empty. */
  suggestion: string | null;
}
