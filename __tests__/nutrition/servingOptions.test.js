import { listServingOptions } from '../../src/helpers/nutrition/servingOptions.helper';
import { parseUsdaRecord } from '../../src/helpers/nutrition/usdaRecord.helper';
import {
  createPortion,
  createResponse,
  FIXTURE_ID,
} from '../support/usdaFixtures';

const listOptions = foodPortions =>
  listServingOptions(
    parseUsdaRecord(createResponse({ foodPortions }), FIXTURE_ID),
  );

const listPortionLabels = (...portions) =>
  listOptions(portions)
    .slice(2)
    .map(option => option.label);

test.each([[undefined], [null], [[]]])(
  'offers only 100 g and 1 g when foodPortions is %p',
  foodPortions => {
    expect(listOptions(foodPortions)).toEqual([
      { label: '100 g', grams: 100 },
      { label: '1 g', grams: 1 },
    ]);
  },
);

test('takes gramWeight as the weight of the whole amount', () => {
  expect(listOptions([createPortion(1, 0.5, 'cup', 80)])).toContainEqual({
    label: '0.5 cup (80 g)',
    grams: 80,
  });
});

test('uses portionDescription if present', () => {
  expect(
    listPortionLabels({
      portionDescription: '1 cup, chopped',
      gramWeight: 140,
    }),
  ).toEqual(['1 cup, chopped (140 g)']);
});

test('sorts portions by sequenceNumber', () => {
  expect(
    listPortionLabels(
      createPortion(2, 1, 'cup', 200),
      createPortion(1, 1, 'slice', 20),
    ),
  ).toEqual(['1 slice (20 g)', '1 cup (200 g)']);
});

test('omits an amount of 0 from the label', () => {
  expect(listPortionLabels(createPortion(1, 0, 'cup', 200))).toEqual([
    'cup (200 g)',
  ]);
});

test('keeps portions that differ only in weight', () => {
  expect(
    listPortionLabels(
      createPortion(1, 1, 'bar', 40),
      createPortion(2, 1, 'bar', 60),
    ),
  ).toEqual(['1 bar (40 g)', '1 bar (60 g)']);
});

test('drops a duplicate portion', () => {
  expect(
    listPortionLabels(
      createPortion(1, 1, 'bar', 40),
      createPortion(2, 1, 'bar', 40),
    ),
  ).toEqual(['1 bar (40 g)']);
});

test('drops a portion that repeats 100 g', () => {
  expect(listPortionLabels(createPortion(1, 100, 'grams', 100))).toEqual([]);
});

test.each([0, -5, null, '30'])(
  'drops a portion whose gramWeight is %p',
  gramWeight => {
    expect(listPortionLabels(createPortion(1, 1, 'cup', gramWeight))).toEqual(
      [],
    );
  },
);
