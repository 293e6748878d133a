import { lastWatchDay, WATCH_DAYS, type TickBite } from '@/shared/domain/bite';
import { addDays, phoneDateAt, phoneTimeOn, type CalendarDate } from '@/shared/domain/calendar';
import { larvaDueAt, larvaReminderAt } from '@/shared/domain/larva';
import type { Outing } from '@/shared/domain/outing';
import type { Pin } from '@/shared/domain/pin';
import type { WeatherDay } from '@stillgrass/contract/weather';

import type { Reminder, ReminderType, WeeklyTime } from './reminder';
import { nextWeeklyTime } from './weekly';

export const WET_DAY_MM = 5;
export const MORNING_HOUR = 8;
export const SYMPTOM_HOUR = 9;
const EVENING_HOUR = 19;

function reminderOn(date: CalendarDate, hour: number, type: ReminderType, refIds: string[] = []): Reminder {
  return { id: `${type}:${date}:${hour}`, type, refIds, fireAt: phoneTimeOn(date, hour) };
}

/** The last one, and the next, which repeats. */
export function weeklyReminders(time: WeeklyTime, now: Date): Reminder[] {
  const fireAt = nextWeeklyTime(time, now);
  const last = reminderOn(addDays(phoneDateAt(fireAt), -7), time.hour, 'weekly');
  return [last, { id: 'weekly', type: 'weekly', refIds: [], fireAt, repeat: time }];
}

export function afterRainReminders(days: readonly WeatherDay[]): Reminder[] {
  return days.filter((day) => day.precipSumMm >= WET_DAY_MM).map((day) => reminderOn(addDays(day.date, 1), MORNING_HOUR, 'after_rain'));
}

/** Each pin reminds before zero and at zero. Those of one day share a reminder, at the earliest of their times. */
export function larvaReminders(pins: readonly Pin[]): Reminder[] {
  const times = pins.flatMap((pin) => [larvaReminderAt(pin), larvaDueAt(pin)].flatMap((at) => (at ? { pin, ms: at.getTime() } : [])));
  const reminders: Reminder[] = [];
  let midnight = -Infinity;
  for (const { pin, ms } of times.sort((a, b) => a.ms - b.ms)) {
    if (ms >= midnight) {
      const fireAt = new Date(ms);
      const date = phoneDateAt(fireAt);
      midnight = phoneTimeOn(addDays(date, 1), 0).getTime();
      reminders.push({ id: `larva:${date}`, type: 'larva', refIds: [], fireAt });
    }
    reminders.at(-1)?.refIds.push(pin.id);
  }
  return reminders;
}

/** One a day from today on, however many bites are watched that day. */
export function symptomReminders(bites: readonly TickBite[], today: CalendarDate): Reminder[] {
  const watched = new Map<CalendarDate, string[]>();
  for (const bite of bites.filter((each) => !each.closed && lastWatchDay(each) >= today)) {
    // A bite lies in the past whatever a wrong clock says, so its reminders must not wait for its date. A flight explains one day.
    const start = bite.bittenAt > addDays(today, 1) ? addDays(today, -1) : bite.bittenAt;
    for (let day = 1; day <= WATCH_DAYS; day += 1) {
      const date = addDays(start, day);
      if (date >= today) watched.set(date, [...(watched.get(date) ?? []), bite.id]);
    }
  }
  return [...watched].map(([date, biteIds]) => reminderOn(date, SYMPTOM_HOUR, 'symptom', biteIds));
}

/** That evening and the next morning, shared by the outings of one day. */
export function bodyCheckReminders(outings: readonly Outing[]): Reminder[] {
  return [...new Set(outings.map(({ date }) => date))].flatMap((date) => {
    const outingIds = outings.filter((outing) => outing.date === date).map(({ id }) => id);
    return [reminderOn(date, EVENING_HOUR, 'body_check', outingIds), reminderOn(addDays(date, 1), MORNING_HOUR, 'body_check', outingIds)];
  });
}
