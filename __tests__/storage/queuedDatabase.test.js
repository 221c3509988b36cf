import { queuedDatabase } from '../../src/storage/queuedDatabase';
import { connect } from '../support/sqlite';

test('a failed transaction takes nothing of the work that overlaps it', async () => {
  const db = queuedDatabase(connect());
  await db.exec('CREATE TABLE notes (text TEXT)');
  const note = (sql, text) => sql.run('INSERT INTO notes VALUES (?)', [text]);

  const outcomes = await Promise.allSettled([
    db.transaction(async tx => {
      await note(tx, 'lost');
      throw new Error('stop');
    }),
    note(db, 'alone'),
    db.transaction(tx => note(tx, 'together')),
  ]);

  expect(outcomes.map(outcome => outcome.status)).toEqual([
    'rejected',
    'fulfilled',
    'fulfilled',
  ]);
  expect(await db.all('SELECT text FROM notes')).toEqual([
    { text: 'alone' },
    { text: 'together' },
  ]);
});
