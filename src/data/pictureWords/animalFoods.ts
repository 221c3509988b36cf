import type { PictureWords } from '../../types/picture.type';

export const dairy: PictureWords = {
  'bowl-with-spoon': 'yogurt, sour cream, cream sour, topping',
  butter: 'butter',
  'cheese-wedge': 'cheese, cheese topping',
  'cup-with-straw': 'shake, supplement',
  egg: 'egg',
  'ice-cream': 'ice cream, dessert bar',
  jar: 'dulce, dressing',
};

export const pork: PictureWords = {
  bacon: 'bacon',
  'cut-of-meat': 'fresh, loin, tenderloin, shoulder, leg, ground, chop',
  'meat-on-bone': 'ham, feet, hock',
};

export const deli: PictureWords = {
  bacon: 'bacon',
  'canned-food': 'luncheon meat, spread, pate',
  'cut-of-meat':
    'roast beef, corned beef, pastrami, loaf, meatball, headcheese, scrapple',
  'hot-dog':
    'sausage, frankfurter, bologna, salami, bratwurst, kielbasa, pepperoni',
  'meat-on-bone': 'ham',
  'poultry-leg': 'breast, turkey',
};

export const seafood: PictureWords = {
  crab: 'crab',
  jellyfish: 'jellyfish',
  lobster: 'lobster, crayfish',
  'meat-on-bone': 'frog, turtle',
  octopus: 'octopus',
  oyster: 'oyster, clam, mussel, scallop, abalone, cockle, chiton',
  shrimp: 'shrimp',
  'spiral-shell': 'whelk, conch, snail, sea cucumber, ascidian, oopah',
  squid: 'squid, cuttlefish',
};

export const nativeFoods: PictureWords = {
  'bowl-with-spoon': 'agutuk, mush',
  bread: 'bread',
  chestnut: 'hazelnut, pinon',
  'cut-of-meat':
    'bear, beef, buffalo, caribou, deer, elk, moose, mutton, sea lion, seal, squirrel, walrus, whale',
  fish: 'fish, salmon, smelt, trout',
  flatbread: 'frybread, tortilla',
  'leafy-green':
    'cattail, fireweed, lambsquarter, nettle, rhubarb, sourdock, willow',
  'pot-of-food': 'soup, stew',
  'poultry-leg': 'duck, owl',
  'pouring-liquid': 'oil',
  tamale: 'tamale',
  'teacup-without-handle': 'tea',
};
