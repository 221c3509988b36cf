import type { Database, Sql } from '../types/database.type';
import type {
  GroceryChange,
  GroceryEdit,
  GroceryItem,
} from '../types/lists.type';

type BooleanColumn = 'checked' | 'isFoodMissing';
type GroceryRecord = Omit<GroceryItem, BooleanColumn> &
  Record<BooleanColumn, number>;

export async function listGroceryItems(sql: Sql): Promise<GroceryItem[]> {
  const records = await sql.all<GroceryRecord>(
    `SELECT id, foodId, label, quantityText, checked, createdAt,
       foodId IS NOT NULL AND fdcId IS NULL AS isFoodMissing
     FROM grocery_items LEFT JOIN catalogue_foods ON fdcId = foodId
     ORDER BY position`,
  );
  return records.map(record => ({
    ...record,
    checked: record.checked === 1,
    isFoodMissing: record.isFoodMissing === 1,
  }));
}

/** Applies `edit` to the stored list in one transaction. */
export const editGroceryItems = (db: Database, edit: GroceryEdit) =>
  db.transaction(async (tx): Promise<GroceryChange> => {
    const before = await listGroceryItems(tx);
    const after = edit(before);
    await tx.run('DELETE FROM grocery_items');
    await tx.run(
      `INSERT INTO grocery_items (position, id, foodId, label, quantityText, checked, createdAt)
       SELECT key, value ->> 'id', value ->> 'foodId', value ->> 'label',
         value ->> 'quantityText', value ->> 'checked', value ->> 'createdAt'
       FROM json_each(?)`,
      [JSON.stringify(after)],
    );
    return { before, after };
  });

/** Negates the stored value, so that each of several queued toggles takes effect. */
export const toggleGroceryItem = (sql: Sql, id: string) =>
  sql.run('UPDATE grocery_items SET checked = NOT checked WHERE id = ?', [id]);

export const writeGroceryQuantity = (sql: Sql, id: string, text: string) =>
  sql.run('UPDATE grocery_items SET quantityText = ? WHERE id = ?', [text, id]);
