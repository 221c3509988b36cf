import type { Sql } from '../../types/database.type';

const ROWS_A_STATEMENT = 2000;

/** Inserts rows of values in column order. Passing a batch as JSON spares a call to SQLite for each row. */
export async function fillTable(
  tx: Sql,
  table: `catalogue_${string}`,
  rows: (string | number | boolean | null)[][],
) {
  for (let from = 0; from < rows.length; from += ROWS_A_STATEMENT) {
    const columns = rows[from].map((_, column) => `value ->> ${column}`).join();
    await tx.run(`INSERT INTO ${table} SELECT ${columns} FROM json_each(?)`, [
      JSON.stringify(rows.slice(from, from + ROWS_A_STATEMENT)),
    ]);
  }
}
