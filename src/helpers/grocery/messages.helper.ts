import type { GroceryChange, GroceryItem } from '../../types/lists.type';
import { formatCount } from '../format.helper';
import { findDuplicate } from './edits.helper';
import { hasCustomQuantity } from './quantity.helper';

/** Returns the label of a single item, else the item count. */
const describeItems = (items: GroceryItem[]) =>
  items.length === 1 ? items[0].label : formatCount(items.length, 'item');

export function describeAddedItem(
  item: GroceryItem,
  { before }: GroceryChange,
) {
  const duplicate = findDuplicate(before, item);
  if (!duplicate)
    return item.foodId === null
      ? `${item.label} added`
      : 'Added to your grocery list';
  return duplicate.checked
    ? 'Already on your grocery list, and now unticked'
    : 'Already on your grocery list';
}

export function describeAddedIngredients(
  foodIds: number[],
  { before }: GroceryChange,
) {
  const uniqueFoodIds = new Set<number | null>(foodIds);
  const duplicates = before.filter(item => uniqueFoodIds.has(item.foodId));
  const customQuantityItems = duplicates.filter(hasCustomQuantity);
  const addedCount = uniqueFoodIds.size - duplicates.length;
  const updatedCount = duplicates.length - customQuantityItems.length;
  const sentences = [
    addedCount > 0 &&
      `${formatCount(addedCount, 'ingredient')} added to your grocery list`,
    updatedCount > 0 &&
      `Amount updated for ${formatCount(updatedCount, 'item')} already listed`,
    customQuantityItems.length > 0 &&
      `Your own quantity kept for ${describeItems(customQuantityItems)}`,
  ].filter(Boolean);
  return sentences.join('. ') + (sentences.length > 1 ? '.' : '');
}

/** Returns null if the change removed nothing, as with the second press of a double tap. */
export function describeRemoval({ before, after }: GroceryChange) {
  const remainingItems = new Set(after);
  const removedItems = before.filter(item => !remainingItems.has(item));
  return removedItems.length === 0
    ? null
    : `${describeItems(removedItems)} removed`;
}
