import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAppParts } from '../context/AppPartsContext';
import { formatCount } from '../helpers/format.helper';
import {
  countEatenMeals,
  isMealEaten,
  upsertMealProgress,
} from '../helpers/planProgress.helper';
import {
  clearPlanProgress,
  listPlanProgress,
  restorePlanProgress,
  writeMealProgress,
} from '../storage/planProgress.storage';
import type { MealKey, MealProgress } from '../types/plan.type';
import { useStoredWrite } from './useStoredWrite';
import { useUndoOffer } from './useUndoOffer';

const PROGRESS_KEY = ['planProgress'];

export function usePlanProgress() {
  const { db } = useAppParts();
  return useQuery({
    queryKey: PROGRESS_KEY,
    queryFn: () => listPlanProgress(db),
  });
}

/** Returns a function that inverts a meal's `eaten` flag. */
export function useToggleMeal() {
  const { clock } = useAppParts();
  const client = useQueryClient();
  const write = useStoredWrite<MealProgress[]>(PROGRESS_KEY);

  return (key: MealKey) => {
    // The cache includes optimistic updates that have not been rendered yet.
    const cached = client.getQueryData<MealProgress[]>(PROGRESS_KEY) ?? [];
    const record = {
      ...key,
      eaten: !isMealEaten(cached, key),
      updatedAt: clock().toISOString(),
    };
    return write(
      db => writeMealProgress(db, record),
      progress => upsertMealProgress(progress, record),
    );
  };
}

/** Returns a function that clears the progress of all days and offers Undo. */
export function useResetWeek() {
  const write = useStoredWrite<MealProgress[]>(PROGRESS_KEY);
  const offerUndo = useUndoOffer();

  return async () => {
    const outcome = await write(clearPlanProgress, () => []);
    if (!outcome.ok) return;
    const clearedCount = countEatenMeals(outcome.result);
    // The second tap of a double tap clears nothing.
    if (clearedCount === 0) return;
    offerUndo(`Week reset: ${formatCount(clearedCount, 'tick')} cleared`, () =>
      write(db => restorePlanProgress(db, outcome.result)),
    );
  };
}
