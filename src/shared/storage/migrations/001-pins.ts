export const createPins = `
  CREATE TABLE pins (
    id TEXT PRIMARY KEY NOT NULL,
    mode TEXT NOT NULL,
    kind TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    notes TEXT NOT NULL,
    created_at TEXT NOT NULL,
    last_reset_at TEXT NOT NULL,
    status TEXT NOT NULL,
    larva_days INTEGER
  );
`;
