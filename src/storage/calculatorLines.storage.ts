import { MAX_LINES } from '../helpers/calculator.helper';
import type { LineWithFood, StoredLine } from '../types/calculation.type';
import type { Database, Sql } from '../types/database.type';
import { foodsById } from './foods.storage';

const storedLines = (sql: Sql) =>
  sql.all<StoredLine>(
    'SELECT id, foodId, name, amountText FROM calculator_lines ORDER BY position',
  );

export async function readLines(sql: Sql): Promise<LineWithFood[]> {
  const lines = await storedLines(sql);
  const foods = await foodsById(
    sql,
    lines.map(line => line.foodId),
  );
  return lines.map(line => ({ ...line, food: foods.get(line.foodId) ?? null }));
}

export const writeAmount = (sql: Sql, id: string, amountText: string) =>
  sql.run('UPDATE calculator_lines SET amountText = ? WHERE id = ?', [
    amountText,
    id,
  ]);

/** Gives the lines as they were before the edit. An edit that would pass the limit changes nothing, and gives null. */
export const editLines = (
  db: Database,
  edit: (lines: StoredLine[]) => StoredLine[],
) =>
  db.transaction(async tx => {
    const before = await storedLines(tx);
    const after = edit(before);
    if (after.length > MAX_LINES) return null;
    await tx.run('DELETE FROM calculator_lines');
    await tx.run(
      `INSERT INTO calculator_lines
       SELECT value ->> 'id', key, value ->> 'foodId', value ->> 'name', value ->> 'amountText'
       FROM json_each(?)`,
      [JSON.stringify(after)],
    );
    return before;
  });
