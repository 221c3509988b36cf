import type { BmiCategory, BmiResult } from '../types/bmi.type';
import { roundTo } from './format.helper';

/** The adult categories, in ascending order. */
// prettier-ignore
export const BMI_CATEGORIES: readonly BmiCategory[] = [
  { id: 'underweight', label: 'Underweight', rangeLabel: 'below 18.5', lowerBound: 0, upperBound: 18.5 },
  { id: 'normal', label: 'Normal', rangeLabel: '18.5–24.9', lowerBound: 18.5, upperBound: 25 },
  { id: 'overweight', label: 'Overweight', rangeLabel: '25–29.9', lowerBound: 25, upperBound: 30 },
  { id: 'obese', label: 'Obese', rangeLabel: '30 or more', lowerBound: 30, upperBound: Infinity },
];

/** Rounds before classifying, so the category always matches the displayed value. */
export function calculateBmi(heightCm: number, weightKg: number): BmiResult {
  const value = roundTo(weightKg / (heightCm / 100) ** 2, 1);
  const index = BMI_CATEGORIES.findIndex(
    category => value < category.upperBound,
  );
  return { value, category: BMI_CATEGORIES[index] };
}

const GAUGE_RANGE = { min: 15, max: 40 };

/** The position of `bmi` on the gauge, clamped to 0–100. */
export function getGaugePercent(bmi: number): number {
  const { min, max } = GAUGE_RANGE;
  const clampedBmi = Math.min(max, Math.max(min, bmi));
  return ((clampedBmi - min) * 100) / (max - min);
}
