import type { Diet } from '../../types/food.type';
import type {
  BandCounts,
  FoodFacets,
  FoodFilters,
  FoodScope,
} from '../../types/search.type';
import { BAND_ORDER } from '../band.helper';

export const NO_FILTERS: FoodFilters = {
  groupId: null,
  band: null,
  scope: 'all',
};

export const hasFilters = ({ groupId, band, scope }: FoodFilters) =>
  groupId !== null || band !== null || scope !== 'all';

/** Each scope lies within those before it. */
const SCOPE_LEVELS: Record<FoodScope, number> = {
  all: 0,
  everyday: 1,
  vegetarian: 2,
  vegan: 3,
};

/** The level of the narrowest scope that holds a food; only everyday foods have a diet. */
export const scopeLevel = (diet: Diet | undefined) =>
  SCOPE_LEVELS[
    diet === 'meat' || diet === 'fish' ? 'everyday' : (diet ?? 'all')
  ];

/** The matching foods that pass the filters, in rank order, and how many each band would give. */
export function applyFilters(
  { bands, groups, scopes }: FoodFacets,
  matchedRanks: number[],
  { groupId, band, scope }: FoodFilters,
) {
  const level = SCOPE_LEVELS[scope];
  const bandIndex = band === null ? null : BAND_ORDER.indexOf(band);
  const bandCounts = BAND_ORDER.map(() => 0);
  const ranks: number[] = [];
  for (const rank of matchedRanks) {
    if (scopes[rank] < level) continue;
    if (groupId !== null && groups[rank] !== groupId) continue;
    bandCounts[bands[rank]]++;
    if (bandIndex === null || bands[rank] === bandIndex) ranks.push(rank);
  }
  const [high26, mid10, low5, veryLow] = bandCounts;
  const counts: BandCounts = {
    all: high26 + mid10 + low5 + veryLow,
    high26,
    mid10,
    low5,
    veryLow,
  };
  return { ranks, counts };
}
