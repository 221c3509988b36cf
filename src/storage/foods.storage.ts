import { bandOf } from '../helpers/band.helper';
import { getFoodPicture } from '../helpers/foodPicture.helper';
import type { Sql, SqlValue } from '../types/database.type';
import type {
  EverydayFood,
  Food,
  FoodGroup,
  UsdaFood,
} from '../types/food.type';

interface FoodRecord extends UsdaFood {
  groupName: string;
  groupPicture: string;
  plainName: string | null;
  facts: string | null;
}

async function selectFoods(
  sql: Sql,
  clauses: string,
  params?: SqlValue[],
): Promise<Food[]> {
  const records = await sql.all<FoodRecord>(
    `SELECT fdcId, f.name, groupId, proteinPer100g, energyKcal, fatG, carbG, fibreG,
       g.name AS groupName, g.picture AS groupPicture, plainName, facts
     FROM catalogue_foods f
     LEFT JOIN catalogue_groups g ON g.id = groupId
     LEFT JOIN catalogue_plain_names USING (fdcId)
     LEFT JOIN catalogue_everyday e USING (fdcId)
     ${clauses}`,
    params,
  );
  return records.map(({ groupPicture, facts, ...food }) => ({
    ...food,
    band: bandOf(food.proteinPer100g),
    picture: getFoodPicture(food, groupPicture),
    everyday: facts === null ? null : JSON.parse(facts),
  }));
}

const foodsWhere = (sql: Sql, column: 'rank' | 'fdcId', values: number[]) =>
  selectFoods(
    sql,
    `WHERE f.${column} IN (SELECT value FROM json_each(?)) ORDER BY rank`,
    [JSON.stringify(values)],
  );

export const foodsAtRanks = (sql: Sql, ranks: number[]) =>
  foodsWhere(sql, 'rank', ranks);

/** Those of the foods that are in the catalogue, in protein order. */
export async function foodsById(
  sql: Sql,
  fdcIds: number[],
): Promise<Map<number, Food>> {
  const foods = await foodsWhere(sql, 'fdcId', fdcIds);
  return new Map(foods.map(food => [food.fdcId, food]));
}

/** Among foods of one kind, the most usual comes first. */
export const listEverydayFoods = (sql: Sql) =>
  selectFoods(
    sql,
    'WHERE f.fdcId IN (SELECT fdcId FROM catalogue_everyday) ORDER BY e.sortOrder',
  ) as Promise<EverydayFood[]>;

export const listFoodGroups = (sql: Sql) =>
  sql.all<FoodGroup>(
    'SELECT id, name, picture FROM catalogue_groups ORDER BY sortOrder',
  );
