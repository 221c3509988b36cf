import type { UsdaFood } from '../../src/types/food.type';
import {
  CORE_NUTRIENTS,
  HEADINGS,
  SR28_NUTRIENTS_BY_COLUMN,
  type NutrientDefinition,
} from './nutrientDefinitions';

export type Measure = [amount: number, modifier: string, grams: number];

/**
 * `amountsCsv` follows the order of `SR28_NUTRIENTS_BY_COLUMN`, with an empty
 * cell for an unknown amount. One string parses faster than 41 numbers.
 */
export type Sr28Record = [amountsCsv: string, ...measures: Measure[]];

const KJ_PER_KCAL = 4.184;
const UNDETERMINED_UNIT = {
  id: 9999,
  name: 'undetermined',
  abbreviation: 'undetermined',
};

function buildNutrients(food: UsdaFood, amountsCsv: string) {
  const cells = amountsCsv.split(',');
  const rows: { nutrient: NutrientDefinition; amount?: number | null }[] = [
    ...HEADINGS.map(nutrient => ({ nutrient })),
    { nutrient: CORE_NUTRIENTS.energyKcal, amount: food.energyKcal },
    {
      nutrient: CORE_NUTRIENTS.energyKj,
      amount: Math.round(food.energyKcal * KJ_PER_KCAL),
    },
    { nutrient: CORE_NUTRIENTS.protein, amount: food.proteinPer100g },
    { nutrient: CORE_NUTRIENTS.fat, amount: food.fatG },
    { nutrient: CORE_NUTRIENTS.carbohydrate, amount: food.carbG },
    { nutrient: CORE_NUTRIENTS.fibre, amount: food.fibreG },
    ...Object.values(SR28_NUTRIENTS_BY_COLUMN).map((nutrient, index) => ({
      nutrient,
      amount: cells[index] ? Number(cells[index]) : null,
    })),
  ];
  return rows
    .filter(({ amount }) => amount !== null)
    .sort((a, b) => a.nutrient.rank - b.nutrient.rank)
    .map(row => ({ type: 'FoodNutrient', ...row }));
}

/** Builds a response body in the shape that FoodData Central sends for an SR Legacy food. */
export function buildStandInResponse(
  food: UsdaFood,
  [amountsCsv, ...measures]: Sr28Record = [''],
) {
  const foodPortions = measures.map(
    ([amount, modifier, gramWeight], index) => ({
      sequenceNumber: index + 1,
      amount,
      modifier,
      gramWeight,
      measureUnit: UNDETERMINED_UNIT,
    }),
  );
  return {
    fdcId: food.fdcId,
    description: food.name,
    dataType: 'SR Legacy',
    foodClass: 'FinalFood',
    foodNutrients: buildNutrients(food, amountsCsv),
    ...(foodPortions.length > 0 && { foodPortions }),
  };
}
