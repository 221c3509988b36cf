import { useAppParts } from '../context/AppPartsContext';
import { addItems } from '../helpers/grocery/edits.helper';
import { describeAddedIngredients } from '../helpers/grocery/messages.helper';
import { undoChange } from '../helpers/grocery/undo.helper';
import type { Food } from '../types/food.type';
import { createGroceryItem } from './useAddToGrocery';
import { useGroceryEdit } from './useGrocery';
import { useUndoOffer } from './useUndoOffer';

/**
 * Returns a function that adds `ingredients` to the grocery list in one
 * transaction, shows a toast with Undo, and resolves to whether the write
 * succeeded. `onUndo` is called after a successful Undo.
 */
export function useAddIngredients() {
  const { clock } = useAppParts();
  const applyEdit = useGroceryEdit();
  const offerUndo = useUndoOffer();

  return async (
    ingredients: { food: Food; grams: number }[],
    onUndo?: () => void,
  ): Promise<boolean> => {
    const additions = ingredients.map(({ food, grams }) => ({
      item: createGroceryItem(food, clock()),
      grams,
    }));
    const outcome = await applyEdit(items => addItems(items, additions));
    if (!outcome.ok) return false;

    const change = outcome.result;
    const foodIds = ingredients.map(({ food }) => food.fdcId);
    offerUndo(describeAddedIngredients(foodIds, change), async () => {
      const undoOutcome = await applyEdit(items => undoChange(items, change));
      if (undoOutcome.ok) onUndo?.();
      return undoOutcome;
    });
    return true;
  };
}
