import type { EverydayEntry, UsdaFood } from '../../types/food.type';
import type { StoredFoodIndex } from '../../types/search.type';
import { BAND_ORDER, bandOf } from '../band.helper';
import { scopeLevel } from './foodFilter.helper';
import { buildWordIndex } from './wordIndex.helper';

type SortKey = Pick<UsdaFood, 'fdcId' | 'name' | 'proteinPer100g'>;

function compareNames(a: SortKey, b: SortKey) {
  const first = a.name.toLowerCase();
  const second = b.name.toLowerCase();
  return first === second ? a.fdcId - b.fdcId : first < second ? -1 : 1;
}

/** Most protein first; ties by name, ignoring case because brand names are in capitals. */
export const sortByProtein = <T extends SortKey>(foods: T[]): T[] =>
  [...foods].sort(
    (a, b) => b.proteinPer100g - a.proteinPer100g || compareNames(a, b),
  );

/** Indexes foods, given in protein order, under their USDA and plain names. */
export function buildFoodIndex(
  ranked: UsdaFood[],
  plainNames: Map<number, string>,
  everydayFoods: EverydayEntry[],
): StoredFoodIndex {
  const diets = new Map(everydayFoods.map(food => [food.fdcId, food.diet]));
  const ranks = new Map(ranked.map((food, rank) => [food.fdcId, rank]));
  const facet = (of: (food: UsdaFood) => number) =>
    new Uint8Array(ranked.map(of));
  return {
    ...buildWordIndex(
      ranked.map(({ fdcId, name }) => {
        const plainName = plainNames.get(fdcId);
        return plainName ? [name, plainName] : [name];
      }),
    ),
    bands: facet(food => BAND_ORDER.indexOf(bandOf(food.proteinPer100g))),
    groups: facet(food => food.groupId),
    scopes: facet(food => scopeLevel(diets.get(food.fdcId))),
    everyday: everydayFoods.flatMap(({ fdcId, plainName }) => {
      const rank = ranks.get(fdcId);
      return rank === undefined
        ? []
        : { rank, name: ranked[rank].name, plainName };
    }),
  };
}
