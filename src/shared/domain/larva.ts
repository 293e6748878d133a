import type { WeatherSnapshot } from '@stillgrass/contract/weather';

import { addDays, DAY_MS, phoneDateAt, phoneTimeOn } from './calendar';
import type { Pin } from './pin';
import { placeDateAt } from './placeClock';

const SHORTEST_DAYS = 7;
const WARNING_DAYS = 2;

/** `due` starts with the reminder, and `overdue` when the count reaches zero. */
export type LarvaStage = 'waiting' | 'due' | 'overdue';

/** What a restart leaves as it is. */
export type PinFacts = Omit<Pin, 'status' | 'lastResetAt' | 'larvaDays'>;

export type Countdown = { stage: LarvaStage; days: number; daysLeft: number; reminderAt: Date; dueAt: Date };

/** From the mean temperature of today and the next six days. With no weather, the shortest count is the cautious one. */
export function larvaDaysFor(weather: WeatherSnapshot | undefined, now: Date): number {
  if (!weather) return SHORTEST_DAYS;
  const today = placeDateAt(weather.timeZone, now);
  const lastDay = addDays(today, 6);
  const week = weather.daily.filter(({ date }) => date >= today && date <= lastDay);
  if (week.length === 0) return SHORTEST_DAYS;

  const sum = week.reduce((total, day) => total + (day.tMaxC + day.tMinC) / 2, 0);
  // Rounding drops floating-point dust, which would put a mean of exactly 25 just below it.
  const meanC = Number((sum / week.length).toFixed(6));
  if (meanC >= 25) return SHORTEST_DAYS;
  return meanC >= 20 ? 10 : 14;
}

/** Days are counted on the phone's calendar, so the time of day holds across a clock change. */
function daysBeforeZero(pin: Pin, days: number): Date | null {
  if (pin.status !== 'active' || pin.larvaDays === null) return null;
  const at = new Date(pin.lastResetAt);
  at.setDate(at.getDate() + pin.larvaDays - days);
  return at;
}

/** When the count reaches zero. Terrain and resolved pins have no count. */
export function larvaDueAt(pin: Pin): Date | null {
  return daysBeforeZero(pin, 0);
}

export function larvaReminderAt(pin: Pin): Date | null {
  return daysBeforeZero(pin, WARNING_DAYS);
}

/** A count that starts over a day from now was timed by a wrong clock. Its water may be of any age, so it reached zero last midnight. */
export function withBelievableCount(pin: Pin, now: Date): Pin {
  if (pin.larvaDays === null || Date.parse(pin.lastResetAt) < now.getTime() + DAY_MS) return pin;
  return { ...pin, lastResetAt: phoneTimeOn(addDays(phoneDateAt(now), -pin.larvaDays), 0).toISOString() };
}

export function countdownOf(saved: Pin, now: Date): Countdown | null {
  const pin = withBelievableCount(saved, now);
  const dueAt = larvaDueAt(pin);
  const reminderAt = larvaReminderAt(pin);
  if (!dueAt || !reminderAt || pin.larvaDays === null) return null;

  const daysLeft = Math.ceil((dueAt.getTime() - now.getTime()) / DAY_MS);
  return {
    stage: now >= dueAt ? 'overdue' : now >= reminderAt ? 'due' : 'waiting',
    days: pin.larvaDays,
    daysLeft: Math.min(Math.max(daysLeft, 0), pin.larvaDays),
    reminderAt,
    dueAt,
  };
}

/** The pin as it stands once saved, emptied or reopened: active, with a full count if it is water. */
export function restartPin(pin: PinFacts, larvaDays: number, now: Date): Pin {
  return { ...pin, status: 'active', lastResetAt: now.toISOString(), larvaDays: pin.mode === 'mosquito' ? larvaDays : null };
}
