import { FOOD_GONE } from '../constants/wording';
import type { Food } from '../types/food.type';
import type {
  Meal,
  MealEntry,
  PlanDay,
  PlanDayEntry,
} from '../types/plan.type';
import type { Recipe } from '../types/recipe.type';
import { shortName } from './foodName.helper';
import { formatWeight } from './format.helper';
import { nutrientsIn, sumNutrients } from './nutrients.helper';

const ZERO_NUTRIENTS = sumNutrients([]);

function buildMeal(
  entry: MealEntry,
  recipes: Recipe[],
  foods: Map<number, Food>,
): Meal {
  if ('foodId' in entry) {
    const food = foods.get(entry.foodId) ?? null;
    const nutrients = food ? nutrientsIn(food, entry.grams) : ZERO_NUTRIENTS;
    return { ...entry, food, nutrients };
  }
  const recipe = recipes.find(({ id }) => id === entry.recipeId);
  if (!recipe)
    throw new Error(`The plan references unknown recipeId ${entry.recipeId}.`);
  return { slot: entry.slot, recipe, nutrients: recipe.perServing };
}

/** Joins `entry` with `recipes` and `foods`, keyed by fdcId, and totals the day's nutrients. */
export function buildPlanDay(
  entry: PlanDayEntry,
  recipes: Recipe[],
  foods: Map<number, Food>,
): PlanDay {
  const meals = entry.meals.map(meal => buildMeal(meal, recipes, foods));
  const total = sumNutrients(meals.map(meal => meal.nutrients));
  return { day: entry.day, meals, total };
}

export function describeMeal(meal: Meal): { title: string; amount: string } {
  if ('recipe' in meal)
    return { title: meal.recipe.title, amount: '1 serving' };
  return {
    title: meal.food ? shortName(meal.food) : FOOD_GONE,
    amount: formatWeight(meal.grams),
  };
}
