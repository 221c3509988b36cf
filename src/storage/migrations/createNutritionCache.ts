export const createNutritionCache = `
  CREATE TABLE nutrition_cache (
    fdcId INTEGER PRIMARY KEY,
    payload TEXT NOT NULL,
    fetchedAt TEXT NOT NULL
  ) STRICT;
`;
