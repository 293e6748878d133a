import { queryOptions, useQuery } from '@tanstack/react-query';

import { HOUR_MS } from '@/shared/domain/calendar';
import { useServices } from '@/shared/services/services';
import type { WeatherSource } from '@/shared/services/weatherSource';
import type { Point } from '@stillgrass/contract/point';
import { weatherPointOf, type WeatherSnapshot } from '@stillgrass/contract/weather';

/** Over three hours old by the relay's `fetchedAt`, or as far in the future because the clock was set back. */
export function isWeatherOld({ fetchedAt }: WeatherSnapshot, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(fetchedAt)) > 3 * HOUR_MS;
}

function whenOld({ state }: { state: { data?: WeatherSnapshot; error: unknown } }) {
  return !state.data || state.error || isWeatherOld(state.data, new Date()) ? 'always' : false;
}

export function weatherQuery(source: WeatherSource, exactPoint: Point) {
  const point = weatherPointOf(exactPoint);
  return queryOptions({
    queryKey: ['weather', point.lat, point.lon],
    queryFn: () => source.fetchSnapshot(point),
    meta: { saved: true },
    staleTime: Infinity,
    refetchOnMount: whenOld,
    refetchOnWindowFocus: whenOld,
    refetchOnReconnect: whenOld,
  });
}

/** `data` is the saved snapshot at once, and stays through a failed refresh, when `isError` is set beside it. */
export function useWeather(point: Point) {
  return useQuery(weatherQuery(useServices().weather, point));
}
