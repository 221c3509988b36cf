import sr28 from '../../dev/nutrition/sr28.generated.json';
import { buildStandInResponse } from '../../dev/nutrition/standInResponse';
import foods from '../../src/data/foods.generated.json';
import { createNutritionCache } from '../../src/storage/migrations/createNutritionCache';
import { queuedDatabase } from '../../src/storage/queuedDatabase';
import { connect } from './sqlite';

/** The dev stand-in's response for `fdcId`, without its dynamic imports, which Jest cannot run. */
export const fetchStandInResponse = async fdcId =>
  buildStandInResponse(
    foods.find(food => food.fdcId === fdcId),
    sr28[fdcId],
  );

/** Creates a `Connection` that a test controls with `setOnline`. */
export function createConnection(isOnline = true) {
  const listeners = new Set();
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener());
    },
  };
}

/** Creates an in-memory database with only the nutrition_cache table. */
export async function createCacheDatabase() {
  const db = queuedDatabase(connect());
  await db.exec(createNutritionCache);
  return db;
}
