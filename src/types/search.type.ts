import type { Band, Food } from './food.type';

export type FoodScope = 'all' | 'everyday' | 'vegetarian' | 'vegan';

export interface FoodFilters {
  groupId: number | null;
  band: Band | null;
  scope: FoodScope;
}

export type BandCounts = Record<Band | 'all', number>;

/** An inverted index over `size` entries, numbered from 0. */
export interface WordIndex {
  size: number;
  /** The distinct words. A word's id is its index here. */
  vocabulary: string[];
  wordIds: Map<string, number>;
  /** The postings of word `n` run from `offsets[n]` up to `offsets[n + 1]`. */
  offsets: Uint32Array;
  postings: Uint32Array;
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
export interface StoredFoodIndex extends WordIndex, FoodFacets {
  /** Among foods of one kind, the most usual comes first. */
  everyday: EverydayNames[];
}

export interface FoodIndex extends StoredFoodIndex {
  /** Indexes the plain names of `everyday`, which spelling suggestions prefer. */
  everydayWords: WordIndex;
}

export interface FoodQuery {
  text: string;
  filters: FoodFilters;
}

/** An alternative to the current query, guaranteed to have results. */
export interface SuggestedQuery extends FoodQuery {
  /** The number of matches that the filters hide. If 0, `text` is a spelling correction. */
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
  suggestion: SuggestedQuery | null;
}

export interface FoodSearchResult extends Omit<FoodLookup, 'everydayRanks'> {
  firstPage: Food[];
  everydayMatches: Food[];
}
