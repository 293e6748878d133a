/** A radix-2 fast Fourier transform of `size` points, a power of two. The returned function transforms its arrays in place. */
export function createFft(size: number) {
  const cosines = Float64Array.from({ length: size / 2 }, (_, k) => Math.cos((2 * Math.PI * k) / size));
  const sines = Float64Array.from({ length: size / 2 }, (_, k) => -Math.sin((2 * Math.PI * k) / size));
  const bitReversed = new Uint32Array(size);
  for (let i = 1; i < size; i++) bitReversed[i] = ((bitReversed[i >> 1] ?? 0) >> 1) | (i & 1 ? size >> 1 : 0);

  function reorder(values: Float64Array) {
    for (let i = 0; i < size; i++) {
      const j = bitReversed[i] ?? 0;
      if (j <= i) continue;
      const held = values[i] ?? 0;
      values[i] = values[j] ?? 0;
      values[j] = held;
    }
  }

  return (real: Float64Array, imaginary: Float64Array) => {
    reorder(real);
    reorder(imaginary);
    for (let half = 1; half < size; half *= 2) {
      const stride = size / (2 * half);
      for (let k = 0; k < half; k++) {
        const cos = cosines[k * stride] ?? 0;
        const sin = sines[k * stride] ?? 0;
        for (let even = k; even < size; even += 2 * half) {
          const odd = even + half;
          const evenRe = real[even] ?? 0;
          const evenIm = imaginary[even] ?? 0;
          const oddRe = real[odd] ?? 0;
          const oddIm = imaginary[odd] ?? 0;
          const turnedRe = oddRe * cos - oddIm * sin;
          const turnedIm = oddRe * sin + oddIm * cos;
          real[even] = evenRe + turnedRe;
          imaginary[even] = evenIm + turnedIm;
          real[odd] = evenRe - turnedRe;
          imaginary[odd] = evenIm - turnedIm;
        }
      }
    }
  };
}
