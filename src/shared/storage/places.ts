import type { Place } from '@/shared/domain/place';

import type { Statement, Table } from './table';

export const placesTable: Table<Place> = {
  name: 'places',
  readAll: (database) => database.read<Place>('SELECT id, name, lat, lon, habitat, districtKey FROM places ORDER BY rowid'),
  // An update in place keeps the rowid, and with it the order in which the places were added.
  put: ({ id, name, lat, lon, habitat, districtKey }) => ({
    sql: `INSERT INTO places (id, name, lat, lon, habitat, districtKey) VALUES (?, ?, ?, ?, ?, ?)
      ON CONFLICT (id) DO UPDATE SET
        name = excluded.name, lat = excluded.lat, lon = excluded.lon, habitat = excluded.habitat, districtKey = excluded.districtKey`,
    params: [id, name, lat, lon, habitat, districtKey],
  }),
};

/** Does nothing to a place that has since been moved or deleted. */
export function setDistrictOf({ id, lat, lon }: Place, districtKey: string): Statement {
  return { sql: 'UPDATE places SET districtKey = ? WHERE id = ? AND lat = ? AND lon = ?', params: [districtKey, id, lat, lon] };
}
