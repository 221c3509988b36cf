import { Database } from 'node-sqlite3-wasm';
import { bundledCatalogue } from '../../src/data/catalogue';
import { content } from '../../src/data/content';
import { prepareDatabase } from '../../src/storage/prepareDatabase';

/** Real SQLite, in memory unless given a file, in the shape of expo-sqlite. */
export function connect(file) {
  const sqlite = new Database(file);
  return {
    execAsync: async sql => sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.run(sql, params),
    getAllAsync: async (sql, params) => sqlite.all(sql, params),
    // A database in memory stays, so that a test can open it again.
    closeAsync: async () => file && sqlite.close(),
  };
}

/** The bundled catalogue, or with `changes` a new version of it. */
export const catalogueWith = changes => ({
  version: changes ? 'next' : bundledCatalogue.version,
  load: async () => ({ ...content, ...changes }),
});

/** Does what a launch does. Pass the same connection again for a restart. */
export const launchDatabase = (
  connection = connect(),
  catalogue = catalogueWith(),
) => prepareDatabase({ openDatabase: async () => connection, catalogue });

/** The definitions and rows of the tables that `includesTable` accepts by name. */
export async function dumpTables(connection, includesTable = () => true) {
  const objects = await connection.getAllAsync(
    'SELECT type, name, tbl_name, sql FROM sqlite_schema ORDER BY name',
  );
  const dump = {};
  for (const { type, name, tbl_name: table, sql } of objects) {
    if (!includesTable(table)) continue;
    dump[name] = {
      sql,
      rows:
        type === 'table'
          ? await connection.getAllAsync(`SELECT * FROM ${name}`)
          : [],
    };
  }
  return dump;
}

export const isBundled = table => table.startsWith('catalogue_');

export const dumpUserTables = connection =>
  dumpTables(connection, table => !isBundled(table));
