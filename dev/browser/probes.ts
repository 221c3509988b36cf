import { bandOf } from '../../src/helpers/band.helper';
import { NO_FILTERS } from '../../src/helpers/search/foodFilter.helper';
import { sortByProtein } from '../../src/helpers/search/foodIndex.helper';
import { lookUpFoods } from '../../src/helpers/search/foodSearch.helper';
import { readFoodIndex } from '../../src/storage/catalogue/foodIndex.storage';
import { foodsAtRanks } from '../../src/storage/foods.storage';
import { PAGE_SIZE, searchFoods } from '../../src/storage/foodSearch.storage';
import { queuedDatabase } from '../../src/storage/queuedDatabase';
import type { Catalogue } from '../../src/types/catalogue.type';
import type { Sql, SqlConnection } from '../../src/types/database.type';
import type { UsdaFood } from '../../src/types/food.type';

declare global {
  /** The mean duration of reading the first or last `PAGE_SIZE` foods of the unfiltered list. */
  var timePageRead: (position: 'first' | 'last') => Promise<number>;
  /** Runs SQL on the preview's database. */
  var previewSql: Sql['all'];
  /** Mean durations over `texts`: the index lookup, the lookup plus its first page from SQLite, and a full scan. */
  var compareSearches: (
    texts: string[],
  ) => Promise<{ lookupMs: number; withFirstPageMs: number; scanMs: number }>;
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
  return { counts, firstPage: sortByProtein(found).slice(0, PAGE_SIZE) };
}

async function measureMeanMs<Input>(
  inputs: Input[],
  work: (input: Input) => unknown,
) {
  const start = performance.now();
  for (const input of inputs) await work(input);
  return (performance.now() - start) / inputs.length;
}

/** Lets the console, the tests and the benchmark reach beneath the screens. */
export function installProbes(connection: SqlConnection, catalogue: Catalogue) {
  const db = queuedDatabase(connection);
  globalThis.previewSql = db.all;
  globalThis.timePageRead = async position => {
    const { ranks } = lookUpFoods(await readFoodIndex(db), '', NO_FILTERS);
    const pageRanks =
      position === 'first'
        ? ranks.slice(0, PAGE_SIZE)
        : ranks.slice(-PAGE_SIZE);
    return measureMeanMs(Array(100).fill(pageRanks), page =>
      foodsAtRanks(db, page),
    );
  };
  globalThis.compareSearches = async texts => {
    const { foods } = await catalogue.load();
    const index = await readFoodIndex(db);
    return {
      lookupMs: await measureMeanMs(texts, text =>
        lookUpFoods(index, text, NO_FILTERS),
      ),
      withFirstPageMs: await measureMeanMs(texts, text =>
        searchFoods(db, async () => index, text, NO_FILTERS),
      ),
      scanMs: await measureMeanMs(texts, text => searchByScanning(foods, text)),
    };
  };
}
