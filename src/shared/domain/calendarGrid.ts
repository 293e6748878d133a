import { addDays, type CalendarDate, daysBetween, weekdayOf } from './calendar';

export type DateRange = { from: CalendarDate; to: CalendarDate };

const firstOfMonth = (date: CalendarDate) => `${date.slice(0, 7)}-01`;

export function monthOf(date: CalendarDate): DateRange {
  const from = firstOfMonth(date);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

/** The range in rows of seven, with null in the cells before and after it. `firstWeekday` is 0 for Sunday. */
export function weeksOf({ from, to }: DateRange, firstWeekday: number): (CalendarDate | null)[][] {
  const blanks = (weekdayOf(from) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((blanks + daysBetween(from, to) + 1) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => {
      const date = addDays(from, week * 7 + column - blanks);
      return date >= from && date <= to ? date : null;
    }),
  );
}
