import type {
  CalculatorLine,
  CountedLine,
  ExclusionCounts,
  FoodAmount,
  LineWithFood,
  SavedLine,
  CalculatorTotals,
} from '../types/calculation.type';
import type { Food } from '../types/food.type';
import { shortName } from './foodName.helper';
import { formatCount } from './format.helper';
import { nutrientsIn, sumNutrients } from './nutrients.helper';
import { GRAMS_RANGE_MESSAGE, parseGrams } from './typedNumber.helper';

export const MAX_LINES = 100;
export const LINE_LIMIT_MESSAGE = `The calculator holds up to ${MAX_LINES} foods. Remove one to make room.`;

export const getDefaultGrams = (food: Food) =>
  food.everyday?.serving.grams ?? 100;

export const createSavedLine = ({ food, grams }: FoodAmount): SavedLine => ({
  foodId: food.fdcId,
  name: shortName(food),
  grams,
});

function calculateLine(line: LineWithFood): CalculatorLine {
  const amount = parseGrams(line.amountText);
  const grams = amount.kind === 'number' ? amount.value : null;
  const nutrients =
    line.food && grams !== null ? nutrientsIn(line.food, grams) : null;
  return { ...line, grams, nutrients };
}

const isCounted = (line: CalculatorLine): line is CountedLine =>
  line.nutrients !== null;

/** Sums unrounded nutrients over the lines that have a catalogue food and a valid amount. */
export function calculateTotals(storedLines: LineWithFood[]): CalculatorTotals {
  const lines = storedLines.map(calculateLine);
  const counted = lines.filter(isCounted);
  const missingFoodCount = lines.filter(line => line.food === null).length;
  const invalidAmountCount = lines.length - counted.length - missingFoodCount;
  return {
    lines,
    counted,
    total: sumNutrients(counted.map(line => line.nutrients)),
    excluded: { invalidAmountCount, missingFoodCount },
  };
}

/** Returns the inline error for `amountText`, or undefined if there is none. */
export function getAmountError(
  amountText: string,
  { allowEmpty }: { allowEmpty: boolean },
): string | undefined {
  const amount = parseGrams(amountText);
  if (amount.kind === 'invalid') return amount.message;
  return amount.kind === 'empty' && !allowEmpty
    ? GRAMS_RANGE_MESSAGE
    : undefined;
}

/** Returns the message for lines excluded from a total, or null if there are none. */
export function describeExclusions({
  invalidAmountCount,
  missingFoodCount,
}: ExclusionCounts): string | null {
  const reasons = [
    invalidAmountCount > 0 &&
      `${formatCount(invalidAmountCount, 'food')} without a valid amount`,
    missingFoodCount > 0 &&
      `${formatCount(missingFoodCount, 'food')} no longer in the catalogue`,
  ].filter(Boolean);
  return reasons.length > 0
    ? `Left out of the total: ${reasons.join(' and ')}.`
    : null;
}

export function getTotalLabel({ lines, counted }: CalculatorTotals): string {
  const excludedCount = lines.length - counted.length;
  return excludedCount === 0
    ? 'Total protein'
    : `Total protein · ${formatCount(excludedCount, 'food')} left out`;
}
