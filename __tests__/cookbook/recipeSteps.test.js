import { singular } from 'pluralize';
import { cookbook } from '../../src/data/cookbook';
import { pantry } from '../../src/data/cookbook/pantry';

/** USDA Food Safety and Inspection Service: safe minimum internal temperatures, in °F. */
const SAFE_FAHRENHEIT = new Map([
  [pantry.chicken, 165],
  [pantry.turkey, 165],
  [pantry.egg, 160],
  [pantry.beef, 145],
  [pantry.cod, 145],
  [pantry.prawn, 145],
  [pantry.salmon, 145],
]);
const BOILING_FAHRENHEIT = 212;

/** Common ingredients that no recipe lists, so no step may mention them. */
const NON_PANTRY_TERMS = [
  'bay',
  'cream',
  'rosemary',
  'stock',
  'thyme',
  'wine',
  'zest',
];

/** Converts prose or a camelCase key to lower-case singular words: "blackBeans" to "black bean". */
const normaliseWords = text =>
  text
    .match(/[A-Z]?[a-z]+/g)
    .map(word => singular(word.toLowerCase()))
    .join(' ');

const termsByFoodId = new Map(
  Object.entries(pantry).map(([key, foodId]) => [foodId, normaliseWords(key)]),
);
// Longest first, so that "peanut butter" matches neither "peanut" nor "butter".
const allTerms = [...termsByFoodId.values(), ...NON_PANTRY_TERMS].sort(
  (a, b) => b.length - a.length,
);
const TERM_PATTERN = new RegExp(`\\b(${allTerms.join('|')})\\b`, 'g');
const TEMPERATURE_PATTERN = /(\d+) °C \((\d+) °F\)/g;

const listTemperatures = text =>
  Array.from(text.matchAll(TEMPERATURE_PATTERN), match => ({
    celsius: Number(match[1]),
    fahrenheit: Number(match[2]),
  }));

const recipes = cookbook.recipes.map(({ title, ingredients, steps }) => ({
  title,
  foodIds: ingredients.map(ingredient => ingredient.foodId),
  text: steps.join(' '),
}));

describe.each(recipes)('$title', ({ foodIds, text }) => {
  test('the steps mention exactly the listed ingredients', () => {
    const mentionedTerms = normaliseWords(text).match(TERM_PATTERN);
    const listedTerms = foodIds.map(foodId => termsByFoodId.get(foodId));
    expect(new Set(mentionedTerms)).toEqual(new Set(listedTerms));
  });

  test('the steps give times', () => {
    expect(text).toMatch(/\d (second|minute|hour)/);
  });

  test('every temperature is given in both °C and °F', () => {
    expect(text.replace(TEMPERATURE_PATTERN, '')).not.toContain('°');
  });
});

test('°C and °F agree, within the rounding of oven dials', () => {
  const mismatches = recipes
    .flatMap(recipe => listTemperatures(recipe.text))
    .filter(({ celsius, fahrenheit }) => {
      const tolerance = fahrenheit > BOILING_FAHRENHEIT ? 10 : 1;
      return Math.abs(celsius * 1.8 + 32 - fahrenheit) > tolerance;
    });
  expect(mismatches).toEqual([]);
});

const ovenRecipes = recipes.filter(({ text }) =>
  /\b(oven|roast|bake)\b/i.test(text),
);

test.each(ovenRecipes)('$title gives an oven temperature', ({ text }) => {
  expect(text).toMatch(/oven to \d+ °C/);
});

const rawAnimalRecipes = recipes.filter(({ foodIds }) =>
  foodIds.some(foodId => SAFE_FAHRENHEIT.has(foodId)),
);

test.each(rawAnimalRecipes)(
  '$title gives a safe internal temperature',
  ({ foodIds, text }) => {
    const required = foodIds.map(foodId => SAFE_FAHRENHEIT.get(foodId) ?? 0);
    const stated = listTemperatures(text)
      .map(temperature => temperature.fahrenheit)
      .filter(fahrenheit => fahrenheit < BOILING_FAHRENHEIT);
    expect(Math.max(...stated)).toBeGreaterThanOrEqual(Math.max(...required));
  },
);
