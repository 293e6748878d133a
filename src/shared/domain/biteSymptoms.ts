import { currentDayOf, type Symptom, SYMPTOMS, type TickBite } from './bite';
import { type CalendarDate, daysBetween } from './calendar';

/** Null when the day is not recorded. */
export function symptomsOn(bite: TickBite, date: CalendarDate): Symptom[] | null {
  return bite.symptomLog.find((entry) => entry.date === date)?.symptoms ?? null;
}

export type DayStatus = 'symptoms' | 'none' | 'unrecorded';

export function dayStatusOf(bite: TickBite, date: CalendarDate): DayStatus {
  const symptoms = symptomsOn(bite, date);
  if (!symptoms) return 'unrecorded';
  return symptoms.length > 0 ? 'symptoms' : 'none';
}

/** Any day from the bite to now. A recorded day stays correctable wherever an edit or a flight has left it. */
export function canRecordOn(bite: TickBite, date: CalendarDate, today: CalendarDate): boolean {
  return (date >= bite.bittenAt && date <= currentDayOf(bite, today)) || symptomsOn(bite, date) !== null;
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
