import fc from 'fast-check';
import { calculateBmi } from '../../src/helpers/bmi.helper';
import {
  formatBodyWeight,
  MEASUREMENT_FORMATS,
} from '../../src/helpers/bodyMeasurement.helper';

const PROPERTY_OPTIONS = { seed: 10, numRuns: 500 };
const { metric, imperial } = MEASUREMENT_FORMATS;
const formatsByUnit = {
  cm: metric.heightCm,
  kg: metric.weightKg,
  'ft and in': imperial.heightCm,
  lb: imperial.weightKg,
};

const roundTripTexts = (format, texts) =>
  format.formatValue(format.parseTexts(texts).value);

test('5 ft 9 in and 159 lb is BMI 23.5', () => {
  const height = imperial.heightCm.parseTexts(['5', '9']);
  const weight = imperial.weightKg.parseTexts(['159']);
  expect(calculateBmi(height.value, weight.value).value).toBe(23.5);
});

test.each([
  [['50'], 'cm', 50],
  [['250'], 'cm', 250],
  [[' 180,5 cm'], 'cm', 180.5],
  [['10'], 'kg', 10],
  [['400'], 'kg', 400],
  [['5', '9'], 'ft and in', 175.26],
  [['5’', '9,5”'], 'ft and in', 176.53],
  [['6', ''], 'ft and in', 182.88],
  [['', '69'], 'ft and in', 175.26],
  [['0', '69'], 'ft and in', 175.26],
  [['1', '7.7'], 'ft and in', 50.038],
  [['8', '2.4'], 'ft and in', 249.936],
  [['187 lbs'], 'lb', 84.8232],
  [['22.1'], 'lb', 10.02456],
  [['881.8'], 'lb', 399.98448],
])('%j in %s parses to the metric value %d', (texts, unit, expectedValue) =>
  expect(formatsByUnit[unit].parseTexts(texts).value).toBeCloseTo(
    expectedValue,
    8,
  ),
);

test.each([
  [['49.9'], 'cm', '50 to 250 cm'],
  [['250.1'], 'cm', '50 to 250 cm'],
  [['1.80'], 'cm', '50 to 250 cm'],
  [['1.8 m'], 'cm', 'Enter centimetres, not “m”'],
  [['9.9'], 'kg', '10 to 400 kg'],
  [['400.1'], 'kg', '10 to 400 kg'],
  [['187 lb'], 'kg', 'Enter kilograms, not “lb”'],
  [['1', '7.6'], 'ft and in', '1 ft 7.7 in to 8 ft 2.4 in'],
  [['8', '2.5'], 'ft and in', '1 ft 7.7 in to 8 ft 2.4 in'],
  [['5.9', ''], 'ft and in', 'whole feet'],
  [['5’9”', ''], 'ft and in', 'whole feet'],
  [['5 ft 9 in', ''], 'ft and in', 'whole feet'],
  [['5', '12'], 'ft and in', 'fewer than 12 inches'],
  [['5', '-1'], 'ft and in', 'negative'],
  [['22'], 'lb', '22.1 to 881.8 lb'],
  [['881.9'], 'lb', '22.1 to 881.8 lb'],
])('%j in %s is rejected: %s', (texts, unit, expectedMessage) =>
  expect(formatsByUnit[unit].parseTexts(texts)).toEqual({
    kind: 'invalid',
    message: expect.stringContaining(expectedMessage),
  }),
);

test.each(Object.entries(formatsByUnit))(
  'blank input in %s is empty, not an error',
  (_unit, format) =>
    expect(format.parseTexts(format.fields.map(() => ' '))).toEqual({
      kind: 'empty',
    }),
);

test('inches that round to 12 carry into feet', () =>
  expect(imperial.heightCm.formatValue(182.8)).toEqual(['6', '0']));

test('a converted value is displayed with one decimal', () =>
  expect(imperial.weightKg.formatValue(81)).toEqual(['178.6']));

test.each([
  ['cm', 50, 250],
  ['kg', 10, 400],
  ['lb', 23, 881],
])('a value typed in %s round-trips unchanged', (unit, min, max) =>
  fc.assert(
    fc.property(fc.integer({ min: min * 100, max: max * 100 }), hundredths => {
      const texts = [String(hundredths / 100)];
      expect(roundTripTexts(formatsByUnit[unit], texts)).toEqual(texts);
    }),
    PROPERTY_OPTIONS,
  ),
);

test('a height typed in feet and inches round-trips unchanged', () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 7 }),
      fc.nat(1199),
      (feet, inchHundredths) => {
        const texts = [String(feet), String(inchHundredths / 100)];
        expect(roundTripTexts(imperial.heightCm, texts)).toEqual(texts);
      },
    ),
    PROPERTY_OPTIONS,
  ));

test.each([
  ['metric', '84.8 kg'],
  ['imperial', '187 lb'],
])('a body weight in %s units is formatted as %s', (units, expectedText) =>
  expect(formatBodyWeight(84.8232, units)).toBe(expectedText),
);
