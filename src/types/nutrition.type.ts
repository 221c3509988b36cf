/** Gives USDA's record of a food as it was sent, not yet validated. */
export type NutritionSource = (
  fdcId: number,
  signal: AbortSignal,
) => Promise<unknown>;

/** Whether the phone has a network, in the shape of `useSyncExternalStore`. */
export interface Connection {
  isOnline(): boolean;
  subscribe(onChange: () => void): () => void;
}
