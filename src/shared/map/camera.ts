import type { Point } from '@stillgrass/contract/point';

/** The point at the map's centre, and how close it is seen. */
export type Camera = Point & { zoom: number };

/** At `district` the 500 m circle fits a phone. OpenStreetMap has no tiles beyond `closest`. */
export const ZOOM = { world: 2, town: 12, district: 15, street: 17, closest: 19 } as const;

export function cameraOn({ lat, lon }: Point, zoom: number): Camera {
  return { lat, lon, zoom: Math.min(Math.max(zoom, ZOOM.world), ZOOM.closest) };
}
