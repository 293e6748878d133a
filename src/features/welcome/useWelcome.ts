import { useState } from 'react';

import { setHome } from '@/shared/queries/home';
import { useLocate, type LocateMiss } from '@/shared/queries/location';
import { useSettings } from '@/shared/state/settings';
import { useHardwareBack } from '@/shared/ui/page/useHardwareBack';
import { useAction } from '@/shared/ui/useAction';

const STEPS = ['intro', 'habitat', 'location', 'map'] as const;
const LOCATION_STEP = STEPS.indexOf('location');

export function useWelcome() {
  const [position, setPosition] = useState(0);
  const [miss, setMiss] = useState<LocateMiss>();
  const habitat = useSettings((settings) => settings.habitat);
  const locate = useLocate();

  const locating = useAction(async () => {
    // Pins count within 500 m of home, so a rough fix only says where the map should open.
    const found = await locate({ exact: true });
    if (found.point) return setHome(found.point);
    setMiss(found);
    setPosition(STEPS.indexOf('map'));
  });

  const back = () => setPosition(position - 1);
  useHardwareBack(position > 0, back);

  return {
    step: STEPS[position],
    // The map is a second way through the location step.
    progress: { step: Math.min(position, LOCATION_STEP) + 1, steps: LOCATION_STEP + 1 },
    next: () => setPosition(position + 1),
    back,
    habitat,
    miss,
    locating,
  };
}
