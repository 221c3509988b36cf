import type { Row } from './row';

/** Cereals that usually contain honey, milk or lanolin-derived vitamin D3 are `vegetarian`. */
// prettier-ignore
export const cereals: Row[] = [
  [171646, 'Granola', '½ cup', 61, 'vegetarian', 'ready'],
  [174648, 'Corn flakes', '1 cup', 28, 'vegetarian', 'ready'],
  [169075, 'Muesli', '½ cup', 41, 'vegetarian', 'ready'],
  [169040, 'Weetabix', '2 biscuits', 35, 'vegetarian', 'ready'],
  [173888, 'Bran flakes', '¾ cup', 30, 'vegetarian', 'ready'],
  [173884, 'Cheerios', '1 cup', 28, 'vegetarian', 'ready'],
  [173910, 'Shredded wheat', '2 biscuits', 47, 'vegan', 'ready'],
  [173887, 'Crisped rice cereal', '1 cup', 26, 'vegetarian', 'ready'],
  [171655, 'Grits, cooked', '1 cup', 257, 'vegan', 'ready'],
];
