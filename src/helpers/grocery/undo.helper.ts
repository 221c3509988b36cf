import type { GroceryChange, GroceryItem } from '../../types/lists.type';
import { insertItem, removeItem, updateItem } from './edits.helper';

const indexById = (items: GroceryItem[]) =>
  new Map(items.map(item => [item.id, item]));

/** Reinserts `removed` at `index`. If its food was added again, that row moves there, so `foodId` stays unique. */
function restoreItem(
  items: GroceryItem[],
  index: number,
  removed: GroceryItem,
) {
  const replacement = items.find(item =>
    removed.foodId === null
      ? item.id === removed.id
      : item.foodId === removed.foodId,
  );
  if (!replacement) return insertItem(items, index, removed);
  return insertItem(removeItem(items, replacement.id), index, {
    ...replacement,
    quantityText: replacement.quantityText || removed.quantityText,
  });
}

/** Reverts each field from its `edited` to its `original` value, unless the user has changed it since. */
function revertFields(
  items: GroceryItem[],
  original: GroceryItem,
  edited: GroceryItem,
) {
  return updateItem(items, original.id, ({ checked, quantityText }) => ({
    checked: checked === edited.checked ? original.checked : checked,
    quantityText:
      quantityText === edited.quantityText
        ? original.quantityText
        : quantityText,
  }));
}

/** Reverts an addition or a removal in `items`, preserving later edits. */
export function undoChange(
  items: GroceryItem[],
  { before, after }: GroceryChange,
) {
  const beforeById = indexById(before);
  const afterById = indexById(after);
  const wasAdded = ({ id }: GroceryItem) =>
    afterById.has(id) && !beforeById.has(id);

  let result = items.filter(item => !wasAdded(item));
  before.forEach((original, index) => {
    const edited = afterById.get(original.id);
    if (!edited) result = restoreItem(result, index, original);
    else if (edited !== original)
      result = revertFields(result, original, edited);
  });
  return result;
}
