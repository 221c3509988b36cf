import {
  addItems,
  moveItem,
  removeCheckedItems,
  removeItem,
} from '../../src/helpers/grocery/edits.helper';
import { undoChange } from '../../src/helpers/grocery/undo.helper';
import { buildItem, getLabels } from '../support/grocery';

const eggs = buildItem('Eggs', { foodId: 1 });
const tofu = buildItem('Tofu', { foodId: 2 });
const foil = buildItem('Tin foil');

describe('addItems', () => {
  test('appends a new item', () => {
    expect(addItems([eggs], [{ item: tofu }])).toEqual([eggs, tofu]);
  });

  test('unchecks the existing row of a duplicate food', () => {
    const items = [{ ...eggs, checked: true }, tofu];
    expect(addItems(items, [{ item: { ...eggs, id: 'new' } }])).toEqual([
      eggs,
      tofu,
    ]);
  });

  test('matches a custom label ignoring case and repeated spaces', () => {
    expect(addItems([foil], [{ item: buildItem('TIN  foil') }])).toEqual([
      foil,
    ]);
  });

  test('keeps two foods with the same label separate', () => {
    const otherEggs = { ...eggs, id: 'other', foodId: 3 };
    expect(addItems([eggs], [{ item: otherEggs }])).toEqual([eggs, otherEggs]);
  });

  test('sums the grams of a food that one recipe lists twice', () => {
    const additions = [
      { item: tofu, grams: 100 },
      { item: { ...tofu, id: 'new' }, grams: 50 },
    ];
    expect(addItems([], additions)).toEqual([
      { ...tofu, quantityText: '150 g' },
    ]);
  });
});

test.each([
  ['Eggs', 1, ['Tofu', 'Eggs', 'Tin foil']],
  ['Tin foil', -2, ['Tin foil', 'Eggs', 'Tofu']],
  ['Eggs', -1, ['Eggs', 'Tofu', 'Tin foil']],
  ['Eggs', 9, ['Tofu', 'Tin foil', 'Eggs']],
  ['Unknown', 1, ['Eggs', 'Tofu', 'Tin foil']],
])('moveItem moves %s by %i', (id, offset, expectedLabels) => {
  expect(getLabels(moveItem([eggs, tofu, foil], id, offset))).toEqual(
    expectedLabels,
  );
});

describe('undoChange', () => {
  const checkedEggs = { ...eggs, checked: true, quantityText: '300 g' };

  test('restores the index, quantity and checked state of cleared items', () => {
    const before = [checkedEggs, tofu, { ...foil, checked: true }];
    const after = removeCheckedItems(before);
    expect(undoChange(after, { before, after })).toEqual(before);
  });

  test('preserves a later edit to another item', () => {
    const before = [eggs, tofu];
    const after = removeItem(before, eggs.id);
    const checkedTofu = { ...tofu, checked: true };
    expect(undoChange([checkedTofu], { before, after })).toEqual([
      eggs,
      checkedTofu,
    ]);
  });

  test('does not duplicate a removed food that was added again', () => {
    const before = [checkedEggs, tofu];
    const after = removeItem(before, eggs.id);
    const newEggs = { ...eggs, id: 'new' };
    expect(undoChange([tofu, newEggs], { before, after })).toEqual([
      { ...newEggs, quantityText: '300 g' },
      tofu,
    ]);
  });

  test('is idempotent', () => {
    const change = { before: [foil, tofu], after: [tofu] };
    expect(undoChange(undoChange([tofu], change), change)).toEqual([
      foil,
      tofu,
    ]);
  });

  test('reverts both the added and the merged ingredients of a recipe', () => {
    const before = [checkedEggs];
    const after = addItems(before, [
      { item: eggs, grams: 100 },
      { item: tofu, grams: 200 },
    ]);
    expect(undoChange(after, { before, after })).toEqual(before);
  });

  test('preserves a quantity typed after a recipe was merged', () => {
    const before = [eggs];
    const after = addItems(before, [{ item: eggs, grams: 100 }]);
    const editedItems = [{ ...eggs, quantityText: 'a dozen' }];
    expect(undoChange(editedItems, { before, after })).toEqual(editedItems);
  });
});
