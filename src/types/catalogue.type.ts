import type { EverydayEntry, FoodGroup, UsdaFood } from './food.type';
import type { PlanDayEntry } from './plan.type';
import type { RecipeEntry } from './recipe.type';

export interface Cookbook {
  recipes: RecipeEntry[];
  plan: PlanDayEntry[];
  /** Plain names, by fdcId, of ingredients that are not everyday foods. */
  ingredientNames: Record<number, string>;
}

export interface CatalogueContent {
  foods: UsdaFood[];
  /** In the order of the chips. */
  groups: FoodGroup[];
  /** Among foods of one kind, the most usual comes first. */
  everydayFoods: EverydayEntry[];
  cookbook: Cookbook;
}

export interface Catalogue {
  version: string;
  /** Called only when this version is not the installed one. */
  load(): Promise<CatalogueContent>;
}
