import { readFileSync } from 'node:fs';
import { migrate, NewerDatabaseError } from '../../src/storage/migrate';
import { migrations } from '../../src/storage/migrations';
import { copyReleaseFixture } from '../support/releaseFixture';
import { connect, dumpUserTables, launchDatabase } from '../support/sqlite';

test('a database from a newer release is refused, and its file is unchanged', async () => {
  const databasePath = copyReleaseFixture();
  const connection = connect(databasePath);
  await connection.execAsync(`PRAGMA user_version = ${migrations.length + 1}`);
  const expectedBytes = readFileSync(databasePath);

  await expect(launchDatabase(connection)).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});

test('an appended migration runs exactly once', async () => {
  const db = await launchDatabase(connect(copyReleaseFixture()));
  const steps = [...migrations, 'UPDATE plan_progress SET day = day + 1'];
  await migrate(db, steps);
  await migrate(db, steps);
  expect(await db.all('SELECT day FROM plan_progress')).toEqual([{ day: 4 }]);
});

test('a failed migration rolls back the steps before it', async () => {
  const connection = connect(copyReleaseFixture());
  const db = await launchDatabase(connection);
  const expectedTables = await dumpUserTables(connection);

  const steps = [...migrations, 'DELETE FROM favourites', 'INVALID SQL'];
  await expect(migrate(db, steps)).rejects.toThrow('syntax error');
  expect(await dumpUserTables(connection)).toEqual(expectedTables);
});
