import { createSpectrumAnalyser, decibels, type Spectrum } from './spectrum';
import { findTone, MAX_HZ, MIN_HZ } from './tone';

const BAR_HZ = 50;
const BAR_COUNT = (MAX_HZ - MIN_HZ) / BAR_HZ;

/** Microphones differ widely in gain, so the bars are scaled to the sound itself: its background sits near the bottom. */
const BAR_RANGE_DB = 40;
const HEADROOM_DB = 32;
const SILENCE_DB = -120;

/** `bars` are heights from 0 to 1, evenly spaced from MIN_HZ to MAX_HZ. */
export type ToneReading = { peakHz: number | null; bars: number[] };

export const NO_SOUND: ToneReading = { peakHz: null, bars: new Array<number>(BAR_COUNT).fill(0) };

/** The index of the bar that holds a frequency. */
export const barOf = (hz: number) => Math.min(BAR_COUNT - 1, Math.floor((hz - MIN_HZ) / BAR_HZ));

/** It holds one frame of sound, about an eighth of a second, and nothing older that could be played back. */
export function createToneMeter(sampleRate: number) {
  const analyse = createSpectrumAnalyser(sampleRate);
  let reading = NO_SOUND;

  return {
    sampleRate,
    /** The latest reading: the same object until there is enough sound for a new one. */
    push(samples: Float32Array): ToneReading {
      const spectrum = analyse(samples);
      if (spectrum) reading = { peakHz: findTone(spectrum), bars: toBars(spectrum) };
      return reading;
    },
  };
}

function toBars({ power, binHz }: Spectrum): number[] {
  const firstBin = (bar: number) => Math.round((MIN_HZ + bar * BAR_HZ) / binHz);
  const levels = NO_SOUND.bars.map((_, bar) => decibels(Math.max(...power.subarray(firstBin(bar), firstBin(bar + 1) + 1))));
  const background = [...levels].sort((a, b) => a - b)[BAR_COUNT >> 1] ?? SILENCE_DB;
  const top = Math.max(background + HEADROOM_DB, ...levels);
  return levels.map((level) => (level > SILENCE_DB ? Math.max(0, 1 - (top - level) / BAR_RANGE_DB) : 0));
}
