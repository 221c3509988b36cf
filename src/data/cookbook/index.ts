import type { Cookbook } from '../../types/recipe.type';
import { breakfasts } from './breakfasts';
import { dinners } from './dinners';
import { ingredientNames } from './ingredientNames';
import { lunches } from './lunches';
import { snacks } from './snacks';

export const cookbook: Cookbook = {
  recipes: [...breakfasts, ...lunches, ...dinners, ...snacks],
  plan: [],
  ingredientNames,
};
