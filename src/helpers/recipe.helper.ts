import type { Food } from '../types/food.type';
import type { Ingredient, Recipe, RecipeEntry } from '../types/recipe.type';
import { nutrientsIn, sumNutrients } from './nutrients.helper';

/** Returns the food and grams of each ingredient whose food is in the catalogue. */
export const listFoodAmounts = (ingredients: Ingredient[]) =>
  ingredients.flatMap(({ food, grams }) => (food ? [{ food, grams }] : []));

/** Joins `entry` with `foods`, keyed by fdcId, and computes the nutrients per serving. */
export function buildRecipe(
  entry: RecipeEntry,
  foods: Map<number, Food>,
): Recipe {
  const ingredients = entry.ingredients.map(ingredient => ({
    ...ingredient,
    food: foods.get(ingredient.foodId) ?? null,
  }));
  const perServing = sumNutrients(
    listFoodAmounts(ingredients).map(({ food, grams }) =>
      nutrientsIn(food, grams / entry.servings),
    ),
  );
  const incomplete = ingredients.some(({ food }) => food === null);
  return { ...entry, ingredients, perServing, incomplete };
}

/** Sorts by protein per serving in descending order, then by title. */
export const sortRecipes = (recipes: Recipe[]) =>
  [...recipes].sort(
    (a, b) =>
      b.perServing.proteinG - a.perServing.proteinG ||
      a.title.localeCompare(b.title),
  );

/** "30 min", "10 min + overnight" */
export const formatRecipeTime = ({ minutes, overnight }: RecipeEntry) =>
  overnight ? `${minutes} min + overnight` : `${minutes} min`;

/** Returns null for a recipe with meat or fish. */
export function getDietLabel({ diet }: RecipeEntry): string | null {
  if (diet === 'vegan') return 'Vegan';
  return diet === 'vegetarian' ? 'Vegetarian' : null;
}
