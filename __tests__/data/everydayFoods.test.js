import { content } from '../../src/data/content';

const usdaFoods = new Map(content.foods.map(food => [food.fdcId, food]));
const groupNames = new Map(content.groups.map(group => [group.id, group.name]));
const entries = content.everydayFoods.map(entry => ({
  ...usdaFoods.get(entry.fdcId),
  ...entry,
}));
const { ingredientNames } = content.cookbook;

const MEAT_GROUPS = [
  'Poultry',
  'Beef',
  'Pork',
  'Lamb, veal & game',
  'Sausages & deli',
];

const filterByName = pattern =>
  entries.filter(entry => pattern.test(entry.name));
const filterByGroup = (...names) =>
  entries.filter(entry => names.includes(groupNames.get(entry.groupId)));
const findDuplicates = values =>
  values.filter((value, index) => values.indexOf(value) !== index);

/** Fails if `selection` is empty, or with the plain names that do not satisfy `predicate`. */
function expectEvery(selection, predicate) {
  expect(selection.length).toBeGreaterThan(0);
  const violations = selection.filter(entry => !predicate(entry));
  expect(violations.map(entry => entry.plainName)).toEqual([]);
}

describe('coverage', () => {
  test('there are at least 300 foods', () => {
    expect(entries.length).toBeGreaterThanOrEqual(300);
  });

  test('at least 200 foods have 10 g of protein or more per 100 g', () => {
    const proteinFoods = entries.filter(entry => entry.proteinPer100g >= 10);
    expect(proteinFoods.length).toBeGreaterThanOrEqual(200);
  });

  test.each([
    'Fruits',
    'Vegetables',
    'Grains & pasta',
    'Bakery',
    'Dairy & eggs',
    'Fats & oils',
    'Soups & sauces',
  ])('%s has at least 10 foods', groupName => {
    expect(filterByGroup(groupName).length).toBeGreaterThanOrEqual(10);
  });
});

describe('ids', () => {
  test('every fdcId is in the catalogue', () => {
    expectEvery(entries, entry => usdaFoods.has(entry.fdcId));
  });

  test('no fdcId is repeated, here or in the ingredient names', () => {
    const ids = [
      ...entries.map(entry => entry.fdcId),
      ...Object.keys(ingredientNames).map(Number),
    ];
    expect(findDuplicates(ids)).toEqual([]);
  });
});

