import type { Point } from '@stillgrass/contract/point';

const EARTH_RADIUS_M = 6_371_000;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

/** Along the great circle, so it holds across the date line and at the poles. */
export function metresBetween(a: Point, b: Point): number {
  const spread = haversine(b.lat - a.lat) + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lon - a.lon);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(spread, 1)));
}
