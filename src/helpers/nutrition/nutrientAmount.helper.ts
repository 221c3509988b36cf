import { NUTRIENT_NUMBERS } from '../../data/nutrientNames';
import type { NutrientRow } from '../../types/nutrition.type';
import { formatNumber, formatProteinPer100g, roundTo } from '../format.helper';
import { scaleTo } from '../nutrients.helper';
import { shareOfReference } from '../reference.helper';

/** USDA reports at most three decimals. */
const MAX_DECIMALS = 3;
const MIN_AMOUNT = 0.001;

/** Counts the decimals that show `digitCount` significant digits, without trailing zeros. */
function countDecimals(amount: number, digitCount: number): number {
  const required = digitCount - 1 - Math.floor(Math.log10(amount));
  const allowed = Math.min(Math.max(required, 0), MAX_DECIMALS);
  const [, fraction = ''] = String(roundTo(amount, allowed)).split('.');
  return fraction.length;
}

/** As elsewhere in the app, grams have one decimal and energy none, unless `amount` is small. */
function chooseDecimals(amount: number, unit: string): number {
  if (unit === 'g') return Math.max(1, countDecimals(amount, 2));
  const isEnergy = unit === 'kcal' || unit === 'kJ';
  return countDecimals(amount, isEnergy || amount < 1 ? 2 : 3);
}

/** Formats a nutrient in `grams` of food: "43.4 g", "0.049 mg". A positive amount never prints as 0. */
export function formatNutrientAmount(
  { id, per100g, unit }: NutrientRow,
  grams: number,
): string {
  // Matches the readout, where 9.99 g must not round into the 10 g band.
  if (id === NUTRIENT_NUMBERS.protein && grams === 100 && per100g >= 1)
    return `${formatProteinPer100g(per100g)} ${unit}`;

  const amount = scaleTo(per100g, grams);
  if (amount > 0 && amount < MIN_AMOUNT) return `< ${MIN_AMOUNT} ${unit}`;
  return `${formatNumber(amount, chooseDecimals(amount, unit))} ${unit}`;
}

/** "78%", or "Under 1%" where a positive `proteinG` would round to 0%. */
export function formatReferenceShare(proteinG: number, referenceG: number) {
  const { percent } = shareOfReference(proteinG, referenceG);
  return percent === 0 && proteinG > 0
    ? 'Under 1%'
    : `${formatNumber(percent)}%`;
}
