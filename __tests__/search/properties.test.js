import fc from 'fast-check';
import { content } from '../../src/data/content';
import { BAND_ORDER } from '../../src/helpers/band.helper';
import { search } from '../support/foodSearch';

const OPTIONS = { seed: 7793, numRuns: 60 };
const DIETS_BY_SCOPE = {
  everyday: ['meat', 'fish', 'vegetarian', 'vegan'],
  vegetarian: ['vegetarian', 'vegan'],
  vegan: ['vegan'],
};

const foodArbitrary = fc
  .noBias(fc.nat(content.foods.length - 1))
  .map(index => content.foods[index]);

/** Up to three substrings of one food's name, and filters that often include that food. */
const queryArbitrary = foodArbitrary.chain(({ name, groupId }) =>
  fc.record({
    text: fc
      .array(
        fc.tuple(fc.nat(name.length - 1), fc.integer({ min: 2, max: 12 })),
        {
          minLength: 1,
          maxLength: 3,
        },
      )
      .map(ranges =>
        ranges
          .map(([start, length]) => name.slice(start, start + length))
          .join(' ')
          .trim(),
      ),
    filters: fc.record({
      groupId: fc.constantFrom(null, groupId),
      band: fc.constantFrom(null, null, ...BAND_ORDER),
      scope: fc.constantFrom('all', 'all', ...Object.keys(DIETS_BY_SCOPE)),
    }),
  }),
);

const checkQueries = predicate =>
  fc.assert(fc.asyncProperty(queryArbitrary, predicate), OPTIONS);

const passesFilters = (food, { groupId, band, scope }) =>
  (groupId === null || food.groupId === groupId) &&
  (band === null || food.band === band) &&
  (scope === 'all' || DIETS_BY_SCOPE[scope].includes(food.everyday?.diet));

test('no food that contains every typed word is lost', async () => {
  const { foods: allFoods } = await search('');
  await checkQueries(async ({ text, filters }) => {
    const words = text.toLowerCase().split(' ');
    const { foods } = await search(text, filters);
    const resultIds = new Set(foods.map(food => food.fdcId));
    const lostFoods = allFoods.filter(
      food =>
        passesFilters(food, filters) &&
        words.every(word => food.name.toLowerCase().includes(word)) &&
        !resultIds.has(food.fdcId),
    );
    expect(lostFoods).toEqual([]);
  });
});

test('every row passes the filters', () =>
  checkQueries(async ({ text, filters }) => {
    const { foods } = await search(text, filters);
    expect(foods.filter(food => !passesFilters(food, filters))).toEqual([]);
  }));

test('rows are in descending protein order', () =>
  checkQueries(async ({ text, filters }) => {
    const { foods } = await search(text, filters);
    const proteins = foods.map(food => food.proteinPer100g);
    expect(proteins).toEqual(proteins.toSorted((a, b) => b - a));
  }));

test('each band count equals the number of rows in that band', () =>
  checkQueries(async ({ text, filters }) => {
    const { counts } = await search(text, filters);
    const { foods } = await search(text, { ...filters, band: null });
    expect(counts.all).toBe(foods.length);
    for (const band of BAND_ORDER)
      expect(counts[band]).toBe(
        foods.filter(food => food.band === band).length,
      );
  }));

test('everyday matches are everyday foods among the rows', () =>
  checkQueries(async ({ text, filters }) => {
    const { foods, everydayMatches } = await search(text, filters);
    expect(foods.filter(food => food.everyday)).toEqual(
      expect.arrayContaining(everydayMatches),
    );
  }));

test('a suggestion always has results', () =>
  fc.assert(
    fc.asyncProperty(
      queryArbitrary,
      fc.nat(12),
      fc.string({ unit: 'grapheme-ascii', minLength: 1, maxLength: 1 }),
      async ({ text, filters }, offset, character) => {
        const typo = text.slice(0, offset) + character + text.slice(offset);
        const { suggestion } = await search(typo.trim(), filters);
        fc.pre(suggestion !== null);
        const { foods } = await search(suggestion.text, suggestion.filters);
        expect(foods).not.toHaveLength(0);
      },
    ),
    OPTIONS,
  ));
