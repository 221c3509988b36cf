import type { Row } from './row';

/** Desserts that are often set with gelatine are `meat`. */
// prettier-ignore
export const snacksAndSweets: Row[] = [
  [170273, 'Dark chocolate, 70–85%', '1 oz', 28, 'vegetarian', 'ready'],
  [167587, 'Milk chocolate', '1 bar', 44, 'vegetarian', 'ready'],
  [167575, 'Ice cream, vanilla', '½ cup', 66, 'vegetarian', 'ready'],
  [168809, 'Ice cream, chocolate', '½ cup', 66, 'vegetarian', 'ready'],
  [168105, 'Frozen yogurt', '½ cup', 87, 'meat', 'ready'],
  [169677, 'Potato chips (crisps)', '1 oz', 28, 'vegan', 'ready'],
  [167558, 'Tortilla chips', '1 oz', 28, 'vegan', 'ready'],
  [167959, 'Popcorn, air-popped', '3 cups', 24, 'vegan', 'ready'],
  [167555, 'Pretzels', '1 oz', 28, 'vegan', 'ready'],
  [170250, 'Rice cakes', '2 cakes', 18, 'vegan', 'ready'],
  [167542, 'Granola bar', '1 bar', 21, 'vegetarian', 'ready'],
  [167561, 'Trail mix', '¼ cup', 38, 'vegetarian', 'ready'],
  [167961, 'Pork rinds (scratchings)', '1 oz', 28, 'meat', 'ready'],
  [168782, 'Rice pudding', '4 oz', 113, 'vegetarian', 'ready'],
  [168778, 'Chocolate pudding', '4 oz', 113, 'meat', 'ready'],
  [169595, 'Custard, baked', '½ cup', 141, 'vegetarian', 'ready'],
  [169596, 'Gelatine dessert (jelly)', '½ cup', 135, 'meat', 'ready'],
  [167995, 'Marshmallows', '4 marshmallows', 29, 'meat', 'ready'],
];
