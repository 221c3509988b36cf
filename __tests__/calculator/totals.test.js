import fc from 'fast-check';
import {
  calculateTotals,
  describeExclusions,
  getAmountError,
  getDefaultGrams,
} from '../../src/helpers/calculator.helper';
import { formatFibre, formatGrams } from '../../src/helpers/format.helper';
import { validateLinesForSaving } from '../../src/helpers/savedCalculation.helper';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 200 };

const createFood = overrides => ({
  proteinPer100g: 20,
  energyKcal: 200,
  fatG: 10,
  carbG: 4,
  fibreG: 2,
  everyday: null,
  ...overrides,
});

const createLine = (amountText, food = createFood()) => ({
  foodId: 1,
  name: 'Test food',
  amountText,
  food,
});

const validLineArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 5000 }), fc.nat(8832))
  .map(([grams, proteinHundredths]) =>
    createLine(
      String(grams),
      createFood({ proteinPer100g: proteinHundredths / 100 }),
    ),
  );

const excludedLineArbitrary = fc.constantFrom(
  ...['', '0', '5001', '1,500', '1e3', '-5'].map(text => createLine(text)),
  createLine('100', null),
  createLine('', null),
);

test('a line scales every nutrient to its amount', () =>
  expect(calculateTotals([createLine('150')]).lines[0].nutrients).toEqual({
    proteinG: 30,
    energyKcal: 300,
    fatG: 15,
    carbG: 6,
    fibreG: 3,
    fibreIncomplete: false,
  }));

test('the total is summed before rounding', () => {
  const line = createLine('1', createFood({ proteinPer100g: 4 }));
  const { lines, total } = calculateTotals(Array(100).fill(line));
  expect(formatGrams(lines[0].nutrients.proteinG)).toBe('0.0 g');
  expect(formatGrams(total.proteinG)).toBe('4.0 g');
});

test('unreported fibre makes the fibre total a lower bound', () => {
  const { total } = calculateTotals([
    createLine('100'),
    createLine('100', createFood({ fibreG: null })),
  ]);
  expect(formatFibre(total)).toBe('at least 2.0 g');
});

test('the displayed total equals exact integer arithmetic', () =>
  fc.assert(
    fc.property(
      fc.array(validLineArbitrary, { maxLength: 100, size: 'max' }),
      lines => {
        const tenThousandths = lines.reduce(
          (sum, { amountText, food }) =>
            sum + Number(amountText) * Math.round(food.proteinPer100g * 100),
          0,
        );
        const expectedTenths = Math.floor((tenThousandths + 500) / 1000);
        expect(formatGrams(calculateTotals(lines).total.proteinG)).toBe(
          formatGrams(expectedTenths / 10),
        );
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('excluded lines do not change the total', () =>
  fc.assert(
    fc.property(
      fc.array(validLineArbitrary),
      fc.array(excludedLineArbitrary),
      (validLines, excludedLines) => {
        expect(
          calculateTotals([...excludedLines, ...validLines]).total,
        ).toEqual(calculateTotals(validLines).total);
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('every excluded line is reported exactly once', () =>
  fc.assert(
    fc.property(
      fc.array(validLineArbitrary),
      fc.array(excludedLineArbitrary),
      (validLines, excludedLines) => {
        const { excluded } = calculateTotals([...validLines, ...excludedLines]);
        expect(excluded.invalidAmountCount + excluded.missingFoodCount).toBe(
          excludedLines.length,
        );
      },
    ),
    PROPERTY_OPTIONS,
  ));

test.each([
  [0, 0, null],
  [1, 0, 'Left out of the total: 1 food without a valid amount.'],
  [
    2,
    1,
    'Left out of the total: 2 foods without a valid amount and 1 food no longer in the catalogue.',
  ],
])(
  '%d invalid amounts and %d missing foods are described as %j',
  (invalidAmountCount, missingFoodCount, expectedMessage) =>
    expect(describeExclusions({ invalidAmountCount, missingFoodCount })).toBe(
      expectedMessage,
    ),
);

test.each([
  ['150', false, undefined],
  ['', true, undefined],
  ['', false, 'Enter an amount from 1 to 5000 g.'],
  ['-5', true, "The number can't be negative."],
])(
  'the amount %j with allowEmpty %s has the error %j',
  (amountText, allowEmpty, expectedError) =>
    expect(getAmountError(amountText, { allowEmpty })).toBe(expectedError),
);

test('the default amount is the usual serving', () => {
  const food = createFood({ everyday: { serving: { grams: 170 } } });
  expect(getDefaultGrams(food)).toBe(170);
});

test('the default amount is 100 g without a usual serving', () =>
  expect(getDefaultGrams(createFood())).toBe(100));

test('saving rejects an invalid amount and names its food', () => {
  const { lines } = calculateTotals([createLine('100'), createLine('')]);
  expect(validateLinesForSaving(lines)).toEqual({
    ok: false,
    message: expect.stringContaining('“Test food”'),
  });
});

test('saving keeps a line whose food is missing', () => {
  const { lines } = calculateTotals([createLine('1,5', null)]);
  expect(validateLinesForSaving(lines).lines).toEqual([
    { foodId: 1, name: 'Test food', grams: 1.5 },
  ]);
});
