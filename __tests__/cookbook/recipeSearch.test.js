import {
  buildRecipeIndex,
  searchRecipes,
} from '../../src/helpers/recipeSearch.helper';
import { loadCookbook } from '../support/cookbook';

let recipes;
let index;
beforeAll(async () => {
  ({ recipes } = await loadCookbook());
  index = buildRecipeIndex(recipes);
});

const runSearch = text => searchRecipes(recipes, index, text);
const findTitles = text => runSearch(text).matches.map(recipe => recipe.title);

test('empty text matches every recipe, in protein order', () => {
  expect(findTitles('')).toEqual(recipes.map(recipe => recipe.title));
});

test('every recipe matches its title', () => {
  for (const { title } of recipes) expect(findTitles(title)).toContain(title);
});

test('every recipe matches the plain name of each ingredient', () => {
  for (const { title, ingredients } of recipes) {
    for (const { food } of ingredients)
      expect(findTitles(food.plainName)).toContain(title);
  }
});

test.each([
  ['upper case', 'SALMON', 'Roast salmon with asparagus'],
  ['a substring', 'souvl', 'Chicken souvlaki pittas'],
  [
    'a title word with an ingredient',
    'broccoli chicken',
    'Lemon chicken with quinoa',
  ],
  ['a plural', 'omelettes', 'Spinach and feta omelette'],
  ["USDA's name for an ingredient", 'cornstarch', 'Beef and broccoli stir-fry'],
  ['a diet with a meal', 'vegan breakfast', 'Tofu scramble on toast'],
])('matches %s: "%s"', (_description, text, expectedTitle) => {
  expect(findTitles(text)).toEqual([expectedTitle]);
});

test('"vegetarian" includes vegan recipes', () => {
  expect(findTitles('vegetarian')).toContain('Tofu scramble on toast');
});

test('"salad" does not match the USDA name of olive oil', () => {
  expect(findTitles('salad')).not.toContain('Lemon chicken with quinoa');
});

test('reports a synonym that produced matches', () => {
  expect(runSearch('yoghurt').otherNames).toEqual(['yogurt']);
});

test('suggests a correction for a misspelling', () => {
  expect(runSearch('chiken')).toMatchObject({
    matches: [],
    suggestion: 'chicken',
  });
});

test.each(['zzzz', '\\', '.*', '🍗', 'x'.repeat(5000)])(
  'unrelated text has no matches and no suggestion (case %#)',
  text => {
    expect(runSearch(text)).toMatchObject({ matches: [], suggestion: null });
  },
);
