import type { Cookbook } from '../../types/catalogue.type';
import type { Sql } from '../../types/database.type';
import { fillTable } from './fillTable';

/** Stores each recipe and plan day as one JSON document, because they are only ever read whole. */
export async function installCookbook(tx: Sql, { recipes, plan }: Cookbook) {
  await tx.exec(`
    CREATE TABLE catalogue_recipes (id INTEGER PRIMARY KEY, json TEXT NOT NULL);
    CREATE TABLE catalogue_plan_days (day INTEGER PRIMARY KEY, json TEXT NOT NULL);
  `);
  await fillTable(
    tx,
    'catalogue_recipes',
    recipes.map(recipe => [recipe.id, JSON.stringify(recipe)]),
  );
  await fillTable(
    tx,
    'catalogue_plan_days',
    plan.map(planDay => [planDay.day, JSON.stringify(planDay)]),
  );
}