describe('plain names', () => {
  test('no name is repeated, here or in the ingredient names', () => {
    const names = [
      ...entries.map(entry => entry.plainName),
      ...Object.values(ingredientNames),
    ];
    expect(findDuplicates(names.map(name => name.toLowerCase()))).toEqual([]);
  });

  test('a name has at most 36 characters', () => {
    expectEvery(entries, entry => entry.plainName.length <= 36);
  });

  test.each([
    ['raw', /, raw\b/, /\b(raw|dry|fresh)\b/],
    ['unprepared', /\b(unprepared|uncooked)\b/, /\b(raw|uncooked|dry|dried)\b/],
    ['dry', /\bdry(,|$| powder| \()/, /\b(dry|powder)\b/],
    [
      'cooked',
      /\bcooked\b/,
      /\b(cooked|roasted|grilled|broiled|braised|fried|baked|boiled|steamed|poached|scrambled)\b/,
    ],
  ])('a name keeps the state %s', (_state, usdaPattern, plainPattern) => {
    expectEvery(filterByName(usdaPattern), entry =>
      plainPattern.test(entry.plainName),
    );
  });

  test('a name says raw only when the USDA name does', () => {
    expectEvery(
      entries.filter(entry => /\braw\b/.test(entry.plainName)),
      entry => /\b(raw|unprepared|crude)\b/.test(entry.name),
    );
  });
});

describe('servings', () => {
  test('a label is an amount followed by a unit', () => {
    expectEvery(entries, ({ serving }) =>
      /^(\d+|[¼⅓½¾⅕]) [a-z][a-z -]+$/.test(serving.label),
    );
  });

  test('a serving weighs from 1 g to 600 g', () => {
    expectEvery(
      entries,
      ({ serving }) => serving.grams >= 1 && serving.grams <= 600,
    );
  });

  test('a serving in ounces is within 1 g of its weight', () => {
    expectEvery(
      entries.filter(({ serving }) => /^\d+ oz$/.test(serving.label)),
      ({ serving }) =>
        Math.abs(parseInt(serving.label, 10) * 28.35 - serving.grams) < 1,
    );
  });
});

describe('diets', () => {
  test('foods of the meat groups are meat', () => {
    expectEvery(filterByGroup(...MEAT_GROUPS), entry => entry.diet === 'meat');
  });

  test('seafood is fish', () => {
    expectEvery(
      filterByGroup('Fish & seafood'),
      entry => entry.diet === 'fish',
    );
  });

  test.each([
    [
      'foods that name a meat',
      'meat',
      /\b(beef|pork|chicken|turkey|ham|lard|pepperoni|meat sauce)\b/i,
    ],
    ['foods with gelatine', 'meat', /gelatin|marshmallow/i],
    [
      'animal-rennet cheeses and pesto',
      'meat',
      /parmesan|romano|gruyere|pesto/,
    ],
    [
      'condiments made with seafood',
      'fish',
      /^Sauce, (fish|oyster|worcestershire)|kimchi/,
    ],
    ['honey and eggs', 'vegetarian', /^(Honey$|Egg,)/],
  ])('%s are %s', (_description, expected, pattern) => {
    expectEvery(filterByName(pattern), entry => entry.diet === expected);
  });

  test('dairy foods are not vegan', () => {
    expectEvery(filterByGroup('Dairy & eggs'), entry => entry.diet !== 'vegan');
  });

  test('foods made with egg or milk are not vegan', () => {
    expectEvery(
      filterByName(
        /\b(egg|cheese|whey|mayonnaise|naan|croissants|pancakes|puddings|ice creams|cake|mashed)\b/i,
      ),
      entry => entry.diet !== 'vegan',
    );
  });
});

describe('ready to eat', () => {
  test('raw meat is not ready to eat', () => {
    const rawMeat = filterByGroup(...MEAT_GROUPS).filter(entry =>
      entry.plainName.endsWith('raw'),
    );
    expectEvery(rawMeat, entry => !entry.readyToEat);
  });

  test('dry, frozen and uncooked foods are not ready to eat', () => {
    expectEvery(
      entries.filter(entry => /, (dry|frozen|uncooked)$/.test(entry.plainName)),
      entry => !entry.readyToEat,
    );
  });
});

describe('pregnancy', () => {
  test.each([
    ['liver', /\bliver\b/],
    ['high-mercury fish', /swordfish|mackerel, king|shark|tilefish/],
    ['mould-ripened cheese', /^Cheese, (brie|camembert|blue|goat, soft)/],
    [
      'cured or deli meat',
      /\b(cured|deli|bacon|salami|pepperoni|bologna|jerky|prepackaged)\b|^Ham,/i,
    ],
    ['smoked fish', /^Fish.*(smoked|kippered)/],
    ['a raw sprout', /sprouted, raw/],
    ['alcohol', /^Alcoholic/],
  ])('%s is avoided', (_description, pattern) => {
    expectEvery(filterByName(pattern), entry => entry.avoidInPregnancy);
  });

  test('raw animal foods are avoided', () => {
    const rawAnimalFoods = filterByName(/\braw\b/).filter(
      entry => entry.diet !== 'vegan',
    );
    expectEvery(rawAnimalFoods, entry => entry.avoidInPregnancy);
  });

  test('supplements are avoided', () => {
    expectEvery(
      entries.filter(entry => entry.supplement),
      entry => entry.avoidInPregnancy,
    );
  });
});

test('protein powders, bars and shakes are marked as supplements', () => {
  expectEvery(
    filterByName(/protein (powder|bar|shake)/i),
    entry => entry.supplement,
  );
});
