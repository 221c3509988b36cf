import { content } from '../../src/data/content';
import { readLines } from '../../src/storage/calculatorLines.storage';
import { listFavourites } from '../../src/storage/favourites.storage';
import { listGroceryItems } from '../../src/storage/grocery.storage';
import {
  CHICKEN_ID,
  copyReleaseFixture,
  LENTILS_ID,
} from '../support/releaseFixture';
import {
  catalogueWith,
  connect,
  dumpTables,
  dumpUserTables,
  launchDatabase,
} from '../support/sqlite';

const LENTILS_NAME = 'Lentils, mature seeds, cooked, boiled, without salt';

/** Drops the chicken and every even id, and reverses the protein order of the rest. */
const nextCatalogue = catalogueWith({
  foods: content.foods
    .filter(({ fdcId }) => fdcId !== CHICKEN_ID && fdcId % 2 === 1)
    .map(food => ({ ...food, proteinPer100g: 90 - food.proteinPer100g }))
    .reverse(),
});

describe('after a catalogue update', () => {
  let connection;
  let db;
  let previousTables;
  beforeAll(async () => {
    connection = connect(copyReleaseFixture());
    await launchDatabase(connection);
    previousTables = await dumpUserTables(connection);
    db = await launchDatabase(connection, nextCatalogue);
  });

  test('every user table has rows', async () => {
    const emptyTables = Object.values(await dumpUserTables(connection)).filter(
      ({ sql, rows }) => sql?.startsWith('CREATE TABLE') && rows.length === 0,
    );
    expect(emptyTables).toEqual([]);
  });

  test('every user row is unchanged', async () => {
    expect(await dumpUserTables(connection)).toEqual(previousTables);
  });

  test('favourites refer to the same food, or to none', async () => {
    expect(await listFavourites(db)).toMatchObject([
      { foodId: LENTILS_ID, food: { name: LENTILS_NAME } },
      { foodId: CHICKEN_ID, food: null },
    ]);
  });

  test('grocery items refer to the same food, or to none', async () => {
    expect(await listGroceryItems(db)).toMatchObject([
      { foodId: CHICKEN_ID, isFoodMissing: true },
      { foodId: LENTILS_ID, isFoodMissing: false },
      { foodId: null, isFoodMissing: false },
    ]);
  });

  test('calculator lines refer to the same food, or to none', async () => {
    expect(await readLines(db)).toMatchObject([
      { foodId: CHICKEN_ID, food: null },
      { foodId: LENTILS_ID, food: { name: LENTILS_NAME } },
    ]);
  });
});

/** Wraps `connection` so that its statement number `failingIndex` throws. */
function injectFailure(connection, failingIndex) {
  let statementIndex = 0;
  const wrapMethod =
    method =>
    async (...args) => {
      if (statementIndex++ === failingIndex) throw new Error('disk I/O error');
      return method(...args);
    };
  const execStatement = wrapMethod(connection.execAsync);
  return {
    ...connection,
    runAsync: wrapMethod(connection.runAsync),
    getAllAsync: wrapMethod(connection.getAllAsync),
    async execAsync(script) {
      for (const statement of script.split(';')) await execStatement(statement);
    },
  };
}

test('an update that fails at any statement leaves every table unchanged', async () => {
  const databasePath = copyReleaseFixture();
  const connection = connect(databasePath);
  const oldCatalogue = {
    ...catalogueWith({ foods: content.foods.slice(0, 100) }),
    version: 'old',
  };
  await launchDatabase(connection, oldCatalogue);
  const expectedTables = await dumpTables(connection);

  const failsAt = statementIndex =>
    launchDatabase(
      injectFailure(connect(databasePath), statementIndex),
      nextCatalogue,
    ).then(
      () => false,
      () => true,
    );

  let failureCount = 0;
  while (await failsAt(failureCount)) {
    expect(await dumpTables(connection)).toEqual(expectedTables);
    failureCount++;
  }
  expect(failureCount).toBeGreaterThan(30);
});
