import { DAY_MS, HOUR_MS, MINUTE_MS, type CalendarDate } from './calendar';
import { memoise } from './memoise';

const NARROWING_SPANS = [7 * DAY_MS, DAY_MS, HOUR_MS];
/** Every zone changes its clock on a quarter hour. */
const CHANGE_STEP_MS = 15 * MINUTE_MS;

const floorTo = (instant: number, span: number) => Math.floor(instant / span) * span;

/** Hermes knows only the zones on the phone's own list, where these may still go by their former names. */
const FORMER_NAMES: Record<string, string> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

const CLOCK_FACE = { hour12: false, year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;

function clockOf(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', { ...CLOCK_FACE, timeZone });
  } catch {
    const formerName = FORMER_NAMES[timeZone];
    return formerName ? clockOf(formerName) : null;
  }
}

/** How far the phone's clock is ahead of UTC. */
const phoneOffsetAt = (instant: number) => -new Date(instant).getTimezoneOffset() * MINUTE_MS;

const offsetReaderOf = memoise((timeZone: string) => {
  const clock = clockOf(timeZone);
  // A zone that is newer than the phone is most likely the one that its user lives in.
  if (!clock) return phoneOffsetAt;

  return memoise((instant: number) => {
    const [month = NaN, day, year = NaN, hour = NaN, minute] = clock.format(instant).split(/\D+/).map(Number);
    // Some engines write midnight as 24:00.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
  });
});

/**
 * Intl is very slow on Hermes, so it is asked only about the two ends of a week.
 * Where they differ the clock has changed, and the search narrows to the day and the hour.
 */
function offsetAt(timeZone: string, instant: number): number {
  const readOffset = offsetReaderOf(timeZone);
  for (const span of NARROWING_SPANS) {
    const start = floorTo(instant, span);
    const offset = readOffset(start);
    if (offset === readOffset(start + span)) return offset;
  }
  return readOffset(floorTo(instant, CHANGE_STEP_MS));
}

/** Milliseconds since 1970 began on the place's clock or, with no zone, on the phone's. */
export function wallTime(timeZone: string | undefined, at: Date): number {
  const instant = at.getTime();
  return instant + (timeZone ? offsetAt(timeZone, instant) : phoneOffsetAt(instant));
}

const dateOfMidnight = memoise((midnight: number): CalendarDate => new Date(midnight).toISOString().slice(0, 10));

/** The date that the place's clock shows at that instant. */
export function placeDateAt(timeZone: string, at: Date): CalendarDate {
  return dateOfMidnight(floorTo(wallTime(timeZone, at), DAY_MS));
}

/** The hour, 0 to 23, that the place's clock shows at that instant. */
export function placeHourAt(timeZone: string, at: Date): number {
  return new Date(wallTime(timeZone, at)).getUTCHours();
}

/** The instant at which the place's clock shows that date and hour. */
export function placeTimeOn(timeZone: string, date: CalendarDate, hour: number): Date {
  const wall = Date.parse(date) + hour * HOUR_MS;
  const nearby = wall - offsetAt(timeZone, wall);
  return new Date(wall - offsetAt(timeZone, nearby));
}
