import { useState } from 'react';

import { setHome } from '@/shared/queries/home';
import { useLocate, type LocateFailure } from '@/shared/queries/location';
import { useSettings } from '@/shared/state/settings';
import { useAction } from '@/shared/ui/useAction';
import { useHardwareBack } from '@/shared/ui/useHardwareBack';

const STEPS = ['intro', 'habitat', 'location', 'map'] as const;
const LOCATION_STEP = STEPS.indexOf('location');

export function useWelcome() {
  const [position, setPosition] = useState(0);
  const [failure, setFailure] = useState<LocateFailure>();
  const habitat = useSettings((settings) => settings.habitat);
  const locate = useLocate();

  const locating = useAction(async () => {
    const found = await locate();
    if (found.point) return setHome(found.point);
    setFailure(found.failure);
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
    failure,
    locating,
  };
}
