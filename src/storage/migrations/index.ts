import { createCalculations } from './createCalculations';
import { createLists } from './createLists';
import { createNutritionCache } from './createNutritionCache';
import { createPlanProgress } from './createPlanProgress';
import { createSettings } from './createSettings';

/** Every change to the user's tables. Append only: never edit, reorder or remove a released step. */
export const migrations: readonly string[] = [
  createSettings,
  createLists,
  createCalculations,
  createPlanProgress,
  createNutritionCache,
];
