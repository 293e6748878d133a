import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { metresBetween } from '@/shared/domain/distance';
import { memoise } from '@/shared/domain/memoise';
import { NEARBY_METRES, PIN_KINDS, type Pin } from '@/shared/domain/pin';
import type { Marker } from '@/shared/map/messages';
import { sightingMarkerOf } from '@/shared/map/sightingMarker';
import { useWhereIStand } from '@/shared/map/useWhereIStand';
import { useHome } from '@/shared/queries/home';
import { useRecords } from '@/shared/queries/records';
import { useSightings } from '@/shared/queries/sightings';
import { useNow } from '@/shared/state/clock';
import { useMode } from '@/shared/state/settings';
import { pinsTable } from '@/shared/storage/pins';
import type { Point } from '@stillgrass/contract/point';

import { entryOf } from './pinEntries';
import { useMapCamera } from './useMapCamera';
import { usePinWriter, type PinDraft } from './usePinWriter';

/** Closer than this, the user's marker would only hide home's. */
const AT_HOME_METRES = 30;

const landmark = (glyph: 'home' | 'here', { lat, lon }: Point): Marker => ({ id: glyph, lat, lon, glyph, style: 'landmark' });

export function useMapScreen() {
  const mode = useMode();
  const home = useHome();
  const now = useNow();
  const pins = useRecords(pinsTable);
  const sightings = useSightings(home, mode);
  const writer = usePinWriter();
  const { camera, here, moveCamera, showHome, showHere } = useMapCamera(home);
  const [draft, setDraft] = useState<PinDraft | null>(null);

  // A pin that has not changed keeps its entry, so a save works out and draws only one.
  const entryNow = useMemo(() => memoise((pin: Pin) => entryOf(pin, now)), [now]);
  const entries = useMemo(() => pins.filter((pin) => pin.mode === mode).map(entryNow), [pins, mode, entryNow]);

  const ring = useMemo(() => ({ lat: home.lat, lon: home.lon, metres: NEARBY_METRES }), [home.lat, home.lon]);
  const markers = useMemo(
    () => [
      landmark('home', home),
      ...(here && metresBetween(here, home) > AT_HOME_METRES ? [landmark('here', here)] : []),
      ...sightings.flatMap((post) => sightingMarkerOf(post) ?? []),
      ...entries.flatMap(({ marker }) => marker ?? []),
    ],
    [home, here, sightings, entries],
  );

  // A slow fix may arrive after the user has begun another pin by hand.
  const startPin = ({ lat, lon }: Point) => setDraft((begun) => begun ?? { mode, kind: PIN_KINDS[mode][0], notes: '', lat, lon });

  function startPinHere(point: Point) {
    showHere(point);
    startPin(point);
  }

  function openMarker(_point: Point, id: string | null) {
    if (id) router.navigate(sightings.some((post) => post.id === id) ? `/posts/${id}` : `/pins/${id}`);
  }

  return {
    mode,
    entries,
    scene: { camera, markers, ring, onCamera: moveCamera, onTap: openMarker, onLongPress: startPin },
    showHome,
    recentre: useWhereIStand(showHere),
    pinHere: useWhereIStand(startPinHere, { exact: true }),
    pinCentre: () => startPin(camera),
    draft,
    closeDraft: () => setDraft(null),
    addPin: writer.add,
    checkPins: writer.check,
  };
}
