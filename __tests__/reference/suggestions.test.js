import { selectServing } from '../../src/helpers/reference/servingSizes.helper';
import {
  getSuggestionPage,
  rankSuggestions,
} from '../../src/helpers/reference/suggestions.helper';
import { describeServing } from '../../src/helpers/serving.helper';
import { loadEverydayFoods } from '../support/reference';

const ALMONDS_ID = 170567;
const CHICKEN_BREAST_ID = 171477;
const EGG_ID = 173424;
const LENTILS_ID = 172421;
const SARDINES_ID = 175139;

let everydayFoods;
beforeAll(async () => {
  everydayFoods = await loadEverydayFoods();
});

const getFood = fdcId => everydayFoods.find(food => food.fdcId === fdcId);

const getSuggestions = overrides =>
  rankSuggestions({
    everydayFoods,
    profile: { group: 'woman', eatingStyle: 'mixed' },
    favouriteIds: [],
    calculatorFoods: [],
    toGoG: 46,
    ...overrides,
  });

const getSuggestedIds = overrides =>
  getSuggestions(overrides).map(({ food }) => food.fdcId);

describe('selectServing', () => {
  test.each([
    ['egg', 5, '1 large (50 g)', EGG_ID],
    ['egg', 10, '2 large (100 g)', EGG_ID],
    ['egg', 56, '2 large (100 g)', EGG_ID],
    ['lentils', 8, '½ cup (99 g)', LENTILS_ID],
    ['chicken', 15, '2 oz (57 g)', CHICKEN_BREAST_ID],
    ['chicken', 30, '4 oz (113 g)', CHICKEN_BREAST_ID],
    ['chicken', 56, '3 oz (85 g)', CHICKEN_BREAST_ID],
    ['almonds', 56, '1 oz (28 g)', ALMONDS_ID],
  ])('%s with %s g to go is %s', (_name, toGoG, expectedServing, fdcId) => {
    expect(describeServing(selectServing(getFood(fdcId), toGoG))).toBe(
      expectedServing,
    );
  });
});

describe('rankSuggestions', () => {
  test('a favourite comes first', () => {
    expect(getSuggestedIds({ favouriteIds: [SARDINES_ID] })[0]).toBe(
      SARDINES_ID,
    );
  });

  test.each([
    ['beef liver', 168627],
    ['swordfish', 173704],
    ['brie', 172177],
    ['salami', 174582],
    ['deli turkey', 172941],
  ])('favourite %s is suggested except in pregnancy', (_name, fdcId) => {
    const favouriteIds = [fdcId];
    const profile = { group: 'pregnantOrBreastfeeding', eatingStyle: 'mixed' };
    expect(getSuggestedIds({ favouriteIds })).toContain(fdcId);
    expect(getSuggestedIds({ favouriteIds, profile })).not.toContain(fdcId);
  });

  test.each([
    ['banana', 173944],
    ['butter', 173410],
    ['white rice', 168878],
  ])('favourite %s has too little protein to be suggested', (_name, fdcId) => {
    expect(getFood(fdcId).everyday.readyToEat).toBe(true);
    expect(getSuggestedIds({ favouriteIds: [fdcId] })).not.toContain(fdcId);
  });

  test('a ready-to-eat supplement is not suggested', () => {
    const egg = getFood(EGG_ID);
    const supplement = {
      ...egg,
      everyday: { ...egg.everyday, supplement: true },
    };
    expect(
      getSuggestedIds({ everydayFoods: [supplement], favouriteIds: [EGG_ID] }),
    ).toEqual([]);
  });

  test('a variant of a food in the calculator is not suggested', () => {
    const eggs = everydayFoods.filter(food =>
      food.plainName.startsWith('Egg,'),
    );
    expect(eggs.length).toBeGreaterThan(2);
    expect(
      getSuggestedIds({
        everydayFoods: eggs,
        calculatorFoods: [getFood(EGG_ID)],
      }),
    ).toEqual([]);
  });

  test('a small remainder does not bring in unusual foods', () => {
    const names = getSuggestions({ toGoG: 3 }).map(
      ({ food }) => food.plainName,
    );
    expect(names.join()).not.toMatch(/bacon|anchovies|imitation/i);
  });

  test('with 3 g to go, the first page has only small servings', () => {
    const firstPage = getSuggestionPage(getSuggestions({ toGoG: 3 }), 0);
    expect(firstPage.filter(({ proteinG }) => proteinG <= 10)).toHaveLength(4);
  });
});

describe('getSuggestionPage', () => {
  test.each([
    [0, ['a', 'b', 'c', 'd']],
    [1, ['e', 'f']],
    [2, ['a', 'b', 'c', 'd']],
  ])('page %s of six suggestions is %j', (pageIndex, expectedPage) => {
    expect(getSuggestionPage([...'abcdef'], pageIndex)).toEqual(expectedPage);
  });

  test('an empty list has an empty page', () => {
    expect(getSuggestionPage([], 0)).toEqual([]);
  });
});
