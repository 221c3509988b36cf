import fc from 'fast-check';
import { listEverydayFoods } from '../../src/storage/foods.storage';
import { launchDatabase } from './sqlite';

export const EXPECTED_REFERENCE_G = {
  man: 56,
  woman: 46,
  pregnantOrBreastfeeding: 71,
};

export const EXPECTED_DIETS = {
  mixed: ['meat', 'fish', 'vegetarian', 'vegan'],
  vegetarian: ['vegetarian', 'vegan'],
  vegan: ['vegan'],
};

/** All nine combinations of reference group and eating style. */
export const PROFILES = Object.keys(EXPECTED_REFERENCE_G).flatMap(group =>
  Object.keys(EXPECTED_DIETS).map(eatingStyle => ({ group, eatingStyle })),
);

export const loadEverydayFoods = () => launchDatabase().then(listEverydayFoods);

/** Runs `assertion` on values from `arbitrary`, with a fixed seed. */
export const assertProperty = (arbitrary, assertion) =>
  fc.assert(fc.property(arbitrary, assertion), { seed: 564671, numRuns: 100 });
