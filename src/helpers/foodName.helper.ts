import type { Food } from '../types/food.type';

/** The plain name where a food has one, else USDA's. */
export const shortName = (food: Pick<Food, 'name' | 'plainName'>) =>
  food.plainName ?? food.name;

/** Drops an administrative note that USDA appends to some names. */
export const withoutProgrammeNote = (name: string) =>
  name.replace(/\(Includes foods for USDA.s Food Distribution Program\)/i, '');
