import { daysBetween, type CalendarDate } from './calendar';

/** A day out at a saved place, or at home. `date` is on that place's calendar. */
export type Outing = { id: string; placeId: string; date: CalendarDate };

/** An outing matters until its second body check, on the morning after. */
export function isOutingOver({ date }: Outing, today: CalendarDate): boolean {
  return daysBetween(date, today) > 1;
}
