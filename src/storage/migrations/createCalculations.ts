export const createCalculations = `
  CREATE TABLE calculator_lines (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL,
    foodId INTEGER NOT NULL,
    name TEXT NOT NULL,
    amountText TEXT NOT NULL
  ) STRICT;

  CREATE TABLE calculations (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lines TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE INDEX calculations_by_date ON calculations (createdAt);
`;
