import { buildRecipe, sortRecipes } from '../helpers/recipe.helper';
import type { Sql } from '../types/database.type';
import type { Recipe, RecipeEntry } from '../types/recipe.type';
import { foodsById } from './foods.storage';

/** Returns every recipe, by protein per serving in descending order. */
export async function listRecipes(sql: Sql): Promise<Recipe[]> {
  const rows = await sql.all<{ json: string }>(
    'SELECT json FROM catalogue_recipes',
  );
  const entries = rows.map((row): RecipeEntry => JSON.parse(row.json));
  const foodIds = entries.flatMap(entry =>
    entry.ingredients.map(ingredient => ingredient.foodId),
  );
  const foods = await foodsById(sql, foodIds);
  return sortRecipes(entries.map(entry => buildRecipe(entry, foods)));
}
