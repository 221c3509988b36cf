import type { PictureWords } from '../../types/picture.type';

export const bakery: PictureWords = {
  bagel: 'bagel',
  bread: 'bread, english muffin, muffin english, roll',
  cookie: 'cookie, brownie, wafer',
  croissant: 'croissant, pastry, pastries, strudel, phyllo, cream puff',
  cupcake: 'muffin, cupcake, keikito',
  doughnut: 'doughnut',
  flatbread:
    'cracker, goldfish, tortilla, tostada, focaccia, wrapper, bread pita, bread naan, bread paratha, bread chapati or roti',
  pancakes: 'pancake',
  pie: 'pie, tart',
  shortcake: 'cake',
  'soft-ice-cream': 'cone',
  taco: 'taco',
  waffle: 'waffle',
};

export const dishes: PictureWords = {
  bagel: 'bagel',
  'baguette-bread': 'breadstick, pizza hut breadstick',
  beans: 'bean',
  'bowl-with-spoon': 'parfait',
  bread: 'toast',
  burrito:
    'burrito, enchilada, taquito, wrap, taco bell bean burrito, taco bell burrito supreme',
  'cheese-wedge': 'mozzarella',
  'cooked-rice': 'rice, arroz',
  cooking: 'egg, breakfast',
  croissant: 'croissant, croissan',
  'cup-with-straw': 'shake, smoothie',
  'cut-of-meat': 'steak, pork, beef',
  dumpling:
    'dumpling, potsticker, egg roll, empanada, turnover, pocket, ravioli, tortellini',
  fish: 'fish, catfish',
  flatbread: 'quesadilla, pupusa, arepa',
  'french-fries': 'fries, french fried',
  'fried-shrimp': 'shrimp',
  'green-salad': 'salad, coleslaw',
  hamburger:
    'hamburger, cheeseburger, whopper, big mac, pounder, classic double, double stack, juicy, o fish',
  'hot-dog': 'corn dog',
  onion: 'onion ring',
  pancakes: 'hotcake',
  pie: 'pie',
  pizza: 'pizza',
  'pot-of-food': 'soup, stew, chili',
  potato: 'potato, hash brown',
  'poultry-leg': 'chicken, turkey, strip',
  sandwich: 'sandwich, subway, mcmuffin, mcgriddle, muffin, biscuit',
  'soft-ice-cream': 'ice cream, sundae, mcflurry, frosty, vanilla',
  spaghetti: 'pasta, spaghetti, macaroni, lasagna, lasagne',
  'steaming-bowl': 'mein',
  taco: 'taco, nacho',
  tamale: 'tamale',
};

export const snacks: PictureWords = {
  bacon: 'pork',
  banana: 'banana, plantain',
  candy: 'candy, leather, sunkist',
  'chocolate-bar': 'bar, granola',
  'cut-of-meat': 'beef',
  'ear-of-corn': 'corn, cornnut, tortilla',
  flatbread: 'cracker, cake, pita',
  peanuts: 'trail mix',
  popcorn: 'popcorn',
  potato: 'potato, taro, yucca',
  pretzel: 'pretzel',
};

export const sweets: PictureWords = {
  candy: 'honey combed, o honey, sugar coated, gum drop',
  'chocolate-bar': 'chocolate, cocoa, bar',
  cupcake: 'frosting',
  custard: 'pudding, flan, custard, gelatin, dessert, rennin',
  'honey-pot': 'honey, syrup, molasses',
  'ice-cream': 'ice cream, frozen yogurt, novelties, sherbet',
  jar: 'jam, jellies, marmalade, fruit butter, spread, topping, pectin',
  pie: 'pie',
  spoon: 'sugar, sweetener',
};

export const drinks: PictureWords = {
  'beer-mug': 'beer, malt liquor, hard cider',
  'beverage-box': 'juice, ocean spray, splash',
  'cocktail-glass': 'colada, daiquiri, sunrise, liqueur, menthe',
  coconut: 'coconut water',
  'cup-with-straw': 'carbonated, root beer, drink',
  droplet: 'water',
  'glass-of-milk': 'milk, horchata',
  'hot-beverage': 'coffee, cocoa, ovaltine',
  'teacup-without-handle': 'tea',
  'tumbler-glass': 'distilled, whiskey',
  'wine-glass': 'wine',
};

export const sauces: PictureWords = {
  jar: 'sauce, dip, gravy, wasabi',
  'pot-of-food': 'soup',
  'steaming-bowl': 'soup ramen noodle',
};

export const fats: PictureWords = {
  butter: 'butter, margarine, shortening, lard, fat, spread',
  jar: 'dressing, mayonnaise, sandwich spread',
  'pouring-liquid': 'oil',
};
