import { countdownOf, type Countdown } from '@/shared/domain/larva';
import type { Pin } from '@/shared/domain/pin';
import { MARKER_TONES } from '@/shared/map/markerTones';
import type { Marker } from '@/shared/map/messages';
import type { Tone } from '@/shared/theme/tokens';

/** A pin as it looks at one moment. A resolved pin has no marker. */
export type PinEntry = { pin: Pin; countdown: Countdown | null; marker: Marker | null; tone: Tone };

export function entryOf(pin: Pin, now: Date): PinEntry {
  if (pin.status === 'resolved') return { pin, countdown: null, marker: null, tone: 'neutral' };
  const countdown = countdownOf(pin, now);
  const style = countdown?.stage ?? 'terrain';
  return { pin, countdown, marker: { id: pin.id, lat: pin.lat, lon: pin.lon, glyph: pin.kind, style }, tone: MARKER_TONES[style] };
}

export function isDue({ countdown }: PinEntry): boolean {
  return countdown !== null && countdown.stage !== 'waiting';
}

/** Water by what is due first, terrain by what is newest, and resolved pins last. */
export function byUrgency(a: PinEntry, b: PinEntry): number {
  if (a.pin.status !== b.pin.status) return a.pin.status === 'active' ? -1 : 1;
  if (a.countdown && b.countdown) return a.countdown.dueAt.getTime() - b.countdown.dueAt.getTime();
  return Number(a.pin.createdAt < b.pin.createdAt) - Number(a.pin.createdAt > b.pin.createdAt);
}
