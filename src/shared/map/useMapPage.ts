import { useCallback, useEffect, useRef, useState } from 'react';

import { useServerConfig } from '@/shared/queries/serverConfig';
import type { MapFrameHandle } from '@/shared/services/mapFrame';
import { useTheme } from '@/shared/theme/useTheme';
import type { Point } from '@stillgrass/contract/point';

import type { Camera } from './camera';
import { markerChanges } from './markerChanges';
import { readPageMessage, type AppMessage, type Marker, type Ring } from './messages';

export type MapScene = {
  camera: Camera;
  markers?: readonly Marker[];
  ring?: Ring;
  onCamera(camera: Camera): void;
  onTap?(point: Point, markerId: string | null): void;
  onLongPress?(point: Point): void;
};

/** Keeps the page showing the scene. Each part is sent when it changes, and all of them to a page that has just loaded. */
export function useMapPage({ camera, markers, ring, onCamera, onTap, onLongPress }: MapScene, label: string) {
  const { colors, dark } = useTheme();
  const tileUrl = useServerConfig()?.tileUrl;
  const frameRef = useRef<MapFrameHandle>(null);
  const shown = useRef<Partial<MapScene>>({});
  const [loads, setLoads] = useState(0);

  const send = useCallback(
    (message: AppMessage) => {
      if (loads > 0) frameRef.current?.send(JSON.stringify(message));
    },
    [loads],
  );

  useEffect(() => {
    shown.current = {};
  }, [loads]);

  useEffect(() => send({ type: 'look', palette: colors, isDark: dark, label }), [send, colors, dark, label]);

  useEffect(() => {
    // Echoing the page's own move would pull the map back from under a finger that has gone on.
    if (camera !== shown.current.camera) send({ type: 'camera', camera });
    shown.current.camera = camera;
  }, [send, camera]);

  useEffect(() => {
    if (tileUrl) send({ type: 'tiles', url: tileUrl });
  }, [send, tileUrl]);

  useEffect(() => {
    if (ring) send({ type: 'ring', ring });
  }, [send, ring]);

  useEffect(() => {
    const changes = markerChanges(shown.current.markers ?? [], markers ?? []);
    if (changes.put.length + changes.remove.length > 0) send({ type: 'markers', ...changes });
    shown.current.markers = markers;
  }, [send, markers]);

  function onMessage(text: string) {
    const message = readPageMessage(text);
    switch (message?.type) {
      case 'ready':
        return setLoads((count) => count + 1);
      case 'move':
        shown.current.camera = message.camera;
        return onCamera(message.camera);
      case 'tap':
        return onTap?.(message.point, message.markerId);
      case 'longPress':
        return onLongPress?.(message.point);
    }
  }

  return { frameRef, onMessage };
}
