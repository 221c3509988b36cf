import type { PictureWords } from '../../types/picture.type';
import { dairy, deli, nativeFoods, pork, seafood } from './animalFoods';
import {
  fruit,
  grains,
  nutsAndSeeds,
  pulses,
  seasonings,
  vegetables,
} from './plantFoods';
import {
  bakery,
  dishes,
  drinks,
  fats,
  sauces,
  snacks,
  sweets,
} from './preparedFoods';

/**
 * Picture words by food group id, because a word's meaning depends on the group:
 * "kidney" is a bean among vegetables, but not in beef. Every food of a group
 * that is not listed uses the group's picture.
 */
export const pictureWordsByGroup: Record<number, PictureWords[]> = {
  1: [dairy],
  2: [seasonings],
  4: [fats],
  6: [sauces],
  7: [deli],
  9: [fruit],
  10: [pork],
  11: [vegetables],
  12: [nutsAndSeeds],
  14: [drinks],
  15: [seafood],
  16: [pulses],
  18: [bakery],
  19: [sweets],
  20: [grains],
  21: [dishes],
  22: [dishes],
  25: [snacks],
  35: [vegetables, fruit, seafood, nativeFoods],
  36: [dishes],
};
