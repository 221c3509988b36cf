import sr28 from '../../dev/nutrition/sr28.generated.json';
import { buildStandInResponse } from '../../dev/nutrition/standInResponse';
import foods from '../../src/data/foods.generated.json';
import { parseUsdaRecord } from '../../src/helpers/nutrition/usdaRecord.helper';
import { fetchStandInResponse } from '../support/nutrition';

const ROASTED_CHICKEN_ID = 171477;
const ROSE_APPLE_ID = 168171;

const findNutrient = (response, name) =>
  response.foodNutrients.find(row => row.nutrient.name === name);

test('every amount and portion of every food passes validation', () => {
  const invalidFoods = foods.filter(food => {
    const response = buildStandInResponse(food, sr28[food.fdcId]);
    const record = parseUsdaRecord(response, food.fdcId);
    const amountCount = response.foodNutrients.filter(
      row => 'amount' in row,
    ).length;
    return (
      record.foodNutrients.length !== amountCount ||
      record.foodPortions.length !== (response.foodPortions?.length ?? 0)
    );
  });
  expect(invalidFoods).toEqual([]);
});

test('adds SR28 nutrients to the core values', async () => {
  const response = await fetchStandInResponse(ROASTED_CHICKEN_ID);
  expect(findNutrient(response, 'Protein').amount).toBe(31.02);
  expect(findNutrient(response, 'Cholesterol').amount).toBe(85);
});

test('sends heading rows without an amount', async () => {
  const response = await fetchStandInResponse(ROASTED_CHICKEN_ID);
  expect(findNutrient(response, 'Minerals')).not.toHaveProperty('amount');
});

test('omits an unreported nutrient', async () => {
  const response = await fetchStandInResponse(ROSE_APPLE_ID);
  expect(findNutrient(response, 'Fiber, total dietary')).toBeUndefined();
});

test('omits foodPortions for a food without measures', async () => {
  expect(await fetchStandInResponse(ROSE_APPLE_ID)).not.toHaveProperty(
    'foodPortions',
  );
});
