/** A synthetic food in the shape of a FoodData Central response. */
export const FIXTURE_ID = 900001;

export const createNutrient = (number, rank, name, unitName, amount) => ({
  type: 'FoodNutrient',
  nutrient: { number, rank, name, unitName },
  amount,
});

export const createProtein = amount =>
  createNutrient('203', 600, 'Protein', 'g', amount);

export const createPortion = (
  sequenceNumber,
  amount,
  modifier,
  gramWeight,
) => ({
  sequenceNumber,
  amount,
  modifier,
  gramWeight,
  measureUnit: { name: 'undetermined' },
});

export const createResponse = overrides => ({
  fdcId: FIXTURE_ID,
  description: 'Test food',
  foodNutrients: [createProtein(20)],
  ...overrides,
});
