import type { Point } from '@stillgrass/contract/point';

const FURTHEST_DEGREES = 15;

// prettier-ignore
const ZONE_CENTRES: [zone: string, lat: number, lon: number][] = [
  ['America/Los_Angeles', 39, -121], ['America/Denver', 40, -107], ['America/Chicago', 38, -92], ['America/New_York', 40, -78],
  ['America/New_York', 28, -82], ['America/Mexico_City', 20, -99], ['America/Bogota', -2, -76], ['America/Sao_Paulo', -18, -46],
  ['America/Argentina/Buenos_Aires', -35, -61], ['Europe/London', 54, -4], ['Europe/Lisbon', 39, -9], ['Europe/Madrid', 40, -3],
  ['Europe/Paris', 47, 3], ['Europe/Berlin', 52, 14], ['Europe/Rome', 43, 14], ['Europe/Helsinki', 62, 25], ['Europe/Moscow', 56, 38],
  ['Europe/Istanbul', 39, 33], ['Africa/Cairo', 28, 31], ['Africa/Accra', 8, -3], ['Africa/Lagos', 8, 7], ['Africa/Nairobi', 0, 37],
  ['Africa/Johannesburg', -27, 27], ['Asia/Riyadh', 25, 45], ['Asia/Karachi', 30, 69], ['Asia/Kolkata', 25, 79], ['Asia/Kolkata', 14, 77],
  ['Asia/Dhaka', 24, 91], ['Asia/Ho_Chi_Minh', 15, 104], ['Asia/Singapore', 2, 103], ['Asia/Jakarta', -6, 108], ['Asia/Manila', 13, 122],
  ['Asia/Shanghai', 33, 115], ['Asia/Seoul', 37, 127], ['Asia/Tokyo', 36, 138], ['Australia/Perth', -30, 118],
  ['Australia/Adelaide', -33, 137], ['Australia/Sydney', -35, 148], ['Pacific/Auckland', -40, 174],
];

/** The zone of the nearest listed region, or the nautical zone far from all of them. Near a border it may be the neighbour's. */
export function sampleTimeZone({ lat, lon }: Point): string {
  const [nearest] = ZONE_CENTRES.map(([zone, zoneLat, zoneLon]) => ({ zone, degrees: Math.hypot(lat - zoneLat, lon - zoneLon) }))
    .filter(({ degrees }) => degrees <= FURTHEST_DEGREES)
    .sort((a, b) => a.degrees - b.degrees);
  // The names of the nautical zones count westwards.
  return nearest?.zone ?? `Etc/GMT${lon > 0 ? '-' : '+'}${Math.round(Math.abs(lon) / 15)}`;
}
