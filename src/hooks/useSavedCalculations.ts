import { queryOptions, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useMemo } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import { useToast } from '../context/ToastContext';
import { SAVED_LIMIT_MESSAGE } from '../helpers/savedCalculation.helper';
import {
  countCalculations,
  deleteCalculation,
  insertCalculation,
  listCalculations,
  readCalculation,
} from '../storage/calculations.storage';
import type {
  Calculation,
  CalculationSummary,
  SavedLine,
} from '../types/calculation.type';
import type { Sql } from '../types/database.type';
import { shareRowsByKey } from './shareRowsByKey';
import { useAppNavigation } from './useAppNavigation';
import { useCalculatorActions } from './useCalculator';
import { useStoredWrite } from './useStoredWrite';
import { useUndoOffer } from './useUndoOffer';

const SAVED_KEY = ['calculations'];

type SaveResult = 'saved' | 'limitReached' | 'failed';

export const getSavedCalculationsQuery = (db: Sql) =>
  queryOptions({
    queryKey: SAVED_KEY,
    queryFn: () => listCalculations(db),
    structuralSharing: shareRowsByKey<CalculationSummary>('id'),
  });

export const useSavedCalculations = () =>
  useQuery(getSavedCalculationsQuery(useAppParts().db));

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
  const write = useStoredWrite<CalculationSummary[]>(SAVED_KEY);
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
        summaries => summaries.filter(summary => summary.id !== id),
      );
      if (!outcome.ok || outcome.result === null) return;
      const deleted = outcome.result;
      offerUndo(`Deleted “${deleted.name}”`, () => restoreCalculation(deleted));
    }

    return { saveCalculation, removeCalculation };
  }, [clock, offerUndo, write]);
}

/** Returns a callback that loads a saved calculation into the calculator and navigates there. */
export function useOpenCalculation() {
  const { db } = useAppParts();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { replaceLines } = useCalculatorActions();

  return useCallback(
    async (id: string) => {
      const calculation = await readCalculation(db, id).catch(() => null);
      if (calculation === null) {
        showToast({
          message: "Couldn't open that calculation. Please try again.",
          failure: true,
        });
        return;
      }
      const { lines, name } = calculation;
      if (await replaceLines(lines, `Opened “${name}”`))
        navigation.popTo('Calculator');
    },
    [db, navigation, replaceLines, showToast],
  );
}
