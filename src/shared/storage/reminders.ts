import type { ReminderMark } from '@/shared/domain/reminders/reminder';

import type { Table } from './table';

/** Reminders derive from other records, so all that is stored is how far the user has dealt with each type. */
export const remindersTable: Table<ReminderMark> = {
  name: 'reminders',
  readAll: (database) => database.read('SELECT id, settled_at AS settledAt FROM reminders'),
  put: ({ id, settledAt }) => ({ sql: 'INSERT OR REPLACE INTO reminders (id, settled_at) VALUES (?, ?)', params: [id, settledAt] }),
};
