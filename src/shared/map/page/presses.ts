import type { LatLng, Map as LeafletMap } from 'leaflet';

const HOLD_MS = 500;

/** A resting finger wanders about this far. Anything more is a drag. */
const WANDER_PX = 8;

type Listeners = { onTap(at: LatLng): void; onLongPress(at: LatLng): void };

/** Leaflet's own long-press is off in an iOS WebView, can fire twice on Android, and ignores a held mouse button. */
export function watchPresses(map: LeafletMap, { onTap, onLongPress }: Listeners): void {
  const surface = map.getContainer();
  let start = { x: 0, y: 0 };
  let timer: number | undefined;
  let wasHeld = false;
  const cancel = () => window.clearTimeout(timer);

  surface.addEventListener('pointerdown', (event) => {
    cancel();
    wasHeld = false;
    // A second finger makes it a pinch.
    if (!event.isPrimary || event.button !== 0) return;
    start = { x: event.clientX, y: event.clientY };
    timer = window.setTimeout(() => {
      wasHeld = true;
      onLongPress(map.mouseEventToLatLng(event));
    }, HOLD_MS);
  });
  window.addEventListener('pointermove', (event) => {
    if (Math.hypot(event.clientX - start.x, event.clientY - start.y) > WANDER_PX) cancel();
  });
  window.addEventListener('pointerup', cancel);
  window.addEventListener('pointercancel', cancel);

  // Left alone, a hold offers to save the tile, and the lifted finger clicks on whatever has opened under it.
  surface.addEventListener('contextmenu', (event) => event.preventDefault());
  surface.addEventListener('touchend', (event) => {
    if (wasHeld) event.preventDefault();
  });
  map.on('click', ({ latlng }) => {
    if (!wasHeld) onTap(latlng);
  });
}
