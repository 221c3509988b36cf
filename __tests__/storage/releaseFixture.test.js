import { listCalculations } from '../../src/storage/calculations.storage';
import { readLines } from '../../src/storage/calculatorLines.storage';
import { listFavourites } from '../../src/storage/favourites.storage';
import { listGroceryItems } from '../../src/storage/grocery.storage';
import { readCacheEntry } from '../../src/storage/nutritionCache.storage';
import { listPlanProgress } from '../../src/storage/planProgress.storage';
import { readSettings } from '../../src/storage/settings.storage';
import {
  CHICKEN_ID,
  copyReleaseFixture,
  LENTILS_ID,
} from '../support/releaseFixture';
import { connect, launchDatabase } from '../support/sqlite';

describe('a database from release 1.0.0', () => {
  let db;
  beforeAll(async () => {
    db = await launchDatabase(connect(copyReleaseFixture()));
  });

  test('keeps its settings', async () => {
    expect(await readSettings(db)).toMatchObject({
      sex: 'woman',
      pregnantOrBreastfeeding: true,
      showCalculatorShare: false,
      eatingStyle: 'vegetarian',
      units: 'imperial',
      heightCm: 165,
      weightKg: 64.5,
      planDay: 3,
    });
  });

  test('keeps its favourites', async () => {
    expect(await listFavourites(db)).toMatchObject([
      { food: { fdcId: CHICKEN_ID } },
      { food: { fdcId: LENTILS_ID } },
    ]);
  });

  test('keeps its grocery list', async () => {
    expect(await listGroceryItems(db)).toMatchObject([
      { foodId: CHICKEN_ID, quantityText: '2 packs', checked: false },
      { foodId: LENTILS_ID, quantityText: '', checked: true },
      { foodId: null, label: `Zoë's "100%" <b>🥜 حمص`, checked: false },
    ]);
  });

  test('keeps its calculator lines', async () => {
    expect(await readLines(db)).toMatchObject([
      { foodId: CHICKEN_ID, amountText: '85' },
      { foodId: LENTILS_ID, amountText: '12,5' },
    ]);
  });

  test('keeps its saved calculation', async () => {
    const expectedProteinG = 0.85 * 31.02 + 1.98 * 9.02;
    expect(await listCalculations(db, { offset: 0, limit: 10 })).toMatchObject([
      {
        name: 'Lunch 🥗',
        lineCount: 2,
        proteinG: expect.closeTo(expectedProteinG),
      },
    ]);
  });

  test('keeps its plan progress', async () => {
    expect(await listPlanProgress(db)).toMatchObject([
      { day: 3, slot: 'dinner', eaten: true },
    ]);
  });

  test('keeps its nutrition cache', async () => {
    expect(await readCacheEntry(db, LENTILS_ID)).toMatchObject({
      record: { fdcId: LENTILS_ID },
    });
  });
});
