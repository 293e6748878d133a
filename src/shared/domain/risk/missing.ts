import { HOUR_MS } from '@/shared/domain/calendar';
import type { WeatherSnapshot } from '@stillgrass/contract/weather';

import { indexWeather } from './weatherIndex';

export type MissingReason = 'none' | 'runOut' | 'early' | 'gap';

/** Why an instant has no score. A snapshot reaches days back, so an instant before it means that the phone's clock is wrong. */
export function whyMissing(weather: WeatherSnapshot | undefined, at: Date): MissingReason {
  if (!weather) return 'none';
  const { hours } = indexWeather(weather);
  if (hours.every(({ start }) => start + HOUR_MS <= at.getTime())) return 'runOut';
  return hours.every(({ start }) => start > at.getTime()) ? 'early' : 'gap';
}
