import type { Band } from '../types/food.type';

/** Highest first. A food is in the first band whose `fromG` it reaches. */
export const BANDS: Record<
  Band,
  { fromG: number; range: string; badge: string }
> = {
  high26: { fromG: 26, range: '26–88 g', badge: 'High protein' },
  mid10: { fromG: 10, range: '10–25 g', badge: 'Medium protein' },
  low5: { fromG: 5, range: '5–10 g', badge: 'Low protein' },
  veryLow: { fromG: 0, range: 'below 5 g', badge: 'Low protein' },
};

export const BAND_ORDER = Object.keys(BANDS) as Band[];

export const bandOf = (proteinPer100g: number): Band =>
  BAND_ORDER.find(band => proteinPer100g >= BANDS[band].fromG) ?? 'veryLow';
