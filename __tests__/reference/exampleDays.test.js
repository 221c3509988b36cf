import { exampleDays } from '../../src/data/exampleDays';
import { buildExampleDay } from '../../src/helpers/reference/exampleDay.helper';
import { listServingSizes } from '../../src/helpers/reference/servingSizes.helper';
import { describeServing } from '../../src/helpers/serving.helper';
import {
  EXPECTED_DIETS,
  EXPECTED_REFERENCE_G,
  loadEverydayFoods,
  PROFILES,
} from '../support/reference';

const SALMON_ID = 175168;

let everydayFoods;
beforeAll(async () => {
  everydayFoods = await loadEverydayFoods();
});

describe.each(PROFILES)('$group, $eatingStyle', profile => {
  const { group, eatingStyle } = profile;
  let exampleDay;
  beforeAll(() => {
    exampleDay = buildExampleDay(everydayFoods, profile);
  });

  test('totals 100–115% of the reference', () => {
    const ratio = exampleDay.proteinG / EXPECTED_REFERENCE_G[group];
    expect(ratio).toBeGreaterThanOrEqual(1);
    expect(ratio).toBeLessThanOrEqual(1.15);
  });

  test('has no missing or ineligible food', () => {
    expect(exampleDay.servings.map(({ food }) => food.fdcId)).toEqual(
      exampleDays[group][eatingStyle].map(([, fdcId]) => fdcId),
    );
  });

  test('suits the eating style', () => {
    for (const { food } of exampleDay.servings)
      expect(EXPECTED_DIETS[eatingStyle]).toContain(food.everyday.diet);
  });

  test('uses the serving sizes of the catalogue', () => {
    for (const serving of exampleDay.servings)
      expect(listServingSizes(serving.food).map(describeServing)).toContain(
        describeServing(serving),
      );
  });

  test('repeats no food', () => {
    const fdcIds = exampleDay.servings.map(({ food }) => food.fdcId);
    expect([...new Set(fdcIds)]).toEqual(fdcIds);
  });
});

test("the total is computed from USDA's values", () => {
  // Scrambled egg, tuna, almonds and chicken breast: protein per 100 g × grams.
  const expectedG = (9.99 * 122 + 19.44 * 85 + 21.15 * 28 + 31.02 * 85) / 100;
  const profile = { group: 'man', eatingStyle: 'mixed' };
  expect(buildExampleDay(everydayFoods, profile).proteinG).toBeCloseTo(
    expectedG,
    6,
  );
});

test.each([
  { readyToEat: false },
  { supplement: true },
  { avoidInPregnancy: true },
])('a food that the catalogue marks %j is omitted', changes => {
  const salmon = everydayFoods.find(food => food.fdcId === SALMON_ID);
  const changedSalmon = {
    ...salmon,
    everyday: { ...salmon.everyday, ...changes },
  };
  const profile = { group: 'pregnantOrBreastfeeding', eatingStyle: 'mixed' };
  expect(buildExampleDay([salmon], profile).servings).toHaveLength(1);
  expect(buildExampleDay([changedSalmon], profile)).toEqual({
    servings: [],
    proteinG: 0,
  });
});
