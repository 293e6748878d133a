export const createReminders = `
  CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    settled_at TEXT NOT NULL
  );
`;
