import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { countNearbyPins } from '@/shared/domain/pin';
import type { Place } from '@/shared/domain/place';
import type { RiskInput } from '@/shared/domain/risk/estimate';
import { whyMissing, type MissingReason } from '@/shared/domain/risk/missing';
import { countRecentSightings } from '@/shared/domain/risk/sightings';
import { UnreachableError } from '@/shared/services/errors';
import { useServices } from '@/shared/services/services';
import { useNow } from '@/shared/state/clock';
import { useOnline } from '@/shared/state/online';
import { useMode } from '@/shared/state/settings';
import { pinsTable } from '@/shared/storage/pins';
import type { Mode } from '@stillgrass/contract/mode';

import { useRecords } from './records';
import { sightingsQuery, useFeedScope, useSightings } from './sightings';
import { isWeatherOld, useWeather } from './weather';

/** A refresh that ends sooner than this replaces old weather without a banner flashing up. */
const SLOW_REFRESH_MS = 2000;

/** All that a place's estimate derives from, as of this minute. Null until the place has weather. */
export function useRiskInput(place: Place, mode: Mode): RiskInput | null {
  const { data: weather } = useWeather(place);
  const at = useNow();
  const pins = useRecords(pinsTable);
  const posts = useSightings(place, mode);
  const nearbyPins = useMemo(() => countNearbyPins(pins, mode, place), [pins, mode, place]);
  const districtPosts = useMemo(() => countRecentSightings(posts, mode, at), [posts, mode, at]);
  const { habitat } = place;

  return useMemo(
    () => (weather ? { mode, weather, at, habitat, nearbyPins, districtPosts } : null),
    [mode, weather, at, habitat, nearbyPins, districtPosts],
  );
}

export type WeatherStatus = {
  /** When the weather in use was fetched, if it stands in for newer weather that is out of reach. */
  staleSince: Date | null;
  /** What to say where there is no score. */
  missing: MissingReason | 'loading';
  fetching: boolean;
  refresh(): Promise<unknown>;
};

function useIsSlow(fetching: boolean): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!fetching) return;
    const timer = setTimeout(() => setSlow(true), SLOW_REFRESH_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [fetching]);
  return slow;
}

export function useWeatherStatus(place: Place): WeatherStatus {
  const { data: weather, dataUpdatedAt, isError, isFetching, refetch } = useWeather(place);
  const posts = useQuery(sightingsQuery(useServices().community, useFeedScope(place, useMode())));
  const now = useNow();
  const online = useOnline();
  const slow = useIsSlow(isFetching);
  const old = weather !== undefined && isWeatherOld(weather, now);

  // Weather also grows old while the app stays open.
  useEffect(() => {
    if (old) refetch({ cancelRefetch: false });
  }, [old, place.id, refetch]);

  // Recent weather is not fetched at launch, but posts are, so they can be the first to find the server out of reach.
  const cutOff = posts.error instanceof UnreachableError && posts.errorUpdatedAt > dataUpdatedAt;
  const stale = !online || cutOff || isError || (old && (slow || !isFetching));
  return {
    staleSince: weather && stale ? new Date(weather.fetchedAt) : null,
    missing: isFetching && online && !isError && !slow ? 'loading' : whyMissing(weather, now),
    fetching: isFetching,
    refresh: () => Promise.all([refetch(), posts.refetch()]),
  };
}
