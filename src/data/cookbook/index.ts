import type { Cookbook } from '../../types/recipe.type';

export const cookbook: Cookbook = { recipes: [], ingredientNames: {} };
