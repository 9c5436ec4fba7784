import { mod12 } from '../../theory/pitches.js';
import { moveByScaleSteps, transposeAbove } from '../harmony.js';
import { findMinimum } from './findMinimum.js';

/**
 * Riff symbols whose pitch depends on the next note:
 *   < >  half steps from below or above
 *   c    half steps from the nearer side
 *   w    scale steps
 *   n    the triad tone that leads best to it
 *   a    the next note itself, early
 */
export const APPROACH_SYMBOLS = '<>cwna';

/** By the semitones from a linking tone to its target. Steps are best, then fourths and fifths. */
const LINK_COSTS = { 1: 0, 2: 0, 5: 1.5, 7: 1.5 };
const WEAK_LINK_COST = 5;
const REPEATED_NOTE_COST = 6;

/** A scale run falls to a target this many semitones above the bass note, and rises to any other. */
const FALLING_RUN_INTERVALS = [1, 2, 7, 8, 9];

function findLinkingTone({ harmony, fromPitch, targetPitch, minPitch }) {
  if (harmony.isSlash) return fromPitch;
  const lowestPitch = Math.max(minPitch, targetPitch - 7);
  const candidates = [0, harmony.third ?? 0, harmony.fifth].map((tone) =>
    transposeAbove(lowestPitch, harmony.root + tone)
  );
  return findMinimum(candidates, (pitch) => {
    const leapCost = pitch === fromPitch ? REPEATED_NOTE_COST : Math.abs(pitch - fromPitch) / 3;
    return leapCost + (LINK_COSTS[Math.abs(pitch - targetPitch)] ?? WEAK_LINK_COST);
  });
}

/** Returns -1 for a run that starts below `targetPitch`, or 1 for one that starts above it. */
function getRunSide(symbol, noteCount, { harmony, fromPitch, targetPitch, minPitch }) {
  // Scale runs go by pitch class, so that the bass and a guitar's bass strings agree.
  if (symbol === 'w')
    return FALLING_RUN_INTERVALS.includes(mod12(targetPitch - harmony.bass)) ? 1 : -1;
  if (symbol === '>' || targetPitch - noteCount < minPitch) return 1;
  if (symbol === '<') return -1;
  const nearerSide = fromPitch > targetPitch ? 1 : -1;
  const repeatsNote = targetPitch + nearerSide * noteCount === fromPitch;
  return repeatsNote ? -nearerSide : nearerSide;
}

/**
 * Returns the pitches of `noteCount` consecutive approach notes.
 * @param {{harmony: object, fromPitch: number, targetPitch: number, minPitch: number}} approach
 */
export function getApproachPitches(symbol, noteCount, approach) {
  const { harmony, targetPitch, minPitch } = approach;
  if (symbol === 'a') return Array(noteCount).fill(targetPitch);
  if (symbol === 'n') return Array(noteCount).fill(findLinkingTone(approach));
  const side = getRunSide(symbol, noteCount, approach);
  return Array.from({ length: noteCount }, (_, index) => {
    const stepCount = side * (noteCount - index);
    const pitch =
      symbol === 'w' ? moveByScaleSteps(harmony, targetPitch, stepCount) : targetPitch + stepCount;
    return pitch < minPitch ? pitch + 12 : pitch;
  });
}
