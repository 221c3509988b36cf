import { insertCalculation } from '../../src/storage/calculations.storage';

/** 31.02 g protein per 100 g; the usual serving is 85 g. */
export const CHICKEN = { foodId: 171477, name: 'Chicken breast, roasted' };
/** 12.58 g protein per 100 g; the usual serving is 50 g. */
export const EGG = { foodId: 173424, name: 'Egg, hard-boiled' };
export const MISSING_FOOD = { foodId: 1, name: 'Discontinued bar' };

export const createLines = (foods, amountText = '100') =>
  foods.map((food, index) => ({ id: `line-${index}`, ...food, amountText }));

export const createCalculation = overrides => ({
  id: 'calculation',
  name: 'Lunch',
  lines: [{ ...CHICKEN, grams: 200 }],
  createdAt: '2026-03-01T12:00:00.000Z',
  ...overrides,
});

/** Inserts "Meal 1" to "Meal `count`". The last is the newest. */
export async function insertCalculations(db, count) {
  for (let number = 1; number <= count; number++) {
    await insertCalculation(
      db,
      createCalculation({ id: `meal-${number}`, name: `Meal ${number}` }),
    );
  }
}
