import { createFft, inputOrder, rotations } from './fft.js';

/** The modified cosine transform of `2 * lines` samples, by an FFT a quarter of that size. */
export function createMdct(lines) {
  const half = lines >> 1;
  const fft = createFft(half);
  const order = inputOrder(half);
  const [cosines, sines] = rotations(half, (i) => (-Math.PI * (i + 1 / 8)) / lines);
  const re = new Float64Array(half);
  const im = new Float64Array(half);

  /** Windows the samples, folds their outer quarters inwards and pairs them as complex numbers. */
  function fold(samples, shape) {
    for (let i = 0; i < half; i++) {
      const isEarly = 2 * i < half;
      const a = 3 * half - 1 - 2 * i;
      const b = isEarly ? 3 * half + 2 * i : 2 * i - half;
      const c = half + 2 * i;
      const d = (isEarly ? half : 5 * half) - 1 - 2 * i;
      const x = (isEarly ? -samples[b] : samples[b]) * shape[b] - samples[a] * shape[a];
      const y = (isEarly ? samples[d] : -samples[d]) * shape[d] - samples[c] * shape[c];
      const cos = cosines[i];
      const sin = sines[i];
      const to = order[i];
      re[to] = x * cos - y * sin;
      im[to] = x * sin + y * cos;
    }
  }

  return function transform(samples, shape, spectrum) {
    fold(samples, shape);
    fft(re, im);
    for (let i = 0; i < half; i++) {
      const x = re[i];
      const y = im[i];
      const cos = cosines[i];
      const sin = sines[i];
      spectrum[2 * i] = x * cos - y * sin;
      spectrum[lines - 1 - 2 * i] = -(x * sin + y * cos);
    }
  };
}
