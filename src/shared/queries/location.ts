import { useCallback } from 'react';

import { districtKeyOf, type District } from '@/shared/domain/district';
import { useServices } from '@/shared/services/services';
import { updateSettings, useSettings } from '@/shared/state/settings';
import { roundPoint, type Point } from '@stillgrass/contract/point';

/** `near` is the position of a rough fix. */
export type LocateMiss = { point: null; failure: 'off' | 'refused' | 'noFix' | 'rough'; near?: Point };
export type LocateResult = { point: Point; failure?: never } | LocateMiss;

export type LocateOptions = {
  /** False keeps the system's questions away. So does one refusal. */
  ask?: boolean;
  /** A rough fix is then a failure. */
  exact?: boolean;
};

/** Finds where the user stands. */
export function useLocate(): (options?: LocateOptions) => Promise<LocateResult> {
  const { locator } = useServices();

  return useCallback(
    async ({ ask = true, exact = false } = {}) => {
      let allowed = await locator.isAllowed();
      const mayAsk = ask && (allowed || !useSettings.getState().locationRefused);
      // First, since with the switch off iOS reports a refusal that the user never gave.
      if (!(await locator.isSwitchedOn({ ask: mayAsk }))) return { point: null, failure: 'off' };

      if (!allowed && mayAsk) {
        allowed = await locator.askPermission();
        await updateSettings({ locationRefused: !allowed });
      }
      if (!allowed) return { point: null, failure: 'refused' };

      const fix = await locator.findPosition();
      if (!fix) return { point: null, failure: 'noFix' };
      const { isRough, ...point } = fix;
      return exact && isRough ? { point: null, failure: 'rough', near: point } : { point };
    },
    [locator],
  );
}

/** Gives a point's district. It never fails: without the geocoder, the district is the grid cell. */
export function useDistrictLookup(): (point: Point) => Promise<District> {
  const { geocoder } = useServices();
  return useCallback(
    async (point) => {
      // The geocoder is a network service, so it hears of the point only to about a kilometre.
      const locality = await geocoder.findLocality(roundPoint(point, 100)).catch(() => null);
      return { districtKey: districtKeyOf(point, locality), districtName: locality?.name ?? null };
    },
    [geocoder],
  );
}
