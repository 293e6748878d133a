import { getTimes } from 'suncalc';

import { DAY_MS, HOUR_MS } from '@/shared/domain/calendar';
import { memoise } from '@/shared/domain/memoise';
import type { Point } from '@stillgrass/contract/point';

const TWILIGHT_REACH_MS = 2 * HOUR_MS;

export function sunOver({ lat, lon }: Point) {
  // Days are counted from solar midnight, so they depend on no time zone.
  const solarLead = (lon / 360) * DAY_MS;
  const timesOfDay = memoise((day: number) => getTimes(new Date((day + 0.5) * DAY_MS - solarLead), lat, lon));
  const timesAround = (instant: number) => timesOfDay(Math.floor((instant + solarLead) / DAY_MS));

  return {
    /** Within two hours of a sunrise or a sunset. Polar day and polar night have neither. */
    isTwilight(at: Date): boolean {
      const isNear = (event: Date | null) => event !== null && Math.abs(event.getTime() - at.getTime()) <= TWILIGHT_REACH_MS;
      return [-TWILIGHT_REACH_MS, TWILIGHT_REACH_MS].some((reach) => {
        const { sunrise, sunset } = timesAround(at.getTime() + reach);
        return isNear(sunrise) || isNear(sunset);
      });
    },

    isUp(at: Date): boolean {
      const { sunrise, sunset, alwaysDown } = timesAround(at.getTime());
      return !alwaysDown && (sunrise === null || sunrise <= at) && (sunset === null || at <= sunset);
    },
  };
}
