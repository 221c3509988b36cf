/**
 * Resolves to the unvalidated response body for `fdcId`.
 * Rejects with a `NutritionError`.
 */
export type NutritionSource = (
  fdcId: number,
  signal: AbortSignal,
) => Promise<unknown>;

/** The network state, in the shape that `useSyncExternalStore` takes. */
export interface Connection {
  isOnline(): boolean;
  subscribe(onChange: () => void): () => void;
}

export interface UsdaNutrient {
  nutrient: { number?: string; name: string; rank?: number; unitName: string };
  /** Per 100 g of the food. */
  amount: number;
}

export interface UsdaPortion {
  sequenceNumber?: number;
  portionDescription?: string;
  amount?: number;
  modifier?: string;
  /** The weight of the whole `amount`, not of one unit. */
  gramWeight: number;
}

/** The fields of a FoodData Central response that the app uses. */
export interface UsdaRecord {
  fdcId: number;
  foodNutrients: UsdaNutrient[];
  foodPortions: UsdaPortion[];
}

export interface NutritionCacheEntry {
  record: UsdaRecord;
  fetchedAt: Date;
}

export type NutritionErrorCode =
  | 'offline'
  | 'network'
  | 'timeout'
  | 'rateLimited'
  | 'unauthorized'
  | 'notFound'
  | 'httpError'
  | 'invalidResponse';

export interface NutritionResult {
  /** The newest available entry. It is stale if `errorCode` is set. */
  entry: NutritionCacheEntry | null;
  errorCode: NutritionErrorCode | null;
}

export interface NutrientRow {
  /** USDA's nutrient number, or the name and unit if the response has no number. */
  id: string;
  label: string;
  unit: string;
  per100g: number;
  /** True for a single fatty acid, which a total above it includes. */
  isNested: boolean;
}

export interface NutrientSection {
  title: string;
  rows: NutrientRow[];
}

export interface ServingOption {
  /** Includes the weight, as in "1 slice (21 g)". Unique within a food. */
  label: string;
  grams: number;
}

/** A food's rank by protein within its group. Tied foods share a rank (1, 2, 2, 4). */
export interface GroupRank {
  rank: number;
  isTied: boolean;
  foodCount: number;
}
