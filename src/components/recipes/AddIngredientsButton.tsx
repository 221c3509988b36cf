import { useOpenGrocery } from '../../hooks/useOpenGrocery';
import { useRecipeGrocery } from '../../hooks/useRecipeGrocery';
import type { Recipe } from '../../types/recipe.type';
import { Button } from '../Button';

export function AddIngredientsButton({ recipe }: { recipe: Recipe }) {
  const { isAdded, addToGrocery } = useRecipeGrocery(recipe);
  const openGrocery = useOpenGrocery();
  return isAdded ? (
    <Button
      kind="soft"
      icon="checkmark"
      label="View grocery list"
      onPress={openGrocery}
    />
  ) : (
    <Button
      icon="basket-outline"
      label="Add ingredients to grocery"
      onPress={addToGrocery}
    />
  );
}
