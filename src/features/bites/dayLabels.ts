import type { TFunction } from 'i18next';

import { dayNumberOf, type TickBite } from '@/shared/domain/bite';
import type { CalendarDate } from '@/shared/domain/calendar';
import type { Format } from '@/shared/i18n/format';

/** "Day 3" or "Days 3 to 5". A record lies before day 0 once the bite's date has been moved past it. */
export function dayNumbersLabel(t: TFunction, bite: TickBite, from: CalendarDate, to = from): string {
  const first = dayNumberOf(bite, from);
  if (first < 0) return t('bites.summary.before');
  return from === to ? t('bites.day', { day: first }) : t('bites.days', { first, last: dayNumberOf(bite, to) });
}

export function datesLabel(format: Format, from: CalendarDate, to: CalendarDate): string {
  return from === to ? format.date(from) : `${format.date(from, 'short')} – ${format.date(to, 'short')}`;
}
