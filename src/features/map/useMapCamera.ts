import { useEffect, useState } from 'react';

import { cameraOn, ZOOM, type Camera } from '@/shared/map/camera';
import { useLocate } from '@/shared/queries/location';
import type { Point } from '@stillgrass/contract/point';

/** Opens on home, and goes to the user once they are found, unless they have moved the map by then. */
export function useMapCamera({ lat, lon }: Point) {
  const locate = useLocate();
  const [here, setHere] = useState<Point | null>(null);
  const [onHome, setOnHome] = useState(() => cameraOn({ lat, lon }, ZOOM.district));
  const [moved, setMoved] = useState<Camera | null>(null);

  if (onHome.lat !== lat || onHome.lon !== lon) {
    setOnHome(cameraOn({ lat, lon }, ZOOM.district));
    setMoved(null);
  }

  useEffect(() => {
    locate({ ask: false }).then(({ point }) => {
      if (!point) return;
      setHere(point);
      setMoved((camera) => camera ?? cameraOn(point, ZOOM.district));
    });
  }, [locate]);

  const camera = moved ?? onHome;
  return {
    camera,
    here,
    moveCamera: setMoved,
    showHome: () => setMoved(null),
    showHere(point: Point) {
      setHere(point);
      setMoved(cameraOn(point, Math.max(camera.zoom, ZOOM.street)));
    },
  };
}
