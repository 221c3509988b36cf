import { useQuery } from '@tanstack/react-query';
import { useAppParts } from '../context/AppPartsContext';
import {
  countCalculations,
  listCalculations,
} from '../storage/calculations.storage';

const SAVED_KEY = ['calculations'];

export function useSavedCalculations() {
  const { db } = useAppParts();
  return useQuery({ queryKey: SAVED_KEY, queryFn: () => listCalculations(db) });
}

/** How many there are, without reading their lines. */
export function useSavedCalculationCount() {
  const { db } = useAppParts();
  return useQuery({
    queryKey: [...SAVED_KEY, 'count'],
    queryFn: () => countCalculations(db),
  });
}
