import { useMemo, useState } from 'react';

import type { Point } from '@stillgrass/contract/point';

import { cameraOn, ZOOM, type Camera } from './camera';
import { MapView } from './MapView';

type Props = { point: Point; onChange(point: Point): void; height?: number };

/** A small map that is dragged or tapped to move one point. */
export function PointPicker({ point: { lat, lon }, onChange, height = 200 }: Props) {
  const [moved, setMoved] = useState(() => cameraOn({ lat, lon }, ZOOM.street));
  const camera = useMemo(() => (moved.lat === lat && moved.lon === lon ? moved : cameraOn({ lat, lon }, moved.zoom)), [moved, lat, lon]);

  function move(to: Camera) {
    setMoved(to);
    onChange({ lat: to.lat, lon: to.lon });
  }

  return <MapView height={height} centreMark="pin" camera={camera} onCamera={move} onTap={(tap) => move(cameraOn(tap, camera.zoom))} />;
}
