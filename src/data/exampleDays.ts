import type { ExampleDayRow, ReferenceGroup } from '../types/reference.type';
import type { EatingStyle } from '../types/settings.type';

const fdcIds = {
  almonds: 170567,
  blackBeans: 173735,
  boiledEgg: 173424,
  brownRice: 169704,
  cheddar: 173414,
  chickenBreast: 171477,
  chickpeas: 173757,
  cottageCheese: 172182,
  edamame: 168411,
  friedTofu: 172451,
  greekYogurt: 170894,
  lentils: 172421,
  milk: 171267,
  oatmeal: 173905,
  omelet: 172185,
  peanutButter: 174266,
  peanuts: 173806,
  pistachios: 170184,
  plainYogurt: 170886,
  pumpkinSeeds: 170556,
  quinoa: 168917,
  salmon: 175168,
  scrambledEgg: 172187,
  soyMilk: 175215,
  tempeh: 172467,
  tuna: 173709,
};

/**
 * Model-written sets of everyday foods. Protein is computed from the catalogue,
 * and the tests require each set to total 100–115% of its group's reference.
 */
export const exampleDays: Record<
  ReferenceGroup,
  Record<EatingStyle, ExampleDayRow[]>
> = {
  man: {
    mixed: [
      ['Breakfast', fdcIds.scrambledEgg, '2 large', 122],
      ['Lunch', fdcIds.tuna, '3 oz', 85],
      ['Snack', fdcIds.almonds, '1 oz', 28],
      ['Dinner', fdcIds.chickenBreast, '3 oz', 85],
    ],
    vegetarian: [
      ['Breakfast', fdcIds.greekYogurt, '1 pot', 170],
      ['Lunch', fdcIds.omelet, '2 eggs', 122],
      ['Lunch', fdcIds.cheddar, '1 oz', 28],
      ['Snack', fdcIds.peanuts, '1 oz', 28],
      ['Dinner', fdcIds.blackBeans, '1 cup', 172],
    ],
    vegan: [
      ['Breakfast', fdcIds.oatmeal, '1 cup', 234],
      ['Breakfast', fdcIds.peanutButter, '2 tbsp', 32],
      ['Lunch', fdcIds.lentils, '1 cup', 198],
      ['Snack', fdcIds.pumpkinSeeds, '1 oz', 28],
      ['Dinner', fdcIds.tempeh, '3 oz', 85],
      ['Dinner', fdcIds.brownRice, '1 cup', 202],
    ],
  },
  woman: {
    mixed: [
      ['Breakfast', fdcIds.plainYogurt, '1 pot', 170],
      ['Lunch', fdcIds.boiledEgg, '2 large', 100],
      ['Snack', fdcIds.peanuts, '1 oz', 28],
      ['Dinner', fdcIds.salmon, '3 oz', 85],
    ],
    vegetarian: [
      ['Breakfast', fdcIds.scrambledEgg, '2 large', 122],
      ['Lunch', fdcIds.cottageCheese, '½ cup', 113],
      ['Snack', fdcIds.pistachios, '1 oz', 28],
      ['Dinner', fdcIds.lentils, '1 cup', 198],
    ],
    vegan: [
      ['Breakfast', fdcIds.oatmeal, '1 cup', 234],
      ['Breakfast', fdcIds.soyMilk, '1 cup', 243],
      ['Lunch', fdcIds.chickpeas, '1 cup', 164],
      ['Snack', fdcIds.almonds, '1 oz', 28],
      ['Dinner', fdcIds.friedTofu, '3 oz', 85],
    ],
  },
  pregnantOrBreastfeeding: {
    mixed: [
      ['Breakfast', fdcIds.greekYogurt, '1 pot', 170],
      ['Lunch', fdcIds.chickenBreast, '3 oz', 85],
      ['Snack', fdcIds.milk, '1 cup', 244],
      ['Dinner', fdcIds.salmon, '3 oz', 85],
      ['Dinner', fdcIds.brownRice, '1 cup', 202],
    ],
    vegetarian: [
      ['Breakfast', fdcIds.greekYogurt, '1 pot', 170],
      ['Lunch', fdcIds.boiledEgg, '2 large', 100],
      ['Lunch', fdcIds.chickpeas, '½ cup', 82],
      ['Snack', fdcIds.cottageCheese, '½ cup', 113],
      ['Dinner', fdcIds.lentils, '1 cup', 198],
      ['Dinner', fdcIds.brownRice, '1 cup', 202],
    ],
    vegan: [
      ['Breakfast', fdcIds.oatmeal, '1 cup', 234],
      ['Breakfast', fdcIds.soyMilk, '1 cup', 243],
      ['Lunch', fdcIds.lentils, '1 cup', 198],
      ['Snack', fdcIds.edamame, '1 cup', 155],
      ['Dinner', fdcIds.tempeh, '3 oz', 85],
      ['Dinner', fdcIds.quinoa, '1 cup', 185],
    ],
  },
};
