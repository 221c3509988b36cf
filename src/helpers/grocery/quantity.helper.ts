import type { GroceryItem, QuantityDraft } from '../../types/lists.type';
import { formatWeight } from '../format.helper';
import { limitCharacters, onOneLine } from '../text.helper';
import { parseTypedNumber } from '../typedNumber.helper';

const MAX_QUANTITY_LENGTH = 40;

/** Larger values count as custom text, so that a sum never loses precision. */
const MAX_SUMMABLE_GRAMS = 1e9;

/**
 * Limits `editedText` to one line of `MAX_QUANTITY_LENGTH` graphemes. Excess appended
 * text is truncated. Any other oversized edit is rejected, so that none of `currentText` is lost.
 */
export function limitQuantityEdit(
  currentText: string,
  editedText: string,
): QuantityDraft {
  const text = onOneLine(editedText);
  const truncatedText = limitCharacters(text, MAX_QUANTITY_LENGTH);
  if (truncatedText === text) return { text };
  return {
    text: text.startsWith(currentText) ? truncatedText : currentText,
    error: `Use at most ${MAX_QUANTITY_LENGTH} characters.`,
  };
}

/** Returns 0 for blank text and null for custom text. A number without a unit is a count, so it is custom. */
function parseQuantityGrams(quantityText: string): number | null {
  const parsed = parseTypedNumber(quantityText, 'g');
  if (parsed.kind === 'empty') return 0;
  const hasUnit = /g/i.test(quantityText);
  return parsed.kind === 'number' &&
    hasUnit &&
    parsed.value <= MAX_SUMMABLE_GRAMS
    ? parsed.value
    : null;
}

export const hasCustomQuantity = (item: GroceryItem) =>
  parseQuantityGrams(item.quantityText) === null;

/** Returns the `quantityText` after adding `grams`. A checked item's amount is already bought, so it is replaced. */
export function mergeQuantity(item: GroceryItem, grams: number): string {
  const currentGrams = parseQuantityGrams(item.quantityText);
  if (currentGrams === null) return item.quantityText;
  return formatWeight(item.checked ? grams : currentGrams + grams);
}
