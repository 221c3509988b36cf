import { addDays } from 'date-fns/addDays';
import { loadNutrition } from '../../src/services/nutrition.service';
import { createHttpError } from '../../src/services/nutritionError';
import {
  readCacheEntry,
  writeCacheEntry,
} from '../../src/storage/nutritionCache.storage';
import { createCacheDatabase, createConnection } from '../support/nutrition';
import {
  createProtein,
  createResponse,
  FIXTURE_ID,
} from '../support/usdaFixtures';

const NOW = new Date('2026-07-15T12:00:00Z');
const CACHED_PROTEIN = 11;
const FETCHED_PROTEIN = 22;

let db;
let nutritionSource;
let connection;

beforeEach(async () => {
  db = await createCacheDatabase();
  nutritionSource = jest.fn(async () =>
    createResponse({ foodNutrients: [createProtein(FETCHED_PROTEIN)] }),
  );
  connection = createConnection();
});

afterEach(() => jest.useRealTimers());

const seedCache = ageDays =>
  writeCacheEntry(db, {
    record: createResponse({ foodNutrients: [createProtein(CACHED_PROTEIN)] }),
    fetchedAt: addDays(NOW, -ageDays),
  });

const loadFood = options =>
  loadNutrition(
    { db, nutritionSource, connection, clock: () => NOW },
    FIXTURE_ID,
    { signal: new AbortController().signal, ...options },
  );

const getProtein = entry => entry.record.foodNutrients[0].amount;

describe('online', () => {
  test('stores a fetched record with the time of the clock', async () => {
    await loadFood();
    const entry = await readCacheEntry(db, FIXTURE_ID);
    expect(getProtein(entry)).toBe(FETCHED_PROTEIN);
    expect(entry.fetchedAt).toEqual(NOW);
  });

  test.each([0, 29])(
    'uses an entry aged %i days without a request',
    async ageDays => {
      await seedCache(ageDays);
      expect(getProtein((await loadFood()).entry)).toBe(CACHED_PROTEIN);
      expect(nutritionSource).not.toHaveBeenCalled();
    },
  );

  test.each([30, 31])('replaces an entry aged %i days', async ageDays => {
    await seedCache(ageDays);
    await loadFood();
    expect(getProtein(await readCacheEntry(db, FIXTURE_ID))).toBe(
      FETCHED_PROTEIN,
    );
  });

  test('treats an entry dated in the future as stale', async () => {
    await seedCache(-1);
    expect(getProtein((await loadFood()).entry)).toBe(FETCHED_PROTEIN);
  });

  test('returns the stale entry and the error when a refresh fails', async () => {
    await seedCache(31);
    nutritionSource.mockRejectedValue(createHttpError(429));
    const { entry, errorCode } = await loadFood();
    expect(getProtein(entry)).toBe(CACHED_PROTEIN);
    expect(errorCode).toBe('rateLimited');
  });

  test.each([
    ['an error body', { error: { code: 'OVER_RATE_LIMIT' } }],
    ['an HTML page', '<h1>Sign in</h1>'],
    ['truncated JSON', `{"fdcId":${FIXTURE_ID},"foodNut`],
    ["another food's record", createResponse({ fdcId: FIXTURE_ID + 1 })],
    ['a record without nutrients', createResponse({ foodNutrients: [] })],
    ['null', null],
  ])('does not cache %s', async (_, body) => {
    await seedCache(31);
    const rowsBefore = await db.all('SELECT * FROM nutrition_cache');
    nutritionSource.mockResolvedValue(body);
    expect((await loadFood()).errorCode).toBe('invalidResponse');
    expect(await db.all('SELECT * FROM nutrition_cache')).toEqual(rowsBefore);
  });

  test('times out at 10 s even if the source ignores its signal', async () => {
    jest.useFakeTimers();
    nutritionSource.mockReturnValue(new Promise(() => {}));
    const onResult = jest.fn();
    loadFood().then(onResult);
    await jest.advanceTimersByTimeAsync(9_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({
      entry: null,
      errorCode: 'timeout',
    });
  });

  test('sends no request if the signal is aborted during the cache read', async () => {
    const controller = new AbortController();
    const result = loadFood({ signal: controller.signal });
    controller.abort();
    await result;
    expect(nutritionSource).not.toHaveBeenCalled();
  });
});

describe('offline', () => {
  beforeEach(() => connection.setOnline(false));

  test('reports offline without a request', async () => {
    expect(await loadFood()).toEqual({ entry: null, errorCode: 'offline' });
    expect(nutritionSource).not.toHaveBeenCalled();
  });

  test('returns an entry of any age', async () => {
    await seedCache(3000);
    expect(getProtein((await loadFood()).entry)).toBe(CACHED_PROTEIN);
  });

  test('sends the request if skipOnlineCheck is set', async () => {
    const { entry } = await loadFood({ skipOnlineCheck: true });
    expect(getProtein(entry)).toBe(FETCHED_PROTEIN);
  });
});

describe('storage failures', () => {
  test.each([
    ['payload', '{"fdcId":'],
    ['payload', '[]'],
    ['fetchedAt', 'yesterday'],
  ])('treats a row whose %s is %s as missing', async (column, value) => {
    await seedCache(1);
    await db.run(`UPDATE nutrition_cache SET ${column} = ?`, [value]);
    expect(await readCacheEntry(db, FIXTURE_ID)).toBeNull();
  });

  test('returns the fetched record when the cache is unusable', async () => {
    await db.exec('DROP TABLE nutrition_cache');
    const { entry, errorCode } = await loadFood();
    expect(getProtein(entry)).toBe(FETCHED_PROTEIN);
    expect(errorCode).toBeNull();
  });
});
