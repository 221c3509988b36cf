import type { FoodAmount } from '../../types/calculation.type';
import type { ProteinSegment } from '../../types/reference.type';
import { shortName } from '../foodName.helper';
import { formatCount } from '../format.helper';
import { scaleTo } from '../nutrients.helper';
import { sumProtein } from '../reference.helper';

function mergeAmountsByFood(amounts: FoodAmount[]): FoodAmount[] {
  const amountById = new Map<number, FoodAmount>();
  for (const { food, grams } of amounts) {
    const previousGrams = amountById.get(food.fdcId)?.grams ?? 0;
    amountById.set(food.fdcId, { food, grams: previousGrams + grams });
  }
  return [...amountById.values()];
}

/**
 * One segment per food, in the order of `amounts`. With more than `maxCount`
 * foods, those with the least protein share the last segment.
 */
export function splitProteinByFood(
  amounts: FoodAmount[],
  maxCount: number,
): ProteinSegment[] {
  const segments = mergeAmountsByFood(amounts).map(({ food, grams }) => ({
    key: String(food.fdcId),
    label: shortName(food),
    grams,
    proteinG: scaleTo(food.proteinPer100g, grams),
  }));
  if (segments.length <= maxCount) return segments;

  const smallestSegments = [...segments]
    .sort((a, b) => b.proteinG - a.proteinG)
    .slice(maxCount - 1);
  return [
    ...segments.filter(segment => !smallestSegments.includes(segment)),
    {
      key: 'others',
      label: formatCount(smallestSegments.length, 'other food'),
      proteinG: sumProtein(smallestSegments),
    },
  ];
}
