import type { Table } from './table';

/** The device id that posts were sent under. Records can outlive the settings, and without that id no post could be deleted. */
export const authorTable: Table<{ id: string }> = {
  name: 'author',
  readAll: (database) => database.read('SELECT id FROM author'),
  put: ({ id }) => ({ sql: 'INSERT OR REPLACE INTO author (id) VALUES (?)', params: [id] }),
};
