export const createBites = `
  CREATE TABLE bites (
    id TEXT PRIMARY KEY NOT NULL,
    exposure TEXT NOT NULL,
    person TEXT,
    bittenAt TEXT NOT NULL,
    bodySite TEXT NOT NULL,
    notes TEXT NOT NULL,
    symptomLog TEXT NOT NULL,
    closed INTEGER NOT NULL
  );
`;
