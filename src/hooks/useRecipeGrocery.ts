import { useRef, useState } from 'react';
import { listFoodAmounts } from '../helpers/recipe.helper';
import type { Recipe } from '../types/recipe.type';
import { useAddIngredients } from './useAddIngredients';

/** Adds the ingredients of `recipe` to the grocery list at most once per mount. Undo or a failed write resets `isAdded`. */
export function useRecipeGrocery(recipe: Recipe) {
  const addIngredients = useAddIngredients();
  const [isAdded, setIsAdded] = useState(false);
  // Guards against a second tap that arrives before `isAdded` is rendered.
  const isAddedRef = useRef(false);

  function updateIsAdded(value: boolean) {
    isAddedRef.current = value;
    setIsAdded(value);
  }

  async function addToGrocery() {
    if (isAddedRef.current) return;
    updateIsAdded(true);
    const succeeded = await addIngredients(
      listFoodAmounts(recipe.ingredients),
      () => updateIsAdded(false),
    );
    if (!succeeded) updateIsAdded(false);
  }

  return { isAdded, addToGrocery };
}
