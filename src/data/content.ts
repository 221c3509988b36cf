import type { CatalogueContent } from '../types/catalogue.type';
import { cookbook } from './cookbook';
import { everydayFoods } from './everydayFoods';
import { foodGroups } from './foodGroups';
import foods from './foods.generated.json';

export const content: CatalogueContent = {
  foods,
  groups: foodGroups,
  everydayFoods,
  cookbook,
};
