import { search } from '../support/foodSearch';

const listMatchNames = async (text, filters) =>
  (await search(text, filters)).everydayMatches.map(food => food.plainName);

test.each([
  ['egg', /^Egg,/],
  ['butter', /^Butter,/],
  ['orange', /^Orange,/],
  ['chicken', /^Chicken breast,/],
  ['prawns', /^Shrimp/],
])('"%s" lists the food itself first', async (text, expectedName) => {
  expect((await listMatchNames(text))[0]).toMatch(expectedName);
});

test('there are at most five matches', async () => {
  expect(await listMatchNames('beef')).toHaveLength(5);
});

test('"oat" lists oats and no goat', async () => {
  const names = await listMatchNames('oat');
  expect(names).not.toHaveLength(0);
  for (const name of names) expect(name).toMatch(/\boat/i);
});

test('"melon" lists watermelon', async () => {
  expect(await listMatchNames('melon')).toContainEqual(
    expect.stringMatching(/^Watermelon/),
  );
});

test('"cheese" lists five different cheeses', async () => {
  const names = await listMatchNames('cheese');
  expect(new Set(names.map(name => name.split(',')[0])).size).toBe(5);
});

test('matches follow the filters', async () => {
  const { everydayMatches } = await search('cooked', { scope: 'vegan' });
  const diets = new Set(everydayMatches.map(food => food.everyday.diet));
  expect([...diets]).toEqual(['vegan']);
});

test('there are no matches when they would repeat the first rows', async () => {
  expect(await listMatchNames('tempeh')).toEqual([]);
});

test('there are no matches without a search', async () => {
  expect(await listMatchNames('', { scope: 'everyday' })).toEqual([]);
});
