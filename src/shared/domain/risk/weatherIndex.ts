import { DAY_MS, HOUR_MS, type CalendarDate } from '@/shared/domain/calendar';
import { memoise } from '@/shared/domain/memoise';
import { placeDateAt } from '@/shared/domain/placeClock';
import type { WeatherHour, WeatherSnapshot } from '@stillgrass/contract/weather';

import { sunOver } from './sun';

const RECENT_RAIN_MS = 72 * HOUR_MS;
const SEASON_DAYS = { before: 14, after: 6 };

/** `recentRainMm` fell in the 72 hours before `start`. */
export type IndexedHour = Omit<WeatherHour, 'time'> & { start: number; date: CalendarDate; recentRainMm: number };

/** Sums of decimals drift: fifty times 0.1 mm has to reach the threshold of 5. */
const withoutDrift = (sum: number) => Math.round(sum * 1e6) / 1e6;

function indexHours({ hourly, timeZone }: WeatherSnapshot): IndexedHour[] {
  const rows = hourly.map((row) => ({ row, start: Date.parse(row.time) })).sort((a, b) => a.start - b.start);
  let oldest = 0;
  let rainMm = 0;
  return rows.map(({ row: { tempC, rhPct, windKmh, precipMm }, start }) => {
    for (let past = rows[oldest]; past && past.start < start - RECENT_RAIN_MS; past = rows[++oldest]) rainMm -= past.row.precipMm;
    const recentRainMm = withoutDrift(rainMm);
    rainMm += precipMm;
    return { tempC, rhPct, windKmh, precipMm, start, date: placeDateAt(timeZone, new Date(start)), recentRainMm };
  });
}

function buildIndex(weather: WeatherSnapshot) {
  const hours = indexHours(weather);
  const utcHourOf = (instant: number) => Math.floor(instant / HOUR_MS);
  const byUtcHour = new Map(hours.map((hour) => [utcHourOf(hour.start), hour]));
  const highs = weather.daily.map(({ date, tMaxC }) => ({ day: Date.parse(date) / DAY_MS, tMaxC }));

  return {
    hours,
    sun: sunOver(weather),
    dayOn: (date: CalendarDate) => weather.daily.find((day) => day.date === date),

    /** Rows can start at :30 or :15, so the one that covers an instant starts in its UTC hour or in the one before. */
    hourAt(at: Date): IndexedHour | undefined {
      const instant = at.getTime();
      const candidates = [byUtcHour.get(utcHourOf(instant)), byUtcHour.get(utcHourOf(instant) - 1)];
      return candidates.find((hour) => hour && hour.start <= instant && instant < hour.start + HOUR_MS);
    },

    /** The mean daily maximum of the three weeks around the date, or null when none of their days is known. */
    seasonHighC: memoise((date: CalendarDate): number | null => {
      const scored = Date.parse(date) / DAY_MS;
      const near = highs.filter(({ day }) => day >= scored - SEASON_DAYS.before && day <= scored + SEASON_DAYS.after);
      return near.length > 0 ? withoutDrift(near.reduce((sum, { tMaxC }) => sum + tMaxC, 0) / near.length) : null;
    }),
  };
}

const indexes = new WeakMap<WeatherSnapshot, ReturnType<typeof buildIndex>>();

/** A screen scores some two hundred hours of one snapshot, so the look-ups are built once and live as long as it does. */
export function indexWeather(weather: WeatherSnapshot) {
  const index = indexes.get(weather) ?? buildIndex(weather);
  indexes.set(weather, index);
  return index;
}
