import { useMemo, useState } from 'react';

import { cameraOn, ZOOM } from '@/shared/map/camera';
import { MapView } from '@/shared/map/MapView';
import type { Marker } from '@/shared/map/messages';
import type { Mode } from '@stillgrass/contract/mode';
import type { Point } from '@stillgrass/contract/point';

type Props = Point & { id: string; mode: Mode };

export function SightingMap({ id, lat, lon, mode }: Props) {
  const [camera, setCamera] = useState(() => cameraOn({ lat, lon }, ZOOM.street));
  const markers = useMemo((): Marker[] => [{ id, lat, lon, glyph: mode, style: 'sighting' }], [id, lat, lon, mode]);
  return <MapView height={200} camera={camera} markers={markers} onCamera={setCamera} />;
}
