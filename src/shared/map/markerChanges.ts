import type { Marker, MarkerChanges } from './messages';

const looksSame = (a: Marker, b: Marker) => a.lat === b.lat && a.lon === b.lon && a.glyph === b.glyph && a.style === b.style;

/** What turns the markers that the page shows into the ones that it should. */
export function markerChanges(shown: readonly Marker[], wanted: readonly Marker[]): MarkerChanges {
  const unclaimed = new Map(shown.map((marker) => [marker.id, marker]));
  const put: Marker[] = [];
  for (const marker of wanted) {
    const before = unclaimed.get(marker.id);
    if (!before || !looksSame(before, marker)) put.push(marker);
    unclaimed.delete(marker.id);
  }
  return { put, remove: [...unclaimed.keys()] };
}
