import { MAX_LINES } from '../helpers/calculator.helper';
import type {
  LinesEdit,
  LineWithFood,
  StoredLine,
} from '../types/calculation.type';
import type { Database, Sql } from '../types/database.type';
import { foodsById } from './foods.storage';

const selectLines = (sql: Sql) =>
  sql.all<StoredLine>(
    'SELECT id, foodId, name, amountText FROM calculator_lines ORDER BY position',
  );

export async function readLines(sql: Sql): Promise<LineWithFood[]> {
  const lines = await selectLines(sql);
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

/** Returns the previous lines, or null without writing if the result of `edit` exceeds `MAX_LINES`. */
export const editLines = (db: Database, edit: LinesEdit) =>
  db.transaction(async tx => {
    const previousLines = await selectLines(tx);
    const nextLines = edit(previousLines);
    if (nextLines.length > MAX_LINES) return null;
    await tx.run('DELETE FROM calculator_lines');
    await tx.run(
      `INSERT INTO calculator_lines
       SELECT value ->> 'id', key, value ->> 'foodId', value ->> 'name', value ->> 'amountText'
       FROM json_each(?)`,
      [JSON.stringify(nextLines)],
    );
    return previousLines;
  });
