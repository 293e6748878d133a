import type { CalendarDate } from '@/shared/domain/calendar';
import type { Mode } from '@stillgrass/contract/mode';

import { findStretches, type ScoredSpan } from './curve';
import type { RiskInput } from './estimate';
import { weekOutlook, type Outlook } from './outlook';
import { indexWeather } from './weatherIndex';

const OUTING_HOURS = 3;

export type OutingDay = Record<Mode, Outlook> & {
  date: CalendarDate;
  /** Of the daylight still to come, for both animals together. */
  calmestHours: ScoredSpan | 'steady' | 'noDaylight';
};

/** A curve's calmest stretch is often a single hour, which is too short for a walk, so this looks for the lowest three in a row. */
function calmestOf(daylight: ScoredSpan[]): OutingDay['calmestHours'] {
  if (daylight.length === 0) return 'noDaylight';
  if (!findStretches(daylight)) return 'steady';

  const starts = daylight.slice(0, Math.max(1, daylight.length - OUTING_HOURS + 1));
  const windows = starts.map((first, index) => {
    const hours = daylight.slice(index, index + OUTING_HOURS);
    return { from: first.from, to: (hours.at(-1) ?? first).to, score: hours.reduce((sum, { score }) => sum + score, 0) / hours.length };
  });
  return windows.reduce((calmest, window) => (window.score < calmest.score ? window : calmest));
}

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
    return { date: mosquito.date, mosquito, tick, calmestHours: calmestOf(daylight) };
  });
}

/** The day whose two midday estimates add up to least. The chosen day wins a tie, and a day with no daylight left is not offered. */
export function bestOutingDay(days: OutingDay[], chosen: OutingDay): OutingDay {
  const totalOf = ({ mosquito, tick }: OutingDay) => mosquito.score + tick.score;
  const [first = chosen, ...others] = [chosen, ...days].filter(({ calmestHours }) => calmestHours !== 'noDaylight');
  return others.reduce((best, day) => (totalOf(day) < totalOf(best) ? day : best), first);
}
