import type { CalculatorLine, SavedLine } from '../types/calculation.type';

export const MAX_SAVED_CALCULATIONS = 100;
export const SAVED_LIMIT_MESSAGE = `You can keep up to ${MAX_SAVED_CALCULATIONS} calculations. Delete one to make room for this one.`;

export const MAX_CALCULATION_NAME_LENGTH = 60;

/** Converts `lines` for saving. An invalid amount is an error, so no line is dropped silently. */
export function validateLinesForSaving(
  lines: CalculatorLine[],
): { ok: true; lines: SavedLine[] } | { ok: false; message: string } {
  const savedLines: SavedLine[] = [];
  for (const { foodId, name, grams } of lines) {
    if (grams === null)
      return {
        ok: false,
        message: `Correct the amount of “${name}”, or remove it, before saving.`,
      };
    savedLines.push({ foodId, name, grams });
  }
  return { ok: true, lines: savedLines };
}
