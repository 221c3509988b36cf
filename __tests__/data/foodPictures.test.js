import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { inRepo } from '../../scripts/paths';
import { foodGroups } from '../../src/data/foodGroups';
import foods from '../../src/data/foods.generated.json';
import { getFoodPicture } from '../../src/helpers/foodPicture.helper';

const IMAGE_DIRECTORY = inRepo('src/assets/images/foods');
const groupPictures = new Map(
  foodGroups.map(group => [group.id, group.picture]),
);

const getPicture = food =>
  getFoodPicture(food, groupPictures.get(food.groupId));

function getPicturesByPrefix(namePrefix) {
  const matches = foods.filter(food => food.name.startsWith(namePrefix));
  return [...new Set(matches.map(getPicture))];
}

const usedPictures = [
  ...new Set([...foods.map(getPicture), ...groupPictures.values()]),
].sort();

test('the image files are exactly the pictures that foods and groups use', () => {
  const imageNames = readdirSync(IMAGE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.webp'))
    .map(fileName => path.basename(fileName, '.webp'));
  expect(imageNames.sort()).toEqual(usedPictures);
});

test('the image index requires every used picture', () => {
  const source = readFileSync(path.join(IMAGE_DIRECTORY, 'index.ts'), 'utf8');
  expect(source.match(/[\w-]+(?=\.webp)/g).sort()).toEqual(usedPictures);
});

test.each([
  ['Egg, ', 'egg'],
  ['Milk, ', 'glass-of-milk'],
  ['Cheese, ', 'cheese-wedge'],
  ['Seal, ', 'cut-of-meat'],
  ['Fish, salmon', 'fish'],
  ['Crustaceans, shrimp', 'shrimp'],
  ['Lemons, ', 'lemon'],
  ['Rice, ', 'cooked-rice'],
  ['Pork, cured, bacon', 'bacon'],
  ['Restaurant, Chinese, fried rice', 'cooked-rice'],
])('the leading words "%s" select %s', (namePrefix, expected) => {
  expect(getPicturesByPrefix(namePrefix)).toEqual([expected]);
});

test('the last known word of a segment takes precedence', () => {
  expect(getPicturesByPrefix('Chicken pot pie')).toEqual(['pie']);
});

test('a phrase that spans the first two segments takes precedence', () => {
  expect(getPicturesByPrefix('Muffins, English')).toEqual(['bread']);
});

test('an accompaniment does not select the picture', () => {
  expect(getPicturesByPrefix('Fast foods, taco with beef')).toEqual(['taco']);
});

test('a word from another food group does not select the picture', () => {
  expect(getPicturesByPrefix('Chicken, meatless')).toEqual(['beans']);
});

test('a food without a known word uses the group picture', () => {
  expect(getPicturesByPrefix('Agave, ')).toEqual(['fork-and-knife-with-plate']);
});
