import { placeTimeOn } from '@/shared/domain/placeClock';
import type { WeatherDay } from '@stillgrass/contract/weather';

import { peakOf, scoreComingHours, scoreHoursOn, type ScoredSpan } from './curve';
import { estimateRisk, FORECAST_HOUR, forecastRisk, type RiskInput } from './estimate';
import { LEVEL_FLOORS, levelOf, type RiskResult } from './result';
import { indexWeather, type IndexedHour } from './weatherIndex';

const HEAT_FROM_C = 27;
const MILD_WINTER_C = { from: 0, to: 10 };

/** Weather in which the tick formula, which suits Ixodes in spring, says less than other ticks would. */
export type Caveat = 'heat' | 'mildWinter';

/** A score with everything that has to be read beside it. */
export type Outlook = RiskResult & {
  timeZone: string;
  /** The weather that was scored. */
  hour: IndexedHour;
  day: WeatherDay | undefined;
  curve: ScoredSpan[];
  /** The worst hour still to come that day, when it is of a higher level. */
  peak: ScoredSpan | null;
  caveat: Caveat | null;
};

function caveatOf({ mode, score }: RiskResult, highC: number): Caveat | null {
  if (mode !== 'tick') return null;
  if (score < LEVEL_FLOORS.high && highC >= HEAT_FROM_C) return 'heat';
  return score < LEVEL_FLOORS.moderate && highC >= MILD_WINTER_C.from && highC <= MILD_WINTER_C.to ? 'mildWinter' : null;
}

function outlookOf(input: RiskInput, result: RiskResult, scoredAt: Date): Outlook | null {
  const { hours, hourAt, dayOn } = indexWeather(input.weather);
  const hour = hourAt(scoredAt);
  if (!hour) return null;

  const day = dayOn(result.date);
  // A day with many hours missing has no daily row.
  const highC = day?.tMaxC ?? Math.max(...hours.filter(({ date }) => date === result.date).map(({ tempC }) => tempC));
  const curve = scoreHoursOn(input, result.date);
  const toCome = curve.filter(({ to }) => to > input.at);
  const peak = peakOf(toCome, scoredAt);
  const isHigherLevel = peak && LEVEL_FLOORS[levelOf(peak.score)] > result.score;
  const { timeZone } = input.weather;
  return { ...result, timeZone, hour, day, curve, peak: isHigherLevel ? peak : null, caveat: caveatOf(result, highC) };
}

/** The estimate for now, whose curve is the next 24 hours. */
export function currentOutlook(input: RiskInput): Outlook | null {
  const result = estimateRisk(input);
  const outlook = result && outlookOf(input, result, input.at);
  return outlook && { ...outlook, curve: scoreComingHours(input) };
}

/** The forecast, with each day's own hours as its curve. */
export function weekOutlook(input: RiskInput): Outlook[] {
  return forecastRisk(input).flatMap((day) => outlookOf(input, day, placeTimeOn(input.weather.timeZone, day.date, FORECAST_HOUR)) ?? []);
}
