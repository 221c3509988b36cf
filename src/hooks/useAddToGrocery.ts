import { randomUUID } from 'expo-crypto';
import { useAppParts } from '../context/AppPartsContext';
import { useToast, type Toast } from '../context/ToastContext';
import { shortName } from '../helpers/foodName.helper';
import { addItems } from '../helpers/grocery/edits.helper';
import { describeAddedItem } from '../helpers/grocery/messages.helper';
import type { Food } from '../types/food.type';
import type { GroceryItem } from '../types/lists.type';
import { useGroceryEdit } from './useGrocery';

/** Creates an item for a food, or a custom item if `source` is a label. */
export const createGroceryItem = (
  source: Food | string,
  createdAt: Date,
): GroceryItem => ({
  id: randomUUID(),
  ...(typeof source === 'string'
    ? { foodId: null, label: source }
    : { foodId: source.fdcId, label: shortName(source) }),
  quantityText: '',
  checked: false,
  createdAt: createdAt.toISOString(),
  isFoodMissing: false,
});

/** Returns a function that adds one food or custom label, shows a toast, and resolves to whether the write succeeded. */
export function useAddToGrocery() {
  const { clock } = useAppParts();
  const applyEdit = useGroceryEdit();
  const showToast = useToast();

  return async (source: Food | string, toastAction?: Toast['action']) => {
    const item = createGroceryItem(source, clock());
    const outcome = await applyEdit(items => addItems(items, [{ item }]));
    if (outcome.ok)
      showToast({
        message: describeAddedItem(item, outcome.result),
        action: toastAction,
      });
    return outcome.ok;
  };
}
