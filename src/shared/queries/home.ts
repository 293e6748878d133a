import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { districtKeyOf } from '@/shared/domain/district';
import { HOME_ID, type Place } from '@/shared/domain/place';
import { updateSettings, useSettings } from '@/shared/state/settings';
import type { Point } from '@stillgrass/contract/point';

export function useHasHome(): boolean {
  return useSettings(({ homeLat, homeLon }) => homeLat !== null && homeLon !== null);
}

/** For screens past first launch, which is over once there is a home. */
export function useHome(): Place {
  const { t } = useTranslation();
  const home = useSettings(useShallow(({ homeLat: lat, homeLon: lon, habitat, districtKey }) => ({ lat, lon, habitat, districtKey })));

  return useMemo(() => {
    const { lat, lon, habitat, districtKey } = home;
    if (lat === null || lon === null) throw new Error('There is no home before first launch ends');
    return { id: HOME_ID, name: t('common.home'), lat, lon, habitat, districtKey: districtKey ?? districtKeyOf({ lat, lon }, null) };
  }, [home, t]);
}

/** Home is in its grid cell's district until `DistrictJob` has heard from the geocoder. */
export function setHome({ lat, lon }: Point): Promise<void> {
  return updateSettings({ homeLat: lat, homeLon: lon, districtKey: null, districtName: null });
}
