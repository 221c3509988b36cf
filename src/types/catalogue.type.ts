import type { EverydayEntry, FoodGroup, UsdaFood } from './food.type';
import type { Cookbook } from './recipe.type';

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
