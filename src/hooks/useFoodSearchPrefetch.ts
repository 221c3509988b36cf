import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import type { FoodFilters } from '../types/search.type';
import { getFoodSearchQuery, getIndexQuery } from './foodSearchQuery';
import { DEBOUNCE_MS } from './useSearchText';

const INDEX_PREFETCH_DELAY_MS = 500;

/** Loads the index after launch, and searches for `typedText` during the second half of the debounce. */
export function useFoodSearchPrefetch(typedText: string, filters: FoodFilters) {
  const { db } = useAppParts();
  const client = useQueryClient();

  useEffect(() => {
    const timer = setTimeout(
      () => client.prefetchQuery(getIndexQuery(db)),
      INDEX_PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [client, db]);

  useEffect(() => {
    const text = typedText.trim();
    if (text === '') return;
    const query = getFoodSearchQuery(db, text, filters);
    const timer = setTimeout(
      () => client.prefetchInfiniteQuery(query),
      DEBOUNCE_MS / 2,
    );
    return () => clearTimeout(timer);
  }, [client, db, typedText, filters]);
}
