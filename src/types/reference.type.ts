import type { EverydayFood, Serving } from './food.type';
import type { EatingStyle, Settings, Sex } from './settings.type';

export type ReferenceChoice = Pick<Settings, 'sex' | 'pregnantOrBreastfeeding'>;

/** A population that has its own reference amount. */
export type ReferenceGroup = Sex | 'pregnantOrBreastfeeding';

/** The settings that determine which foods the reference screen offers. */
export interface ReferenceProfile {
  group: ReferenceGroup;
  eatingStyle: EatingStyle;
}

export interface FoodServing extends Serving {
  food: EverydayFood;
  proteinG: number;
}

export interface Suggestion extends FoodServing {
  isFavourite: boolean;
  /** Adding this serving reaches the reference. */
  coversRemainder: boolean;
}

export type ProteinCategory =
  | 'meat'
  | 'seafood'
  | 'dairyAndEggs'
  | 'pulses'
  | 'soya'
  | 'nuts'
  | 'seeds'
  | 'other';

export type ExampleDayRow = [
  mealName: string,
  fdcId: number,
  servingLabel: string,
  servingGrams: number,
];

export interface ExampleDay {
  servings: (FoodServing & { mealName: string })[];
  proteinG: number;
}

/** One part of the bar that splits the calculator's protein by food. */
export interface ProteinSegment {
  key: string;
  label: string;
  /** The food's weight; undefined for a segment of several foods. */
  grams?: number;
  proteinG: number;
}

/** The calculator's total protein, compared with the reference. */
export interface CalculatorShare {
  proteinG: number;
  percent: number;
  toGoG: number;
  overG: number;
  segments: ProteinSegment[];
  /** Describes the lines excluded from `proteinG`; null if there are none. */
  exclusionNotice: string | null;
}
