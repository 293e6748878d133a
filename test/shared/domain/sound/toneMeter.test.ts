import fc from 'fast-check';

import { barOf, createToneMeter } from '@/shared/domain/sound/toneMeter';
import { mix, rumble, sine, whiteNoise } from '@test/support/sound';

const BIN_HZ = 16_000 / 2048;
const read = (samples, rate = 16_000) => createToneMeter(rate).push(samples);
const expectTone = ({ peakHz }, hz) => expect(Math.abs(peakHz - hz)).toBeLessThan(BIN_HZ);

function readInChunks(samples, size) {
  const meter = createToneMeter(16_000);
  return Array.from({ length: Math.ceil(samples.length / size) }, (_, i) => meter.push(samples.subarray(i * size, (i + 1) * size)));
}

test('a pure tone anywhere in the range reads true within one bin, at any rate a phone delivers', () => {
  const tones = fc.integer({ min: 1000, max: 20_000 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(tones, fc.constantFrom(8000, 16_000, 22_050, 44_100, 48_000), (hz, rate) => {
      const reading = read(sine(hz, 0.3, { seconds: 0.3, rate }), rate);
      expectTone(reading, hz);
      expect(reading.bars[barOf(reading.peakHz)]).toBe(1);
    }),
    { seed: 1, numRuns: 100, examples: [100, 2000].flatMap((hz) => [16_000, 44_100].map((rate) => [hz, rate])) },
  );
});

test('silence shows no tone and no bars', () => {
  const { peakHz, bars } = read(new Float32Array(16_000));
  expect(peakHz).toBeNull();
  expect(new Set(bars)).toEqual(new Set([0]));
});

test.each([
  ['white noise', whiteNoise],
  ['rumble', rumble],
])('%s never shows a tone, from its first moment on', (_, noise) => {
  const readings = [1, 2, 3, 4, 5, 6].flatMap((seed) => readInChunks(noise(seed, 0.02, { seconds: 2 }), 1600));
  expect(readings.filter(({ peakHz }) => peakHz !== null)).toEqual([]);
  expect(readings.every(({ bars }) => bars.every((bar) => bar >= 0 && bar <= 1))).toBe(true);
});

test.each([50, 60, 2100, 5000])('a tone of %i Hz is out of range', (hz) => {
  expect(read(sine(hz)).peakHz).toBeNull();
});

test('a faint wingbeat wins over rumble and a hum ten times as strong', () => {
  expectTone(read(mix(rumble(1), sine(100, 0.3), sine(435, 0.03))), 435);
});

test('a wingbeat wins over its louder octave', () => {
  expectTone(read(mix(rumble(1), sine(435, 0.03), sine(870, 0.1))), 435);
});

test('a tone is not halved for a far fainter one below it, nor for a hum', () => {
  expectTone(read(mix(sine(435, 0.01), sine(870, 0.3))), 870);
  expectTone(read(mix(sine(240, 0.1), sine(480, 0.1))), 480);
});

test('a tone is gone within a second of its end', () => {
  const meter = createToneMeter(16_000);
  expectTone(meter.push(sine(500)), 500);
  expect(meter.push(whiteNoise(1)).peakHz).toBeNull();
});

test('the reading does not depend on how the sound is cut into chunks', () => {
  const sound = mix(rumble(3), sine(612));
  for (const size of [7, 1024, 1600, 5000]) expect(readInChunks(sound, size).at(-1)).toEqual(read(sound));
});
