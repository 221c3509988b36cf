import type { Catalogue } from '../../types/catalogue.type';
import type { Database, Sql } from '../../types/database.type';
import { fillTable } from './fillTable';
import { installCookbook } from './installCookbook';
import { installFoods } from './installFoods';

/** Only bundled tables have the `catalogue_` prefix. */
async function listCatalogueTables(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name GLOB 'catalogue_*'",
  );
  return rows.map(row => row.name);
}

/** Replaces the bundled tables in one transaction, unless this version is installed already. */
export async function installCatalogue(
  db: Database,
  { version, load }: Catalogue,
) {
  const oldTables = await listCatalogueTables(db);
  if (oldTables.includes('catalogue_version')) {
    const same = await db.all(
      'SELECT 1 FROM catalogue_version WHERE version = ?',
      [version],
    );
    if (same.length > 0) return;
  }

  const content = await load();
  await db.transaction(async tx => {
    for (const table of oldTables) await tx.exec(`DROP TABLE ${table}`);
    await installFoods(tx, content);
    await installCookbook(tx, content.cookbook);
    await tx.exec('CREATE TABLE catalogue_version (version TEXT NOT NULL)');
    await fillTable(tx, 'catalogue_version', [[version]]);
  });
}
