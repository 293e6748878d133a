import { cellOf, type Point } from '@stillgrass/contract/point';
import { districtKeySchema } from '@stillgrass/contract/posts';

export type Locality = { name: string; countryCode: string };

/** The name is as the geocoder spells it. A grid cell has none. */
export type District = { districtKey: string; districtName: string | null };

/** `izmir-tr`, or `grid:384:271` where the geocoder names no locality. */
export function districtKeyOf(point: Point, locality: Locality | null): string {
  const gridKey = `grid:${cellOf(point)}`;
  if (!locality) return gridKey;

  // Lower-casing the Turkish İ leaves a combining dot behind, which would split one town in two.
  const words = locality.name
    .normalize('NFKC')
    .replaceAll('İ', 'i')
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  if (!words) return gridKey;
  return districtKeySchema.catch(gridKey).parse([...words, locality.countryCode.toLowerCase()].join('-'));
}
