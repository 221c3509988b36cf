import { cookbook } from '../../src/data/cookbook';
import { pantry } from '../../src/data/cookbook/pantry';
import { loadCookbook } from '../support/cookbook';

const MIN_PROTEIN_GRAMS = { breakfast: 20, lunch: 25, dinner: 25, snack: 12 };
const MAX_ENERGY_KCAL = { breakfast: 600, lunch: 750, dinner: 750, snack: 300 };
const MAX_SERVING_GRAMS = {
  breakfast: 500,
  lunch: 700,
  dinner: 700,
  snack: 250,
};

let recipes;
beforeAll(async () => {
  ({ recipes } = await loadCookbook());
});

const countRecipes = diets =>
  recipes.filter(recipe => diets.includes(recipe.diet)).length;

/** Derives the strictest diet from the USDA names of `ingredients`. */
function deriveDiet(ingredients) {
  const hasFood = pattern =>
    ingredients.some(({ food }) => pattern.test(food.name));
  if (hasFood(/^(Beef|Chicken|Lamb|Pork|Turkey),/)) return 'meat';
  if (hasFood(/^(Fish|Crustaceans|Mollusks),|^Sauce, (fish|oyster)/))
    return 'fish';
  if (hasFood(/^(Butter|Cheese|Cream|Egg|Milk|Yogurt),|^Honey|mayonnaise/))
    return 'vegetarian';
  return 'vegan';
}

test('there are 24 recipes with distinct titles', () => {
  expect(recipes).toHaveLength(24);
  expect(new Set(recipes.map(recipe => recipe.title)).size).toBe(24);
});

test('the recipes cover all four meals', () => {
  expect(new Set(recipes.map(recipe => recipe.meal))).toEqual(
    new Set(['breakfast', 'lunch', 'dinner', 'snack']),
  );
});

test('at least 10 recipes are vegetarian', () => {
  expect(countRecipes(['vegetarian', 'vegan'])).toBeGreaterThanOrEqual(10);
});

test('at least 5 recipes are vegan', () => {
  expect(countRecipes(['vegan'])).toBeGreaterThanOrEqual(5);
});

test('the pantry lists exactly the foods that the recipes use', () => {
  const usedFoodIds = recipes.flatMap(recipe =>
    recipe.ingredients.map(ingredient => ingredient.foodId),
  );
  expect(new Set(Object.values(pantry))).toEqual(new Set(usedFoodIds));
});

describe.each(cookbook.recipes)('$title', ({ id, meal, diet, servings }) => {
  let ingredients;
  let perServing;
  beforeAll(() => {
    ({ ingredients, perServing } = recipes.find(recipe => recipe.id === id));
  });

  test(`a serving has at least ${MIN_PROTEIN_GRAMS[meal]} g of protein`, () => {
    expect(perServing.proteinG).toBeGreaterThanOrEqual(MIN_PROTEIN_GRAMS[meal]);
  });

  test('a serving has a realistic size', () => {
    const totalGrams = ingredients.reduce((sum, { grams }) => sum + grams, 0);
    expect(totalGrams / servings).toBeLessThanOrEqual(MAX_SERVING_GRAMS[meal]);
    expect(perServing.energyKcal).toBeLessThanOrEqual(MAX_ENERGY_KCAL[meal]);
  });

  test('every ingredient is a catalogue food with a plain name and grams', () => {
    const invalid = ingredients.filter(
      ({ food, grams }) => !(food?.plainName && grams > 0),
    );
    expect(invalid).toEqual([]);
  });

  test('no food is listed twice', () => {
    const foodIds = ingredients.map(ingredient => ingredient.foodId);
    expect(foodIds).toEqual([...new Set(foodIds)]);
  });

  test('meat, fish, pulses and grains give the state in which they are weighed', () => {
    const needsState =
      /^(Beef|Chicken|Turkey|Fish|Crustaceans|Beans|Chickpeas|Lentils|Rice|Quinoa|Pasta|Noodles|Cereals)\b/;
    const labelsWithoutState = ingredients
      .filter(({ food }) => needsState.test(food.name))
      .map(({ food, note = '' }) => `${food.plainName} ${note}`)
      .filter(label => !/\b(raw|dry|cooked|drained)\b/.test(label));
    expect(labelsWithoutState).toEqual([]);
  });

  test(`the ingredients match the diet "${diet}"`, () => {
    expect(deriveDiet(ingredients)).toBe(diet);
  });
});
