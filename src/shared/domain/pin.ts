import type { Mode } from '@stillgrass/contract/mode';
import type { Point } from '@stillgrass/contract/point';

import { metresBetween } from './distance';

export const PIN_KINDS = {
  mosquito: ['container', 'puddle', 'gutter', 'pond', 'tire', 'other'],
  tick: ['tall_grass', 'forest_edge', 'pasture', 'leaf_litter', 'other'],
} as const satisfies Record<Mode, readonly string[]>;

export const PIN_NOTES_MAX = 500;

/** Pins this close to a place raise its estimate. */
export const NEARBY_METRES = 500;

export type PinKind = (typeof PIN_KINDS)[Mode][number];

/** Standing water in mosquito mode, risky terrain in tick mode. */
export type Pin = Point & {
  id: string;
  mode: Mode;
  kind: PinKind;
  notes: string;
  createdAt: string;
  lastResetAt: string;
  status: 'active' | 'resolved';
  /** The length of the countdown, fixed when a water pin is saved or reset. Terrain has none. */
  larvaDays: number | null;
};

export function isNearby(pin: Point, place: Point): boolean {
  return metresBetween(pin, place) <= NEARBY_METRES;
}

export function countNearbyPins(pins: readonly Pin[], mode: Mode, point: Point): number {
  return pins.filter((pin) => pin.mode === mode && pin.status === 'active' && isNearby(pin, point)).length;
}
