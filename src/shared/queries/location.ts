import { useCallback } from 'react';

import { districtKeyOf } from '@/shared/domain/district';
import { useServices } from '@/shared/services/services';
import { updateSettings, useSettings } from '@/shared/state/settings';
import { roundPoint, type Point } from '@stillgrass/contract/point';

export type LocateFailure = 'refused' | 'noFix';
export type LocateResult = { point: Point; failure?: never } | { point: null; failure: LocateFailure };

/** Finds where the user stands. With `ask: false`, or after one refusal, the system's question is not shown. */
export function useLocate(): (options?: { ask: boolean }) => Promise<LocateResult> {
  const { locator } = useServices();

  return useCallback(
    async ({ ask } = { ask: true }) => {
      let allowed = await locator.isAllowed();
      if (!allowed && ask && !useSettings.getState().locationRefused) {
        allowed = await locator.askPermission();
        await updateSettings({ locationRefused: !allowed });
      }
      if (!allowed) return { point: null, failure: 'refused' };

      const point = await locator.findPosition();
      return point ? { point } : { point: null, failure: 'noFix' };
    },
    [locator],
  );
}

/** Gives a point's district key. It never fails: without the geocoder, the key is the grid cell. */
export function useDistrictLookup(): (point: Point) => Promise<string> {
  const { geocoder } = useServices();
  // The geocoder is a network service, so it hears of the point only to about a kilometre.
  return useCallback(
    async (point) => districtKeyOf(point, await geocoder.findLocality(roundPoint(point, 100)).catch(() => null)),
    [geocoder],
  );
}
