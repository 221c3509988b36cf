import { content } from '../../src/data/content';
import { foodsById } from '../../src/storage/foods.storage';
import {
  readSettings,
  writeSettings,
} from '../../src/storage/settings.storage';
import { catalogueWith, connect, launchDatabase } from '../support/sqlite';

const CHICKEN = 171477;
const withoutChicken = content.foods.filter(food => food.fdcId !== CHICKEN);

test('a warm launch does not load the catalogue', async () => {
  const connection = connect();
  await launchDatabase(connection);
  const load = jest.fn();
  const db = await launchDatabase(connection, { ...catalogueWith(), load });
  expect(load).not.toHaveBeenCalled();
  expect((await foodsById(db, [CHICKEN])).get(CHICKEN)).toMatchObject({
    proteinPer100g: 31.02,
    groupName: 'Poultry',
    band: 'high26',
  });
});

test('a new version replaces the foods and keeps the settings', async () => {
  const connection = connect();
  await writeSettings(await launchDatabase(connection), { sex: 'woman' });
  const db = await launchDatabase(
    connection,
    catalogueWith({ foods: withoutChicken }),
  );
  expect((await foodsById(db, [CHICKEN])).size).toBe(0);
  expect(await readSettings(db)).toMatchObject({ sex: 'woman' });
});
