import type { Database } from '../types/database.type';
import { migrations } from './migrations';

export class NewerDatabaseError extends Error {
  message = 'The database was written by a newer version of the app.';
}

/** Applies the migrations that this database lacks. `user_version` counts those it has. */
export async function migrate(db: Database, steps = migrations) {
  const [{ user_version: applied }] = await db.all<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (applied > steps.length) throw new NewerDatabaseError();
  if (applied === steps.length) return;
  await db.transaction(async tx => {
    for (const step of steps.slice(applied)) await tx.exec(step);
    await tx.exec(`PRAGMA user_version = ${steps.length}`);
  });
}
