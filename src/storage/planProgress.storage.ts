import type { Sql } from '../types/database.type';
import type { MealProgress } from '../types/plan.type';

interface ProgressRow extends Omit<MealProgress, 'eaten'> {
  eaten: 0 | 1;
}

const parseRow = (row: ProgressRow): MealProgress => ({
  ...row,
  eaten: row.eaten === 1,
});

export async function listPlanProgress(sql: Sql): Promise<MealProgress[]> {
  const rows = await sql.all<ProgressRow>('SELECT * FROM plan_progress');
  return rows.map(parseRow);
}

export const writeMealProgress = (
  sql: Sql,
  { day, slot, eaten, updatedAt }: MealProgress,
) =>
  sql.run(
    'INSERT OR REPLACE INTO plan_progress (day, slot, eaten, updatedAt) VALUES (?, ?, ?, ?)',
    [day, slot, Number(eaten), updatedAt],
  );

/** Returns the deleted rows, for `restorePlanProgress`. */
export async function clearPlanProgress(sql: Sql): Promise<MealProgress[]> {
  const rows = await sql.all<ProgressRow>(
    'DELETE FROM plan_progress RETURNING *',
  );
  return rows.map(parseRow);
}

/** Reinserts `deleted` atomically. A row written since the deletion takes precedence. */
export const restorePlanProgress = (sql: Sql, deleted: MealProgress[]) =>
  sql.run(
    `INSERT OR IGNORE INTO plan_progress (day, slot, eaten, updatedAt)
     SELECT value ->> 'day', value ->> 'slot', value ->> 'eaten', value ->> 'updatedAt'
     FROM json_each(?)`,
    [JSON.stringify(deleted)],
  );
