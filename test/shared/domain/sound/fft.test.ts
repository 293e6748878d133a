import { createFft } from '@/shared/domain/sound/fft';
import { whiteNoise } from '@test/support/sound';

const { cos, sin, PI } = Math;

function directDft(real, imaginary, bin) {
  let [re, im] = [0, 0];
  for (let i = 0; i < real.length; i++) {
    const angle = (-2 * PI * bin * i) / real.length;
    re += real[i] * cos(angle) - imaginary[i] * sin(angle);
    im += real[i] * sin(angle) + imaginary[i] * cos(angle);
  }
  return [re, im];
}

test.each([2, 16, 2048])('the %i-point FFT agrees with a direct DFT in every bin', (size) => {
  const input = [1, 2].map((seed) => Float64Array.from(whiteNoise(seed, 1).subarray(0, size)));
  const [real, imaginary] = input.map((part) => part.slice());
  createFft(size)(real, imaginary);

  const errors = real.map((_, bin) => {
    const [re, im] = directDft(...input, bin);
    return Math.hypot(real[bin] - re, imaginary[bin] - im);
  });
  expect(Math.max(...errors)).toBeLessThan(1e-8);
});
