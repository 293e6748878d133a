import { currentDayOf, type TickBite } from '@/shared/domain/bite';
import { symptomsOn } from '@/shared/domain/biteSymptoms';
import { DAY_MS, phoneDateAt } from '@/shared/domain/calendar';
import { larvaReminderAt, withBelievableCount } from '@/shared/domain/larva';
import { isOutingOver, type Outing } from '@/shared/domain/outing';
import type { Pin } from '@/shared/domain/pin';
import type { WeatherDay } from '@stillgrass/contract/weather';

import { afterRainReminders, bodyCheckReminders, larvaReminders, symptomReminders, weeklyReminders } from './occasions';
import { REMINDER_TYPES, type Reminder, type WeeklyTime } from './reminder';

/** iOS drops whatever exceeds 64. */
const MOST_SCHEDULED = 60;
const AFTER_RAIN_DUE_MS = 3 * DAY_MS;

export type PlanInput = {
  /** Null when it is turned off. */
  weekly: WeeklyTime | null;
  afterRainEnabled: boolean;
  larvaEnabled: boolean;
  homeDays: readonly WeatherDay[];
  pins: readonly Pin[];
  bites: readonly TickBite[];
  outings: readonly Outing[];
  now: Date;
};

export type ReminderPlan = {
  /** What the system should hold, soonest first. */
  upcoming: Reminder[];
  /** For each type, the last one to fire if the records show something still to do. */
  due: Reminder[];
};

export function planReminders(input: PlanInput): ReminderPlan {
  const { weekly, afterRainEnabled, larvaEnabled, homeDays, bites, outings, now } = input;
  const pins = input.pins.map((pin) => withBelievableCount(pin, now));
  const today = phoneDateAt(now);
  const all = [
    ...(weekly ? weeklyReminders(weekly, now) : []),
    ...(afterRainEnabled ? afterRainReminders(homeDays) : []),
    ...(larvaEnabled ? larvaReminders(pins) : []),
    ...symptomReminders(bites, today),
    ...bodyCheckReminders(outings.filter((outing) => !isOutingOver(outing, today))),
  ].sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime());

  return {
    upcoming: all.filter(({ fireAt }) => fireAt > now).slice(0, MOST_SCHEDULED),
    due: REMINDER_TYPES.flatMap((type) => {
      const last = all.findLast((reminder) => reminder.type === type && reminder.fireAt <= now);
      return (last && whatIsLeftOf(last, { ...input, pins })) ?? [];
    }),
  };
}

/** The reminder with the records that still wait for the user, or null if nothing does. */
function whatIsLeftOf(reminder: Reminder, { pins, bites, now }: PlanInput): Reminder | null {
  const about = (records: { id: string }[]) => (records.length > 0 ? { ...reminder, refIds: records.map(({ id }) => id) } : null);

  switch (reminder.type) {
    case 'larva':
      return about(pins.filter((pin) => (larvaReminderAt(pin)?.getTime() ?? Infinity) <= now.getTime()));
    case 'symptom':
      return about(bites.filter((bite) => reminder.refIds.includes(bite.id) && !symptomsOn(bite, currentDayOf(bite, phoneDateAt(now)))));
    case 'after_rain':
      return now.getTime() - reminder.fireAt.getTime() < AFTER_RAIN_DUE_MS ? reminder : null;
    case 'weekly':
    case 'body_check':
      return reminder;
  }
}
