import { NO_FILTERS } from '../../src/helpers/search/foodFilter.helper';
import { readFoodIndex } from '../../src/storage/catalogue/foodIndex.storage';
import { foodsAtRanks } from '../../src/storage/foods.storage';
import { searchFoods } from '../../src/storage/foodSearch.storage';
import { launchDatabase } from './sqlite';

export const catalogueDb = launchDatabase();
const index = catalogueDb.then(readFoodIndex);

/** Searches the real catalogue, and adds all the rows found as `foods`. */
export async function search(text, filters = {}) {
  const db = await catalogueDb;
  const result = await searchFoods(db, () => index, text, {
    ...NO_FILTERS,
    ...filters,
  });
  return { ...result, foods: await foodsAtRanks(db, result.ranks) };
}
