import { content } from '../../src/data/content';
import { foodsAtRanks } from '../../src/storage/foods.storage';
import { ranksOfPage } from '../../src/storage/foodSearch.storage';
import { catalogueDb, search } from '../support/foodSearch';

const BEANS = 16;
const ids = foods => foods.map(food => food.fdcId).sort();

test('paging to the end gives each of the 7,793 foods once, in order', async () => {
  const { ranks, firstPage } = await search('');
  expect(firstPage).toHaveLength(50);
  const foods = [...firstPage];
  for (let page = 1; ranksOfPage(ranks, page).length > 0; page++) {
    foods.push(
      ...(await foodsAtRanks(await catalogueDb, ranksOfPage(ranks, page))),
    );
  }

  expect(foods).toHaveLength(7793);
  expect(ids(foods)).toEqual(ids(content.foods));
  const outOfOrder = foods.slice(1).filter((food, at) => {
    const before = foods[at];
    return before.proteinPer100g === food.proteinPer100g
      ? before.name.toLowerCase() > food.name.toLowerCase()
      : before.proteinPer100g < food.proteinPer100g;
  });
  expect(outOfOrder).toEqual([]);
});

test('the band counts come from the data', async () => {
  const { counts, foods } = await search('', { band: 'high26' });
  expect(counts).toEqual({
    all: 7793,
    high26: 977,
    mid10: 2714,
    low5: 1128,
    veryLow: 2974,
  });
  expect((await search('')).counts).toEqual(counts);
  expect(foods).toHaveLength(977);
  expect(foods.at(-1).proteinPer100g).toBeGreaterThanOrEqual(26);
});

test('Beans with "black" gives 14 foods', async () => {
  expect((await search('black', { groupId: BEANS })).foods).toHaveLength(14);
});

test('words match in any order and case, as parts of words', async () => {
  const { foods } = await search('ROAST brea chick');
  expect(ids(foods)).toContain(171477);
  expect((await search('chick brea roast')).foods).toEqual(foods);
});

test.each([
  '%',
  '_',
  '*',
  '\\',
  '"',
  "'",
  '(',
  ')',
  '[',
  '.*',
  'c_eese',
  "'; DROP TABLE catalogue_foods; --",
])('%s is text', async text => {
  const { foods: all } = await search('');
  const holding = all.filter(food =>
    `${food.name} ${food.plainName ?? ''}`.includes(text),
  );
  expect(ids((await search(text)).foods)).toEqual(ids(holding));
});
