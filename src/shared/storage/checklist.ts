import type { ChecklistMark } from '@/shared/domain/checklist';

import type { Table } from './table';

/** Holds a row for each ticked item. The items themselves are part of the app. */
export const checklistTable: Table<ChecklistMark> = {
  name: 'checklist',
  readAll: (database) => database.read('SELECT id, done_at AS doneAt FROM checklist'),
  put: ({ id, doneAt }) => ({ sql: 'INSERT OR REPLACE INTO checklist (id, done_at) VALUES (?, ?)', params: [id, doneAt] }),
};
