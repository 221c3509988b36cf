export const createPlanProgress = `
  CREATE TABLE plan_progress (
    day INTEGER NOT NULL,
    slot TEXT NOT NULL,
    eaten INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (day, slot)
  ) STRICT;
`;
