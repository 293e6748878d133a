export const createAuthor = `
  CREATE TABLE author (
    id TEXT PRIMARY KEY NOT NULL
  );
`;
