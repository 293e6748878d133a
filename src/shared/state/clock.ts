import { create } from 'zustand';

import { MINUTE_MS, phoneDateAt, type CalendarDate } from '@/shared/domain/calendar';

const useClock = create(() => ({ now: new Date() }));

/** The time for screens, up to a minute behind. Stamp records with `new Date()`. */
export function useNow(): Date {
  return useClock(({ now }) => now);
}

/** The phone's date. Unlike `useNow`, it draws the screen again only at midnight. */
export function useToday(): CalendarDate {
  return useClock(({ now }) => phoneDateAt(now));
}

/** Sets the clock now and at the start of every minute, until the returned function is called. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    useClock.setState({ now: new Date() });
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  return () => clearTimeout(timer);
}
