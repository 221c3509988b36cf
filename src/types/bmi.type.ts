export type BmiCategoryId = 'underweight' | 'normal' | 'overweight' | 'obese';

export interface BmiCategory {
  id: BmiCategoryId;
  label: string;
  rangeLabel: string;
  /** Inclusive. */
  lowerBound: number;
  /** Exclusive. */
  upperBound: number;
}

export interface BmiResult {
  /** Rounded to one decimal. */
  value: number;
  category: BmiCategory;
}
