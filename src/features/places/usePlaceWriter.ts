import type { Place } from '@/shared/domain/place';
import { put, remove, useRecords, useRecordWriter } from '@/shared/queries/records';
import { outingsTable } from '@/shared/storage/outings';
import { placesTable } from '@/shared/storage/places';

export function usePlaceWriter() {
  const write = useRecordWriter();
  const outings = useRecords(outingsTable);

  return {
    savePlace: (place: Place) => write(put(placesTable, place)),

    /** Its reminders go with its outings, since they are planned from them. */
    deletePlace(place: Place) {
      const outingIds = outings.filter(({ placeId }) => placeId === place.id).map(({ id }) => id);
      return write(remove(outingsTable, ...outingIds), remove(placesTable, place.id));
    },
  };
}
