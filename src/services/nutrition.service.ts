import { parseUsdaRecord } from '../helpers/nutrition/usdaRecord.helper';
import {
  readCacheEntry,
  writeCacheEntry,
} from '../storage/nutritionCache.storage';
import type { AppParts } from '../types/app.type';
import type { Sql } from '../types/database.type';
import type {
  NutritionCacheEntry,
  NutritionResult,
  NutritionSource,
  UsdaRecord,
} from '../types/nutrition.type';
import { NutritionError } from './nutritionError';

export const REQUEST_TIMEOUT_MS = 10_000;
const CACHE_TTL_MS = 30 * 24 * 60 * 60 * 1000;

interface Dependencies extends Pick<
  AppParts,
  'nutritionSource' | 'connection' | 'clock'
> {
  db: Sql;
}

interface LoadOptions {
  signal: AbortSignal;
  /** Sends the request even if `connection` reports offline, which can be out of date. */
  skipOnlineCheck?: boolean;
  /** Receives the stale entry before the request that refreshes it. */
  onStaleEntry?(entry: NutritionCacheEntry): void;
}

function isFresh({ fetchedAt }: NutritionCacheEntry, now: Date) {
  const ageMs = now.getTime() - fetchedAt.getTime();
  return ageMs >= 0 && ageMs < CACHE_TTL_MS;
}

/** The timeout covers the whole response, even if `source` ignores its abort signal. */
async function fetchRecord(
  source: NutritionSource,
  fdcId: number,
  signal: AbortSignal,
): Promise<UsdaRecord> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const aborted = new Promise<never>((_, reject) =>
    controller.signal.addEventListener('abort', () =>
      reject(new NutritionError('timeout')),
    ),
  );
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    const body = await Promise.race([
      aborted,
      source(fdcId, controller.signal),
    ]);
    const record = parseUsdaRecord(body, fdcId);
    if (!record) throw new NutritionError('invalidResponse');
    return record;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}

/**
 * Loads the record of `fdcId` from the cache, or with at most one request.
 * Never rejects. The caller must discard the result once `signal` is aborted.
 */
export async function loadNutrition(
  { db, nutritionSource, connection, clock }: Dependencies,
  fdcId: number,
  { signal, skipOnlineCheck, onStaleEntry }: LoadOptions,
): Promise<NutritionResult> {
  // A failed cache read is a cache miss.
  const cachedEntry = await readCacheEntry(db, fdcId).catch(() => null);
  if (signal.aborted || (cachedEntry && isFresh(cachedEntry, clock())))
    return { entry: cachedEntry, errorCode: null };
  if (!skipOnlineCheck && !connection.isOnline())
    return { entry: cachedEntry, errorCode: 'offline' };

  if (cachedEntry) onStaleEntry?.(cachedEntry);
  try {
    const record = await fetchRecord(nutritionSource, fdcId, signal);
    const entry = { record, fetchedAt: clock() };
    // A failed cache write only costs another request later.
    await writeCacheEntry(db, entry).catch(() => {});
    return { entry, errorCode: null };
  } catch (error) {
    return {
      entry: cachedEntry,
      errorCode: error instanceof NutritionError ? error.code : 'network',
    };
  }
}
