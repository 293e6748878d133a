import { currentDayOf, lastWatchDay, type TickBite } from './bite';
import { symptomsOn, urgencyOf } from './biteSymptoms';
import { type CalendarDate, daysBetween } from './calendar';

const MOST_PRESSING_FIRST = ['emergency', 'facility', 'due', 'recorded', 'ended', 'closed'] as const;

export type BiteStatus = (typeof MOST_PRESSING_FIRST)[number];

export function statusOf(bite: TickBite, today: CalendarDate): BiteStatus {
  if (bite.closed) return 'closed';
  const urgency = urgencyOf(bite);
  if (urgency) return urgency;
  if (today > lastWatchDay(bite)) return 'ended';
  return symptomsOn(bite, currentDayOf(bite, today)) ? 'recorded' : 'due';
}

/** Among equals, the newest comes first. */
export function mostPressingFirst(bites: readonly TickBite[], today: CalendarDate): TickBite[] {
  return bites
    .map((bite) => ({ bite, rank: MOST_PRESSING_FIRST.indexOf(statusOf(bite, today)) }))
    .sort((a, b) => a.rank - b.rank || daysBetween(a.bite.bittenAt, b.bite.bittenAt))
    .map(({ bite }) => bite);
}
