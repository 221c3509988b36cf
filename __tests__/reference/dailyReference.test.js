import fc from 'fast-check';
import { formatGrams } from '../../src/helpers/format.helper';
import {
  getChangesForSex,
  getDailyReference,
  getReferenceByWeight,
  shareOfReference,
} from '../../src/helpers/reference.helper';
import { assertProperty } from '../support/reference';

describe('getDailyReference', () => {
  test.each([
    ['man', false, 56],
    ['woman', false, 46],
    ['woman', true, 71],
    ['man', true, 56],
    [null, false, null],
    [null, true, null],
  ])(
    '%s with the toggle %s is %s',
    (sex, pregnantOrBreastfeeding, expectedG) => {
      expect(getDailyReference({ sex, pregnantOrBreastfeeding })).toBe(
        expectedG,
      );
    },
  );
});

describe('getChangesForSex', () => {
  test.each(['man', null])('%s resets the pregnancy toggle', sex => {
    expect(getChangesForSex(sex)).toEqual({
      sex,
      pregnantOrBreastfeeding: false,
    });
  });

  test('woman leaves the pregnancy toggle unchanged', () => {
    expect(getChangesForSex('woman')).toEqual({ sex: 'woman' });
  });
});

describe('getReferenceByWeight', () => {
  test.each([
    ['man', 70, 56],
    ['woman', 57, 46],
    ['man', 81, 65],
    ['pregnantOrBreastfeeding', 70, null],
  ])('%s at %s kg is %s', (group, weightKg, expectedG) => {
    expect(getReferenceByWeight(group, weightKg)).toBe(expectedG);
  });
});

describe('shareOfReference', () => {
  /** Half of the amounts lie within 1 g of the reference, where rounding matters. */
  const amounts = fc
    .tuple(
      fc.constantFrom(46, 56, 71),
      fc.oneof(
        fc.integer({ min: -1000, max: 1000 }),
        fc.integer({ min: -46_000, max: 400_000 }),
      ),
    )
    .map(([referenceG, offsetMg]) => ({
      referenceG,
      proteinG: referenceG + offsetMg / 1000,
    }));

  test.each([
    [0, 56, { percent: 0, toGoG: 56, overG: 0 }],
    [48.3, 71, { percent: 68, toGoG: 22.7, overG: 0 }],
    [55.9, 56, { percent: 99, toGoG: 0.1, overG: 0 }],
    [55.96, 56, { percent: 100, toGoG: 0, overG: 0 }],
    [69, 46, { percent: 150, toGoG: 0, overG: 23 }],
  ])('%s g of %s g', (proteinG, referenceG, expectedShare) => {
    expect(shareOfReference(proteinG, referenceG)).toEqual(expectedShare);
  });

  test('is below 100% if and only if there are grams to go', () => {
    assertProperty(amounts, ({ proteinG, referenceG }) => {
      const { percent, toGoG } = shareOfReference(proteinG, referenceG);
      expect(percent < 100).toBe(toGoG > 0);
    });
  });

  test('the grams to go or over agree with the displayed total', () => {
    assertProperty(amounts, ({ proteinG, referenceG }) => {
      const { toGoG, overG } = shareOfReference(proteinG, referenceG);
      expect(formatGrams(referenceG - toGoG + overG)).toBe(
        formatGrams(proteinG),
      );
    });
  });
});
