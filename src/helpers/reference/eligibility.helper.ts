import type { Diet, EverydayFood } from '../../types/food.type';
import type { ReferenceProfile } from '../../types/reference.type';
import type { EatingStyle } from '../../types/settings.type';

const ALLOWED_DIETS: Record<EatingStyle, Diet[]> = {
  mixed: ['meat', 'fish', 'vegetarian', 'vegan'],
  vegetarian: ['vegetarian', 'vegan'],
  vegan: ['vegan'],
};

/** Whether a food may appear in the suggestions or the example day of a profile. */
export function isEligibleFood(
  { everyday }: EverydayFood,
  { group, eatingStyle }: ReferenceProfile,
): boolean {
  if (!everyday.readyToEat || everyday.supplement) return false;
  if (group === 'pregnantOrBreastfeeding' && everyday.avoidInPregnancy)
    return false;
  return ALLOWED_DIETS[eatingStyle].includes(everyday.diet);
}
