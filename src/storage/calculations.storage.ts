import { MAX_SAVED_CALCULATIONS } from '../helpers/savedCalculation.helper';
import type {
  Calculation,
  CalculationSummary,
} from '../types/calculation.type';
import type { Database, Sql } from '../types/database.type';
import { foodsById } from './foods.storage';

export async function countCalculations(sql: Sql): Promise<number> {
  const [{ count }] = await sql.all<{ count: number }>(
    'SELECT count(*) AS count FROM calculations',
  );
  return count;
}

interface SummaryRecord extends Omit<CalculationSummary, 'mainFood'> {
  mainFoodId: number;
}

/** Returns one page of summaries, newest first. Only that page's lines are read. */
export async function listCalculations(
  sql: Sql,
  { offset = 0, limit = MAX_SAVED_CALCULATIONS } = {},
): Promise<CalculationSummary[]> {
  // With a max() aggregate, SQLite takes `fdcId` from the row that has the maximum.
  const records = await sql.all<SummaryRecord>(
    `WITH page AS (
       SELECT rowid AS sequence, * FROM calculations
       ORDER BY createdAt DESC, rowid DESC LIMIT ? OFFSET ?
     ), page_lines AS (
       SELECT sequence, page.id, page.name, createdAt, fdcId,
         proteinPer100g * (value ->> 'grams') / 100 AS protein
       FROM page, json_each(page.lines)
       LEFT JOIN catalogue_foods ON fdcId = value ->> 'foodId'
     ), summaries AS (
       SELECT sequence, id, name, createdAt, count(*) AS lineCount,
         sum(protein IS NULL) AS missingFoodCount, total(protein) AS proteinG,
         max(protein), fdcId AS mainFoodId
       FROM page_lines GROUP BY sequence
     )
     SELECT id, name, createdAt, lineCount, missingFoodCount, proteinG, mainFoodId
     FROM summaries ORDER BY createdAt DESC, sequence DESC`,
    [limit, offset],
  );
  const foods = await foodsById(
    sql,
    records.map(record => record.mainFoodId),
  );
  return records.map(({ mainFoodId, ...summary }) => ({
    ...summary,
    mainFood: foods.get(mainFoodId) ?? null,
  }));
}

export async function readCalculation(
  sql: Sql,
  id: string,
): Promise<Calculation | null> {
  const [record] = await sql.all<
    Omit<Calculation, 'lines'> & { lines: string }
  >('SELECT * FROM calculations WHERE id = ?', [id]);
  return record ? { ...record, lines: JSON.parse(record.lines) } : null;
}

/** Returns false without writing if `MAX_SAVED_CALCULATIONS` rows already exist. */
export async function insertCalculation(
  sql: Sql,
  { id, name, lines, createdAt }: Calculation,
): Promise<boolean> {
  const inserted = await sql.run(
    `INSERT INTO calculations SELECT ?, ?, ?, ?
     WHERE (SELECT count(*) FROM calculations) < ?`,
    [id, name, JSON.stringify(lines), createdAt, MAX_SAVED_CALCULATIONS],
  );
  return inserted > 0;
}

/** Returns the deleted calculation for Undo, or null if `id` does not exist. */
export const deleteCalculation = (db: Database, id: string) =>
  db.transaction(async tx => {
    const calculation = await readCalculation(tx, id);
    await tx.run('DELETE FROM calculations WHERE id = ?', [id]);
    return calculation;
  });
