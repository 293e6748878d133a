import { z } from 'zod';

import type { Point } from '@stillgrass/contract/point';
import type { WeatherDay, WeatherHour, WeatherSnapshot } from '@stillgrass/contract/weather';

import { DAY_MS, HOUR_MS, SECOND_MS } from '../time';
import { PAST_DAYS, UpstreamError } from './upstream';

const HOURLY_PAST_DAYS = 4;
const FURTHEST_FORECAST_DAYS = 35;
const HOURS_THAT_MAKE_A_DAY = 20;

/** A reading that no weather on Earth gives, such as -999, counts as missing. */
const readings = (min: number, max: number) => z.array(z.number().min(min).max(max).nullable().catch(null));

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const forecastSchema = z.object({
  timezone: z.string().refine(isTimeZone, 'Not an IANA time zone'),
  utc_offset_seconds: z
    .int()
    .min(-DAY_MS / SECOND_MS)
    .max(DAY_MS / SECOND_MS),
  hourly_units: z.object({
    temperature_2m: z.literal('°C'),
    relative_humidity_2m: z.literal('%'),
    wind_speed_10m: z.literal('km/h'),
    precipitation: z.literal('mm'),
  }),
  hourly: z
    .object({
      time: z.array(z.iso.datetime({ local: true, precision: -1 }).regex(/\d$/)),
      temperature_2m: readings(-95, 65),
      relative_humidity_2m: readings(0, 100),
      wind_speed_10m: readings(0, 500),
      precipitation: readings(0, 500),
    })
    .refine((hourly) => Object.values(hourly).every(({ length }) => length === hourly.time.length), 'The arrays differ in length')
    .refine(({ time }) => time.every((label, row) => label > (time[row - 1] ?? '')), 'The hours are out of order'),
});

export type Forecast = z.infer<typeof forecastSchema>;

/** Turns an upstream's reply into our snapshot, or throws an `UpstreamError` that says why it can't. */
export function toSnapshot(reply: unknown, point: Point, fetchedAt: Date): WeatherSnapshot {
  const { data: forecast, error } = forecastSchema.safeParse(reply);
  if (error) throw new UpstreamError('unusable', z.prettifyError({ issues: error.issues.slice(0, 3) }));

  const daysFromFetch = (days: number) => fetchedAt.getTime() + days * DAY_MS;
  const hours = readHours(forecast).filter(({ time }) => Date.parse(time) < daysFromFetch(FURTHEST_FORECAST_DAYS));
  const hoursOfPast = (days: number) => hours.filter(({ time }) => Date.parse(time) + HOUR_MS > daysFromFetch(-days));

  const hourly = hoursOfPast(HOURLY_PAST_DAYS);
  if (hourly.length === 0) throw new UpstreamError('unusable', 'The reply has no usable hour');

  // Swedish dates are written YYYY-MM-DD.
  const dateAt = new Intl.DateTimeFormat('sv-SE', { timeZone: forecast.timezone }).format;
  const firstDate = dateAt(daysFromFetch(-PAST_DAYS));
  const daily = sumUpDays(hoursOfPast(PAST_DAYS + 1), dateAt).filter(({ date }) => date >= firstDate);

  return { fetchedAt: fetchedAt.toISOString(), ...point, timeZone: forecast.timezone, hourly, daily };
}

function readHours({ hourly, utc_offset_seconds }: Forecast): WeatherHour[] {
  // The labels keep one offset for the whole range, even across a clock change.
  const starts = hourly.time.map((label) => Date.parse(`${label}Z`) - utc_offset_seconds * SECOND_MS);

  return starts.flatMap((start, row) => {
    const tempC = hourly.temperature_2m[row] ?? null;
    const rhPct = hourly.relative_humidity_2m[row] ?? null;
    const windKmh = hourly.wind_speed_10m[row] ?? null;
    // The upstream gives the rain of the hour before a label; ours is the rain of the hour after it.
    const precipMm = starts[row + 1] === start + HOUR_MS ? (hourly.precipitation[row + 1] ?? null) : null;
    if (tempC === null || rhPct === null || windKmh === null || precipMm === null) return [];
    return { time: new Date(start).toISOString(), tempC, rhPct, windKmh, precipMm };
  });
}

function sumUpDays(hours: WeatherHour[], dateAt: (ms: number) => string): WeatherDay[] {
  const hoursByDate = new Map<string, WeatherHour[]>();
  for (const hour of hours) {
    const date = dateAt(Date.parse(hour.time));
    hoursByDate.set(date, [...(hoursByDate.get(date) ?? []), hour]);
  }

  return [...hoursByDate]
    .filter(([, day]) => day.length >= HOURS_THAT_MAKE_A_DAY)
    .map(([date, day]) => {
      const temperatures = day.map(({ tempC }) => tempC);
      const rainMm = day.reduce((sum, { precipMm }) => sum + precipMm, 0);
      // Rounded, so that a sum of exactly 5 mm never arrives as 4.999….
      return { date, tMaxC: Math.max(...temperatures), tMinC: Math.min(...temperatures), precipSumMm: Math.round(rainMm * 100) / 100 };
    });
}
