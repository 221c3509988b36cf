import type { Cookbook } from '../../types/catalogue.type';
import { breakfasts } from './breakfasts';
import { dinners } from './dinners';
import { ingredientNames } from './ingredientNames';
import { lunches } from './lunches';
import { plan } from './plan';
import { snacks } from './snacks';

export const cookbook: Cookbook = {
  recipes: [...breakfasts, ...lunches, ...dinners, ...snacks],
  plan,
  ingredientNames,
};
