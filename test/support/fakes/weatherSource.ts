import { addDays, DAY_MS, HOUR_MS } from '@/shared/domain/calendar';
import { UnreachableError } from '@/shared/services/errors';
import type { Point } from '@stillgrass/contract/point';
import type { WeatherSnapshot } from '@stillgrass/contract/weather';

/** The same weather in every hour, from four days before `fetchedAt` to nine days after. */
export function steadySnapshot({ fetchedAt = new Date(), tempC = 26, rhPct = 70, windKmh = 5, precipMm = 0 } = {}): WeatherSnapshot {
  const today = fetchedAt.toISOString().slice(0, 10);
  const start = Date.parse(today) - 4 * DAY_MS;
  return {
    fetchedAt: fetchedAt.toISOString(),
    lat: 5.6,
    lon: -0.2,
    timeZone: 'Africa/Accra',
    hourly: Array.from({ length: 13 * 24 }, (_, hour) => ({
      time: new Date(start + hour * HOUR_MS).toISOString(),
      tempC,
      rhPct,
      windKmh,
      precipMm,
    })),
    daily: Array.from({ length: 23 }, (_, day) => ({
      date: addDays(today, day - 14),
      tMaxC: tempC,
      tMinC: tempC,
      precipSumMm: 24 * precipMm,
    })),
  };
}

/** Returns one fixed snapshot, until `reachable` is turned off. */
export function createFixedWeatherSource(snapshot = steadySnapshot()) {
  const source = {
    snapshot,
    reachable: true,
    askedFor: [] as Point[],
    async fetchSnapshot(point: Point) {
      source.askedFor.push(point);
      if (!source.reachable) throw new UnreachableError();
      return source.snapshot;
    },
  };
  return source;
}
