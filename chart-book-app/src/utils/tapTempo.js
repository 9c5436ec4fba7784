import { RANGES, clamp } from '../music/limits.js';

const MINUTE_MS = 60000;
const TAPS_KEPT = 8;
// Longer than a beat at the slowest tempo.
export const FRESH_START_MS = 2000;
const CHANGE_OF_PACE = 1.4;

const beatMsOf = (taps) => (taps.at(-1) - taps[0]) / (taps.length - 1);

/** The times of the taps that still count. A long wait or a clear change of pace starts again. */
export function withTap(taps, time) {
  const gap = time - taps.at(-1);
  if (!taps.length || gap > FRESH_START_MS) return [time];
  const pace = taps.length > 1 ? gap / beatMsOf(taps) : 1;
  const isSteady = pace < CHANGE_OF_PACE && pace > 1 / CHANGE_OF_PACE;
  return [...taps.slice(isSteady ? 1 - TAPS_KEPT : -1), time];
}

/** The tempo of two or more taps. */
export const tappedTempo = (taps) => clamp(Math.round(MINUTE_MS / beatMsOf(taps)), RANGES.tempo);
