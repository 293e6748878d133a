import type { CalendarDate } from '@/shared/domain/calendar';
import type { Mode } from '@stillgrass/contract/mode';

/** The score at which each level starts. */
export const LEVEL_FLOORS = { low: 0, moderate: 25, high: 50, very_high: 75 } as const;
export const SCORE_MAX = 100;

export type Level = keyof typeof LEVEL_FLOORS;

export function levelOf(score: number): Level {
  if (score >= LEVEL_FLOORS.very_high) return 'very_high';
  if (score >= LEVEL_FLOORS.high) return 'high';
  return score >= LEVEL_FLOORS.moderate ? 'moderate' : 'low';
}

type WeatherFactorKey = 'cold' | 'cool' | 'warm' | 'hot' | 'humid' | 'dry' | 'wind' | 'raining' | 'recentRain' | 'coolSeason';

export type FactorKey = WeatherFactorKey | 'twilight' | 'midday' | 'habitat' | 'waterPins' | 'terrainPins' | 'sightings' | 'capped';

export type Factor = { labelKey: FactorKey; delta: number };

/** The factors' deltas add up to the score. `date` is on the place's calendar. */
export type RiskResult = { mode: Mode; score: number; level: Level; factors: Factor[]; date: CalendarDate };

/** What a score is for: this minute, or a forecast day's 12:00. */
export type Moment = 'now' | 'midday';
