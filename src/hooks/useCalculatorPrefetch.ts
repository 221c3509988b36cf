import { useInfiniteQuery } from '@tanstack/react-query';
import { useAppParts } from '../context/AppPartsContext';
import { useFoodChoicesPrefetch } from './useFoodChoicesPrefetch';
import { getSavedCalculationsQuery } from './useSavedCalculations';

/** Prefetches the picker's rows and the saved calculations, so both open from the cache. */
export function useCalculatorPrefetch() {
  const { db } = useAppParts();
  useFoodChoicesPrefetch();
  // An active observer also refetches the list after each save.
  useInfiniteQuery({
    ...getSavedCalculationsQuery(db),
    notifyOnChangeProps: [],
  });
}
