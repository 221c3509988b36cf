import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { readFoodIndex } from '../storage/catalogue/foodIndex.storage';
import { foodsAtRanks } from '../storage/foods.storage';
import { ranksOfPage, searchFoods } from '../storage/foodSearch.storage';
import type { Sql } from '../types/database.type';
import type { Food } from '../types/food.type';
import type { FoodFilters, FoodSearchResult } from '../types/search.type';

interface Page {
  foods: Food[];
  /** Set on the first page. Later pages take their ranks from it. */
  result?: FoodSearchResult;
}

/** Keeps a prefetched result until the debounce ends. */
const RESULT_GC_TIME_MS = 500;

export const getIndexQuery = (db: Sql) =>
  queryOptions({
    queryKey: ['foodIndex'],
    queryFn: () => readFoodIndex(db),
    gcTime: Infinity,
  });

export const getFoodSearchQuery = (
  db: Sql,
  text: string,
  filters: FoodFilters,
) =>
  infiniteQueryOptions({
    // Each search has its own key, so a slow result cannot replace a newer one.
    queryKey: ['foodSearch', text, filters],
    initialPageParam: null as number[] | null,
    queryFn: async ({ client, pageParam }): Promise<Page> => {
      if (pageParam) return { foods: await foodsAtRanks(db, pageParam) };
      const loadIndex = () => client.fetchQuery(getIndexQuery(db));
      const result = await searchFoods(db, loadIndex, text, filters);
      return { foods: result.firstPage, result };
    },
    getNextPageParam: (_lastPage, pages) => {
      const nextRanks = ranksOfPage(pages[0].result?.ranks ?? [], pages.length);
      return nextRanks.length > 0 ? nextRanks : null;
    },
    structuralSharing: false,
    gcTime: RESULT_GC_TIME_MS,
  });
