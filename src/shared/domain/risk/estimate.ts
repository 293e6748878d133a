import { addDays } from '@/shared/domain/calendar';
import type { Habitat } from '@/shared/domain/place';
import { placeDateAt, placeHourAt, placeTimeOn } from '@/shared/domain/placeClock';
import type { Mode } from '@stillgrass/contract/mode';
import type { WeatherSnapshot } from '@stillgrass/contract/weather';

import { mosquitoSteps, tickSteps, type Step, type TimeOfDay } from './formulas';
import { levelOf, SCORE_MAX, type Factor, type RiskResult } from './result';
import { indexWeather } from './weatherIndex';

export const FORECAST_DAYS = 7;
export const FORECAST_HOUR = 12;

const MIDDAY_HOURS = [11, 12, 13];
const PIN_POINTS = { each: 5, most: 15 };
const POST_POINTS = { each: 3, most: 10 };

/** `nearbyPins` and `districtPosts` are counts. */
export type RiskInput = { mode: Mode; weather: WeatherSnapshot; at: Date; habitat: Habitat; nearbyPins: number; districtPosts: number };

function timeOfDayOf({ weather, at }: RiskInput): TimeOfDay {
  if (indexWeather(weather).sun.isTwilight(at)) return 'twilight';
  return MIDDAY_HOURS.includes(placeHourAt(weather.timeZone, at)) ? 'midday' : 'other';
}

/** Each factor is the difference between two rounded totals: the product is rounded once, and the factors still add up. */
function tally(steps: Step[], { mode, nearbyPins, districtPosts }: RiskInput) {
  const factors: Factor[] = [];
  let score = 0;
  const moveTo = (total: number, labelKey: Factor['labelKey']) => {
    // Temperature comes first, and is listed even at zero because it then explains the score.
    if (total !== score || factors.length === 0) factors.push({ labelKey, delta: total - score });
    score = total;
  };

  for (const { labelKey, product } of steps) moveTo(Math.round(product), labelKey);
  moveTo(score + Math.min(nearbyPins * PIN_POINTS.each, PIN_POINTS.most), mode === 'mosquito' ? 'waterPins' : 'terrainPins');
  moveTo(score + Math.min(districtPosts * POST_POINTS.each, POST_POINTS.most), 'sightings');
  moveTo(Math.min(score, SCORE_MAX), 'capped');
  return { score, factors };
}

function scoreHour(input: RiskInput, timeOfDay?: TimeOfDay): RiskResult | null {
  const { mode, weather, at, habitat } = input;
  const { hourAt, seasonHighC } = indexWeather(weather);
  const hour = hourAt(at);
  if (!hour) return null;

  const date = placeDateAt(weather.timeZone, at);
  const steps = mode === 'mosquito' ? mosquitoSteps(hour, seasonHighC(date), timeOfDay ?? timeOfDayOf(input)) : tickSteps(hour, habitat);
  const { score, factors } = tally(steps, input);
  return { mode, score, level: levelOf(score), factors, date };
}

/** The estimate for that instant, or null when the snapshot has no reading for its hour. */
export function estimateRisk(input: RiskInput): RiskResult | null {
  return scoreHour(input);
}

/** The place's today and the six days after it, each at 12:00 with no time-of-day factor. A day without that hour is left out. */
export function forecastRisk(input: RiskInput): RiskResult[] {
  const { timeZone } = input.weather;
  const today = placeDateAt(timeZone, input.at);
  const middays = Array.from({ length: FORECAST_DAYS }, (_, ahead) => placeTimeOn(timeZone, addDays(today, ahead), FORECAST_HOUR));
  return middays.flatMap((at) => scoreHour({ ...input, at }, 'other') ?? []);
}
