import { z } from 'zod';

import { latitudeSchema, longitudeSchema, roundPoint, type Point } from './point';

/** Covers the hour that starts at `time`; `precipMm` is what falls in that hour. */
const weatherHourSchema = z.object({
  time: z.iso.datetime(),
  tempC: z.number(),
  rhPct: z.number(),
  windKmh: z.number(),
  precipMm: z.number(),
});

/** `date` is on the place's calendar. */
const weatherDaySchema = z.object({ date: z.iso.date(), tMaxC: z.number(), tMinC: z.number(), precipSumMm: z.number() });

export const weatherSnapshotSchema = z.object({
  fetchedAt: z.iso.datetime(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  // The phone may not know a zone that the server does, and must not lose its weather over that.
  timeZone: z.string(),
  hourly: z.array(weatherHourSchema).min(1),
  daily: z.array(weatherDaySchema),
});

export type WeatherHour = z.infer<typeof weatherHourSchema>;
export type WeatherDay = z.infer<typeof weatherDaySchema>;
export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;

/** Weather is asked for on a 0.05° grid, about 5 km, so that a request never points at a house. */
export function weatherPointOf(point: Point): Point {
  return roundPoint(point, 20);
}
