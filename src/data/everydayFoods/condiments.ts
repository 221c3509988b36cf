import type { Row } from './row';

/** Sauces and pickles that often contain anchovy or shrimp are `fish`; pesto contains Parmesan, so it is `meat`. */
// prettier-ignore
export const condiments: Row[] = [
  [168556, 'Ketchup', '1 tbsp', 17, 'vegan', 'ready'],
  [171009, 'Mayonnaise', '1 tbsp', 13.8, 'vegetarian', 'ready'],
  [174277, 'Soy sauce', '1 tbsp', 16, 'vegan'],
  [171192, 'Pasta sauce, marinara', '½ cup', 132, 'vegetarian'],
  [174523, 'Barbecue sauce', '1 tbsp', 17, 'fish', 'ready'],
  [171579, 'Pesto', '¼ cup', 63, 'meat'],
  [174524, 'Salsa', '2 tbsp', 36, 'vegan', 'ready'],
  [172234, 'Mustard, yellow', '1 tsp', 5, 'vegan', 'ready'],
  [170459, 'Tomato paste, canned', '1 tbsp', 16, 'vegan'],
  [170460, 'Tomato purée (passata), canned', '½ cup', 125, 'vegan'],
  [171186, 'Sriracha', '1 tsp', 6.5, 'vegan', 'ready'],
  [174531, 'Fish sauce', '1 tbsp', 18, 'fish'],
  [174529, 'Oyster sauce', '1 tbsp', 18, 'fish'],
  [171610, 'Worcestershire sauce', '1 tbsp', 17, 'fish'],
  [173592, 'Ranch dressing', '2 tbsp', 30, 'vegetarian', 'ready'],
  [172241, 'Balsamic vinegar', '1 tbsp', 16, 'vegan'],
  [173469, 'Cider vinegar', '1 tbsp', 14.9, 'vegan'],
  [172442, 'Miso', '1 tbsp', 17, 'vegan'],
  [171564, 'Gravy, beef, canned', '¼ cup', 58, 'meat'],
  [172884, 'Chicken stock', '1 cup', 240, 'meat'],
  [171583, 'Vegetable stock', '1 cup', 221, 'vegan'],
  [168558, 'Dill pickle (gherkin)', '1 spear', 35, 'vegan', 'ready'],
  [169279, 'Sauerkraut, canned', '¼ cup', 36, 'vegan', 'ready'],
  [170392, 'Kimchi', '¼ cup', 38, 'fish', 'ready'],
];
