import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import {
  buildRecipeIndex,
  searchRecipes,
} from '../helpers/recipeSearch.helper';
import { listRecipes } from '../storage/recipes.storage';
import type { Sql } from '../types/database.type';
import type { Recipe } from '../types/recipe.type';

export const getRecipesQuery = (db: Sql) =>
  queryOptions({
    queryKey: ['recipes'],
    queryFn: () => listRecipes(db),
    gcTime: Infinity,
  });

export const useRecipes = () => useQuery(getRecipesQuery(useAppParts().db));

/** Selects one recipe from the cached list. The data is null for an unknown `recipeId`. */
export const useRecipe = (recipeId: number) =>
  useQuery({
    ...getRecipesQuery(useAppParts().db),
    select: recipes => recipes.find(({ id }) => id === recipeId) ?? null,
  });

export function useRecipeSearch(recipes: Recipe[], text: string) {
  const index = useMemo(() => buildRecipeIndex(recipes), [recipes]);
  return useMemo(
    () => searchRecipes(recipes, index, text),
    [recipes, index, text],
  );
}
