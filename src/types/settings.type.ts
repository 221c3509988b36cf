export type Sex = 'man' | 'woman';
export type Units = 'metric' | 'imperial';

/** The way of eating that the daily reference's examples follow. */
export type EatingStyle = 'mixed' | 'vegetarian' | 'vegan';

export interface Settings {
  sex: Sex | null;
  pregnantOrBreastfeeding: boolean;
  showCalculatorShare: boolean;
  eatingStyle: EatingStyle;
  units: Units;
  heightCm: number | null;
  weightKg: number | null;
  planDay: number;
}
