import type { Habitat, Place } from '@/shared/domain/place';
import { looksEmpty } from '@/shared/domain/typedText';
import { countCharacters } from '@stillgrass/contract/limits';
import type { Point } from '@stillgrass/contract/point';

/** Beside home. */
export const PLACES_MAX = 10;
export const PLACE_NAME_MAX = 40;

export type PlaceDraft = { name: string; habitat: Habitat | null; point: Point | null };

export function draftOf(place: Place | undefined): PlaceDraft {
  if (!place) return { name: '', habitat: null, point: null };
  return { name: place.name, habitat: place.habitat, point: { lat: place.lat, lon: place.lon } };
}

export function tidyName(typed: string): string {
  return typed.normalize().replace(/\s+/g, ' ').trim();
}

/** Cards and reminders tell places apart by name alone, so no two may share one. */
export function nameProblem(typed: string, others: readonly Place[]): 'nameMissing' | 'nameTooLong' | 'nameTaken' | null {
  const name = tidyName(typed).toLowerCase();
  if (looksEmpty(name)) return 'nameMissing';
  if (countCharacters(typed) > PLACE_NAME_MAX) return 'nameTooLong';
  return others.some((other) => other.name.toLowerCase() === name) ? 'nameTaken' : null;
}
