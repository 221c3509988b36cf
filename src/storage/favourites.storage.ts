import { sortFavourites } from '../helpers/favourites.helper';
import type { Sql } from '../types/database.type';
import type { Favourite } from '../types/lists.type';
import { foodsById } from './foods.storage';

export async function listFavourites(sql: Sql): Promise<Favourite[]> {
  const rows = await sql.all<Omit<Favourite, 'food'>>(
    'SELECT foodId, name, addedAt FROM favourites',
  );
  const foods = await foodsById(
    sql,
    rows.map(row => row.foodId),
  );
  return sortFavourites(
    rows.map(row => ({ ...row, food: foods.get(row.foodId) ?? null })),
  );
}

export const addFavourite = (sql: Sql, { foodId, name, addedAt }: Favourite) =>
  sql.run(
    'INSERT INTO favourites (foodId, name, addedAt) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
    [foodId, name, addedAt],
  );

export const removeFavourite = (sql: Sql, foodId: number) =>
  sql.run('DELETE FROM favourites WHERE foodId = ?', [foodId]);
