import type { EverydayFood, Serving } from '../../types/food.type';
import type { FoodServing } from '../../types/reference.type';
import { roundTo } from '../format.helper';
import { scaleTo } from '../nutrients.helper';

/** The serving size target when no single serving covers `toGoG`: about a third of a reference. */
const MEAL_PROTEIN_G = 20;

/** Other realistic sizes, keyed by the label of the usual serving. Any other label has one size. */
const ALTERNATIVE_SIZES: Record<
  string,
  { label: string; factor: number }[] | undefined
> = {
  '1 large': [{ label: '2 large', factor: 2 }],
  '½ cup': [{ label: '1 cup', factor: 2 }],
  '1 cup': [{ label: '½ cup', factor: 1 / 2 }],
  '2 tbsp': [{ label: '1 tbsp', factor: 1 / 2 }],
  '3 oz': [
    { label: '2 oz', factor: 2 / 3 },
    { label: '4 oz', factor: 4 / 3 },
  ],
};

export const createFoodServing = (
  food: EverydayFood,
  serving: Serving,
): FoodServing => ({
  ...serving,
  food,
  proteinG: scaleTo(food.proteinPer100g, serving.grams),
});

/** The realistic servings of `food`, in ascending order of weight. */
export function listServingSizes(food: EverydayFood): FoodServing[] {
  const usualServing = food.everyday.serving;
  const alternatives = (ALTERNATIVE_SIZES[usualServing.label] ?? []).map(
    ({ label, factor }) => ({
      label,
      grams: roundTo(usualServing.grams * factor, 0),
    }),
  );
  return [usualServing, ...alternatives]
    .sort((a, b) => a.grams - b.grams)
    .map(serving => createFoodServing(food, serving));
}

/** The smallest serving that covers `toGoG`, else the smallest that covers `MEAL_PROTEIN_G`, else the largest. */
export function selectServing(food: EverydayFood, toGoG: number): FoodServing {
  const servings = listServingSizes(food);
  return (
    servings.find(serving => serving.proteinG >= toGoG) ??
    servings.find(serving => serving.proteinG >= MEAL_PROTEIN_G) ??
    servings[servings.length - 1]
  );
}
