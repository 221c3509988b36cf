import fc from 'fast-check';
import {
  formatNutrientAmount,
  formatReferenceShare,
} from '../../src/helpers/nutrition/nutrientAmount.helper';

test.each([
  [31.02, 'g', 140, '43.4 g'],
  [0.1, 'g', 300, '0.3 g'],
  [3.57, 'g', 1, '0.036 g'],
  [0, 'g', 140, '0.0 g'],
  [0, 'mg', 140, '0 mg'],
  [165, 'kcal', 140, '231 kcal'],
  [25, 'kcal', 1, '0.25 kcal'],
  [1000, 'kJ', 224, '2,240 kJ'],
  [1.04, 'mg', 140, '1.46 mg'],
  [0.1, 'mg', 1, '0.001 mg'],
  [0.04, 'mg', 1, '< 0.001 mg'],
])(
  'formats %d %s per 100 g in %d g as "%s"',
  (per100g, unit, grams, expected) => {
    expect(formatNutrientAmount({ per100g, unit }, grams)).toBe(expected);
  },
);

test('does not round protein per 100 g into the next band', () => {
  const protein = { id: '203', per100g: 9.99, unit: 'g' };
  expect(formatNutrientAmount(protein, 100)).toBe('9.99 g');
});

describe('any positive amount', () => {
  const formattedAmounts = fc
    .tuple(
      fc.oneof(
        fc.integer({ min: 1, max: 200 }),
        fc.integer({ min: 1, max: 1e8 }),
      ),
      fc.constantFrom('g', 'mg', 'µg', 'IU', 'kcal', 'kJ'),
      fc.constantFrom(0.1, 1, 28.35, 100, 140, 5002),
    )
    .map(([thousandths, unit, grams]) =>
      formatNutrientAmount({ per100g: thousandths / 1000, unit }, grams),
    );

  test.each([
    ['has a non-zero digit', /[1-9]/],
    ['has at most three decimals', /^(< )?[\d,]+(\.\d{1,3})? \D+$/],
  ])('%s', (_, pattern) => {
    fc.assert(
      fc.property(formattedAmounts, text => {
        expect(text).toMatch(pattern);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test.each([
  [28, '50%'],
  [0.2, 'Under 1%'],
  [0, '0%'],
])('formats %d g of a 56 g reference as "%s"', (proteinG, expected) => {
  expect(formatReferenceShare(proteinG, 56)).toBe(expected);
});
