import { useEffect, useMemo, useState } from 'react';

import { cameraOn, ZOOM, type Camera } from '@/shared/map/camera';
import { useLocate } from '@/shared/queries/location';
import { useIsInFront } from '@/shared/ui/page/useIsInFront';
import type { Point } from '@stillgrass/contract/point';

/** Opens on home. Each time the map comes into view it finds the user, and goes there unless they have moved it themselves. */
export function useMapCamera({ lat, lon }: Point) {
  const locate = useLocate();
  const inFront = useIsInFront();
  const [here, setHere] = useState<Point | null>(null);
  const [onHome, setOnHome] = useState(() => cameraOn({ lat, lon }, ZOOM.district));
  const [moved, setMoved] = useState<Camera | null>(null);

  if (onHome.lat !== lat || onHome.lon !== lon) {
    const onNewHome = cameraOn({ lat, lon }, ZOOM.district);
    setOnHome(onNewHome);
    setMoved(onNewHome);
  }

  useEffect(() => {
    if (inFront) locate({ ask: false }).then(({ point }) => point && setHere(point));
  }, [locate, inFront]);

  const onUser = useMemo(() => here && cameraOn(here, ZOOM.district), [here]);
  const camera = moved ?? onUser ?? onHome;
  return {
    camera,
    here,
    moveCamera: setMoved,
    showHome: () => setMoved(onHome),
    showHere(point: Point) {
      setHere(point);
      setMoved(cameraOn(point, Math.max(camera.zoom, ZOOM.street)));
    },
  };
}
