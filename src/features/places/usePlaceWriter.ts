import { useQueryClient } from '@tanstack/react-query';

import type { Place } from '@/shared/domain/place';
import { usePlaces } from '@/shared/queries/places';
import { put, remove, useRecords, useRecordWriter } from '@/shared/queries/records';
import { weatherQuery } from '@/shared/queries/weather';
import { useServices } from '@/shared/services/services';
import { outingsTable } from '@/shared/storage/outings';
import { placesTable } from '@/shared/storage/places';
import { cellOf } from '@stillgrass/contract/point';

export function usePlaceWriter() {
  const queryClient = useQueryClient();
  const { weather } = useServices();
  const write = useRecordWriter();
  const places = usePlaces();
  const outings = useRecords(outingsTable);

  const placesBeside = ({ id }: Place) => places.filter((place) => place.id !== id);
  const weatherKeyOf = (place: Place) => weatherQuery(weather, place).queryKey;

  /** Drops what was saved about a spot, unless a place close to it still uses the same answers. */
  function forget(spot: Place, remaining: Place[]) {
    if (!remaining.some((place) => weatherKeyOf(place).join() === weatherKeyOf(spot).join())) {
      queryClient.removeQueries({ queryKey: weatherKeyOf(spot) });
    }
    if (!remaining.some((place) => cellOf(place) === cellOf(spot))) {
      queryClient.removeQueries({ queryKey: ['sightings', { cell: cellOf(spot) }] });
    }
  }

  return {
    async savePlace(place: Place) {
      const before = places.find(({ id }) => id === place.id);
      await write(put(placesTable, place));
      if (before) forget(before, [place, ...placesBeside(place)]);
    },

    /** Its reminders go with its outings, since they are planned from them. */
    async deletePlace(place: Place) {
      const outingIds = outings.filter(({ placeId }) => placeId === place.id).map(({ id }) => id);
      await write(remove(outingsTable, ...outingIds), remove(placesTable, place.id));
      forget(place, placesBeside(place));
    },
  };
}
