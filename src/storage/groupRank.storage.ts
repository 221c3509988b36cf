import type { Sql } from '../types/database.type';
import type { UsdaFood } from '../types/food.type';
import type { GroupRank } from '../types/nutrition.type';

interface GroupCounts {
  higherCount: number;
  equalCount: number;
  foodCount: number;
}

export async function readGroupRank(
  sql: Sql,
  { groupId, proteinPer100g }: UsdaFood,
): Promise<GroupRank> {
  const [{ higherCount, equalCount, foodCount }] = await sql.all<GroupCounts>(
    `SELECT sum(proteinPer100g > ?) AS higherCount,
       sum(proteinPer100g = ?) AS equalCount,
       count(*) AS foodCount
     FROM catalogue_foods WHERE groupId = ?`,
    [proteinPer100g, proteinPer100g, groupId],
  );
  return { rank: higherCount + 1, isTied: equalCount > 1, foodCount };
}
