import fc from 'fast-check';
import { sumProtein } from '../../src/helpers/reference.helper';
import { splitProteinByFood } from '../../src/helpers/reference/proteinSegments.helper';
import { assertProperty } from '../support/reference';

/** The food's protein per 100 g equals its `fdcId`. */
const createAmount = (fdcId, grams) => ({
  food: {
    fdcId,
    name: `Food ${fdcId}`,
    plainName: null,
    proteinPer100g: fdcId,
  },
  grams,
});

const amountLists = fc.array(
  fc
    .tuple(fc.nat(20), fc.integer({ min: 1, max: 5000 }))
    .map(([fdcId, grams]) => createAmount(fdcId, grams)),
  { maxLength: 100 },
);

test('lines of the same food share one segment', () => {
  const amounts = [
    createAmount(20, 100),
    createAmount(10, 50),
    createAmount(20, 50),
  ];
  expect(splitProteinByFood(amounts, 6)).toMatchObject([
    { label: 'Food 20', grams: 150, proteinG: 30 },
    { label: 'Food 10', grams: 50, proteinG: 5 },
  ]);
});

test('above maxCount, the foods with the least protein share the last segment', () => {
  const amounts = [1, 20, 2, 30].map(fdcId => createAmount(fdcId, 100));
  expect(splitProteinByFood(amounts, 3)).toMatchObject([
    { label: 'Food 20', grams: 100, proteinG: 20 },
    { label: 'Food 30', grams: 100, proteinG: 30 },
    { label: '2 other foods', proteinG: 3 },
  ]);
});

test('there are at most maxCount segments', () => {
  assertProperty(amountLists, amounts => {
    expect(splitProteinByFood(amounts, 4).length).toBeLessThanOrEqual(4);
  });
});

test('the segments sum to the total protein', () => {
  assertProperty(amountLists, amounts => {
    const expectedG = amounts.reduce(
      (totalG, { food, grams }) => totalG + (food.proteinPer100g * grams) / 100,
      0,
    );
    expect(sumProtein(splitProteinByFood(amounts, 4))).toBeCloseTo(
      expectedG,
      6,
    );
  });
});
