import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAppParts } from '../context/AppPartsContext';
import {
  foodsById,
  listEverydayFoods,
  listFoodGroups,
} from '../storage/foods.storage';
import type { Sql } from '../types/database.type';

/** The food, or null if the catalogue no longer has it. */
export function useFood(fdcId: number) {
  const { db } = useAppParts();
  return useQuery({
    queryKey: ['food', fdcId],
    queryFn: async () => (await foodsById(db, [fdcId])).get(fdcId) ?? null,
  });
}

export function useFoodGroups() {
  const { db } = useAppParts();
  return useQuery({
    queryKey: ['foodGroups'],
    queryFn: () => listFoodGroups(db),
  });
}

export const getEverydayFoodsQuery = (db: Sql) =>
  queryOptions({
    queryKey: ['everydayFoods'],
    queryFn: () => listEverydayFoods(db),
    gcTime: Infinity,
  });

export const useEverydayFoods = () =>
  useQuery(getEverydayFoodsQuery(useAppParts().db));
