export type MealSlot = 'breakfast' | 'lunch' | 'dinner' | 'snack';

/** One serving of a recipe, or an amount of a plain food. */
export type MealEntry = { slot: MealSlot } & (
  { recipeId: number } | { foodId: number; grams: number }
);

export interface PlanDayEntry {
  /** From 1. */
  day: number;
  meals: MealEntry[];
}
