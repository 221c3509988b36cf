import type { Row } from './row';

/** Beer may be fined with isinglass (`fish`), and wine with gelatine (`meat`). */
// prettier-ignore
export const drinks: Row[] = [
  [171890, 'Coffee, black', '1 cup', 237, 'vegan', 'ready'],
  [173227, 'Tea, black', '1 cup', 237, 'vegan', 'ready'],
  [171917, 'Green tea', '1 cup', 245, 'vegan', 'ready'],
  [169100, 'Orange juice', '1 cup', 249, 'vegan', 'ready'],
  [173933, 'Apple juice', '1 cup', 248, 'vegan', 'ready'],
  [171903, 'Cranberry juice drink', '1 cup', 253, 'vegan', 'ready'],
  [170458, 'Tomato juice', '1 cup', 243, 'vegan', 'ready'],
  [167747, 'Lemon juice, fresh', '1 tbsp', 15.2, 'vegan'],
  [174832, 'Almond milk, unsweetened', '1 cup', 262, 'vegan', 'ready'],
  [171942, 'Rice milk, unsweetened', '8 fl oz', 240, 'vegan', 'ready'],
  [170174, 'Coconut water', '1 cup', 240, 'vegan', 'ready'],
  [171277, 'Hot chocolate', '1 cup', 250, 'vegetarian', 'ready'],
  [170884, 'Milkshake, vanilla', '1 glass', 313, 'vegetarian', 'ready'],
  [174852, 'Cola', '1 can', 370, 'vegan', 'ready'],
  [175099, 'Diet cola', '1 can', 355, 'vegan', 'ready'],
  [173217, 'Lemonade', '1 cup', 247, 'vegan', 'ready'],
  [173210, 'Energy drink', '1 can', 258, 'vegan', 'ready', 'avoidInPregnancy'],
  [173647, 'Water', '8 fl oz', 237, 'vegan', 'ready'],
  [168746, 'Beer', '1 can', 356, 'fish', 'ready', 'avoidInPregnancy'],
  [173190, 'Red wine', '1 glass', 147, 'meat', 'ready', 'avoidInPregnancy'],
  [174837, 'White wine', '1 glass', 147, 'meat', 'ready', 'avoidInPregnancy'],
  [174815, 'Spirits (gin, rum, vodka, whisky)', '1 shot', 42, 'vegan', 'ready', 'avoidInPregnancy'],
];
