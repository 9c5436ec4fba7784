import { MEGABYTE } from '../limits.js';
import { createWave, fillWave } from './wave.js';

export const CACHE_BYTES = 24 * MEGABYTE;

/** Keeps each pitch and tone resampled, so that playing it again is only adding it up. */
export function createWaveCache(maxBytes = CACHE_BYTES) {
  const waves = new Map();
  let bytes = 0;

  return {
    /** @param {() => import('./wave.js').Shading} shade */
    find(key, shade) {
      const wave = waves.get(key) ?? createWave(shade());
      // A Map keeps the order of insertion, which is thus the order of last use.
      waves.delete(key);
      waves.set(key, wave);
      return wave;
    },

    fill(wave, frames, expected = frames) {
      bytes -= wave.samples.byteLength;
      fillWave(wave, frames, expected);
      bytes += wave.samples.byteLength;
    },

    /** Call between renders, when no voice holds a wave. */
    trim() {
      for (const [key, wave] of waves) {
        if (bytes <= maxBytes) return;
        bytes -= wave.samples.byteLength;
        waves.delete(key);
      }
    },
  };
}
