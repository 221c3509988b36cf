import {
  describeAddedIngredients,
  describeAddedItem,
  describeRemoval,
} from '../../src/helpers/grocery/messages.helper';
import { buildItem } from '../support/grocery';

const eggs = buildItem('Eggs', { foodId: 1, quantityText: 'a dozen' });
const tofu = buildItem('Tofu', { foodId: 2, checked: true });

test.each([
  ['Added to your grocery list', eggs, []],
  ['Tin foil added', buildItem('Tin foil'), []],
  ['Already on your grocery list', eggs, [eggs]],
  ['Already on your grocery list, and now unticked', tofu, [tofu]],
])('describeAddedItem returns %j', (expected, item, before) => {
  expect(describeAddedItem(item, { before })).toBe(expected);
});

test.each([
  ['3 ingredients added to your grocery list', [1, 2, 3, 3], []],
  ['Amount updated for 1 item already listed', [2], [eggs, tofu]],
  [
    '1 ingredient added to your grocery list. Your own quantity kept for Eggs.',
    [1, 3],
    [eggs],
  ],
])('describeAddedIngredients returns %j', (expected, foodIds, before) => {
  expect(describeAddedIngredients(foodIds, { before })).toBe(expected);
});

test.each([
  ['Eggs removed', [tofu]],
  ['2 items removed', []],
  [null, [eggs, tofu]],
])('describeRemoval returns %j', (expected, after) => {
  expect(describeRemoval({ before: [eggs, tofu], after })).toBe(expected);
});
