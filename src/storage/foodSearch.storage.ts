import { hasFilters } from '../helpers/search/foodFilter.helper';
import { lookUpFoods } from '../helpers/search/foodSearch.helper';
import type { Sql } from '../types/database.type';
import type {
  FoodFilters,
  FoodIndex,
  FoodLookup,
  FoodSearchResult,
} from '../types/search.type';
import { readBandCounts } from './catalogue/foodIndex.storage';
import { foodsAtRanks } from './foods.storage';

export const PAGE_SIZE = 50;

export const ranksOfPage = (ranks: number[], page: number) =>
  ranks.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE);

async function lookUpAllFoods(sql: Sql): Promise<FoodLookup> {
  const counts = await readBandCounts(sql);
  const ranks = new Array<number>(counts.all).fill(0).map((_, rank) => rank);
  return { ranks, counts, everydayRanks: [], otherNames: [], suggestion: null };
}

/** `loadIndex` is called only when there is something to look up, which keeps it out of launch. */
export async function searchFoods(
  sql: Sql,
  loadIndex: () => Promise<FoodIndex>,
  text: string,
  filters: FoodFilters,
): Promise<FoodSearchResult> {
  const { everydayRanks, ...lookup } =
    text !== '' || hasFilters(filters)
      ? lookUpFoods(await loadIndex(), text, filters)
      : await lookUpAllFoods(sql);

  // One read serves both the first page and the strip. Its rows are in rank order.
  const pageRanks = ranksOfPage(lookup.ranks, 0);
  const requiredRanks = [...new Set([...pageRanks, ...everydayRanks])].sort(
    (a, b) => a - b,
  );
  const foods = await foodsAtRanks(sql, requiredRanks);
  return {
    ...lookup,
    firstPage: foods.slice(0, pageRanks.length),
    everydayMatches: everydayRanks.map(
      rank => foods[requiredRanks.indexOf(rank)],
    ),
  };
}
