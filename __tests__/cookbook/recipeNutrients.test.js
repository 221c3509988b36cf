import { content } from '../../src/data/content';
import { pantry } from '../../src/data/cookbook/pantry';
import { loadCookbook } from '../support/cookbook';
import { catalogueWith } from '../support/sqlite';

async function loadLemonChicken(catalogue) {
  const { recipes } = await loadCookbook(catalogue);
  return recipes.find(recipe => recipe.title === 'Lemon chicken with quinoa');
}

// Grams × protein per 100 g, from USDA's tables:
//   chicken 300 × 22.5     quinoa 120 × 14.12    broccoli 240 × 2.82
//   lemon juice 48 × 0.35  garlic 9 × 6.36       parsley 10 × 2.97
//   honey 14 × 0.3         oregano 1 × 9         paprika 1.2 × 14.14
//   pepper 0.6 × 10.39     olive oil 27 × 0      salt 4.5 × 0
// The products sum to 9,261.342, which is 92.61342 g for 2 servings.
test('nutrients per serving match independently calculated values', async () => {
  const { perServing } = await loadLemonChicken();
  expect(perServing).toEqual({
    proteinG: expect.closeTo(46.30671, 5),
    energyKcal: expect.closeTo(599.775, 5),
    fatG: expect.closeTo(21.74412, 5),
    carbG: expect.closeTo(56.55259, 5),
    fibreG: expect.closeTo(8.1633, 5),
    fibreIncomplete: false,
  });
});

test('recipes are sorted by protein per serving, highest first', async () => {
  const { recipes } = await loadCookbook();
  const proteinValues = recipes.map(recipe => recipe.perServing.proteinG);
  expect(proteinValues).toEqual(proteinValues.toSorted((a, b) => b - a));
});

test('fibre is a lower bound when an ingredient does not report it', async () => {
  const { recipes } = await loadCookbook();
  const tempehRecipe = recipes.find(
    recipe => recipe.title === 'Peanut tempeh stir-fry',
  );
  expect(tempehRecipe.perServing.fibreIncomplete).toBe(true);
});

test('protein per serving follows a revised catalogue value', async () => {
  const foods = content.foods.map(food =>
    food.fdcId === pantry.chicken ? { ...food, proteinPer100g: 24.5 } : food,
  );
  const { perServing } = await loadLemonChicken(catalogueWith({ foods }));
  expect(perServing.proteinG).toBeCloseTo(49.30671, 5);
});

test('a recipe is marked incomplete when the catalogue lacks an ingredient', async () => {
  const foods = content.foods.filter(food => food.fdcId !== pantry.chicken);
  expect(await loadLemonChicken(catalogueWith({ foods }))).toMatchObject({
    incomplete: true,
    perServing: { proteinG: expect.closeTo(12.55671, 5) },
  });
});
