/** The most pressing first, which is the order of their banners. */
export const REMINDER_TYPES = ['symptom', 'body_check', 'larva', 'after_rain', 'weekly'] as const;

export type ReminderType = (typeof REMINDER_TYPES)[number];

/** On the phone's clock. Weekday 0 is Sunday. */
export type WeeklyTime = { weekday: number; hour: number };

export type Reminder = {
  /** Also its id in the system's schedule, so scheduling it again replaces it. */
  id: string;
  type: ReminderType;
  /** The pins, bites or outings that share it. */
  refIds: string[];
  fireAt: Date;
  /** Set when the system is to repeat it, so that it goes on while the app stays closed. */
  repeat?: WeeklyTime;
};

/** What a tap opens: one record, or with no `refId` the screen for that type. */
export type ReminderSubject = { type: ReminderType; refId?: string };

export function subjectOf({ type, refIds }: Reminder): ReminderSubject {
  // Every outing leads to the same body check, so any one of them will do.
  return refIds.length === 1 || type === 'body_check' ? { type, refId: refIds.at(-1) } : { type };
}

/** Says that reminders of one type need no banner if they fell due up to that ISO instant. */
export type ReminderMark = { id: ReminderType; settledAt: string };
