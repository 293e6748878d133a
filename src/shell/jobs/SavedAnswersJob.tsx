import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { feedScopeOf } from '@/shared/domain/sightings';
import { usePlaces } from '@/shared/queries/places';
import { sightingsQuery } from '@/shared/queries/sightings';
import { weatherQuery } from '@/shared/queries/weather';
import { useServices } from '@/shared/services/services';
import { MODES } from '@stillgrass/contract/mode';

/** Drops the weather and posts that no place uses any more. They would tell where the user has been, and fill Android's 6 MB. */
export function SavedAnswersJob() {
  const { weather, community } = useServices();
  const queryClient = useQueryClient();
  const places = usePlaces();

  useEffect(() => {
    const inUse = places
      .flatMap((place) => [weatherQuery(weather, place), ...MODES.map((mode) => sightingsQuery(community, feedScopeOf(place, mode)))])
      .map(({ queryKey }) => hashKey(queryKey));

    for (const kind of ['weather', 'sightings']) {
      queryClient.removeQueries({ queryKey: [kind], predicate: ({ queryHash }) => !inUse.includes(queryHash) });
    }
  }, [places, weather, community, queryClient]);

  return null;
}
