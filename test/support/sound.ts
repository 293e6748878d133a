const RATE = 16_000;

export const sine = (hz: number, level = 0.3, { seconds = 1, rate = RATE } = {}) =>
  Float32Array.from({ length: seconds * rate }, (_, i) => level * Math.sin((2 * Math.PI * hz * i) / rate));

export function whiteNoise(seed: number, level = 0.1, { seconds = 1, rate = RATE } = {}) {
  let state = seed;
  return Float32Array.from({ length: seconds * rate }, () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return (level * state) / 2 ** 31;
  });
}

/** Noise that grows louder toward the low end, as a room's does. */
export function rumble(seed: number, level = 0.02, shape = {}) {
  let sum = 0;
  return whiteNoise(seed, level, shape).map((sample) => (sum = 0.99 * sum + sample));
}

export const mix = (...sounds: Float32Array[]) => sounds.reduce((sum, sound) => sum.map((sample, i) => sample + (sound[i] ?? 0)));

/** A 16-bit mono WAV file at 16 kHz. */
export function toWav(samples: Float32Array) {
  const data = Buffer.from(Int16Array.from(samples, (sample) => Math.round(sample * 32767)).buffer);
  const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const halfWords = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
  const format = [Buffer.from('fmt '), words(16), halfWords(1, 1), words(RATE, RATE * 2), halfWords(2, 16)];
  const body = Buffer.concat([Buffer.from('WAVE'), ...format, Buffer.from('data'), words(data.length), data]);
  return Buffer.concat([Buffer.from('RIFF'), words(body.length), body]);
}
