import { usePrefetchQuery } from '@tanstack/react-query';
import { useAppParts } from '../context/AppPartsContext';
import { getFavouritesQuery } from './useFavourites';
import { getEverydayFoodsQuery } from './useFoods';

/** Prefetches the favourites and everyday foods, which the picker and the suggestions both need. */
export function useFoodChoicesPrefetch() {
  const { db } = useAppParts();
  usePrefetchQuery(getFavouritesQuery(db));
  usePrefetchQuery(getEverydayFoodsQuery(db));
}
