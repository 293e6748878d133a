/** An outing can be at home, which is a setting and not a row, so `placeId` is no foreign key. */
export const createPlaces = `
  CREATE TABLE places (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    habitat TEXT NOT NULL,
    districtKey TEXT NOT NULL
  );
  CREATE TABLE outings (
    id TEXT PRIMARY KEY NOT NULL,
    placeId TEXT NOT NULL,
    date TEXT NOT NULL
  );
`;
