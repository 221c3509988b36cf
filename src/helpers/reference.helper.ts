import type { ReferenceChoice, ReferenceGroup } from '../types/reference.type';
import type { Sex } from '../types/settings.type';
import { roundTo } from './format.helper';

/** Recommended Dietary Allowances for adults: Institute of Medicine, Dietary Reference Intakes. */
export const REFERENCE_GRAMS: Record<ReferenceGroup, number> = {
  man: 56,
  woman: 46,
  pregnantOrBreastfeeding: 71,
};

/** The same source's adult allowance per kilogram of body weight. */
export const GRAMS_PER_KG = 0.8;

export const REFERENCE_GROUP_NAMES: Record<ReferenceGroup, string> = {
  man: 'Adult men',
  woman: 'Adult women',
  pregnantOrBreastfeeding: 'Pregnant or breastfeeding',
};

export const getReferenceGroup = ({
  sex,
  pregnantOrBreastfeeding,
}: ReferenceChoice): ReferenceGroup | null =>
  sex === 'woman' && pregnantOrBreastfeeding ? 'pregnantOrBreastfeeding' : sex;

/** Grams of protein per day, or null while `choice.sex` is null. */
export function getDailyReference(choice: ReferenceChoice): number | null {
  const group = getReferenceGroup(choice);
  return group && REFERENCE_GRAMS[group];
}

/** Any `sex` but 'woman' also resets `pregnantOrBreastfeeding`, so that 71 g cannot return unnoticed. */
export const getChangesForSex = (sex: Sex | null): Partial<ReferenceChoice> =>
  sex === 'woman' ? { sex } : { sex, pregnantOrBreastfeeding: false };

/** The allowance for `weightKg` in whole grams. Null in pregnancy and breastfeeding, where `GRAMS_PER_KG` does not apply. */
export const getReferenceByWeight = (
  group: ReferenceGroup,
  weightKg: number,
): number | null =>
  group === 'pregnantOrBreastfeeding'
    ? null
    : roundTo(weightKg * GRAMS_PER_KG, 0);

export const sumProtein = (items: { proteinG: number }[]) =>
  items.reduce((totalG, { proteinG }) => totalG + proteinG, 0);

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
