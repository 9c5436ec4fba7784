import { getDegreeSemitones, isConsonant, isScaleTone, transposeAbove } from '../harmony.js';
import { GUITAR_MIN_PITCH, KEYBOARD_MIN_PITCH } from './ranges.js';

/**
 * @typedef {object} ChordStroke The meaning of one symbol of a chord pattern.
 * @property {(pitches: number[], harmony: object) => number[]} select Maps the current voicing to
 *   the pitches played.
 * @property {ChordStroke['select']} [selectFretted] Replaces `select` on a fretted instrument.
 * @property {number} accent
 * @property {number} weight How much of the chord it states, from 0 to 1.
 * @property {number} [rollSeconds] The delay between its notes, on any instrument.
 * @property {boolean} [isUpstroke]
 * @property {boolean} [hasGraceNote] On a keyboard the top note is reached from a step below.
 * @property {'muted'|'dead'} [touch]
 */

const SUBDOMINANT_TONES = [5, 9, 0];

const selectAll = (pitches) => pitches;
const selectNone = () => [];
const selectLowThree = (pitches) => pitches.slice(0, 3);
const selectTopTwo = (pitches) => pitches.slice(-2);
const selectAboveLowest = (pitches) => (pitches.length > 2 ? pitches.slice(1) : pitches);
const selectUpstroke = (pitches) => pitches.slice(pitches.length > 5 ? -4 : -3);
const selectOctave = ([lowest]) => [lowest, lowest + 12];
const selectDoubleOctave = ([lowest]) => [lowest - 12, lowest, lowest + 12];
const selectSecondVoiceOctaves = (pitches) => selectDoubleOctave(pitches.slice(1));
const selectHalfStepBelow = (pitches) => pitches.map((pitch) => pitch - 1);
const selectHalfStepAbove = (pitches) => pitches.map((pitch) => pitch + 1);

/** Moves each voice to the triad a fourth above the root, if that triad is in the scale. */
function selectSubdominant(pitches, { root, fifth, scale, isSlash }) {
  const isInScale = SUBDOMINANT_TONES.every((tone) => scale.includes(tone));
  if (isSlash || fifth !== 7 || !isInScale) return pitches;
  const moveToTriad = (pitch) =>
    Math.min(...SUBDOMINANT_TONES.map((tone) => transposeAbove(pitch - 2, root + tone)));
  return [...new Set(pitches.map(moveToTriad))];
}

/** The tenth above a pianist's left-hand root. A slash chord takes the octave instead. */
const selectTenth = (_pitches, { bass, third = 0, isSlash }) => [
  transposeAbove(KEYBOARD_MIN_PITCH, bass) + 12 + (isSlash ? 0 : third),
];

/** A pianist's left-hand root and fifth. A slash chord takes its bass note in octaves. */
function selectLowFifth(_pitches, { bass, fifth, isSlash }) {
  const bassPitch = transposeAbove(KEYBOARD_MIN_PITCH, bass);
  return [bassPitch, bassPitch + (isSlash || fifth !== 7 ? 12 : fifth)];
}

/** Raises the third of a major triad to the fourth, if that is in the scale. */
function selectSuspension(pitches, harmony) {
  const { root, tones, third, isSlash } = harmony;
  const isMajorTriad = tones.length === 3 && third === 4 && !isSlash;
  if (!isMajorTriad || !isScaleTone(harmony, root + 5)) return pitches;
  return pitches.map((pitch) => (pitch % 12 === (root + third) % 12 ? pitch + 1 : pitch));
}

/** Moves one inner voice down a whole step, or repeats it if no such move is consonant. */
function selectMovingVoice(pitches, harmony) {
  const isAvailable = (pitch) =>
    isConsonant(harmony, pitch) && pitches.every((other) => Math.abs(other - pitch) > 1);
  const loweredPitches = pitches.slice(1, -1).map((pitch) => pitch - 2);
  return [loweredPitches.findLast(isAvailable) ?? pitches.at(-2)];
}

/** Selects one of the top four voices, counted upward. Missing voices repeat an octave higher. */
const createVoiceSelector = (index) => (pitches) => {
  const voices = pitches.slice(-4);
  return [voices[index] ?? voices[index % voices.length] + 12];
};

/** Selects the root with `degree` above it, on the low strings. */
const createBoogieSelector = (degree) => (pitches, harmony) => {
  if (harmony.isSlash) return selectLowThree(pitches);
  const rootPitch = transposeAbove(GUITAR_MIN_PITCH, harmony.root);
  return [rootPitch, rootPitch + getDegreeSemitones(harmony, degree, true)];
};

const FULL_CHORD = { select: selectAll, accent: 1, weight: 1 };
const OCTAVES = {
  select: selectDoubleOctave,
  selectFretted: selectOctave,
  accent: 1.05,
  weight: 0.25,
};
const UPSTROKE = { ...FULL_CHORD, selectFretted: selectUpstroke, isUpstroke: true };

/** @type {Object<string, ChordStroke>} */
export const CHORD_STROKES = {
  x: FULL_CHORD,
  X: { ...FULL_CHORD, accent: 1.15 },
  p: { ...FULL_CHORD, accent: 0.82 },
  r: { ...FULL_CHORD, rollSeconds: 0.04 },
  g: { ...FULL_CHORD, hasGraceNote: true },
  m: { ...FULL_CHORD, touch: 'muted' },
  M: { ...FULL_CHORD, accent: 1.18, touch: 'muted' },
  u: { ...UPSTROKE, accent: 0.76 },
  U: { ...UPSTROKE, accent: 1.04 },
  k: { select: selectNone, selectFretted: selectTopTwo, accent: 0.8, weight: 0, touch: 'dead' },
  l: { select: selectLowThree, accent: 0.88, weight: 0.5 },
  t: { select: selectTopTwo, accent: 0.84, weight: 0.25 },
  o: OCTAVES,
  O: { ...OCTAVES, weight: 0 },
  q: { ...OCTAVES, select: selectSecondVoiceOctaves },
  i: { select: selectAboveLowest, accent: 0.92, weight: 0.75 },
  F: { select: selectLowFifth, selectFretted: selectLowThree, accent: 1.1, weight: 0.5 },
  T: { select: selectTenth, selectFretted: selectNone, accent: 0.8, weight: 0 },
  n: { select: selectSubdominant, selectFretted: selectAll, accent: 0.92, weight: 0 },
  s: { select: selectSuspension, selectFretted: selectAll, accent: 1, weight: 0 },
  v: { select: selectMovingVoice, selectFretted: createVoiceSelector(1), accent: 0.74, weight: 0 },
  '<': { select: selectHalfStepBelow, accent: 0.86, weight: 0 },
  '>': { select: selectHalfStepAbove, accent: 0.86, weight: 0 },
  1: { select: createVoiceSelector(0), accent: 0.9, weight: 0.25 },
  2: { select: createVoiceSelector(1), accent: 0.86, weight: 0.25 },
  3: { select: createVoiceSelector(2), accent: 0.88, weight: 0.25 },
  4: { select: createVoiceSelector(3), accent: 0.92, weight: 0.25 },
  5: { select: createBoogieSelector(5), accent: 1, weight: 1 },
  6: { select: createBoogieSelector(6), accent: 1.08, weight: 1 },
  7: { select: createBoogieSelector(7), accent: 1.04, weight: 1 },
};
