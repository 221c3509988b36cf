import type { EverydayFood, UsdaFood } from '../../types/food.type';
import type { ProteinCategory } from '../../types/reference.type';
import { nutrientsIn } from '../nutrients.helper';

const MIN_SERVING_PROTEIN_G = 4;
const MIN_PROTEIN_ENERGY_FRACTION = 0.12;
const KCAL_PER_PROTEIN_GRAM = 4;

/** Checked before the group: USDA files peanuts and tofu under legumes, and edamame under vegetables. */
const CATEGORY_BY_NAME: { pattern: RegExp; category: ProteinCategory }[] = [
  { pattern: /^(tofu|tempeh|edamame|soy)/i, category: 'soya' },
  { pattern: /^peanut/i, category: 'nuts' },
  { pattern: /^seeds/i, category: 'seeds' },
];

/** The keys are the ids in data/foodGroups. */
const CATEGORY_BY_GROUP_ID: Record<number, ProteinCategory | undefined> = {
  1: 'dairyAndEggs',
  5: 'meat',
  10: 'meat',
  12: 'nuts',
  13: 'meat',
  15: 'seafood',
  16: 'pulses',
  17: 'meat',
};

export const getProteinCategory = (food: UsdaFood): ProteinCategory =>
  CATEGORY_BY_NAME.find(({ pattern }) => pattern.test(food.name))?.category ??
  CATEGORY_BY_GROUP_ID[food.groupId] ??
  'other';

/** Whether the usual serving has enough protein, both in grams (not butter) and as a fraction of energy (not cake). */
export function isProteinSource(food: EverydayFood): boolean {
  const { proteinG, energyKcal } = nutrientsIn(
    food,
    food.everyday.serving.grams,
  );
  return (
    proteinG >= MIN_SERVING_PROTEIN_G &&
    proteinG * KCAL_PER_PROTEIN_GRAM >= energyKcal * MIN_PROTEIN_ENERGY_FRACTION
  );
}
