import type { LatLng, Map as LeafletMap } from 'leaflet';

import type { Point } from '@stillgrass/contract/point';

import type { Camera } from '../camera';

/** Leaflet keeps its centre to a whole pixel. A shift this small is that rounding, and must not replace an exact point. */
const ROUNDING_PX = 2;

/** Panning runs past the date line and the poles; a stored point must not. */
export function pointOf(at: LatLng): Point {
  return { lat: Math.min(Math.max(at.lat, -90), 90), lon: at.wrap().lng };
}

/** Reports the user's moves, and returns the function by which the app makes its own. */
export function steer(map: LeafletMap, onMove: (camera: Camera) => void): (camera: Camera) => void {
  const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)');
  let known: Camera | undefined;
  let isMoving = false;
  let isAppMoving = false;

  const showKnown = (animate?: false) => known && map.setView([known.lat, known.lon], known.zoom, { animate });
  const isAt = ({ lat, lon, zoom }: Camera) =>
    zoom === map.getZoom() && map.project([lat, lon]).distanceTo(map.project(map.getCenter())) <= ROUNDING_PX;

  map.on('dragstart', () => (isAppMoving = false));
  map.on('movestart', () => (isMoving = true));
  map.on('resize', () => isMoving || showKnown(false));
  map.on('moveend', () => {
    isMoving = false;
    if (isAppMoving) {
      isAppMoving = false;
      // Leaflet drops a move that is asked for in the middle of a zoom.
      showKnown(false);
    } else if (known && !isAt(known)) {
      known = { ...pointOf(map.getCenter()), zoom: map.getZoom() };
      onMove(known);
    }
  });

  return (camera) => {
    isAppMoving = known !== undefined;
    known = camera;
    showKnown(reducedMotion.matches ? false : undefined);
  };
}
