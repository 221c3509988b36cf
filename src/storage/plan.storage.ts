import { buildPlanDay } from '../helpers/plan.helper';
import type { Sql } from '../types/database.type';
import type { PlanDay, PlanDayEntry } from '../types/plan.type';
import type { Recipe } from '../types/recipe.type';
import { foodsById } from './foods.storage';

/** Returns the days in order. `recipes` must include every recipe that the plan links to. */
export async function listPlanDays(
  sql: Sql,
  recipes: Recipe[],
): Promise<PlanDay[]> {
  const rows = await sql.all<{ json: string }>(
    'SELECT json FROM catalogue_plan_days ORDER BY day',
  );
  const entries = rows.map((row): PlanDayEntry => JSON.parse(row.json));
  const foodIds = entries
    .flatMap(entry => entry.meals)
    .filter(meal => 'foodId' in meal)
    .map(meal => meal.foodId);
  const foods = await foodsById(sql, foodIds);
  return entries.map(entry => buildPlanDay(entry, recipes, foods));
}
