import { RATE } from './signal.js';

/**
 * A second-order filter from the coefficients of s², s and 1 above and below the line of its
 * analogue response, by the bilinear transform.
 */
function fromAnalogue(hertz, above, below) {
  const k = 1 / Math.tan((Math.PI * hertz) / RATE);
  const digital = ([s2, s1, s0]) => [
    s2 * k * k + s1 * k + s0,
    2 * (s0 - s2 * k * k),
    s2 * k * k - s1 * k + s0,
  ];
  const [scale, ...feedback] = digital(below);
  return [...digital(above), ...feedback].map((coefficient) => coefficient / scale);
}

export const lowPass = (hertz) => fromAnalogue(hertz, [0, 0, 1], [1, Math.SQRT2, 1]);

export const highPass = (hertz, q = Math.SQRT1_2) => fromAnalogue(hertz, [1, 0, 0], [1, 1 / q, 1]);

export function bell(hertz, decibels, q = 0.7) {
  const gain = 10 ** (decibels / 40);
  return fromAnalogue(hertz, [1, gain / q, 1], [1, 1 / gain / q, 1]);
}

export function highShelf(hertz, decibels) {
  const gain = 10 ** (decibels / 40);
  const slope = Math.sqrt(2 * gain);
  return fromAnalogue(hertz, [gain * gain, gain * slope, gain], [1, slope, gain]);
}

export function equalise(samples, filters = []) {
  const result = new Float32Array(samples);
  for (const [b0, b1, b2, a1, a2] of filters) {
    let first = 0;
    let second = 0;
    for (let i = 0; i < result.length; i++) {
      const input = result[i];
      const output = b0 * input + first;
      first = b1 * input - a1 * output + second;
      second = b2 * input - a2 * output;
      result[i] = output;
    }
  }
  return result;
}
