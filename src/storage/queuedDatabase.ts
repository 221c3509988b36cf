import { Mutex } from 'async-mutex';
import type { Database, Sql, SqlConnection } from '../types/database.type';

/**
 * Runs all work in the order it was asked for. On one shared connection, a
 * statement that overlapped a transaction would become part of it.
 */
export function queuedDatabase(connection: SqlConnection): Database {
  const queue = new Mutex();
  const direct: Sql = {
    exec: sql => connection.execAsync(sql),
    run: async (sql, params = []) =>
      (await connection.runAsync(sql, params)).changes,
    all: (sql, params = []) => connection.getAllAsync(sql, params),
  };
  return {
    exec: sql => queue.runExclusive(() => direct.exec(sql)),
    run: (sql, params) => queue.runExclusive(() => direct.run(sql, params)),
    all: (sql, params) => queue.runExclusive(() => direct.all(sql, params)),
    transaction: work =>
      queue.runExclusive(async () => {
        await direct.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(direct);
          await direct.exec('COMMIT');
          return result;
        } catch (error) {
          // After some errors, a full disk among them, SQLite has rolled back already.
          await direct.exec('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
  };
}
