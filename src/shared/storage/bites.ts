import type { TickBite } from '@/shared/domain/bite';

import type { Table } from './table';

/** The symptom log is JSON in the bite's own row, so one statement saves or deletes the whole record. */
type BiteRow = Omit<TickBite, 'symptomLog' | 'closed'> & { symptomLog: string; closed: number };

export const bitesTable: Table<TickBite> = {
  name: 'bites',

  async readAll(database) {
    const rows = await database.read<BiteRow>('SELECT * FROM bites');
    return rows.map((row) => ({ ...row, symptomLog: JSON.parse(row.symptomLog), closed: row.closed === 1 }));
  },

  put: ({ id, exposure, person, bittenAt, bodySite, notes, symptomLog, closed }) => ({
    sql: 'INSERT OR REPLACE INTO bites (id, exposure, person, bittenAt, bodySite, notes, symptomLog, closed) VALUES (?, ?, ?, ?, ?, ?, ?, ?)',
    params: [id, exposure, person, bittenAt, bodySite, notes, JSON.stringify(symptomLog), Number(closed)],
  }),
};
