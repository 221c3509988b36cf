import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import { readFoodIndex } from '../storage/catalogue/foodIndex.storage';
import { foodsAtRanks } from '../storage/foods.storage';
import { ranksOfPage, searchFoods } from '../storage/foodSearch.storage';
import type { Sql } from '../types/database.type';
import type { Food } from '../types/food.type';
import type { FoodFilters, FoodSearchResult } from '../types/search.type';

interface Page {
  foods: Food[];
  /** Only the first page searches; later ones read ranks from its result. */
  result?: FoodSearchResult;
}

const INDEX_PREFETCH_DELAY_MS = 500;

const getIndexQuery = (db: Sql) =>
  queryOptions({
    queryKey: ['foodIndex'],
    queryFn: () => readFoodIndex(db),
    gcTime: Infinity,
  });

/** Loads the search index after launch, so that it delays neither the first rows nor the first search. */
export function useIndexPrefetch() {
  const { db } = useAppParts();
  const client = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(
      () => client.prefetchQuery(getIndexQuery(db)),
      INDEX_PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [client, db]);
}

/** The foods for a search and filters, a page at a time. The last answer stays until the next is ready. */
export function useFoodSearch(text: string, filters: FoodFilters) {
  const { db } = useAppParts();
  const { data, isError, refetch, hasNextPage, fetchNextPage } =
    useInfiniteQuery({
      // Each search has its own key, so a slow answer cannot replace a newer one.
      queryKey: ['foodSearch', text, filters],
      initialPageParam: null as number[] | null,
      queryFn: async ({ client, pageParam }): Promise<Page> => {
        if (pageParam) return { foods: await foodsAtRanks(db, pageParam) };
        const loadIndex = () => client.fetchQuery(getIndexQuery(db));
        const result = await searchFoods(db, loadIndex, text, filters);
        return { foods: result.firstPage, result };
      },
      getNextPageParam: (_last, pages) => {
        const next = ranksOfPage(pages[0].result?.ranks ?? [], pages.length);
        return next.length > 0 ? next : null;
      },
      placeholderData: keepPreviousData,
      structuralSharing: false,
      gcTime: 0,
    });

  const foods = useMemo(
    () => data?.pages.flatMap(page => page.foods) ?? [],
    [data],
  );
  const loadMore = useCallback(() => {
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);

  return {
    result: data?.pages[0].result,
    foods,
    loadMore,
    isError,
    retry: refetch,
  };
}

export type FoodSearch = ReturnType<typeof useFoodSearch>;
