import editDistance from 'damerau-levenshtein';
import type { CoreValues } from '../../src/types/food.type';
import type { LegacyFood, Sr28Food } from './releases';

export const CORE_FIELDS = [
  'proteinPer100g',
  'energyKcal',
  'fatG',
  'carbG',
  'fibreG',
] as const;

/** Whether a two-decimal value rounds to a one-decimal one, taking a half either way. */
export const roundsTo = (fine: number | null, coarse: number | null) =>
  fine === null || coarse === null
    ? fine === coarse
    : Math.abs(fine - coarse) < 0.0501;

const sameValues = (fine: CoreValues, coarse: CoreValues) =>
  CORE_FIELDS.every(field => roundsTo(fine[field], coarse[field]));

const nameKey = ({ name }: { name: string }) =>
  name.toLowerCase().replace(/[^a-z0-9]/g, '');

/**
 * Finds each SR Legacy food in SR28: by name or, if it was renamed, by equal
 * values and the most similar name. New and revised foods have no match.
 */
export function joinReleases(
  legacy: LegacyFood[],
  sr28: Sr28Food[],
): { food: LegacyFood; earlier?: Sr28Food }[] {
  const byName = new Map<string, Sr28Food[]>();
  for (const food of sr28) {
    byName.set(nameKey(food), [...(byName.get(nameKey(food)) ?? []), food]);
  }
  const legacyNames = new Set(legacy.map(nameKey));
  const unclaimed = sr28.filter(food => !legacyNames.has(nameKey(food)));

  return legacy.map(food => {
    const namesakes = byName.get(nameKey(food));
    const similarity = (other: Sr28Food) =>
      editDistance(nameKey(food), nameKey(other)).similarity;
    const closest = (namesakes ?? unclaimed)
      .filter(other => sameValues(other.core, food.core))
      .sort((a, b) => similarity(b) - similarity(a))
      .at(0);
    return { food, earlier: closest ?? namesakes?.[0] };
  });
}
