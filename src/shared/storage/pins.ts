import type { Pin } from '@/shared/domain/pin';

import type { Table } from './table';

export const pinsTable: Table<Pin> = {
  name: 'pins',
  readAll: (database) =>
    database.read<Pin>(
      `SELECT id, mode, kind, lat, lon, notes, created_at AS createdAt, last_reset_at AS lastResetAt, status, larva_days AS larvaDays
       FROM pins ORDER BY created_at, id`,
    ),
  put: (pin) => ({
    sql: `INSERT OR REPLACE INTO pins (id, mode, kind, lat, lon, notes, created_at, last_reset_at, status, larva_days)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [pin.id, pin.mode, pin.kind, pin.lat, pin.lon, pin.notes, pin.createdAt, pin.lastResetAt, pin.status, pin.larvaDays],
  }),
};
