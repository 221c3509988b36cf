export const createLists = `
  CREATE TABLE favourites (
    foodId INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    addedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE grocery_items (
    id TEXT PRIMARY KEY,
    foodId INTEGER UNIQUE,
    label TEXT NOT NULL,
    quantityText TEXT NOT NULL,
    checked INTEGER NOT NULL,
    position INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;
`;
