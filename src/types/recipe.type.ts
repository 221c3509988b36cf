import type { Diet, Food, Nutrients } from './food.type';
import type { MealSlot, PlanDayEntry } from './plan.type';

export interface IngredientEntry {
  foodId: number;
  /** For the whole recipe, in the state that the food's name gives: raw, dry, cooked or drained. */
  grams: number;
  /** The same amount without scales: "1 tsp", "2 cloves". */
  measure?: string;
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
  /** From start to table, without any night in the fridge. */
  minutes: number;
  overnight?: boolean;
  /** Each food stands once. */
  ingredients: IngredientEntry[];
  steps: string[];
}

/** The bundled recipes, and what goes with them. */
export interface Cookbook {
  recipes: RecipeEntry[];
  plan: PlanDayEntry[];
  /** Plain names, by fdcId, of ingredients that are not everyday foods. */
  ingredientNames: Record<number, string>;
}

export interface Ingredient extends IngredientEntry {
  /** Null if the catalogue no longer has it. */
  food: Food | null;
}

/** A recipe as the screens get it. */
export interface Recipe extends RecipeEntry {
  ingredients: Ingredient[];
  perServing: Nutrients;
  /** An ingredient has left the catalogue, so the figures are lower bounds. */
  incomplete: boolean;
}
