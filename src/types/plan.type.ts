import type { Food, Nutrients } from './food.type';
import type { MealSlot, Recipe } from './recipe.type';

/** One serving of a recipe, or an amount of a plain food. */
export type MealEntry = { slot: MealSlot } & (
  { recipeId: number } | { foodId: number; grams: number }
);

export interface PlanDayEntry {
  /** 1-based. */
  day: number;
  meals: MealEntry[];
}

/** A `MealEntry` joined with its recipe or food. `food` is null if `foodId` is not in the catalogue. */
export type Meal = { slot: MealSlot; nutrients: Nutrients } & (
  { recipe: Recipe } | { foodId: number; food: Food | null; grams: number }
);

export interface PlanDay {
  day: number;
  meals: Meal[];
  total: Nutrients;
}

/** The primary key of a meal in the plan. */
export interface MealKey {
  day: number;
  slot: MealSlot;
}

export interface MealProgress extends MealKey {
  eaten: boolean;
  /** ISO 8601 timestamp. */
  updatedAt: string;
}
