import { currentDayOf, lastWatchDay, type Symptom, type TickBite } from './bite';
import { addDays, type CalendarDate } from './calendar';

/** Days in a row with the same record. `symptoms` is null where nothing was recorded. */
export type HistorySpan = { from: CalendarDate; to: CalendarDate; symptoms: Symptom[] | null };

/** Every recorded day and every missed day of the watch so far, oldest first, short enough for a clinician to take in. */
export function historyOf(bite: TickBite, today: CalendarDate): HistorySpan[] {
  const days = new Map<CalendarDate, Symptom[] | null>();
  for (let date = bite.bittenAt; date <= currentDayOf(bite, today) && date <= lastWatchDay(bite); date = addDays(date, 1)) {
    days.set(date, null);
  }
  for (const entry of bite.symptomLog) days.set(entry.date, entry.symptoms);

  const spans: HistorySpan[] = [];
  for (const date of [...days.keys()].sort()) {
    const symptoms = days.get(date) ?? null;
    const previous = spans.at(-1);
    const continues = date !== bite.bittenAt && previous?.to === addDays(date, -1);
    if (continues && previous.symptoms?.join() === symptoms?.join()) previous.to = date;
    else spans.push({ from: date, to: date, symptoms });
  }
  return spans;
}
