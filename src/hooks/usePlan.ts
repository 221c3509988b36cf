import { useQuery } from '@tanstack/react-query';
import { useAppParts } from '../context/AppPartsContext';
import { listPlanDays } from '../storage/plan.storage';
import type { PlanDay } from '../types/plan.type';
import { getRecipesQuery } from './useRecipes';
import { useChangeSettings, useSettings } from './useSettings';

export function usePlan() {
  const { db } = useAppParts();
  return useQuery({
    queryKey: ['plan'],
    queryFn: async ({ client }) =>
      listPlanDays(db, await client.fetchQuery(getRecipesQuery(db))),
    gcTime: Infinity,
  });
}

/** The selected day is persisted in the settings. It defaults to the first day of `plan`. */
export function useSelectedDay(plan: PlanDay[]) {
  const { planDay } = useSettings();
  const changeSettings = useChangeSettings();
  return {
    selectedDay: plan.find(({ day }) => day === planDay) ?? plan[0],
    selectDay: (day: number) => changeSettings({ planDay: day }),
  };
}
