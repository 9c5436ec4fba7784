import { SAMPLE_RATE } from './frames.js';
import { listVoices } from './voices.js';

const LOOKAHEAD_FRAMES = 4 * SAMPLE_RATE;

const hasSameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/**
 * Memoises `listVoices`, which would otherwise dominate the cost of short spans. It compares
 * notes and mixers by identity, so callers must not mutate them.
 */
export function createVoicePlanner(sources) {
  let plan = null;

  /** @returns {import('./voices.js').Voice[]} At least those that sound in the span, by start. */
  return function planVoices(notes, startFrame, endFrame, mixer) {
    const isCovered = plan !== null && plan.startFrame <= startFrame && endFrame <= plan.endFrame;
    if (isCovered && plan.mixer === mixer && hasSameItems(plan.notes, notes)) return plan.voices;

    const horizon = endFrame + LOOKAHEAD_FRAMES;
    const voices = listVoices(notes, startFrame, horizon, mixer, sources);
    plan = { notes: [...notes], mixer, startFrame, endFrame: horizon, voices };
    return voices;
  };
}
