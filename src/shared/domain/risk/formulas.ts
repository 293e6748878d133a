import type { Habitat } from '@/shared/domain/place';

import type { FactorKey } from './result';
import type { IndexedHour } from './weatherIndex';

/** One term of a formula. `product` is that of all the terms up to and including it. */
export type Step = { labelKey: FactorKey; product: number };

export type TimeOfDay = 'twilight' | 'midday' | 'other';

/** Activity rises from `wakesC` to its best between `bestFromC` and `bestToC`, and ends at `stopsC`. */
type Comfort = { wakesC: number; bestFromC: number; bestToC: number; stopsC: number; bestRhPct: number };

const MOSQUITO_COMFORT: Comfort = { wakesC: 10, bestFromC: 26, bestToC: 30, stopsC: 38, bestRhPct: 80 };
const TICK_COMFORT: Comfort = { wakesC: 5, bestFromC: 15, bestToC: 27, stopsC: 35, bestRhPct: 85 };
const HABITAT_FACTORS: Record<Habitat, number> = { urban: 0.5, suburban: 0.8, grassland: 1.2, pasture: 1.3, forest: 1.4 };

/** Temperature is shown at this humidity, so that the real one can read as raising the score or as lowering it. */
const REFERENCE_RH_PCT = 60;
const RAINING_MM = 0.1;
const SOAKING_MM = 5;
const WARM_SEASON_C = 18;

const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

function temperatureLabel(tempC: number, { wakesC, bestFromC, bestToC }: Comfort): FactorKey {
  if (tempC <= wakesC) return 'cold';
  if (tempC > bestToC) return 'hot';
  return tempC < Math.min(bestFromC, WARM_SEASON_C) ? 'cool' : 'warm';
}

function stepsOf({ tempC, rhPct }: IndexedHour, comfort: Comfort, multipliers: [FactorKey, number][]): Step[] {
  const { wakesC, bestFromC, bestToC, stopsC, bestRhPct } = comfort;
  const temperature = clamp(Math.min((tempC - wakesC) / (bestFromC - wakesC), (stopsC - tempC) / (stopsC - bestToC)), 0, 1);
  const atHumidity = (pct: number) => 100 * temperature * clamp(pct / bestRhPct, 0.3, 1);

  let product = atHumidity(rhPct);
  const steps: Step[] = [
    { labelKey: temperatureLabel(tempC, comfort), product: atHumidity(REFERENCE_RH_PCT) },
    { labelKey: rhPct > REFERENCE_RH_PCT ? 'humid' : 'dry', product },
  ];
  for (const [labelKey, multiplier] of multipliers) {
    product *= multiplier;
    steps.push({ labelKey, product });
  }
  return steps;
}

/** 100 · T · H · W · R · S · D */
export function mosquitoSteps(hour: IndexedHour, seasonHighC: number | null, timeOfDay: TimeOfDay): Step[] {
  return stepsOf(hour, MOSQUITO_COMFORT, [
    ['wind', clamp(1 - (0.7 * (hour.windKmh - 10)) / 15, 0.3, 1)],
    // Most rainy hours follow a soaking, so rain now has to win or it would hardly ever count.
    hour.precipMm >= RAINING_MM ? ['raining', 0.8] : ['recentRain', hour.recentRainMm >= SOAKING_MM ? 1.2 : 1],
    ['coolSeason', seasonHighC !== null && seasonHighC < WARM_SEASON_C ? 0.4 : 1],
    timeOfDay === 'twilight' ? ['twilight', 1.2] : ['midday', timeOfDay === 'midday' ? 0.7 : 1],
  ]);
}

/** 100 · T′ · H′ · habitat */
export function tickSteps(hour: IndexedHour, habitat: Habitat): Step[] {
  return stepsOf(hour, TICK_COMFORT, [['habitat', HABITAT_FACTORS[habitat]]]);
}
