import { listPlanDays } from '../../src/storage/plan.storage';
import { listRecipes } from '../../src/storage/recipes.storage';
import { connect, launchDatabase } from './sqlite';

/** Installs `catalogue` (by default the bundled one) and reads its recipes and plan as the screens do. */
export async function loadCookbook(catalogue) {
  const db = await launchDatabase(connect(), catalogue);
  const recipes = await listRecipes(db);
  return { recipes, plan: await listPlanDays(db, recipes) };
}
