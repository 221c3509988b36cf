import { usePrefetchQuery } from '@tanstack/react-query';
import { useAppParts } from '../context/AppPartsContext';
import { getFavouritesQuery } from './useFavourites';
import { everydayFoodsQuery } from './useFoods';

/** Starts both reads that the suggestions need. Otherwise the second would wait for the first to render. */
export function useReferencePrefetch() {
  const { db } = useAppParts();
  usePrefetchQuery(getFavouritesQuery(db));
  usePrefetchQuery(everydayFoodsQuery(db));
}
