import type { Point } from '@stillgrass/contract/point';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Clock } from '@stillgrass/server/time';
import type { Forecast } from '@stillgrass/server/weather/toSnapshot';
import { FORECAST_DAYS, PAST_DAYS, type ForecastUpstream } from '@stillgrass/server/weather/upstream';

import { sampleTimeZone } from './sampleTimeZone';

export const SAMPLE_WEATHERS = ['warm', 'cold', 'heatwave', 'storm'] as const;

export type SampleWeather = (typeof SAMPLE_WEATHERS)[number];

/** Each list holds a week of daily means, or of daily sums for rain, and repeats for ever. */
type Week = { tempC: number[]; rhPct: number[]; windKmh: number[]; rainMm: number[] };

const WEEKS: Record<SampleWeather, Week> = {
  warm: {
    tempC: [26.5, 27.5, 26, 25.5, 26, 28, 27],
    rhPct: [66, 54, 78, 80, 62, 46, 58],
    windKmh: [8, 12, 10, 15, 20, 14, 9],
    rainMm: [0, 0, 9, 2, 0, 0, 0],
  },
  cold: {
    tempC: [1, 3, 5, 4, 0, -3, -1],
    rhPct: [78, 82, 86, 80, 70, 66, 72],
    windKmh: [10, 14, 18, 22, 12, 6, 8],
    rainMm: [0, 1, 4, 2, 0, 0, 0],
  },
  heatwave: {
    tempC: [35, 36, 37.5, 38, 37, 35.5, 34.5],
    rhPct: [36, 32, 27, 25, 30, 38, 42],
    windKmh: [6, 5, 4, 7, 10, 12, 8],
    rainMm: [0, 0, 0, 0, 0, 0, 0],
  },
  storm: {
    tempC: [24, 23, 22, 22.5, 23.5, 24.5, 25],
    rhPct: [88, 92, 95, 94, 90, 87, 86],
    windKmh: [28, 40, 55, 46, 32, 22, 20],
    rainMm: [18, 42, 75, 50, 22, 9, 12],
  },
};

const WARMEST_HOUR = 15;
/** How a day's rain falls: as an afternoon shower. */
const RAIN_SHARE_BY_HOUR: Record<number, number> = { 15: 0.1, 16: 0.4, 17: 0.3, 18: 0.2 };

const onDay = (week: number[], day: number) => week[Math.floor(day) % week.length] ?? 0;
const toTenths = (value: number) => Math.round(value * 10) / 10;

/** Glides from one midday's value to the next. Hours count from 1970 on the place's clock. */
function glide(week: number[], hour: number): number {
  const day = (hour - 12) / 24;
  return onDay(week, day) + (onDay(week, day + 1) - onDay(week, day)) * (day % 1);
}

function utcOffsetMs(timeZone: string, at: Date): number {
  const wallClock = Date.parse(`${at.toLocaleString('sv-SE', { timeZone })}Z`);
  return Math.round((wallClock - at.getTime()) / MINUTE_MS) * MINUTE_MS;
}

/** What a forecast upstream would answer at that time. An hour's weather stays the same from one call to the next. */
export function sampleForecast(name: SampleWeather, point: Point, at: Date): Forecast {
  const week = WEEKS[name];
  const timezone = sampleTimeZone(point);
  const offsetMs = utcOffsetMs(timezone, at);
  const firstDay = Math.floor((at.getTime() + offsetMs) / DAY_MS) - PAST_DAYS;
  const labelledHours = Array.from({ length: (PAST_DAYS + FORECAST_DAYS) * 24 }, (_, row) => firstDay * 24 + row);
  // Places a degree apart are at different days of the week's pattern.
  const hours = labelledHours.map((hour) => hour + 24 * Math.abs(Math.round(point.lat) + Math.round(point.lon)));
  const warmth = (hour: number) => Math.cos((((hour % 24) - WARMEST_HOUR) / 12) * Math.PI);

  return {
    timezone,
    utc_offset_seconds: offsetMs / SECOND_MS,
    hourly_units: { temperature_2m: '°C', relative_humidity_2m: '%', wind_speed_10m: 'km/h', precipitation: 'mm' },
    hourly: {
      time: labelledHours.map((hour) => new Date(hour * HOUR_MS).toISOString().slice(0, 16)),
      temperature_2m: hours.map((hour) => toTenths(glide(week.tempC, hour) + 4 * warmth(hour))),
      relative_humidity_2m: hours.map((hour) => Math.min(100, Math.round(glide(week.rhPct, hour) - 13 * warmth(hour)))),
      wind_speed_10m: hours.map((hour) => toTenths(glide(week.windKmh, hour) * (1 + 0.25 * warmth(hour)))),
      precipitation: hours.map((hour) => toTenths(onDay(week.rainMm, hour / 24) * (RAIN_SHARE_BY_HOUR[hour % 24] ?? 0))),
    },
  };
}

export function createSampleUpstream(name: SampleWeather, now: Clock): ForecastUpstream {
  return { id: `sample:${name}`, fetchForecast: async (point) => sampleForecast(name, point, now()) };
}
