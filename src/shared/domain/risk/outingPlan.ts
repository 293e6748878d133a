import type { CalendarDate } from '@/shared/domain/calendar';
import type { Mode } from '@stillgrass/contract/mode';

import { findStretches, type ScoredSpan } from './curve';
import type { RiskInput } from './estimate';
import { weekOutlook, type Outlook } from './outlook';
import { indexWeather } from './weatherIndex';

export type OutingDay = Record<Mode, Outlook> & {
  date: CalendarDate;
  /** Of the daylight still to come, for both animals together. */
  calmestHours: ScoredSpan | 'steady' | 'noDaylight';
};

/** The week at one place, in both modes. */
export function outingDays(inputs: Record<Mode, RiskInput>): OutingDay[] {
  const { weather, at } = inputs.tick;
  const { sun } = indexWeather(weather);
  const tickWeek = weekOutlook(inputs.tick);

  return weekOutlook(inputs.mosquito).flatMap((mosquito) => {
    const tick = tickWeek.find(({ date }) => date === mosquito.date);
    if (!tick) return [];
    const daylight = mosquito.curve
      .map((hour, index) => ({ ...hour, score: (hour.score + (tick.curve[index] ?? hour).score) / 2 }))
      .filter(({ from, to }) => to > at && sun.isUp(from) && sun.isUp(to));
    const calmestHours = daylight.length === 0 ? 'noDaylight' : (findStretches(daylight)?.calmest ?? 'steady');
    return { date: mosquito.date, mosquito, tick, calmestHours };
  });
}

/** The day whose two midday estimates add up to least. The chosen day wins a tie, and a day with no daylight left is not offered. */
export function bestOutingDay(days: OutingDay[], chosen: OutingDay): OutingDay {
  const totalOf = ({ mosquito, tick }: OutingDay) => mosquito.score + tick.score;
  const [first = chosen, ...others] = [chosen, ...days].filter(({ calmestHours }) => calmestHours !== 'noDaylight');
  return others.reduce((best, day) => (totalOf(day) < totalOf(best) ? day : best), first);
}
