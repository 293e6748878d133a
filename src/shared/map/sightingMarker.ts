import type { Post } from '@stillgrass/contract/posts';

import type { Marker } from './messages';

/** Null for a post without a point. */
export function sightingMarkerOf({ id, lat, lon, mode }: Post): Marker | null {
  return lat === null || lon === null ? null : { id, lat, lon, glyph: mode, style: 'sighting' };
}
