import type { FoodIndex } from '../../types/search.type';
import {
  buildSearchTerms,
  MATCH_QUALITY,
  measureRelevance,
} from './relevance.helper';
import type { WordSearchResult } from './wordSearch.helper';

const MAX_MATCH_COUNT = 5;
/** The number of rows that are visible without scrolling. */
const VISIBLE_ROW_COUNT = 3;

/** The everyday foods among `ranks`, most relevant first. Ties keep the order of `index.everyday`. */
function sortByRelevance(
  index: FoodIndex,
  search: WordSearchResult,
  ranks: number[],
) {
  const terms = buildSearchTerms(search);
  const everydayRanks = new Set(ranks.filter(rank => index.scopes[rank] > 0));
  const headCounts = new Map<string, number>();
  return index.everyday
    .filter(food => everydayRanks.has(food.rank))
    .map(food => {
      const relevance = measureRelevance(food, terms);
      const headCount = headCounts.get(relevance.head) ?? 0;
      headCounts.set(relevance.head, headCount + 1);
      // "cheese" lists five different cheeses before a second cottage cheese.
      const repeatCount = relevance.isHeadSearched ? 0 : headCount;
      return { ...relevance, rank: food.rank, repeatCount };
    })
    .sort(
      (a, b) =>
        a.worstQuality - b.worstQuality ||
        a.relation - b.relation ||
        a.hiddenTermCount - b.hiddenTermCount ||
        a.repeatCount - b.repeatCount,
    );
}

/** The ranks of the most relevant everyday foods among `ranks`, or none if they are the first rows already. */
export function findEverydayMatches(
  index: FoodIndex,
  search: WordSearchResult,
  ranks: number[],
): number[] {
  if (search.words.length === 0) return [];
  const candidates = sortByRelevance(index, search, ranks);
  // Substring matches are a last resort: "oat" must not list goat cheese beside oats.
  const wordMatches = candidates.filter(
    food => food.worstQuality < MATCH_QUALITY.substring,
  );
  const bestRanks = (wordMatches.length > 0 ? wordMatches : candidates)
    .slice(0, MAX_MATCH_COUNT)
    .map(food => food.rank);

  const firstRanks = ranks.slice(
    0,
    Math.max(VISIBLE_ROW_COUNT, bestRanks.length),
  );
  return bestRanks.every(rank => firstRanks.includes(rank)) ? [] : bestRanks;
}
