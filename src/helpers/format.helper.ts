import type { Nutrients } from '../types/food.type';
import { bandOf } from './band.helper';

/** Rounds a half up, as on paper: `toFixed` alone turns 1.45 into 1.4. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(Number((value * scale).toPrecision(12))) / scale;
}

/** "1,234.5" */
export function formatNumber(value: number, decimals = 0): string {
  return roundTo(value, decimals)
    .toFixed(decimals)
    .replace(/\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "1 food", "7,793 foods" */
export const formatCount = (count: number, noun: string) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Grams of a nutrient: "30.0 g". */
export const formatGrams = (grams: number) => `${formatNumber(grams, 1)} g`;

/** The weight of a food, in a form that can be typed back: "150 g", "28.35 g". */
export const formatWeight = (grams: number) => `${roundTo(grams, 2)} g`;

export const formatEnergy = (kcal: number) => `${formatNumber(kcal)} kcal`;

export function formatFibre({ fibreG, fibreIncomplete }: Nutrients): string {
  if (fibreG === null) return 'Not reported';
  return `${fibreIncomplete ? 'at least ' : ''}${formatGrams(fibreG)}`;
}

/** One decimal, but two where one would contradict the band: 9.99 is not "10.0". */
export function formatProteinPer100g(grams: number): string {
  return formatNumber(
    grams,
    bandOf(roundTo(grams, 1)) === bandOf(grams) ? 1 : 2,
  );
}
