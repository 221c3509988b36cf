import { content } from '../../src/data/content';
import {
  addFavourite,
  listFavourites,
} from '../../src/storage/favourites.storage';
import {
  editGroceryItems,
  listGroceryItems,
  toggleGroceryItem,
  writeGroceryQuantity,
} from '../../src/storage/grocery.storage';
import { buildItem } from '../support/grocery';
import { catalogueWith, connect, launchDatabase } from '../support/sqlite';

const RAW_CHICKEN_ID = 171077;
const ROAST_CHICKEN_ID = 171477;
const SOY_ISOLATE_ID = 174276;

const buildFavourite = foodId => ({
  foodId,
  name: `Food ${foodId}`,
  addedAt: '2027-01-01T00:00:00.000Z',
});

let db;
beforeAll(async () => {
  db = await launchDatabase();
});
beforeEach(() => db.exec('DELETE FROM grocery_items; DELETE FROM favourites'));

test('favourites are sorted by protein', async () => {
  for (const foodId of [ROAST_CHICKEN_ID, SOY_ISOLATE_ID, RAW_CHICKEN_ID])
    await addFavourite(db, buildFavourite(foodId));
  expect((await listFavourites(db)).map(({ foodId }) => foodId)).toEqual([
    SOY_ISOLATE_ID,
    ROAST_CHICKEN_ID,
    RAW_CHICKEN_ID,
  ]);
});

test('adding a favourite twice is a no-op', async () => {
  const favourite = buildFavourite(RAW_CHICKEN_ID);
  await addFavourite(db, favourite);
  await addFavourite(db, { ...favourite, addedAt: '2028-01-01T00:00:00.000Z' });
  expect(await listFavourites(db)).toMatchObject([favourite]);
});

test.each([
  `Ben's "best" beans`,
  "'); DROP TABLE grocery_items; --",
  '100% rye_bread \\ ?',
  '<b>bold</b> &amp;',
  '👨‍👩‍👧‍👦 🇬🇧',
  'حليب طازج',
  '007',
  'null',
  '{"a": 1}',
])('the text %j round-trips as a label and as a quantity', async text => {
  const item = buildItem(text);
  await editGroceryItems(db, () => [item]);
  await writeGroceryQuantity(db, item.id, text);
  expect(await listGroceryItems(db)).toEqual([{ ...item, quantityText: text }]);
});

test('a failed edit leaves the stored list unchanged', async () => {
  const items = [buildItem('Eggs')];
  await editGroceryItems(db, () => items);
  const duplicateIds = [buildItem('Tofu'), buildItem('Tofu')];
  await expect(editGroceryItems(db, () => duplicateIds)).rejects.toThrow(
    'UNIQUE',
  );
  expect(await listGroceryItems(db)).toEqual(items);
});

test('each of 21 concurrent toggles takes effect', async () => {
  await editGroceryItems(db, () => [buildItem('Eggs')]);
  await Promise.all(
    Array.from({ length: 21 }, () => toggleGroceryItem(db, 'Eggs')),
  );
  expect(await listGroceryItems(db)).toMatchObject([{ checked: true }]);
});

describe('after a catalogue update that drops a food', () => {
  const item = buildItem('Soy isolate', {
    foodId: SOY_ISOLATE_ID,
    quantityText: '1 bag',
  });
  let updatedDb;

  beforeAll(async () => {
    const connection = connect();
    const originalDb = await launchDatabase(connection);
    await editGroceryItems(originalDb, () => [item]);
    await addFavourite(originalDb, buildFavourite(SOY_ISOLATE_ID));
    await addFavourite(originalDb, buildFavourite(RAW_CHICKEN_ID));
    const foods = content.foods.filter(food => food.fdcId !== SOY_ISOLATE_ID);
    updatedDb = await launchDatabase(connection, catalogueWith({ foods }));
  });

  test('its grocery item remains, flagged as missing', async () => {
    expect(await listGroceryItems(updatedDb)).toEqual([
      { ...item, isFoodMissing: true },
    ]);
  });

  test('its favourite remains with its stored name, sorted last', async () => {
    expect((await listFavourites(updatedDb)).at(-1)).toEqual({
      ...buildFavourite(SOY_ISOLATE_ID),
      food: null,
    });
  });
});
