import { RANGES, clamp } from '../limits.js';

const KEYS_IN_CYCLE = 12;
const FIRST_STEP = 5;
const FIRST_CLIMB = 40;

/** The practice fields that turn speeding up on, with a top tempo worth climbing to. */
export function speedUpFrom(tempo, { tempoMax }) {
  const isUseful = tempoMax > tempo && tempoMax < RANGES.tempo.max;
  return {
    tempoStep: FIRST_STEP,
    tempoMax: isUseful ? tempoMax : clamp(tempo + FIRST_CLIMB, RANGES.tempo),
  };
}

/** The repeats that climb to the top tempo and give it its full turn. */
export const repeatsToTop = (tempo, { tempoStep, tempoEvery, tempoMax }) =>
  (Math.ceil((tempoMax - tempo) / tempoStep) + 1) * tempoEvery;

/** The repeats for all twelve keys, with fewer passes in each if they would not otherwise fit. */
export function twelveKeys({ keyEvery }) {
  const passes = Math.min(keyEvery, Math.floor(RANGES.repeats.max / KEYS_IN_CYCLE));
  return { passes, repeats: passes * KEYS_IN_CYCLE };
}
