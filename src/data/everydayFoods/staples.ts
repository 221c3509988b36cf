import type { Row } from './row';

/** The most usual form of each main source of protein, mixed so that the list opens with variety. */
// prettier-ignore
export const staples: Row[] = [
  [171477, 'Chicken breast, roasted', '3 oz', 85, 'meat', 'ready'],
  [173424, 'Egg, hard-boiled', '1 large', 50, 'vegetarian', 'ready'],
  [170894, 'Greek yogurt, fat-free', '1 pot', 170, 'vegetarian', 'ready'],
  [173709, 'Tuna, canned in water', '3 oz', 85, 'fish', 'ready'],
  [172421, 'Lentils, cooked', '1 cup', 198, 'vegan', 'ready'],
  [172475, 'Tofu, firm, raw', '½ cup', 126, 'vegan'],
  [172182, 'Cottage cheese, low-fat 2%', '½ cup', 113, 'vegetarian', 'ready'],
  [175168, 'Salmon, cooked', '3 oz', 85, 'fish', 'ready'],
  [173757, 'Chickpeas, cooked', '1 cup', 164, 'vegan', 'ready'],
  [171794, 'Ground beef, 10% fat, cooked', '3 oz', 85, 'meat', 'ready'],
  [171265, 'Milk, whole', '1 cup', 244, 'vegetarian', 'ready'],
  [170567, 'Almonds', '1 oz', 28, 'vegan', 'ready'],
  [174266, 'Peanut butter, smooth', '2 tbsp', 32, 'vegan', 'ready'],
  [173414, 'Cheddar cheese', '1 oz', 28, 'vegetarian', 'ready'],
  [173735, 'Black beans, cooked', '1 cup', 172, 'vegan', 'ready'],
  [171496, 'Turkey breast, roasted', '3 oz', 85, 'meat', 'ready'],
  [175180, 'Shrimp (prawns), cooked', '3 oz', 85, 'fish', 'ready'],
  [168411, 'Edamame, cooked', '1 cup', 155, 'vegan', 'ready'],
  [173904, 'Oats, rolled, dry', '½ cup', 41, 'vegan'],
  [168917, 'Quinoa, cooked', '1 cup', 185, 'vegan', 'ready'],
];
