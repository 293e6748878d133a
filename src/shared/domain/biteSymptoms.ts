import { currentDayOf, type Symptom, SYMPTOMS, type TickBite } from './bite';
import { type CalendarDate, daysBetween } from './calendar';

/** Null when the day is not recorded. */
export function symptomsOn(bite: TickBite, date: CalendarDate): Symptom[] | null {
  return bite.symptomLog.find((entry) => entry.date === date)?.symptoms ?? null;
}

export const DAY_STATUSES = ['symptoms', 'none', 'unrecorded'] as const;

export type DayStatus = (typeof DAY_STATUSES)[number];

export function dayStatusOf(bite: TickBite, date: CalendarDate): DayStatus {
  const symptoms = symptomsOn(bite, date);
  if (!symptoms) return 'unrecorded';
  return symptoms.length > 0 ? 'symptoms' : 'none';
}

/** Any day from the bite to now, and out to any record that an edit or a flight has left beyond them. */
export function canRecordOn(bite: TickBite, date: CalendarDate, today: CalendarDate): boolean {
  const known = [bite.bittenAt, currentDayOf(bite, today), ...bite.symptomLog.map((entry) => entry.date)];
  return known.some((day) => day <= date) && known.some((day) => day >= date);
}

export type Answer = Symptom | 'none';

/** Ticks or unticks one box. Unticking the last leaves the day unrecorded: only the user can say "no symptoms". */
export function withAnswer(bite: TickBite, date: CalendarDate, answer: Answer, ticked: boolean): TickBite {
  const before = symptomsOn(bite, date) ?? [];
  const saysNone = answer === 'none' && ticked;
  const symptoms = saysNone ? [] : SYMPTOMS.filter((symptom) => (symptom === answer ? ticked : before.includes(symptom)));
  const symptomLog = bite.symptomLog.filter((entry) => entry.date !== date);
  if (saysNone || symptoms.length > 0) symptomLog.push({ date, symptoms });
  return { ...bite, symptomLog: symptomLog.sort((a, b) => daysBetween(b.date, a.date)) };
}

export type Urgency = 'facility' | 'emergency';

/** Any symptom on any day calls for a health facility, and a later day without symptoms does not undo that. */
export function urgencyOf(bite: TickBite): Urgency | null {
  const recorded = bite.symptomLog.flatMap((entry) => entry.symptoms);
  if (recorded.length === 0) return null;
  return recorded.includes('bleeding') ? 'emergency' : 'facility';
}

/** Whether ticking this box brings the warning into view: a day's first symptom does, and bleeding always does. */
export function raisesAlarm(bite: TickBite, date: CalendarDate, answer: Answer): boolean {
  return answer === 'bleeding' || (answer !== 'none' && dayStatusOf(bite, date) !== 'symptoms');
}
