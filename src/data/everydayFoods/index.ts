import type { EverydayEntry } from '../../types/food.type';
import { dairyAndEggs } from './dairyAndEggs';
import { deli } from './deli';
import { grains } from './grains';
import { meat } from './meat';
import { nutsAndSeeds } from './nutsAndSeeds';
import { poultry } from './poultry';
import { pulses } from './pulses';
import { toEntry } from './row';
import { seafood } from './seafood';
import { staples } from './staples';

/**
 * Foods that people commonly buy and cook. The choice, names, servings and marks
 * are model-labelled; the serving weights follow USDA's portions. The order breaks
 * ties in search and suggestions, so the most usual food of a kind comes first.
 */
export const everydayFoods: EverydayEntry[] = [
  ...staples,
  ...poultry,
  ...meat,
  ...deli,
  ...seafood,
  ...dairyAndEggs,
  ...pulses,
  ...nutsAndSeeds,
  ...grains,
].map(toEntry);
