import { useMemo } from 'react';

import { isOutingOver, type Outing } from '@/shared/domain/outing';
import type { Place } from '@/shared/domain/place';
import { useToday } from '@/shared/state/clock';
import { outingsTable } from '@/shared/storage/outings';
import { placesTable } from '@/shared/storage/places';

import { useHome } from './home';
import { useRecords } from './records';

export type PlannedOuting = Outing & { place: Place };

/** Home, then the saved places in the order that they were added. */
export function usePlaces(): [Place, ...Place[]] {
  const home = useHome();
  const saved = useRecords(placesTable);
  return useMemo(() => [home, ...saved], [home, saved]);
}

/** Home stands in for a place that has been deleted. */
export function usePlace(id: string | undefined): Place {
  const places = usePlaces();
  return places.find((place) => place.id === id) ?? places[0];
}

/** The outings that are not over, soonest first. */
export function usePlannedOutings(): PlannedOuting[] {
  const places = usePlaces();
  const today = useToday();
  const outings = useRecords(outingsTable);
  return useMemo(() => {
    const planned = outings.flatMap((outing) => {
      const place = places.find(({ id }) => id === outing.placeId);
      return place && !isOutingOver(outing, today) ? { ...outing, place } : [];
    });
    return planned.sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
  }, [outings, places, today]);
}
