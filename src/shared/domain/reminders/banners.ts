import { HOUR_MS } from '@/shared/domain/calendar';
import type { ChecklistMark } from '@/shared/domain/checklist';

import type { Reminder, ReminderMark, ReminderType } from './reminder';

/** These come from the calendar and the weather, not from a record, so their past reaches back before the first launch. */
const CHECKLIST_TYPES: readonly ReminderType[] = ['weekly', 'after_rain'];

/** A time from well ahead was written on a wrong clock. */
function isBelievable(time: string, now: Date): boolean {
  return Date.parse(time) < now.getTime() + HOUR_MS;
}

/** The types to mark as settled now, so that only what falls due from here on gets a banner. */
export function typesToStart(marks: readonly ReminderMark[], now: Date): ReminderType[] {
  return CHECKLIST_TYPES.filter((type) => !marks.some(({ id, settledAt }) => id === type && isBelievable(settledAt, now)));
}

/** The due reminders that the user has not dismissed, opened, or answered by ticking a checklist item. */
export function bannersOf(
  due: readonly Reminder[],
  marks: readonly ReminderMark[],
  ticks: readonly ChecklistMark[],
  now: Date,
): Reminder[] {
  const unstarted = typesToStart(marks, now);
  return due.filter(({ type, fireAt }) => {
    const answers = [
      ...marks.filter(({ id }) => id === type).map(({ settledAt }) => settledAt),
      ...(CHECKLIST_TYPES.includes(type) ? ticks.map(({ doneAt }) => doneAt) : []),
    ];
    return !unstarted.includes(type) && !answers.some((time) => new Date(time) >= fireAt && isBelievable(time, now));
  });
}
