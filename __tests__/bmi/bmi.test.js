import fc from 'fast-check';
import { calculateBmi, getGaugePercent } from '../../src/helpers/bmi.helper';

const PROPERTY_OPTIONS = { seed: 10, numRuns: 500 };
const heightCmArbitrary = fc.integer({ min: 50, max: 250 });
const weightTenthsArbitrary = fc.integer({ min: 100, max: 4000 });

test.each([
  [180, 81, 25, 'overweight'],
  [160, 64, 25, 'overweight'],
  [200, 73.7, 18.4, 'underweight'],
  [200, 73.8, 18.5, 'normal'],
  [200, 99.7, 24.9, 'normal'],
  [200, 99.88, 25, 'overweight'],
  [200, 119.7, 29.9, 'overweight'],
  [200, 119.8, 30, 'obese'],
  [250, 10, 1.6, 'underweight'],
  [50, 400, 1600, 'obese'],
])('%d cm and %d kg is %d, %s', (heightCm, weightKg, value, id) =>
  expect(calculateBmi(heightCm, weightKg)).toMatchObject({
    value,
    category: { id },
  }),
);

test('the value equals exact integer arithmetic, rounded half up', () =>
  fc.assert(
    fc.property(
      heightCmArbitrary,
      weightTenthsArbitrary,
      (heightCm, weightTenths) => {
        const numerator = BigInt(weightTenths) * 10_000n;
        const denominator = BigInt(heightCm * heightCm);
        const expectedTenths =
          (2n * numerator + denominator) / (2n * denominator);
        expect(calculateBmi(heightCm, weightTenths / 10).value).toBe(
          Number(expectedTenths) / 10,
        );
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('the rounded value is within the bounds of its category', () =>
  fc.assert(
    fc.property(
      fc.double({ min: 150, max: 200, noNaN: true }),
      fc.double({ min: 40, max: 130, noNaN: true }),
      (heightCm, weightKg) => {
        const { value, category } = calculateBmi(heightCm, weightKg);
        expect(value).toBeGreaterThanOrEqual(category.lowerBound);
        expect(value).toBeLessThan(category.upperBound);
      },
    ),
    PROPERTY_OPTIONS,
  ));

test.each([
  [1.6, 0],
  [25, 40],
  [1600, 100],
])('BMI %d is at %d percent of the gauge', (bmi, expectedPercent) =>
  expect(getGaugePercent(bmi)).toBe(expectedPercent),
);
