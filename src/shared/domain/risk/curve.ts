import { DAY_MS, HOUR_MS, type CalendarDate } from '@/shared/domain/calendar';

import { estimateRisk, type RiskInput } from './estimate';
import { indexWeather, type IndexedHour } from './weatherIndex';

/** Hours that differ by less than this have no worst or calmest stretch worth naming. */
const STEADY_RANGE = 8;
/** A stretch lasts while the score stays within this share of the range from its extreme. */
const STRETCH_SHARE = 0.2;

/** One hour, or a run of hours with the score of its most extreme one. */
export type ScoredSpan = { from: Date; to: Date; score: number };

export type Stretches = { worst: ScoredSpan; calmest: ScoredSpan };

/** Each hour is scored at its start. The one under way is scored at `input.at`, so that it agrees with the gauge. */
function scoreHours(input: RiskInput, isWanted: (hour: IndexedHour) => boolean): ScoredSpan[] {
  const { hours, hourAt } = indexWeather(input.weather);
  const current = hourAt(input.at);
  return hours.filter(isWanted).flatMap((hour) => {
    const from = new Date(hour.start);
    const result = estimateRisk({ ...input, at: hour === current ? input.at : from });
    return result ? { from, to: new Date(hour.start + HOUR_MS), score: result.score } : [];
  });
}

/** The hour under way and the 23 after it, as far as the snapshot has them. */
export function scoreComingHours(input: RiskInput): ScoredSpan[] {
  const earliest = input.at.getTime() - HOUR_MS;
  return scoreHours(input, ({ start }) => start > earliest && start <= earliest + DAY_MS);
}

export function scoreHoursOn(input: RiskInput, date: CalendarDate): ScoredSpan[] {
  return scoreHours(input, (hour) => hour.date === date);
}

/** The hour with the highest score. A whole night can tie at 100, so of equals it takes the one closest to `near`. */
export function peakOf(hours: ScoredSpan[], near: Date): ScoredSpan | undefined {
  const distanceOf = ({ from }: ScoredSpan) => Math.abs(from.getTime() - near.getTime());
  return [...hours].sort((a, b) => b.score - a.score || distanceOf(a) - distanceOf(b))[0];
}

/** The longest unbroken run that reaches the extreme and stays close to it. */
function stretchAt(extreme: number, tolerance: number, hours: ScoredSpan[]): ScoredSpan {
  const runs: ScoredSpan[] = [];
  for (const hour of hours.filter(({ score }) => Math.abs(score - extreme) <= tolerance)) {
    const run = runs.at(-1);
    if (run?.to.getTime() === hour.from.getTime()) {
      run.to = hour.to;
      if (hour.score === extreme) run.score = extreme;
    } else {
      runs.push({ ...hour });
    }
  }
  const lengthOf = ({ from, to }: ScoredSpan) => to.getTime() - from.getTime();
  return runs.filter(({ score }) => score === extreme).reduce((longest, run) => (lengthOf(run) > lengthOf(longest) ? run : longest));
}

/** Null when the hours are much the same. */
export function findStretches(hours: ScoredSpan[]): Stretches | null {
  const scores = hours.map(({ score }) => score);
  const [lowest, highest] = [Math.min(...scores), Math.max(...scores)];
  if (highest - lowest < STEADY_RANGE) return null;

  const tolerance = (highest - lowest) * STRETCH_SHARE;
  return { worst: stretchAt(highest, tolerance, hours), calmest: stretchAt(lowest, tolerance, hours) };
}
