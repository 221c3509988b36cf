import type { PictureWords } from '../../types/picture.type';

export const vegetables: PictureWords = {
  beans: 'kidney, navy, pinto, lima bean, cowpea, lentil, pigeonpea, succotash',
  'bell-pepper': 'sweet, pimento, hungarian',
  'beverage-box': 'juice',
  broccoli: 'broccoli, cauliflower',
  'brown-mushroom': 'mushroom, fungi, pepeao, ear',
  carrot: 'carrot, parsnip, salsify',
  cucumber: 'cucumber, squash, gourd, waxgourd, chayote, balsam',
  'ear-of-corn': 'corn, cornmeal',
  eggplant: 'eggplant',
  'french-fries': 'potato french fried',
  garlic: 'garlic',
  'ginger-root': 'ginger root, wasabi',
  'green-salad': 'vegetable, salad',
  herb: 'parsley, chive, coriander, lemon grass, epazote, cress, watercress',
  'hot-pepper': 'chili, chile, hot, jalapeno, serrano, ancho, pasilla, banana',
  jar: 'catsup, relish, spread',
  'leafy-green': 'leaves, flower, turnip green, beet green',
  melon: 'pumpkin, squash winter',
  onion: 'onion, shallot, leek',
  'pea-pod': 'pea, edamame, snap, soybean, broadbean, okra, pod, immature',
  pickle: 'pickle',
  potato: 'potato, taro, cassava, yambean, yautia, jerusalem, tuber',
  'roasted-sweet-potato': 'sweet potato, yam',
  'root-vegetable':
    'beet, radish, turnip, rutabaga, kohlrabi, celeriac, arrowroot, root',
  seedling: 'sprouted, shoot',
  tomato: 'tomato, tomatillo',
};

export const fruit: PictureWords = {
  avocado: 'avocado',
  banana: 'banana, plantain',
  'beverage-box': 'juice, nectar',
  blueberries:
    'blueberries, blackberries, boysenberries, elderberries, huckleberries, mulberries, currant',
  cherries:
    'cherries, chokecherries, cranberries, cranberry, acerola, goji, oheloberries, pitanga',
  grapes: 'grape, raisin, prune, date, fig, gooseberries',
  'green-apple': 'guava, feijoa, cherimoya, soursop',
  'kiwi-fruit': 'kiwifruit',
  lemon: 'lemon, lemon juice',
  lime: 'lime, lime juice',
  mango: 'mango, papaya, passion',
  melon: 'melon, jackfruit, breadfruit, durian',
  olive: 'olive',
  peach: 'peach, apricot, nectarine, plum, loquat',
  pear: 'pear, quince',
  pineapple: 'pineapple',
  'red-apple': 'apple, fruit cocktail, fruit salad',
  strawberry:
    'strawberries, raspberries, loganberries, cloudberries, salmonberries, litchi, rambutan',
  tangerine:
    'orange, tangerine, clementine, grapefruit, kumquat, pummelo, persimmon',
  watermelon: 'watermelon',
};

export const pulses: PictureWords = {
  'bowl-with-spoon': 'yogurt, hummus',
  falafel: 'falafel, meatball',
  flatbread: 'papad',
  'glass-of-milk': 'soymilk, silk',
  hamburger: 'burger',
  'hot-dog': 'sausage, frankfurter',
  jar: 'sauce, miso',
  'pea-pod': 'soy, soybean, tofu, tempeh, natto, okara, pea',
  peanuts: 'peanut',
  'steaming-bowl': 'noodle, vermicelli',
};

export const nutsAndSeeds: PictureWords = {
  coconut: 'coconut',
  jar: 'butter, paste',
  peanuts: 'mixed nut',
  seedling:
    'chia, cottonseed, flaxseed, hemp, lotus, pumpkin, safflower, sesame, sisymbrium, watermelon',
  sunflower: 'sunflower',
};

export const grains: PictureWords = {
  'cooked-rice': 'rice',
  'ear-of-corn': 'corn, cornmeal, cornstarch, hominy',
  spaghetti: 'pasta, spaghetti, macaroni',
  'steaming-bowl': 'noodle',
};

export const seasonings: PictureWords = {
  garlic: 'garlic',
  'ginger-root': 'ginger, turmeric, horseradish',
  'hot-pepper': 'chili, cayenne, paprika',
  jar: 'vinegar, extract, prepared, caper',
  onion: 'onion',
  salt: 'salt, seasoning, black, white',
};
