import { useQuery } from '@tanstack/react-query';
import { useAppParts } from '../context/AppPartsContext';
import { readGroupRank } from '../storage/groupRank.storage';
import type { Food } from '../types/food.type';

export function useGroupRank(food: Food) {
  const { db } = useAppParts();
  return useQuery({
    queryKey: ['groupRank', food.fdcId],
    queryFn: () => readGroupRank(db, food),
  });
}
