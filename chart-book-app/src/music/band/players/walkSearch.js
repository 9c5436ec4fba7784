import { toneSet } from '../../theory/chordTones.js';
import { BASS_MAX_PITCH, BASS_MIN_PITCH } from './ranges.js';

/**
 * @typedef {object} Segment Up to four notes of a walking line over one chord.
 * @property {import('../harmony.js').Harmony} harmony
 * @property {number} noteCount
 * @property {number} firstPitch
 * @property {number} [previousPitch] The pitch played before `firstPitch`.
 * @property {{pitch: number, cost: number}[]} targets Candidates for the note after the segment.
 * @property {boolean} prefersHalfStep Whether to reach the target by half step.
 * @property {number} stepCost Above 0 it favors arpeggios, and below 0 scales.
 */

/** By interval size, from the unison to the octave. */
const INTERVAL_COSTS = [5, 0, 0, 0.5, 0.6, 1.1, 3, 1.3, 2.4, 2.4, 3.6, 7, 2];
/** Ordered by cost, so that the search finds a good line early and prunes the rest. */
const INTERVALS = [1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 7, -7, 12, -12, 8, -8, 9, -9];
const STRONG_APPROACH_INTERVALS = [2, 5, 7];

const COSTS = {
  scaleTone: 0.25,
  chromaticTone: 0.7,
  earlyChromaticTone: 1.2,
  nonChordToneOnBeatThree: 0.8,
  leapFromScaleTone: 3,
  leapToScaleTone: 1,
  missingBassNote: 1.4,
  returnToFirstPitch: 1,
  directionChange: 0.45,
  secondLeap: 1.6,
  returnToPitch: 1.6,
  earlyTarget: 1,
  otherApproach: 2.6,
  weakApproach: 5,
};
const MAX_RANDOM_COST = 1.3;

const [CHORD_TONE, SCALE_TONE, CHROMATIC_TONE] = [0, 1, 2];

/** Returns CHORD_TONE, SCALE_TONE or CHROMATIC_TONE for each pitch class. */
function classifyPitchClasses({ root, bass, third = 0, fifth, seventh = 0, scale }) {
  const chordTones = toneSet([0, third, fifth, seventh, bass - root], root);
  const scaleTones = toneSet(scale, root);
  return Array.from({ length: 12 }, (_, pitchClass) => {
    if (chordTones & (1 << pitchClass)) return CHORD_TONE;
    return scaleTones & (1 << pitchClass) ? SCALE_TONE : CHROMATIC_TONE;
  });
}

/**
 * Finds the lowest-cost line for `segment` by branch and bound. A random cost for each pitch class
 * varies the result.
 * @param {Segment} segment
 * @returns {number[]} `noteCount` pitches, followed by the selected target.
 */
export function searchWalkingLine(segment, random) {
  const { noteCount, firstPitch, previousPitch, targets, prefersHalfStep, stepCost } = segment;
  const toneTypes = classifyPitchClasses(segment.harmony);
  const randomCosts = toneTypes.map(() => random() * MAX_RANDOM_COST);
  const isBassNote = (pitch) => pitch % 12 === segment.harmony.bass;
  const line = [firstPitch];
  let bestLine;
  let bestCost = Infinity;

  /** The cost of the interval from `line[index - 1]` to `pitch`. */
  function getMotionCost(index, pitch) {
    const fromPitch = line[index - 1];
    const earlierPitch = index > 1 ? line[index - 2] : (previousPitch ?? fromPitch);
    const interval = pitch - fromPitch;
    const size = interval < 0 ? -interval : interval;
    const fromType = toneTypes[fromPitch % 12];
    if (size > 12 || (fromType === CHROMATIC_TONE && size !== 1)) return Infinity;
    // Negative at a change of direction, and 25 or more for two fourths in one direction.
    const intervalProduct = interval * (fromPitch - earlierPitch);
    let cost = INTERVAL_COSTS[size];
    if (fromType === SCALE_TONE && size > 2) cost += COSTS.leapFromScaleTone;
    if (intervalProduct < 0) cost += COSTS.directionChange;
    if (intervalProduct >= 25) cost += COSTS.secondLeap;
    if (pitch === earlierPitch) cost += COSTS.returnToPitch;
    return cost;
  }

  function getPitchCost(index, pitch, interval) {
    const isStep = interval >= -2 && interval <= 2;
    const type = toneTypes[pitch % 12];
    let cost = randomCosts[pitch % 12];
    if (isStep && stepCost > 0) cost += stepCost;
    if (!isStep && stepCost < 0) cost -= stepCost;
    if (type === CHORD_TONE) return cost;
    if (index === 2 && noteCount === 4) cost += COSTS.nonChordToneOnBeatThree;
    const isApproach = index === noteCount - 1;
    if (type === SCALE_TONE) {
      return cost + (isStep || isApproach ? COSTS.scaleTone : COSTS.leapToScaleTone);
    }
    if (isApproach) return cost + COSTS.chromaticTone;
    return interval === 1 || interval === -1 ? cost + COSTS.earlyChromaticTone : Infinity;
  }

  function getApproachCost(targetPitch) {
    const size = Math.abs(targetPitch - line[noteCount - 1]);
    let cost = 0;
    if (line.lastIndexOf(targetPitch) > 0) cost += COSTS.earlyTarget;
    if (targetPitch === firstPitch) cost += COSTS.returnToFirstPitch;
    if (!line.some(isBassNote)) cost += COSTS.missingBassNote;
    const isHalfStep = size === 1;
    if (!isHalfStep && !STRONG_APPROACH_INTERVALS.includes(size)) return cost + COSTS.weakApproach;
    return isHalfStep === prefersHalfStep ? cost : cost + COSTS.otherApproach;
  }

  function evaluateTargets(lineCost) {
    for (let index = 0; index < targets.length; index++) {
      const target = targets[index];
      if (lineCost + target.cost >= bestCost) continue;
      const partialCost = lineCost + target.cost + getMotionCost(noteCount, target.pitch);
      if (partialCost >= bestCost) continue;
      const cost = partialCost + getApproachCost(target.pitch);
      if (cost >= bestCost) continue;
      bestCost = cost;
      bestLine = [...line, target.pitch];
    }
  }

  function extendLine(noteIndex, lineCost) {
    if (noteIndex === noteCount) {
      evaluateTargets(lineCost);
      return;
    }
    for (let index = 0; index < INTERVALS.length; index++) {
      const interval = INTERVALS[index];
      const pitch = line[noteIndex - 1] + interval;
      if (pitch < BASS_MIN_PITCH || pitch > BASS_MAX_PITCH) continue;
      const partialCost = lineCost + getMotionCost(noteIndex, pitch);
      if (partialCost >= bestCost) continue;
      const cost = partialCost + getPitchCost(noteIndex, pitch, interval);
      line[noteIndex] = pitch;
      if (cost < bestCost) extendLine(noteIndex + 1, cost);
    }
  }

  extendLine(1, 0);
  return bestLine;
}
