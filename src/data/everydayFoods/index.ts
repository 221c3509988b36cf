import type { EverydayEntry } from '../../types/food.type';
import { bakery } from './bakery';
import { cereals } from './cereals';
import { condiments } from './condiments';
import { cupboard } from './cupboard';
import { dairyAndEggs } from './dairyAndEggs';
import { deli } from './deli';
import { dishes } from './dishes';
import { drinks } from './drinks';
import { fruit } from './fruit';
import { grains } from './grains';
import { meat } from './meat';
import { nutsAndSeeds } from './nutsAndSeeds';
import { poultry } from './poultry';
import { pulses } from './pulses';
import { toEntry } from './row';
import { seafood } from './seafood';
import { snacksAndSweets } from './snacksAndSweets';
import { staples } from './staples';
import { supplements } from './supplements';
import { vegetables } from './vegetables';

/**
 * Foods that people commonly buy and cook. The choice, names, servings and marks
 * are model-labelled. Serving weights are USDA's portions or a weight in ounces,
 * rounded to whole grams from 20 g. The order breaks ties in search and
 * suggestions, so the most usual food of a kind comes first.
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
  ...vegetables,
  ...fruit,
  ...bakery,
  ...cereals,
  ...cupboard,
  ...condiments,
  ...dishes,
  ...snacksAndSweets,
  ...drinks,
  ...supplements,
].map(toEntry);
