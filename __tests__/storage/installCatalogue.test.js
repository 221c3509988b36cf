import { foodsById } from '../../src/storage/foods.storage';
import { catalogueWith, connect, launchDatabase } from '../support/sqlite';

const CHICKEN = 171477;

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
