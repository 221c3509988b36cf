export const createCalculations = `
  CREATE TABLE calculations (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lines TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;
`;
