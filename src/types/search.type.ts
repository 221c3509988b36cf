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
  /** Each word, and its number. */
  words: Map<string, number>;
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

export interface EverydayNames {
  rank: number;
  name: string;
  plainName: string;
}

/** Its entries are ranks: positions in the protein order, from 0. */
export interface FoodIndex extends WordIndex, FoodFacets {
  /** Among foods of one kind, the most usual comes first. */
  everyday: EverydayNames[];
}

export interface FoodQuery {
  text: string;
  filters: FoodFilters;
}

/** A search that is sure to have results, offered in place of one that has none. */
export interface WayOut extends FoodQuery {
  /** The matches that only the filters hid. With none, the text has been mended. */
  hiddenCount: number;
}

export interface FoodLookup {
  /** Every food found, in protein order. */
  ranks: number[];
  /** What each band would list, under the search and the other filters. */
  counts: BandCounts;
  /** The everyday foods that fit best, the best first. */
  everydayRanks: number[];
  /** What else was searched for. */
  otherNames: string[];
  wayOut: WayOut | null;
}

export interface FoodSearchResult extends Omit<FoodLookup, 'everydayRanks'> {
  firstPage: Food[];
  everydayMatches: Food[];
}
