import { otherNames, regionalNames } from '../../src/data/otherNames';
import { search } from '../support/foodSearch';

const searchNames = async text =>
  (await search(text)).foods.map(food => food.name);

test.each([
  ['jalapeño', 'jalapeno'],
  ['jalapen\u0303o', 'jalapeno'],
  ['mcdonald’s', "mcdonald's"],
  ['mcdonalds', "mcdonald's"],
  ['cheese,cheddar', 'cheese cheddar'],
  ['hard–boiled', 'hard-boiled'],
  ['GREEK \u00a0 Yogurt', 'greek yogurt'],
  ['ｔｏｆｕ', 'tofu'],
  ['tofu.', 'tofu'],
])('"%s" gives the same foods as "%s"', async (text, cleanText) => {
  const expected = await searchNames(cleanText);
  expect(expected).not.toHaveLength(0);
  expect(await searchNames(text)).toEqual(expected);
});

test.each([
  ['eggs', 'Egg, whole, raw, fresh'],
  ['blueberry', 'Blueberries, raw'],
  ['anchovies', 'Fish, anchovy, european, raw'],
  ['potatos', 'Potatoes, flesh and skin, raw'],
  ['bay leaves', 'Spices, bay leaf'],
  ['egg plant', 'Eggplant, raw'],
  ['blue berry', 'Blueberries, raw'],
  ['peanutbutter', 'Peanut butter, smooth style, with salt'],
  ['low-fat cottage cheese', 'Cheese, cottage, lowfat, 2% milkfat'],
  ['lowfat yogurt', 'Yogurt, plain, low fat'],
  ['prawns', 'Crustaceans, shrimp, raw'],
  ['minced turkey', 'Turkey, Ground, raw'],
  ['aubergines', 'Eggplant, raw'],
  ['red capsicum', 'Peppers, sweet, red, raw'],
  ['bhindi', 'Okra, raw'],
  [
    "Rice, brown, long-grain, raw (Includes foods for USDA's Food Distribution Program)",
    'Rice, brown, long-grain, raw',
  ],
])('"%s" finds "%s"', async (text, expectedName) => {
  expect(await searchNames(text)).toContain(expectedName);
});

test.each([
  ['oats', /goat/i],
  ['eggs', /eggplant/i],
  ['peas', /^peanuts/i],
  ['mince', /groundcherries/i],
])('the added forms of "%s" match only whole words', async (text, pattern) => {
  const names = await searchNames(text);
  expect(names.filter(name => pattern.test(name))).toEqual([]);
});

test('a search reports the synonyms that it used', async () => {
  expect((await search('tinned prawns')).otherNames).toEqual([
    'canned',
    'shrimp',
  ]);
});

test('there are at least 80 regional names', () => {
  expect(Object.keys(regionalNames).length).toBeGreaterThanOrEqual(80);
});

test('every synonym leads to a food', async () => {
  const synonyms = Object.keys(otherNames).flatMap(names => names.split(', '));
  const unusedSynonyms = [];
  for (const synonym of synonyms) {
    const result = await search(synonym);
    if (result.otherNames.length === 0) unusedSynonyms.push(synonym);
  }
  expect(unusedSynonyms).toEqual([]);
});

test('text beyond 200 characters is not searched', async () => {
  const longText = `${'tofu '.repeat(40)}zzz`;
  expect(await searchNames(longText)).toEqual(await searchNames('tofu'));
});
