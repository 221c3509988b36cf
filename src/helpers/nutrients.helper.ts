import type { CoreValues, Nutrients } from '../types/food.type';

export const scaleTo = (per100g: number, grams: number) =>
  (per100g * grams) / 100;

export const nutrientsIn = (food: CoreValues, grams: number): Nutrients => ({
  proteinG: scaleTo(food.proteinPer100g, grams),
  energyKcal: scaleTo(food.energyKcal, grams),
  fatG: scaleTo(food.fatG, grams),
  carbG: scaleTo(food.carbG, grams),
  fibreG: food.fibreG === null ? null : scaleTo(food.fibreG, grams),
  fibreIncomplete: food.fibreG === null,
});

/** Adds amounts without rounding. Unknown fibre stays unknown. */
export function sumNutrients(parts: Nutrients[]): Nutrients {
  const sum = (field: Exclude<keyof Nutrients, 'fibreIncomplete'>) =>
    parts.reduce((total, part) => total + (part[field] ?? 0), 0);
  const noFibreKnown =
    parts.length > 0 && parts.every(part => part.fibreG === null);
  return {
    proteinG: sum('proteinG'),
    energyKcal: sum('energyKcal'),
    fatG: sum('fatG'),
    carbG: sum('carbG'),
    fibreG: noFibreKnown ? null : sum('fibreG'),
    fibreIncomplete: parts.some(part => part.fibreIncomplete),
  };
}
