import type { GroceryAddition, GroceryItem } from '../../types/lists.type';
import { mergeQuantity } from './quantity.helper';

export const MAX_LABEL_LENGTH = 60;

const normaliseLabel = (label: string) =>
  label.normalize().toLowerCase().replace(/\s+/g, ' ');

/** Matches a food by `foodId`, and a custom item by its label, ignoring case and repeated spaces. */
export function findDuplicate(
  items: GroceryItem[],
  { foodId, label }: GroceryItem,
) {
  if (foodId !== null) return items.find(item => item.foodId === foodId);
  const normalisedLabel = normaliseLabel(label);
  return items.find(item => normaliseLabel(item.label) === normalisedLabel);
}

export const updateItem = (
  items: GroceryItem[],
  id: string,
  getChanges: (item: GroceryItem) => Partial<GroceryItem>,
) =>
  items.map(item => (item.id === id ? { ...item, ...getChanges(item) } : item));

function addItem(items: GroceryItem[], { item, grams }: GroceryAddition) {
  const duplicate = findDuplicate(items, item);
  const getChanges = (target: GroceryItem) => ({
    checked: false,
    quantityText:
      grams === undefined ? target.quantityText : mergeQuantity(target, grams),
  });
  return duplicate
    ? updateItem(items, duplicate.id, getChanges)
    : [...items, { ...item, ...getChanges(item) }];
}

/** Appends each new item, and unchecks the existing row of each duplicate. */
export const addItems = (items: GroceryItem[], additions: GroceryAddition[]) =>
  additions.reduce(addItem, items);

export const removeItem = (items: GroceryItem[], id: string) =>
  items.filter(item => item.id !== id);

export const removeCheckedItems = (items: GroceryItem[]) =>
  items.filter(item => !item.checked);

export const insertItem = (
  items: GroceryItem[],
  index: number,
  item: GroceryItem,
) => [...items.slice(0, index), item, ...items.slice(index)];

/** Adds `offset` to the item's index, clamped to the bounds of the list. */
export function moveItem(items: GroceryItem[], id: string, offset: number) {
  const fromIndex = items.findIndex(item => item.id === id);
  if (fromIndex === -1) return items;
  const toIndex = Math.max(0, fromIndex + offset);
  return insertItem(removeItem(items, id), toIndex, items[fromIndex]);
}
