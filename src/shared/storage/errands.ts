import type { Errand } from '@/shared/domain/outbox';

import type { Table } from './table';

export const errandsTable: Table<Errand> = {
  name: 'errands',
  readAll: (database) => database.read<Errand>('SELECT id, kind FROM errands ORDER BY rowid'),
  put: ({ id, kind }) => ({ sql: 'INSERT OR REPLACE INTO errands (id, kind) VALUES (?, ?)', params: [id, kind] }),
};
