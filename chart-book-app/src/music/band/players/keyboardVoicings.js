import { holdsAll, toneSet } from '../../theory/chordTones.js';
import { getOrCreate } from '../cache.js';
import { isConsonant, isScaleTone, moveByScaleSteps, transposeAbove } from '../harmony.js';

/** By interval in semitones: the lowest pitch on which it sounds clear. */
const LOW_INTERVAL_LIMITS = { 1: 52, 2: 51 };
const MIN_PITCH = 48;
const TOP_PITCH_TOLERANCE = 8;

const COSTS = {
  halfStepUnderTop: 2.5,
  outerSecond: 0.45,
  cluster: 2,
  minorNinth: 3,
  alternativeTones: 0.15,
};

/** Scale steps above the lowest note: three fourths, or two fourths and a third. */
const QUARTAL_STEPS = [
  [0, 3, 6, 9],
  [0, 3, 6, 8],
];
const QUARTAL_WIDTH = 15;

const sortAscending = (pitches) => pitches.sort((a, b) => a - b);

const isAboveLowLimits = (pitches) =>
  pitches.every(
    (pitch, index) => pitch >= (LOW_INTERVAL_LIMITS[pitches[index + 1] - pitch] ?? MIN_PITCH)
  );

function getDissonanceCost(pitches) {
  let cost = 0;
  if (pitches[1] - pitches[0] <= 2) cost += COSTS.outerSecond;
  if (pitches.at(-1) - pitches.at(-2) === 2) cost += COSTS.outerSecond;
  if (pitches.at(-1) - pitches.at(-2) === 1) cost += COSTS.halfStepUnderTop;
  if (pitches.some((pitch, index) => pitches[index + 2] - pitch <= 3)) cost += COSTS.cluster;
  if (pitches.some((pitch) => pitches.includes(pitch + 13))) cost += COSTS.minorNinth;
  return cost;
}

const rateVoicings = (pitchLists) =>
  pitchLists
    .filter(isAboveLowLimits)
    .map((pitches) => ({ pitches, cost: getDissonanceCost(pitches) }));

const listPitchesAround = (pitch) =>
  Array.from(
    { length: 2 * TOP_PITCH_TOLERANCE + 1 },
    (_, index) => pitch - TOP_PITCH_TOLERANCE + index
  );

function applySpacing(closePitches, spacing) {
  const topPitch = closePitches.at(-1);
  if (spacing === 'block') return [topPitch - 12, ...closePitches];
  if (spacing !== 'dropTwo') return closePitches;
  return [closePitches.at(-2) - 12, ...closePitches.slice(0, -2), topPitch];
}

const inversionCache = new Map();

/** Lists every inversion of `pitchClasses` whose highest note is near `topPitch`. */
function listInversions(pitchClasses, { topPitch, spacing }) {
  return getOrCreate(inversionCache, `${toneSet(pitchClasses)} ${topPitch} ${spacing}`, () =>
    rateVoicings(
      listPitchesAround(topPitch)
        .filter((pitch) => pitchClasses.includes(pitch % 12))
        .map((pitch) => sortAscending(pitchClasses.map((tone) => transposeAbove(pitch - 11, tone))))
        .map((closePitches) => applySpacing(closePitches, spacing))
    )
  );
}

/** Lists the stacks of fourths in the chord's scale that contain its defining tones. */
function listQuartalVoicings(harmony, { topPitch }) {
  if (harmony.isSlash || harmony.seventh === undefined || harmony.scale.length !== 7) return [];
  // A plain minor seventh chord may also go without its third, as in modal playing.
  const isPlainMinorSeventh = harmony.definingTones.join() === '3,10';
  const sufficientSets = [harmony.definingTones, ...(isPlainMinorSeventh ? [[0, 10]] : [])];
  const statesChord = (pitches) =>
    sufficientSets.some((tones) => holdsAll(toneSet(pitches), toneSet(tones, harmony.root)));
  const buildStacks = (lowPitch) =>
    QUARTAL_STEPS.map((steps) => steps.map((step) => moveByScaleSteps(harmony, lowPitch, step)));
  return rateVoicings(
    listPitchesAround(topPitch - QUARTAL_WIDTH)
      .filter((lowPitch) => isScaleTone(harmony, lowPitch))
      .flatMap(buildStacks)
      .filter((pitches) => statesChord(pitches))
      .filter((pitches) => pitches.every((pitch) => isConsonant(harmony, pitch)))
  );
}

/** @returns {import('./voiceLeading.js').Voicing[]} At least one. */
export function listKeyboardVoicings(harmony, voicingType) {
  if (voicingType.spacing === 'fourths') {
    const quartalVoicings = listQuartalVoicings(harmony, voicingType);
    if (quartalVoicings.length > 0) return quartalVoicings;
  }
  return voicingType.selectTones(harmony).flatMap((tones, index) => {
    const pitchClasses = tones.map((tone) => (harmony.root + tone) % 12);
    const extraCost = index > 0 ? COSTS.alternativeTones : 0;
    return listInversions(pitchClasses, voicingType).map(({ pitches, cost }) => ({
      pitches,
      cost: cost + extraCost,
    }));
  });
}
