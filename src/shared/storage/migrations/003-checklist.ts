export const createChecklist = `
  CREATE TABLE checklist (
    id TEXT PRIMARY KEY NOT NULL,
    done_at TEXT NOT NULL
  );
`;
