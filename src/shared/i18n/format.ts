import type { TFunction } from 'i18next';

import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, type CalendarDate } from '@/shared/domain/calendar';
import { wallTime } from '@/shared/domain/placeClock';
import type { Direction, RegionalSettings } from '@/shared/services/system';
import type { Settings } from '@/shared/state/settings';

const DATE_STYLES = {
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Thu 7 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 7 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 7 January 2027 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const A_SUNDAY = '2023-01-01';
const KM_PER_MILE = 1.609344;
const MM_PER_INCH = 25.4;

type Conventions = Pick<RegionalSettings, 'firstWeekday' | 'uses24HourClock'> & {
  t: TFunction;
  languageTag: string;
  direction: Direction;
  units: Settings['units'];
};

export type Format = ReturnType<typeof createFormat>;

/** Making an Intl formatter is slow on Hermes, so each is made once. */
function oncePerOptions<Options, Formatter>(make: (options: Options) => Formatter) {
  const made = new Map<string, Formatter>();
  return (options: Options) => {
    const key = JSON.stringify(options);
    const formatter = made.get(key) ?? make(options);
    made.set(key, formatter);
    return formatter;
  };
}

export function createFormat({ t, languageTag, direction, units, firstWeekday, uses24HourClock }: Conventions) {
  const numbers = oncePerOptions((maximumFractionDigits: number) => new Intl.NumberFormat(languageTag, { maximumFractionDigits }));
  // Records and calendars are Gregorian, also in regions whose default is not.
  const gregorian = `${languageTag}${languageTag.includes('-u-') ? '' : '-u'}-ca-gregory`;
  const dates = oncePerOptions((options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(gregorian, options));
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const clock: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit', ...(uses24HourClock !== null && { hourCycle }) };
  const imperial = units === 'imperial';

  const isolate = (text: string) => (direction === 'rtl' ? `\u2068${text}\u2069` : text);
  // Adding zero keeps -0.2 from reading "-0".
  const number = (value: number, decimals = 0) => numbers(decimals).format(Number(value.toFixed(decimals)) + 0);
  const onCalendar = (date: CalendarDate, options: Intl.DateTimeFormatOptions) =>
    dates({ ...options, timeZone: 'UTC' }).format(new Date(date));
  // A formatter keeps the zone that it was made in when the phone travels, and throws on a zone that the phone lacks.
  const onClock = (at: Date, options: Intl.DateTimeFormatOptions, timeZone?: string) =>
    dates({ ...options, timeZone: 'UTC' }).format(wallTime(timeZone, at));

  return {
    /** 0 is Sunday. */
    firstWeekday,
    /** Keeps a Latin name, a figure or a user's text in its own order inside a right-to-left sentence. */
    isolate,
    number,
    signed: (value: number) => isolate(`${value < 0 ? '−' : '+'}${number(Math.abs(value))}`),
    percent: (value: number) => isolate(t('common.units.percent', { value: number(value) })),
    temperature: (celsius: number) =>
      isolate(
        imperial
          ? t('common.units.fahrenheit', { value: number(celsius * 1.8 + 32) })
          : t('common.units.celsius', { value: number(celsius) }),
      ),
    wind: (kmh: number) =>
      imperial ? t('common.units.mph', { value: number(kmh / KM_PER_MILE) }) : t('common.units.kmh', { value: number(kmh) }),
    rain: (mm: number) =>
      imperial ? t('common.units.inches', { value: number(mm / MM_PER_INCH, 2) }) : t('common.units.mm', { value: number(mm, 1) }),

    date: (date: CalendarDate, style: keyof typeof DATE_STYLES = 'medium') => onCalendar(date, DATE_STYLES[style]),
    /** 0 is Sunday. */
    weekday: (day: number, weekday: 'long' | 'short' | 'narrow' = 'long') => onCalendar(addDays(A_SUNDAY, day), { weekday }),
    /** A full hour of the day, from 0 to 23. */
    hour: (hour: number) => isolate(onClock(new Date(hour * HOUR_MS), clock, 'UTC')),
    /** On the phone's clock, unless a place's zone is given. */
    time: (at: Date, timeZone?: string) => isolate(onClock(at, clock, timeZone)),
    /** A full hour in little room: "18:00", but "6 PM". */
    axisHour(at: Date, timeZone: string) {
      const time = onClock(at, clock, timeZone);
      return isolate(/\p{L}/u.test(time) ? onClock(at, { ...clock, minute: undefined }, timeZone) : time);
    },
    dateTime: (at: Date, timeZone?: string) => onClock(at, { ...DATE_STYLES.medium, ...clock }, timeZone),
    ago(at: Date, now: Date) {
      const elapsed = now.getTime() - at.getTime();
      if (elapsed < MINUTE_MS) return t('common.ago.now');
      if (elapsed < HOUR_MS) return t('common.ago.minutes', { count: Math.floor(elapsed / MINUTE_MS) });
      if (elapsed < DAY_MS) return t('common.ago.hours', { count: Math.floor(elapsed / HOUR_MS) });
      return t('common.ago.days', { count: Math.floor(elapsed / DAY_MS) });
    },
  };
}
