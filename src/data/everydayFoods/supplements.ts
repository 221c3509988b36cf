import type { Row } from './row';

/** Whey may come from cheese made with animal rennet, so whey products are `meat`. */
// prettier-ignore
export const supplements: Row[] = [
  [173180, 'Whey protein powder', '⅓ cup', 32, 'meat', 'avoidInPregnancy', 'supplement'],
  [173181, 'Soy protein powder', '1 scoop', 45, 'vegetarian', 'avoidInPregnancy', 'supplement'],
  [173177, 'Whey protein isolate powder', '1 scoop', 29, 'meat', 'avoidInPregnancy', 'supplement'],
  [173158, 'Protein bar', '1 bar', 53, 'meat', 'ready', 'avoidInPregnancy', 'supplement'],
  [173170, 'Protein shake', '1 bottle', 295, 'meat', 'ready', 'avoidInPregnancy', 'supplement'],
];
