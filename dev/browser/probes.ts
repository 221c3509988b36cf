import { bandOf } from '../../src/helpers/band.helper';
import { NO_FILTERS } from '../../src/helpers/search/foodFilter.helper';
import { sortByProtein } from '../../src/helpers/search/foodIndex.helper';
import { readFoodIndex } from '../../src/storage/catalogue/foodIndex.storage';
import { searchFoods } from '../../src/storage/foodSearch.storage';
import { queuedDatabase } from '../../src/storage/queuedDatabase';
import type { Catalogue } from '../../src/types/catalogue.type';
import type { Sql, SqlConnection } from '../../src/types/database.type';
import type { UsdaFood } from '../../src/types/food.type';

declare global {
  /** Runs SQL on the preview's database. */
  var previewSql: Sql['all'];
  /** The mean time of the app's search, and of the common way, over the same texts. */
  var raceSearches: (
    texts: string[],
  ) => Promise<{ oursMs: number; commonMs: number }>;
}

/** The common way: strip accents from every name and scan it on each search, then sort. */
function searchByScanning(foods: UsdaFood[], text: string) {
  const fold = (words: string) =>
    words
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase();
  const words = fold(text).split(' ');
  const found = foods.filter(food => {
    const name = fold(food.name);
    return words.every(word => name.includes(word));
  });
  const counts = { high26: 0, mid10: 0, low5: 0, veryLow: 0 };
  for (const food of found) counts[bandOf(food.proteinPer100g)]++;
  return { counts, firstPage: sortByProtein(found).slice(0, 50) };
}

async function meanMs<Input>(inputs: Input[], work: (input: Input) => unknown) {
  const start = performance.now();
  for (const input of inputs) await work(input);
  return (performance.now() - start) / inputs.length;
}

/** Lets the console, the tests and the benchmark reach beneath the screens. */
export function installProbes(connection: SqlConnection, catalogue: Catalogue) {
  const db = queuedDatabase(connection);
  globalThis.previewSql = db.all;
  globalThis.raceSearches = async texts => {
    const { foods } = await catalogue.load();
    const index = await readFoodIndex(db);
    return {
      oursMs: await meanMs(texts, text =>
        searchFoods(db, async () => index, text, NO_FILTERS),
      ),
      commonMs: await meanMs(texts, text => searchByScanning(foods, text)),
    };
  };
}
