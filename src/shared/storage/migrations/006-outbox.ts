export const createOutbox = `
  CREATE TABLE own_posts (
    id TEXT PRIMARY KEY NOT NULL,
    mode TEXT NOT NULL,
    caption TEXT NOT NULL,
    locale TEXT NOT NULL,
    district_key TEXT NOT NULL,
    cell TEXT NOT NULL,
    lat REAL,
    lon REAL,
    written_at TEXT NOT NULL,
    sync_state TEXT NOT NULL,
    may_have_arrived INTEGER NOT NULL,
    failed_tries INTEGER NOT NULL,
    tried_at TEXT,
    failure TEXT,
    published TEXT
  );

  CREATE TABLE errands (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL
  );
`;
