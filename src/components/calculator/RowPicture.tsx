import { useLargeText } from '../../hooks/useLargeText';
import type { Food } from '../../types/food.type';
import { FoodPicture } from '../foods/FoodPicture';

const MISSING_FOOD_PICTURE = 'fork-and-knife-with-plate';

/** Hidden at large text sizes, where the name needs the full row width. */
export function RowPicture({ food }: { food: Food | null }) {
  const largeText = useLargeText();
  if (largeText) return null;
  return (
    <FoodPicture picture={food?.picture ?? MISSING_FOOD_PICTURE} size={40} />
  );
}
