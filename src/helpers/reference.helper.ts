import type { Settings } from '../types/settings.type';
import { roundTo } from './format.helper';

/** Recommended Dietary Allowances for adults: Institute of Medicine, Dietary Reference Intakes. */
export const REFERENCE_GRAMS = {
  man: 56,
  woman: 46,
  pregnantOrBreastfeeding: 71,
} as const;

/** Grams of protein a day, or null until the user has chosen. */
export function dailyReference({
  sex,
  pregnantOrBreastfeeding,
}: Pick<Settings, 'sex' | 'pregnantOrBreastfeeding'>): number | null {
  if (sex === null) return null;
  return REFERENCE_GRAMS[
    sex === 'woman' && pregnantOrBreastfeeding ? 'pregnantOrBreastfeeding' : sex
  ];
}

/** How much of the reference some protein covers. It is never 100% while grams are shown as still to go. */
export function shareOfReference(proteinG: number, referenceG: number) {
  const overG = roundTo(roundTo(proteinG, 1) - referenceG, 1);
  const percent = roundTo((proteinG / referenceG) * 100, 0);
  return {
    percent: overG < 0 ? Math.min(percent, 99) : percent,
    toGoG: Math.max(0, -overG),
    overG: Math.max(0, overG),
  };
}
