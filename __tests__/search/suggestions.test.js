import { NO_FILTERS } from '../../src/helpers/search/foodFilter.helper';
import { search } from '../support/foodSearch';

const POULTRY_GROUP_ID = 5;

test.each([
  ['a missing letter', 'samon', 'salmon'],
  ['an extra letter', 'bananna', 'banana'],
  ['a wrong letter', 'avacado', 'avocado'],
  ['swapped letters', 'lentlis', 'lentils'],
  ['a wrong first letter', 'xhicken', 'chicken'],
  ['two edits', 'brocolli', 'broccoli'],
  ['two misspelt words', 'chiken brest', 'chicken breast'],
  ['a letter in place of the space', 'groundbbeef', 'ground beef'],
  ['a misspelt synonym', 'aubergene', 'aubergine'],
  ['a real but wrong word', 'peanut batter', 'peanut butter'],
  ['stray symbols', '"tofu"*', 'tofu'],
  ['a word that no such food has', 'fresh salmon', 'salmon'],
])('corrects %s: "%s"', async (_, text, expectedText) => {
  expect((await search(text)).suggestion.text).toBe(expectedText);
});

test('prefers an everyday food among equally near corrections', async () => {
  expect((await search('cshews')).suggestion.text).toBe('cashews');
});

test('corrects a typo that occurs inside an unrelated name', async () => {
  const { foods, suggestion } = await search('hony');
  expect(foods[0].name).toMatch(/SYMPHONY/);
  expect(suggestion.text).toBe('honey');
});

test.each(['seal', 'chick', 'zzzzzz', '🍗'])(
  'suggests nothing for "%s"',
  async text => {
    expect((await search(text)).suggestion).toBeNull();
  },
);

test('a correction keeps filters that leave it results', async () => {
  const { suggestion } = await search('chiken', { groupId: POULTRY_GROUP_ID });
  expect(suggestion.filters.groupId).toBe(POULTRY_GROUP_ID);
});

test('a correction clears filters that would hide all its results', async () => {
  const { suggestion } = await search('samon', { groupId: POULTRY_GROUP_ID });
  expect(suggestion.filters).toEqual(NO_FILTERS);
});

test('counts the matches that only the filters hide', async () => {
  const { suggestion } = await search('tempeh', { groupId: POULTRY_GROUP_ID });
  expect(suggestion).toEqual({
    text: 'tempeh',
    filters: NO_FILTERS,
    hiddenCount: 2,
  });
});
