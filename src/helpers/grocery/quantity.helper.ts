import type { GroceryItem } from '../../types/lists.type';
import { formatWeight } from '../format.helper';
import { limitCharacters, onOneLine } from '../text.helper';
import { parseTypedNumber } from '../typedNumber.helper';

export const MAX_QUANTITY_LENGTH = 40;

/** Larger values count as custom text, so that a sum never loses precision. */
const MAX_SUMMABLE_GRAMS = 1e9;

/** Converts input to one line of at most `MAX_QUANTITY_LENGTH` graphemes. */
export const normaliseQuantity = (text: string) =>
  limitCharacters(onOneLine(text), MAX_QUANTITY_LENGTH);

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
