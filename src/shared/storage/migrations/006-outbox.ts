export const createOutbox = `
  CREATE TABLE own_posts (
    id TEXT PRIMARY KEY NOT NULL,
    mode TEXT NOT NULL,
    caption TEXT NOT NULL,
    locale TEXT NOT NULL,
    districtKey TEXT NOT NULL,
    cell TEXT NOT NULL,
    lat REAL,
    lon REAL,
    writtenAt TEXT NOT NULL,
    syncState TEXT NOT NULL,
    mayHaveArrived INTEGER NOT NULL,
    failedTries INTEGER NOT NULL,
    triedAt TEXT,
    failure TEXT,
    published TEXT
  );

  CREATE TABLE errands (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL
  );
`;
