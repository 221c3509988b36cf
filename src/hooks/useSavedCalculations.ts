import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import { SAVED_LIMIT_MESSAGE } from '../helpers/savedCalculation.helper';
import {
  countCalculations,
  deleteCalculation,
  insertCalculation,
  listCalculations,
} from '../storage/calculations.storage';
import type {
  Calculation,
  CalculationSummary,
  SavedLine,
} from '../types/calculation.type';
import type { Sql } from '../types/database.type';
import { useStoredWrite } from './useStoredWrite';
import { useUndoOffer } from './useUndoOffer';

const SAVED_KEY = ['calculations'];
const PAGE_SIZE = 10;

type SaveResult = 'saved' | 'limitReached' | 'failed';

export const getSavedCalculationsQuery = (db: Sql) =>
  infiniteQueryOptions({
    queryKey: SAVED_KEY,
    initialPageParam: 0,
    queryFn: ({ pageParam }) =>
      listCalculations(db, { offset: pageParam, limit: PAGE_SIZE }),
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.flat().length : null,
    select: data => data.pages.flat(),
  });

export const useSavedCalculations = () =>
  useInfiniteQuery(getSavedCalculationsQuery(useAppParts().db));

/** The number of saved calculations, without reading their lines. */
export function useSavedCalculationCount() {
  const { db } = useAppParts();
  return useQuery({
    queryKey: [...SAVED_KEY, 'count'],
    queryFn: () => countCalculations(db),
  });
}

export function useSavedCalculationActions() {
  const { clock } = useAppParts();
  const write = useStoredWrite<InfiniteData<CalculationSummary[]>>(SAVED_KEY);
  const offerUndo = useUndoOffer();

  return useMemo(() => {
    async function storeCalculation(
      calculation: Calculation,
    ): Promise<SaveResult> {
      const outcome = await write(db => insertCalculation(db, calculation));
      if (!outcome.ok) return 'failed';
      return outcome.result ? 'saved' : 'limitReached';
    }

    const saveCalculation = (name: string, lines: SavedLine[]) =>
      storeCalculation({
        id: randomUUID(),
        name,
        lines,
        createdAt: clock().toISOString(),
      });

    async function restoreCalculation(calculation: Calculation) {
      const result = await storeCalculation(calculation);
      return result === 'limitReached'
        ? { ok: false, failureMessage: SAVED_LIMIT_MESSAGE }
        : { ok: result === 'saved' };
    }

    async function removeCalculation(id: string) {
      const outcome = await write(
        db => deleteCalculation(db, id),
        data => ({
          ...data,
          pages: data.pages.map(page =>
            page.filter(summary => summary.id !== id),
          ),
        }),
      );
      if (!outcome.ok || outcome.result === null) return;
      const deleted = outcome.result;
      offerUndo(`Deleted “${deleted.name}”`, () => restoreCalculation(deleted));
    }

    return { saveCalculation, removeCalculation };
  }, [clock, offerUndo, write]);
}
