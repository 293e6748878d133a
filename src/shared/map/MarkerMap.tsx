import { useState } from 'react';

import { cameraOn, ZOOM } from './camera';
import { MapView } from './MapView';
import type { Marker } from './messages';

/** A small map that opens on one marker. */
export function MarkerMap({ marker }: { marker: Marker }) {
  const [camera, setCamera] = useState(() => cameraOn(marker, ZOOM.street));
  return <MapView height={200} camera={camera} markers={[marker]} onCamera={setCamera} />;
}
