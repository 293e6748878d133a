import 'leaflet/dist/leaflet.css';
import './page.css';

import { circle, layerGroup, map as createMap, tileLayer } from 'leaflet';

import { ZOOM } from '../camera';
import type { AppMessage, Ring } from '../messages';
import { listenToApp, tellApp } from './bridge';
import { MarkerLayer } from './MarkerLayer';
import { watchPresses } from './presses';
import { createSpriteSheet } from './sprites';
import { pointOf, steer } from './steering';

// The app draws the buttons and the credit itself, in the user's language.
const map = createMap('map', {
  zoomControl: false,
  attributionControl: false,
  tapHold: false,
  fadeAnimation: false,
  minZoom: ZOOM.world,
  maxZoom: ZOOM.closest,
});
const streets = tileLayer('', { maxZoom: ZOOM.closest });
const rings = layerGroup().addTo(map);
const markers = new MarkerLayer().addTo(map);
const moveTo = steer(map, (camera) => tellApp({ type: 'move', camera }));

function showRing({ lat, lon, metres }: Ring): void {
  rings.clearLayers();
  // A copy on either side keeps it in view from across the date line.
  for (const turn of [-360, 0, 360]) circle([lat, lon + turn], { radius: metres, className: 'ring', interactive: false }).addTo(rings);
}

function showLook({ palette, isDark, label }: Extract<AppMessage, { type: 'look' }>): void {
  for (const name of ['page', 'border', 'accent'] as const) document.body.style.setProperty(`--${name}`, palette[name]);
  document.body.classList.toggle('dark', isDark);
  map.getContainer().setAttribute('aria-label', label);
  markers.setSprites(createSpriteSheet(palette));
}

watchPresses(map, {
  onTap: (at) => tellApp({ type: 'tap', point: pointOf(at), markerId: markers.idAt(at, map.getZoom()) }),
  onLongPress: (at) => tellApp({ type: 'longPress', point: pointOf(at) }),
});

listenToApp((message) => {
  switch (message.type) {
    case 'look':
      return showLook(message);
    case 'tiles':
      return streets.setUrl(message.url).addTo(map);
    case 'camera':
      return moveTo(message.camera);
    case 'ring':
      return showRing(message.ring);
    case 'markers':
      return markers.apply(message);
  }
});

tellApp({ type: 'ready' });
