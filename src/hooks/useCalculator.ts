import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import { useToast } from '../context/ToastContext';
import {
  calculateTotals,
  createSavedLine,
  getDefaultGrams,
  LINE_LIMIT_MESSAGE,
  MAX_LINES,
} from '../helpers/calculator.helper';
import { formatForInput } from '../helpers/typedNumber.helper';
import {
  editLines,
  readLines,
  writeAmount,
} from '../storage/calculatorLines.storage';
import type {
  FoodAmount,
  LinesEdit,
  LineWithFood,
  SavedLine,
  StoredLine,
} from '../types/calculation.type';
import type { Food } from '../types/food.type';
import { useStoredWrite } from './useStoredWrite';
import { useUndoOffer } from './useUndoOffer';

const LINES_KEY = ['calculatorLines'];

/** The working lines, the subset included in the total, and the total. */
export function useCalculator() {
  const { db } = useAppParts();
  return useQuery({
    queryKey: LINES_KEY,
    queryFn: () => readLines(db),
    select: calculateTotals,
    gcTime: Infinity,
  });
}

const createStoredLine = ({ foodId, name, grams }: SavedLine): StoredLine => ({
  id: randomUUID(),
  foodId,
  name,
  amountText: formatForInput(grams),
});

const omitLine = <Line extends StoredLine>(lines: Line[], id: string) =>
  lines.filter(line => line.id !== id);

/** Each action resolves to true if it was stored. On failure it shows a toast. */
export function useCalculatorActions() {
  const write = useStoredWrite<LineWithFood[]>(LINES_KEY);
  const showToast = useToast();
  const offerUndo = useUndoOffer();

  return useMemo(() => {
    /** Returns the previous lines, or null if `edit` was not stored. */
    async function applyEdit(
      edit: LinesEdit,
      optimisticUpdate?: (lines: LineWithFood[]) => LineWithFood[],
    ) {
      const outcome = await write(db => editLines(db, edit), optimisticUpdate);
      if (!outcome.ok) return null;
      if (outcome.result === null)
        showToast({ message: LINE_LIMIT_MESSAGE, failure: true });
      return outcome.result;
    }

    function offerUndoEdit(message: string, inverseEdit: LinesEdit) {
      offerUndo(message, async () => {
        const outcome = await write(db => editLines(db, inverseEdit));
        const exceedsLimit = outcome.ok && outcome.result === null;
        return exceedsLimit
          ? { ok: false, failureMessage: LINE_LIMIT_MESSAGE }
          : outcome;
      });
    }

    /** Returns the new line's id, or null if it was not stored. */
    async function appendLine(food: Food, grams: number) {
      const line = createStoredLine(createSavedLine({ food, grams }));
      const previousLines = await applyEdit(
        lines => [...lines, line],
        lines => [...lines, { ...line, food }].slice(0, MAX_LINES),
      );
      return previousLines === null ? null : line.id;
    }

    const addLine = async (food: Food, grams = getDefaultGrams(food)) =>
      (await appendLine(food, grams)) !== null;

    async function addWithUndo(food: Food, grams: number, message: string) {
      const id = await appendLine(food, grams);
      if (id === null) return false;
      offerUndoEdit(message, lines => omitLine(lines, id));
      return true;
    }

    async function setAmount(id: string, amountText: string) {
      const outcome = await write(
        db => writeAmount(db, id, amountText),
        lines =>
          lines.map(line => (line.id === id ? { ...line, amountText } : line)),
      );
      return outcome.ok;
    }

    async function removeLine(id: string) {
      const previousLines =
        (await applyEdit(
          lines => omitLine(lines, id),
          lines => omitLine(lines, id),
        )) ?? [];
      const index = previousLines.findIndex(line => line.id === id);
      if (index < 0) return false;
      const removedLine = previousLines[index];
      offerUndoEdit(`Removed ${removedLine.name}`, lines => [
        ...lines.slice(0, index),
        removedLine,
        ...lines.slice(index),
      ]);
      return true;
    }

    /** Undo restores the previous lines and keeps any line added after the replacement. */
    async function replaceLines(savedLines: SavedLine[], message: string) {
      const newLines = savedLines.map(createStoredLine);
      const previousLines = await applyEdit(() => newLines);
      if (previousLines === null) return false;
      const newIds = new Set(newLines.map(line => line.id));
      offerUndoEdit(message, lines => [
        ...previousLines,
        ...lines.filter(line => !newIds.has(line.id)),
      ]);
      return true;
    }

    const replaceAll = (amounts: readonly FoodAmount[], message: string) =>
      replaceLines(amounts.map(createSavedLine), message);

    return {
      addLine,
      addWithUndo,
      setAmount,
      removeLine,
      replaceLines,
      replaceAll,
    };
  }, [offerUndo, showToast, write]);
}
