import { createFft } from './fft';

const FFT_SIZE = 2048;
export const AVERAGED_FRAMES = 8;
const HOP = FFT_SIZE / 2;
const BINS = FFT_SIZE / 2;

/** Faster sound is thinned to about this rate, so that a bin is about 8 Hz wide on every phone. */
const ANALYSIS_RATE = 16_000;

/** Gives a full-scale sine a power of 1 under the Hann window. */
const POWER_SCALE = (4 / FFT_SIZE) ** 2;

/** `power` is the mean over the last `frames` frames, by bin. */
export type Spectrum = { power: Float64Array; binHz: number; frames: number };

export const decibels = (power: number) => 10 * Math.log10(power);

/** Takes sound in chunks of any length. Gives the new spectrum, or null when a chunk completes no frame. */
export function createSpectrumAnalyser(sampleRate: number) {
  const fft = createFft(FFT_SIZE);
  const hann = Float64Array.from({ length: FFT_SIZE }, (_, i) => Math.sin((Math.PI * i) / FFT_SIZE) ** 2);
  const groupSize = Math.max(1, Math.round(sampleRate / ANALYSIS_RATE));
  const frame = new Float64Array(FFT_SIZE);
  const real = new Float64Array(FFT_SIZE);
  const imaginary = new Float64Array(FFT_SIZE);
  const recent: Float64Array[] = [];
  let filled = 0;
  let groupSum = 0;
  let grouped = 0;

  function finishFrame() {
    for (let i = 0; i < FFT_SIZE; i++) real[i] = (frame[i] ?? 0) * (hann[i] ?? 0);
    fft(real, imaginary.fill(0));

    const power = new Float64Array(BINS);
    for (let bin = 0; bin < BINS; bin++) power[bin] = ((real[bin] ?? 0) ** 2 + (imaginary[bin] ?? 0) ** 2) * POWER_SCALE;
    if (recent.push(power) > AVERAGED_FRAMES) recent.shift();

    frame.copyWithin(0, HOP);
    filled -= HOP;
  }

  function average(): Spectrum {
    const frames = recent.length;
    const power = new Float64Array(BINS);
    for (const one of recent) for (let bin = 0; bin < BINS; bin++) power[bin] = (power[bin] ?? 0) + (one[bin] ?? 0) / frames;
    return { power, binHz: sampleRate / groupSize / FFT_SIZE, frames };
  }

  return (samples: Float32Array): Spectrum | null => {
    let hasNewFrame = false;
    for (let i = 0; i < samples.length; i++) {
      groupSum += samples[i] ?? 0;
      if (++grouped < groupSize) continue;
      frame[filled++] = groupSum / groupSize;
      groupSum = grouped = 0;
      if (filled < FFT_SIZE) continue;
      finishFrame();
      hasNewFrame = true;
    }
    return hasNewFrame ? average() : null;
  };
}
