import type { AppParts } from '../types/app.type';
import type { Database } from '../types/database.type';
import { installCatalogue } from './catalogue/installCatalogue';
import { migrate } from './migrate';
import { queuedDatabase } from './queuedDatabase';

/** Opens the database, and brings the user's tables and the catalogue up to date. */
export async function prepareDatabase({
  openDatabase,
  catalogue,
}: Pick<AppParts, 'openDatabase' | 'catalogue'>): Promise<Database> {
  const connection = await openDatabase();
  try {
    const db = queuedDatabase(connection);
    await migrate(db);
    await installCatalogue(db, catalogue);
    return db;
  } catch (error) {
    // Let go of the file, so that a retry can open it.
    await connection.closeAsync();
    throw error;
  }
}
