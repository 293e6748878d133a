import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { setHome } from '@/shared/queries/home';
import { useLocate, type LocateFailure } from '@/shared/queries/location';
import { useSettings } from '@/shared/state/settings';
import { useAction } from '@/shared/ui/useAction';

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

  useEffect(() => {
    if (position === 0) return;
    const hardwareBack = BackHandler.addEventListener('hardwareBackPress', () => {
      setPosition(position - 1);
      return true;
    });
    return () => hardwareBack.remove();
  }, [position]);

  return {
    step: STEPS[position],
    // The map is a second way through the location step.
    progress: { step: Math.min(position, LOCATION_STEP) + 1, steps: LOCATION_STEP + 1 },
    next: () => setPosition(position + 1),
    back: () => setPosition(position - 1),
    habitat,
    failure,
    locating,
  };
}
