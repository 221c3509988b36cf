import type { Diet, EverydayEntry } from '../../types/food.type';

/** A mark is about the food in the state named: raw salmon, not salmon. */
type Mark = 'ready' | 'avoidInPregnancy' | 'supplement';

export type Row = [
  fdcId: number,
  plainName: string,
  servingLabel: string,
  servingGrams: number,
  diet: Diet,
  ...marks: Mark[],
];

export function toEntry(row: Row): EverydayEntry {
  const [fdcId, plainName, label, grams, diet, ...marks] = row;
  return {
    fdcId,
    plainName,
    serving: { label, grams },
    diet,
    readyToEat: marks.includes('ready'),
    avoidInPregnancy: marks.includes('avoidInPregnancy'),
    supplement: marks.includes('supplement'),
  };
}
