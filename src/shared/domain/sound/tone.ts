import { AVERAGED_FRAMES, decibels, type Spectrum } from './spectrum';

export const MIN_HZ = 100;
export const MAX_HZ = 2000;

/** Rooms, wind and hands rumble below this, far louder than a mosquito. */
const RUMBLE_HZ = 300;
const NEIGHBOUR_BINS = 20;
const CLEAR_TONE_DB = 7;
const CLEAR_FUNDAMENTAL_DB = 4;
const FUNDAMENTAL_WITHIN_DB = 20;
/** A wingbeat wanders while it is averaged, so it peaks only roughly at half its octave. */
const DRIFT_BINS = 3;
/** A peak this far below the loudest sound is an artefact of rounding the samples. */
const DYNAMIC_RANGE_DB = 70;

type Peak = { bin: number; hz: number; db: number };

/** The frequency that stands out of the spectrum, or null when none does. */
export function findTone(spectrum: Spectrum): number | null {
  const peaks = findPeaks(spectrum);
  const [strongest] = peaks.sort((a, b) => withoutRumble(b) - withoutRumble(a));
  if (!strongest || !standsOut(spectrum, strongest, CLEAR_TONE_DB)) return null;
  if (strongest.db < decibels(Math.max(...spectrum.power)) - DYNAMIC_RANGE_DB) return null;

  // A small microphone often hears a wingbeat's octave louder than the wingbeat itself.
  const fundamental = peaks.find(
    (peak) =>
      Math.abs(peak.hz - strongest.hz / 2) <= DRIFT_BINS * spectrum.binHz &&
      peak.hz >= RUMBLE_HZ &&
      peak.db >= strongest.db - FUNDAMENTAL_WITHIN_DB &&
      standsOut(spectrum, peak, CLEAR_FUNDAMENTAL_DB),
  );
  return Math.min(MAX_HZ, Math.max(MIN_HZ, (fundamental ?? strongest).hz));
}

function findPeaks({ power, binHz }: Spectrum): Peak[] {
  const dbAt = (bin: number) => decibels(power[bin] ?? 0);
  const peaks: Peak[] = [];
  for (let bin = Math.round(MIN_HZ / binHz); bin <= Math.round(MAX_HZ / binHz); bin++) {
    const db = dbAt(bin);
    const rise = db - dbAt(bin - 1);
    const fall = db - dbAt(bin + 1);
    // A parabola through the three levels places the peak between bins.
    if (rise > 0 && fall >= 0) peaks.push({ bin, db, hz: (bin + (rise - fall) / (2 * (rise + fall))) * binHz });
  }
  return peaks;
}

/** The peak's level behind a fourth-order high-pass filter. */
const withoutRumble = ({ hz, db }: Peak) => db - decibels(1 + (RUMBLE_HZ / hz) ** 8);

function standsOut({ power, frames }: Spectrum, { bin, db }: Peak, byDb: number) {
  const neighbours = power.slice(Math.max(0, bin - NEIGHBOUR_BINS), bin + NEIGHBOUR_BINS + 1).sort();
  const median = neighbours[neighbours.length >> 1] ?? 0;
  // Noise is spikier over the first few frames, so a tone has to clear more.
  return db - decibels(median) >= byDb + decibels(AVERAGED_FRAMES / frames);
}
