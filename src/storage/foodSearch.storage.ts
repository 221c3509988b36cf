import { applyFilters, hasFilters } from '../helpers/search/foodFilter.helper';
import { matchEntries } from '../helpers/search/wordIndex.helper';
import type { Sql } from '../types/database.type';
import type {
  FoodFilters,
  FoodIndex,
  FoodSearchResult,
} from '../types/search.type';
import { readBandCounts } from './catalogue/foodIndex.storage';
import { foodsAtRanks } from './foods.storage';

const PAGE_SIZE = 50;

export const ranksOfPage = (ranks: number[], page: number) =>
  ranks.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE);

async function everyFood(sql: Sql) {
  const counts = await readBandCounts(sql);
  return {
    counts,
    ranks: Array.from({ length: counts.all }, (_, rank) => rank),
  };
}

/** `loadIndex` is called only when there is something to look up, which keeps it out of launch. */
export async function searchFoods(
  sql: Sql,
  loadIndex: () => Promise<FoodIndex>,
  text: string,
  filters: FoodFilters,
): Promise<FoodSearchResult> {
  const index =
    text.trim() !== '' || hasFilters(filters) ? await loadIndex() : null;
  const found = index
    ? applyFilters(index, matchEntries(index, text), filters)
    : await everyFood(sql);
  return {
    ...found,
    firstPage: await foodsAtRanks(sql, ranksOfPage(found.ranks, 0)),
  };
}
