import type { Outing } from '@/shared/domain/outing';

import type { Table } from './table';

export const outingsTable: Table<Outing> = {
  name: 'outings',
  readAll: (database) => database.read<Outing>('SELECT id, placeId, date FROM outings'),
  put: ({ id, placeId, date }) => ({
    sql: 'INSERT OR REPLACE INTO outings (id, placeId, date) VALUES (?, ?, ?)',
    params: [id, placeId, date],
  }),
};
