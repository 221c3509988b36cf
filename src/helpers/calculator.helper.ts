import type {
  CalculatorLine,
  CountedLine,
  FoodAmount,
  LineWithFood,
  SavedLine,
  Tally,
} from '../types/calculation.type';
import type { Food } from '../types/food.type';
import { shortName } from './foodName.helper';
import { formatCount } from './format.helper';
import { nutrientsIn, sumNutrients } from './nutrients.helper';
import { parseGrams } from './typedNumber.helper';

export const MAX_LINES = 100;
export const MAX_SAVED = 100;

export const CALCULATOR_FULL = `The calculator holds up to ${MAX_LINES} foods. Remove one to add another.`;

export const startingGrams = (food: Food) =>
  food.everyday?.serving.grams ?? 100;

export const lineFor = ({ food, grams }: FoodAmount): SavedLine => ({
  foodId: food.fdcId,
  name: shortName(food),
  grams,
});

function workOut(line: LineWithFood): CalculatorLine {
  const amount = parseGrams(line.amountText);
  const grams = amount.kind === 'number' ? amount.value : null;
  const nutrients =
    line.food && grams !== null ? nutrientsIn(line.food, grams) : null;
  return { ...line, grams, nutrients };
}

const isCounted = (line: CalculatorLine): line is CountedLine =>
  line.nutrients !== null;

export function tally(stored: LineWithFood[]): Tally {
  const lines = stored.map(workOut);
  const counted = lines.filter(isCounted);
  return {
    lines,
    counted,
    total: sumNutrients(counted.map(line => line.nutrients)),
  };
}

/** Says what the total leaves out and why, or gives null if it is whole. */
export function describeLeftOut({ lines, counted }: Tally): string | null {
  const gone = lines.filter(line => line.food === null).length;
  const unreadable = lines.length - counted.length - gone;
  const reasons = [
    unreadable > 0 &&
      `${formatCount(unreadable, 'food')} without a valid amount`,
    gone > 0 && `${formatCount(gone, 'food')} no longer in the catalogue`,
  ].filter(Boolean);
  return reasons.length > 0
    ? `Left out of the total: ${reasons.join(' and ')}.`
    : null;
}
