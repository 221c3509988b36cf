import {
  clearPlanProgress,
  listPlanProgress,
  restorePlanProgress,
  writeMealProgress,
} from '../../src/storage/planProgress.storage';
import { catalogueWith, connect, launchDatabase } from '../support/sqlite';

const LUNCH = {
  day: 1,
  slot: 'lunch',
  eaten: true,
  updatedAt: '2026-03-02T13:00:00.000Z',
};
const DINNER = {
  day: 3,
  slot: 'dinner',
  eaten: true,
  updatedAt: '2026-03-04T19:00:00.000Z',
};
const UNEATEN_DINNER = {
  ...DINNER,
  eaten: false,
  updatedAt: '2026-03-04T19:05:00.000Z',
};

let connection;
let db;
beforeEach(async () => {
  connection = connect();
  db = await launchDatabase(connection);
  await writeMealProgress(db, LUNCH);
  await writeMealProgress(db, DINNER);
});

async function expectProgress(expected) {
  const actual = await listPlanProgress(db);
  expect(actual.toSorted((a, b) => a.day - b.day)).toEqual(expected);
}

test('the same slot is stored separately for each day', async () => {
  const nextDinner = { ...DINNER, day: 4 };
  await writeMealProgress(db, nextDinner);
  await expectProgress([LUNCH, DINNER, nextDinner]);
});

test('a second write to a meal replaces the first', async () => {
  await writeMealProgress(db, UNEATEN_DINNER);
  await expectProgress([LUNCH, UNEATEN_DINNER]);
});

test('progress survives a catalogue update', async () => {
  db = await launchDatabase(connection, catalogueWith({}));
  await expectProgress([LUNCH, DINNER]);
});

test('clearing deletes the progress of every day', async () => {
  await clearPlanProgress(db);
  await expectProgress([]);
});

test('restoring reinserts the deleted rows unchanged', async () => {
  await restorePlanProgress(db, await clearPlanProgress(db));
  await expectProgress([LUNCH, DINNER]);
});

test('restoring keeps a row written since the deletion', async () => {
  const deleted = await clearPlanProgress(db);
  await writeMealProgress(db, UNEATEN_DINNER);
  await restorePlanProgress(db, deleted);
  await expectProgress([LUNCH, UNEATEN_DINNER]);
});
