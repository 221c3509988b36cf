import type { Band, Food } from './food.type';

export type FoodScope = 'all' | 'everyday' | 'vegetarian' | 'vegan';

export interface FoodFilters {
  groupId: number | null;
  band: Band | null;
  scope: FoodScope;
}

export type BandCounts = Record<Band | 'all', number>;

/** Where each distinct word stands, in entries numbered from 0. */
export interface WordIndex {
  size: number;
  words: string[];
  /** Word `n` owns `places` from `starts[n]` up to `starts[n + 1]`. */
  starts: Uint32Array;
  places: Uint32Array;
}

/** What the filters look at: one byte for each food, by rank. */
export interface FoodFacets {
  bands: Uint8Array;
  groups: Uint8Array;
  scopes: Uint8Array;
}

/** Its entries are ranks: positions in the protein order, from 0. */
export interface FoodIndex extends WordIndex, FoodFacets {}

export interface FoodSearchResult {
  /** Every food found, in protein order. */
  ranks: number[];
  /** What each band would list, under the search and the other filters. */
  counts: BandCounts;
  firstPage: Food[];
}
