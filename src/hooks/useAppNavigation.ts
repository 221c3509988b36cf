import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { AppNavigation } from '../types/routes.type';

export const useAppNavigation = () => useNavigation<AppNavigation>();

/** Gives a function that opens Food detail within the current tab. */
export function useOpenFood() {
  const navigation = useAppNavigation();
  return useCallback(
    ({ fdcId }: { fdcId: number }) => {
      Keyboard.dismiss();
      navigation.navigate('FoodDetail', { fdcId });
    },
    [navigation],
  );
}

/** Returns a function that opens Recipe detail within the current tab. */
export function useOpenRecipe() {
  const navigation = useAppNavigation();
  return useCallback(
    (recipe: { id: number }) => {
      Keyboard.dismiss();
      navigation.navigate('RecipeDetail', { recipeId: recipe.id });
    },
    [navigation],
  );
}
