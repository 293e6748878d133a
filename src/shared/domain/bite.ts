import { addDays, type CalendarDate, daysBetween } from './calendar';

/** The bite is on day 0, and the watch covers the days after it. */
export const WATCH_DAYS = 30;

/** A crushed tick and the blood of livestock also pass CCHF, so they start the same watch. */
export const EXPOSURES = ['bite', 'crushed_tick', 'livestock_blood'] as const;

export type Exposure = (typeof EXPOSURES)[number];

export const SYMPTOMS = ['fever', 'rash', 'headache', 'joint_pain', 'muscle_aches', 'weakness', 'nausea', 'bleeding'] as const;

export type Symptom = (typeof SYMPTOMS)[number];

/** An empty list says "no symptoms". A day that nobody recorded has no entry. */
export type SymptomEntry = { date: CalendarDate; symptoms: Symptom[] };

export type TickBite = {
  id: string;
  exposure: Exposure;
  /** Who was bitten: a name, or null for the phone's owner. */
  person: string | null;
  bittenAt: CalendarDate;
  bodySite: string;
  notes: string;
  /** Oldest first. Entries carry dates, not day numbers, so correcting `bittenAt` moves and loses none. */
  symptomLog: SymptomEntry[];
  closed: boolean;
};

export function dayNumberOf(bite: TickBite, date: CalendarDate): number {
  return daysBetween(bite.bittenAt, date);
}

export function lastWatchDay(bite: TickBite): CalendarDate {
  return addDays(bite.bittenAt, WATCH_DAYS);
}

/** Today, but never before the bite: flying east over the date line puts the phone's date back a day. */
export function currentDayOf(bite: TickBite, today: CalendarDate): CalendarDate {
  return today < bite.bittenAt ? bite.bittenAt : today;
}

export function daysSince(bite: TickBite, today: CalendarDate): number {
  return dayNumberOf(bite, currentDayOf(bite, today));
}
