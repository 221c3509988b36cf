import { useInfiniteQuery, usePrefetchQuery } from '@tanstack/react-query';
import { useAppParts } from '../context/AppPartsContext';
import { getFavouritesQuery } from './useFavourites';
import { everydayFoodsQuery } from './useFoods';
import { getSavedCalculationsQuery } from './useSavedCalculations';

/** Prefetches the picker's rows and the saved calculations, so both open from the cache. */
export function useCalculatorPrefetch() {
  const { db } = useAppParts();
  usePrefetchQuery(getFavouritesQuery(db));
  usePrefetchQuery(everydayFoodsQuery(db));
  // An active observer also refetches the list after each save.
  useInfiniteQuery({
    ...getSavedCalculationsQuery(db),
    notifyOnChangeProps: [],
  });
}
