import { parseUsdaRecord } from '../helpers/nutrition/usdaRecord.helper';
import type { Sql } from '../types/database.type';
import type { NutritionCacheEntry } from '../types/nutrition.type';

/** Returns the entry of `fdcId` at any age, or null if its row is missing or corrupt. */
export async function readCacheEntry(
  sql: Sql,
  fdcId: number,
): Promise<NutritionCacheEntry | null> {
  const [row] = await sql.all<{ payload: string; fetchedAt: string }>(
    'SELECT payload, fetchedAt FROM nutrition_cache WHERE fdcId = ? AND json_valid(payload)',
    [fdcId],
  );
  if (!row) return null;
  const record = parseUsdaRecord(JSON.parse(row.payload), fdcId);
  const fetchedAt = new Date(row.fetchedAt);
  return record && !Number.isNaN(fetchedAt.getTime())
    ? { record, fetchedAt }
    : null;
}

export const writeCacheEntry = (
  sql: Sql,
  { record, fetchedAt }: NutritionCacheEntry,
) =>
  sql.run(
    'INSERT OR REPLACE INTO nutrition_cache (fdcId, payload, fetchedAt) VALUES (?, ?, ?)',
    [record.fdcId, JSON.stringify(record), fetchedAt.toISOString()],
  );
