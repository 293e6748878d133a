import type { Point } from '@stillgrass/contract/point';
import type { Post } from '@stillgrass/contract/posts';

/** "İzmir" for `izmir-tr`. A grid cell has no name. */
export function districtNameOf(districtKey: string): string | null {
  if (districtKey.startsWith('grid:')) return null;
  const words = districtKey.split('-');
  const casing = words.pop() === 'tr' ? 'tr' : 'en';
  return words.map((word) => word.replace(/^./u, (initial) => initial.toLocaleUpperCase(casing))).join(' ');
}

export function pointOf({ lat, lon }: Pick<Post, 'lat' | 'lon'>): Point | null {
  return lat === null || lon === null ? null : { lat, lon };
}
