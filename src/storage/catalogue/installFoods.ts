import {
  buildFoodIndex,
  sortByProtein,
} from '../../helpers/search/foodIndex.helper';
import type { CatalogueContent } from '../../types/catalogue.type';
import type { Sql } from '../../types/database.type';
import { fillTable } from './fillTable';
import { writeFoodIndex } from './foodIndex.storage';

const TABLES = `
  CREATE TABLE catalogue_groups (
    id INTEGER PRIMARY KEY,
    sortOrder INTEGER NOT NULL,
    name TEXT NOT NULL,
    picture TEXT NOT NULL
  );
  CREATE TABLE catalogue_foods (
    rank INTEGER PRIMARY KEY,
    fdcId INTEGER NOT NULL,
    name TEXT NOT NULL,
    groupId INTEGER NOT NULL,
    proteinPer100g REAL NOT NULL,
    energyKcal REAL NOT NULL,
    fatG REAL NOT NULL,
    carbG REAL NOT NULL,
    fibreG REAL
  );
  CREATE TABLE catalogue_plain_names (
    fdcId INTEGER PRIMARY KEY,
    plainName TEXT NOT NULL
  );
  CREATE TABLE catalogue_everyday (
    fdcId INTEGER PRIMARY KEY,
    sortOrder INTEGER NOT NULL,
    facts TEXT NOT NULL
  );
`;

export async function installFoods(
  tx: Sql,
  { foods, groups, everydayFoods, cookbook }: CatalogueContent,
) {
  const ranked = sortByProtein(foods);
  const plainNames = new Map([
    ...Object.entries(cookbook.ingredientNames).map(
      ([fdcId, name]) => [Number(fdcId), name] as const,
    ),
    ...everydayFoods.map(food => [food.fdcId, food.plainName] as const),
  ]);

  await tx.exec(TABLES);
  await fillTable(
    tx,
    'catalogue_groups',
    groups.map((group, sortOrder) => [
      group.id,
      sortOrder,
      group.name,
      group.picture,
    ]),
  );
  await fillTable(
    tx,
    'catalogue_foods',
    ranked.map((food, rank) => [
      rank,
      food.fdcId,
      food.name,
      food.groupId,
      food.proteinPer100g,
      food.energyKcal,
      food.fatG,
      food.carbG,
      food.fibreG,
    ]),
  );
  await tx.exec(
    'CREATE UNIQUE INDEX catalogue_foods_by_id ON catalogue_foods (fdcId)',
  );
  await fillTable(tx, 'catalogue_plain_names', [...plainNames]);
  await fillTable(
    tx,
    'catalogue_everyday',
    everydayFoods.map(({ fdcId, plainName, ...facts }, sortOrder) => [
      fdcId,
      sortOrder,
      JSON.stringify(facts),
    ]),
  );
  await writeFoodIndex(tx, buildFoodIndex(ranked, plainNames, everydayFoods));
}
