export type MealSlot = 'breakfast' | 'lunch' | 'dinner' | 'snack';

export interface RecipeEntry {
  /** Never reused. */
  id: number;
  title: string;
  imageAsset: string;
  servings: number;
  steps: string[];
  ingredients: { foodId: number; grams: number }[];
}

/** The bundled recipes, and what goes with them. */
export interface Cookbook {
  recipes: RecipeEntry[];
  /** Plain names, by fdcId, of ingredients that are not everyday foods. */
  ingredientNames: Record<number, string>;
}
