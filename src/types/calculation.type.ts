import type { Food, Nutrients } from './food.type';

export interface FoodAmount {
  food: Food;
  grams: number;
}

/** A working line as it is stored. */
export interface StoredLine {
  id: string;
  foodId: number;
  /** A snapshot of the food's name, which outlives its catalogue entry. */
  name: string;
  /** The raw input, so an invalid amount also survives a restart. */
  amountText: string;
}

export type LinesEdit = (lines: StoredLine[]) => StoredLine[];

export interface LineWithFood extends StoredLine {
  /** Null if `foodId` is not in the catalogue. */
  food: Food | null;
}

export interface CalculatorLine extends LineWithFood {
  /** Null if `amountText` is empty or invalid. */
  grams: number | null;
  /** Null if the line is excluded from the total. */
  nutrients: Nutrients | null;
}

export type CountedLine = CalculatorLine &
  FoodAmount & { nutrients: Nutrients };

/** The number of lines excluded from a total, by reason. */
export interface ExclusionCounts {
  invalidAmountCount: number;
  missingFoodCount: number;
}

export interface CalculatorTotals {
  lines: CalculatorLine[];
  /** The lines included in `total`. */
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

/** A row of the saved calculations list. */
export interface CalculationSummary extends Omit<Calculation, 'lines'> {
  lineCount: number;
  /** Lines whose food is not in the catalogue. `proteinG` excludes them. */
  missingFoodCount: number;
  proteinG: number;
  /** The food that contributes the most protein. */
  mainFood: Food | null;
}
