import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import { useToast } from '../context/ToastContext';
import {
  CALCULATOR_FULL,
  lineFor,
  MAX_LINES,
  startingGrams,
  tally,
} from '../helpers/calculator.helper';
import { asTyped } from '../helpers/typedNumber.helper';
import {
  editLines,
  readLines,
  writeAmount,
} from '../storage/calculatorLines.storage';
import type {
  FoodAmount,
  LineWithFood,
  SavedLine,
  StoredLine,
} from '../types/calculation.type';
import type { Food } from '../types/food.type';
import { useStoredWrite } from './useStoredWrite';

const LINES_KEY = ['calculatorLines'];

/** The working lines, those of them that count, and their total. */
export function useCalculator() {
  const { db } = useAppParts();
  return useQuery({
    queryKey: LINES_KEY,
    queryFn: () => readLines(db),
    select: tally,
  });
}

const newLine = ({ foodId, name, grams }: SavedLine): StoredLine => ({
  id: randomUUID(),
  foodId,
  name,
  amountText: asTyped(grams),
});

/** Each action gives whether it was stored, and has told the user if it was not. */
export function useCalculatorActions() {
  const write = useStoredWrite<LineWithFood[]>(LINES_KEY);
  const toast = useToast();

  return useMemo(() => {
    /** Gives the lines as they were before, or null if nothing changed. */
    async function edit(
      change: (lines: StoredLine[]) => StoredLine[],
      preview?: (lines: LineWithFood[]) => LineWithFood[],
    ) {
      const outcome = await write(db => editLines(db, change), preview);
      if (!outcome.ok) return null;
      if (!outcome.result) toast({ message: CALCULATOR_FULL, failure: true });
      return outcome.result;
    }

    const offerUndo = (
      message: string,
      undo: (lines: StoredLine[]) => StoredLine[],
    ) =>
      toast({ message, action: { label: 'Undo', onPress: () => edit(undo) } });

    async function add(food: Food, grams = startingGrams(food)) {
      const line = newLine(lineFor({ food, grams }));
      return (await edit(lines => [...lines, line])) !== null;
    }

    async function setAmount(id: string, amountText: string) {
      const outcome = await write(
        db => writeAmount(db, id, amountText),
        lines =>
          lines.map(line => (line.id === id ? { ...line, amountText } : line)),
      );
      return outcome.ok;
    }

    async function remove(id: string) {
      const without = <Line extends StoredLine>(lines: Line[]) =>
        lines.filter(line => line.id !== id);
      const before = (await edit(without, without)) ?? [];
      const at = before.findIndex(line => line.id === id);
      if (at < 0) return false;
      offerUndo(`Removed ${before[at].name}`, lines => [
        ...lines.slice(0, at),
        before[at],
        ...lines.slice(at),
      ]);
      return true;
    }

    /** Undo brings back what was there, and keeps any food added since. */
    async function replaceLines(saved: SavedLine[], message: string) {
      const opened = saved.map(newLine);
      const before = await edit(() => opened);
      if (!before) return false;
      const openedIds = new Set(opened.map(line => line.id));
      offerUndo(message, lines =>
        [...before, ...lines.filter(line => !openedIds.has(line.id))].slice(
          0,
          MAX_LINES,
        ),
      );
      return true;
    }

    const replaceAll = (items: readonly FoodAmount[], message: string) =>
      replaceLines(items.map(lineFor), message);

    return { add, setAmount, remove, replaceLines, replaceAll };
  }, [toast, write]);
}
