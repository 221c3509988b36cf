import type { Food, Nutrients } from './food.type';

export interface FoodAmount {
  food: Food;
  grams: number;
}

/** A working line as it is stored. */
export interface StoredLine {
  id: string;
  foodId: number;
  /** What the food was called, for when it has left the catalogue. */
  name: string;
  /** As typed, so that a bad amount is still there to correct after a restart. */
  amountText: string;
}

export type LinesEdit = (lines: StoredLine[]) => StoredLine[];

export interface LineWithFood extends StoredLine {
  /** Null when the food has left the catalogue. */
  food: Food | null;
}

export interface CalculatorLine extends LineWithFood {
  /** Null while the amount is missing or bad. */
  grams: number | null;
  /** Null when the line is left out of the total. */
  nutrients: Nutrients | null;
}

export type CountedLine = CalculatorLine &
  FoodAmount & { nutrients: Nutrients };

/** The number of lines excluded from a total, by reason. */
export interface ExclusionCounts {
  invalidAmountCount: number;
  missingFoodCount: number;
}

export interface Tally {
  lines: CalculatorLine[];
  /** The lines that make up the total. */
  counted: CountedLine[];
  total: Nutrients;
  excluded: ExclusionCounts;
}

export interface SavedLine {
  foodId: number;
  name: string;
  grams: number;
}

export interface Calculation {
  id: string;
  name: string;
  lines: SavedLine[];
  createdAt: string;
}

/** What the list of saved calculations shows of one. */
export interface CalculationSummary extends Omit<Calculation, 'lines'> {
  lineCount: number;
  /** Lines whose food has left the catalogue, which `proteinG` leaves out. */
  missingFoodCount: number;
  proteinG: number;
  /** The food that gives the most protein. */
  mainFood: Food | null;
}
