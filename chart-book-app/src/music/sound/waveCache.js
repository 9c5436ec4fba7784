import { MEGABYTE } from '../limits.js';
import { createWave, fillWave } from './wave.js';

const MAX_CACHE_BYTES = 18 * MEGABYTE;
const MIDI_PITCH_COUNT = 128;

/** An LRU cache of resampled waves, so that a repeated note costs only a multiply-add a frame. */
export function createWaveCache() {
  const entriesBySound = new Map();
  let byteCount = 0;
  let accessCount = 0;

  return {
    /**
     * @param {number} layer Distinguishes the waves of one pitch, such as velocity layers.
     * @param {() => import('./wave.js').Shading} getShading Called on a cache miss.
     */
    getWave(soundId, pitch, layer, getShading) {
      const key = layer * MIDI_PITCH_COUNT + pitch;
      if (!entriesBySound.has(soundId)) entriesBySound.set(soundId, new Map());
      const entries = entriesBySound.get(soundId);
      let entry = entries.get(key);
      if (!entry) {
        entry = { soundId, key, wave: createWave(getShading()), lastAccess: 0 };
        entries.set(key, entry);
      }
      entry.lastAccess = ++accessCount;
      return entry.wave;
    },

    fill(wave, frames, expected) {
      byteCount -= wave.pairs.byteLength;
      fillWave(wave, frames, expected);
      byteCount += wave.pairs.byteLength;
    },

    /**
     * Evicts down to MAX_CACHE_BYTES. The waves of `activeVoices` are exempt: evicting a long note
     * would resample it from its start in every call.
     */
    evictWaves(activeVoices) {
      if (byteCount <= MAX_CACHE_BYTES) return;
      const activeWaves = new Set(activeVoices.map(({ wave }) => wave));
      const candidates = [...entriesBySound.values()]
        .flatMap((entries) => [...entries.values()])
        .filter(({ wave }) => !activeWaves.has(wave))
        .sort((a, b) => a.lastAccess - b.lastAccess);
      for (const { soundId, key, wave } of candidates) {
        if (byteCount <= MAX_CACHE_BYTES) return;
        byteCount -= wave.pairs.byteLength;
        entriesBySound.get(soundId).delete(key);
      }
    },
  };
}
