import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import type { FoodFilters } from '../types/search.type';
import { getFoodSearchQuery } from './foodSearchQuery';

/** The paged foods for `text` and `filters`. The previous result is kept until the next one loads. */
export function useFoodSearch(text: string, filters: FoodFilters) {
  const { db } = useAppParts();
  const { data, isError, refetch, hasNextPage, fetchNextPage } =
    useInfiniteQuery({
      ...getFoodSearchQuery(db, text, filters),
      placeholderData: keepPreviousData,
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
