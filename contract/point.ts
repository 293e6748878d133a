import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export type Point = { lat: number; lon: number };

/** Rounds to a grid with this many lines per degree: 20 is 0.05°, 1000 is three decimals. */
export function roundPoint({ lat, lon }: Point, linesPerDegree: number): Point {
  // Adding zero turns -0 into 0, so that both sides of the equator give the same key.
  const round = (degrees: number) => Math.round(degrees * linesPerDegree) / linesPerDegree + 0;
  return { lat: round(lat), lon: round(lon) };
}

/** The 0.1° grid cell that holds the point, as in `403:365`. */
export function cellOf({ lat, lon }: Point): string {
  return `${Math.floor(lat * 10)}:${Math.floor(lon * 10)}`;
}
