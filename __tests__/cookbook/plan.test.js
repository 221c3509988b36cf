import { content } from '../../src/data/content';
import { pantry } from '../../src/data/cookbook/pantry';
import { buildPlanDay, describeMeal } from '../../src/helpers/plan.helper';
import { loadCookbook } from '../support/cookbook';
import { catalogueWith } from '../support/sqlite';

const DAYS = [1, 2, 3, 4, 5, 6, 7];
const KCAL_PER_PROTEIN_GRAM = 4;
/** Liver and high-mercury fish. Canned light tuna is the only tuna allowed. */
const EXCLUDED_FOODS =
  /liver|shark|swordfish|marlin|tilefish|mackerel, king|roughy|tuna(?!, light)/i;

let plan;
let allMeals;
beforeAll(async () => {
  ({ plan } = await loadCookbook());
  allMeals = plan.flatMap(planDay => planDay.meals);
});

test('the plan has days 1 to 7', () => {
  expect(plan.map(planDay => planDay.day)).toEqual(DAYS);
});

describe.each(DAYS)('day %i', day => {
  let meals;
  let total;
  beforeAll(() => {
    ({ meals, total } = plan[day - 1]);
  });

  test('has the four slots in order', () => {
    expect(meals.map(meal => meal.slot)).toEqual([
      'breakfast',
      'lunch',
      'dinner',
      'snack',
    ]);
  });

  test('has at least 90 g of protein', () => {
    expect(total.proteinG).toBeGreaterThanOrEqual(90);
  });

  test('has 1,500 to 2,300 kcal', () => {
    expect(total.energyKcal).toBeGreaterThanOrEqual(1500);
    expect(total.energyKcal).toBeLessThanOrEqual(2300);
  });

  test('has at most 35% of its energy from protein', () => {
    const proteinKcal = total.proteinG * KCAL_PER_PROTEIN_GRAM;
    expect(proteinKcal / total.energyKcal).toBeLessThanOrEqual(0.35);
  });
});

test('the plan links to both recipes and plain foods', () => {
  expect(allMeals.some(meal => meal.recipe)).toBe(true);
  expect(allMeals.some(meal => meal.food)).toBe(true);
});

test('every plain food is in the catalogue and ready to eat', () => {
  const invalid = allMeals.filter(
    meal => !meal.recipe && !meal.food?.everyday?.readyToEat,
  );
  expect(invalid).toEqual([]);
});

test('every recipe is in the slot of its own meal', () => {
  expect(
    allMeals.filter(({ slot, recipe }) => recipe && recipe.meal !== slot),
  ).toEqual([]);
});

test('no dinner repeats', () => {
  const dinners = allMeals.filter(meal => meal.slot === 'dinner');
  expect(new Set(dinners.map(meal => meal.recipe.id)).size).toBe(7);
});

test('no meal has liver or high-mercury fish', () => {
  const foodNames = allMeals
    .flatMap(meal => meal.recipe?.ingredients ?? [meal])
    .map(({ food }) => food.name);
  expect(foodNames.filter(name => EXCLUDED_FOODS.test(name))).toEqual([]);
});

test('a plain food is scaled to its grams', () => {
  const peanutSnack = allMeals.find(meal => meal.foodId === pantry.peanuts);
  // 30 g at 24.35 g per 100 g.
  expect(peanutSnack.nutrients.proteinG).toBeCloseTo(7.305, 5);
});

test('a plain food that the catalogue lacks is labelled as unavailable', async () => {
  const foods = content.foods.filter(food => food.fdcId !== pantry.peanuts);
  const cookbook = await loadCookbook(catalogueWith({ foods }));
  const peanutSnack = cookbook.plan[0].meals.find(
    meal => meal.slot === 'snack',
  );
  expect(describeMeal(peanutSnack)).toEqual({
    title: 'Food no longer available',
    amount: '30 g',
  });
});

test('an unknown recipeId is an error that names it', () => {
  const entry = { day: 1, meals: [{ slot: 'lunch', recipeId: 99 }] };
  expect(() => buildPlanDay(entry, [], new Map())).toThrow('recipeId 99');
});
