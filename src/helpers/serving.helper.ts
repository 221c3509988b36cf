import type { CoreValues, Serving } from '../types/food.type';
import { formatGrams, formatWeight } from './format.helper';
import { scaleTo } from './nutrients.helper';

/** "1 large (50 g)" */
export const describeServing = ({ label, grams }: Serving) =>
  `${label} (${formatWeight(grams)})`;

/** "1 large (50 g): 6.3 g protein" */
export const describeServingProtein = (food: CoreValues, serving: Serving) =>
  `${describeServing(serving)}: ${formatGrams(scaleTo(food.proteinPer100g, serving.grams))} protein`;
