import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import {
  moveItem,
  removeCheckedItems,
  removeItem,
  updateItem,
} from '../helpers/grocery/edits.helper';
import { describeRemoval } from '../helpers/grocery/messages.helper';
import { undoChange } from '../helpers/grocery/undo.helper';
import {
  editGroceryItems,
  listGroceryItems,
  toggleGroceryItem,
  writeGroceryQuantity,
} from '../storage/grocery.storage';
import type { GroceryEdit, GroceryItem } from '../types/lists.type';
import { shareRowsByKey } from './shareRowsByKey';
import { useStoredWrite } from './useStoredWrite';
import { useUndoOffer } from './useUndoOffer';

const GROCERY_KEY = ['grocery'];

export function useGrocery() {
  const { db } = useAppParts();
  return useQuery({
    queryKey: GROCERY_KEY,
    queryFn: () => listGroceryItems(db),
    structuralSharing: shareRowsByKey<GroceryItem>('id'),
    gcTime: Infinity,
  });
}

/** Returns a function that applies `edit` optimistically to the cached list, then to the stored list. */
export function useGroceryEdit() {
  const write = useStoredWrite<GroceryItem[]>(GROCERY_KEY);
  return useCallback(
    (edit: GroceryEdit) => write(db => editGroceryItems(db, edit), edit),
    [write],
  );
}

/** Returns the operations on existing items, as a referentially stable object. */
export function useGroceryActions() {
  const write = useStoredWrite<GroceryItem[]>(GROCERY_KEY);
  const applyEdit = useGroceryEdit();
  const offerUndo = useUndoOffer();

  return useMemo(() => {
    async function removeWithUndo(edit: GroceryEdit) {
      const outcome = await applyEdit(edit);
      if (!outcome.ok) return;
      const message = describeRemoval(outcome.result);
      if (message)
        offerUndo(message, () =>
          applyEdit(items => undoChange(items, outcome.result)),
        );
    }

    return {
      toggleItem: (id: string) =>
        write(
          db => toggleGroceryItem(db, id),
          items => updateItem(items, id, item => ({ checked: !item.checked })),
        ),
      setQuantity: (id: string, quantityText: string) =>
        write(
          db => writeGroceryQuantity(db, id, quantityText),
          items => updateItem(items, id, () => ({ quantityText })),
        ),
      moveItem: (id: string, offset: number) =>
        applyEdit(items => moveItem(items, id, offset)),
      removeItem: (id: string) =>
        removeWithUndo(items => removeItem(items, id)),
      clearChecked: () => removeWithUndo(removeCheckedItems),
    };
  }, [applyEdit, offerUndo, write]);
}
