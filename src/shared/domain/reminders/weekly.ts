import { addDays, phoneDateAt, phoneTimeOn, weekdayOf } from '@/shared/domain/calendar';

import type { WeeklyTime } from './reminder';

/** The first such time after `now`. */
export function nextWeeklyTime({ weekday, hour }: WeeklyTime, now: Date): Date {
  const today = phoneDateAt(now);
  const date = addDays(today, (weekday - weekdayOf(today) + 7) % 7);
  const thisWeek = phoneTimeOn(date, hour);
  return thisWeek > now ? thisWeek : phoneTimeOn(addDays(date, 7), hour);
}
