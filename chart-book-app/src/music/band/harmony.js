import { definingSemitones } from '../theory/chordTones.js';
import { MAJOR_KEYS } from '../theory/keys.js';
import { mod12, pitchClass } from '../theory/pitches.js';
import { describeQuality } from '../theory/qualities.js';
import { getBestScaleSemitones } from '../theory/scales.js';

/**
 * @typedef {object} Harmony A chord analyzed in its context. `root` and `bass` are pitch classes.
 *   The other numbers are semitones above the root, from 0 to 11.
 * @property {import('../chart/song.js').Chord} chord
 * @property {number} root
 * @property {number} bass
 * @property {number} [third] Or the suspended note that replaces it.
 * @property {number} fifth
 * @property {number} [seventh] Or the sixth of a sixth chord.
 * @property {number[]} tones Every note of the symbol.
 * @property {number[]} definingTones The notes that no voicing omits, third and seventh first.
 * @property {number[]} scale The source of passing and added notes, given the key and next chord.
 * @property {boolean} isDominant
 * @property {boolean} isSlash
 */

const toPitchClassSet = (semitones) => [...new Set(semitones.map(mod12))];

/** @returns {Harmony} */
export function analyzeChord(chord, nextChord, key) {
  const tones = toPitchClassSet(describeQuality(chord.quality).semitones);
  const findTone = (...candidates) => candidates.find((tone) => tones.includes(tone));
  const root = pitchClass(chord.root);
  const bass = pitchClass(chord.bass ?? chord.root);
  const third = findTone(4, 3, 5, 2);
  const seventh = findTone(10, 11, 9);
  return {
    chord,
    root,
    bass,
    third,
    fifth: findTone(7, 6, 8) ?? 7,
    seventh,
    tones,
    definingTones: toPitchClassSet(definingSemitones(chord.quality)),
    scale: getBestScaleSemitones(chord, { key, next: nextChord }),
    isDominant: seventh === 10 && third !== 3,
    isSlash: bass !== root,
  };
}

/** Returns the dominant seventh chord that resolves to `chord`. */
export const getDominant = (chord) => ({
  root: MAJOR_KEYS[mod12(pitchClass(chord.root) + 7)],
  quality: '7',
});

export const isChordTone = ({ root, tones }, pitch) => tones.includes(mod12(pitch - root));

export const isScaleTone = ({ root, scale }, pitch) => scale.includes(mod12(pitch - root));

/** True for a chord tone, or a scale tone that is not a half step above one. */
export const isConsonant = (harmony, pitch) =>
  isChordTone(harmony, pitch) || (isScaleTone(harmony, pitch) && !isChordTone(harmony, pitch - 1));

/** Returns the pitch `stepCount` scale steps above `pitch`, or below it if negative. */
export function moveByScaleSteps(harmony, pitch, stepCount) {
  let result = pitch;
  let remainingSteps = Math.abs(stepCount);
  while (remainingSteps > 0) {
    result += Math.sign(stepCount);
    if (isScaleTone(harmony, result)) remainingSteps--;
  }
  return result;
}

/** Returns the lowest pitch at or above `minPitch` that has the pitch class of `pitch`. */
export const transposeAbove = (minPitch, pitch) => minPitch + mod12(pitch - minPitch);

/**
 * Returns the semitones above the root for `degree` (1 to 8), adapted to the chord and its scale.
 * With `isBluesy`, a triad takes a flat seventh even where the scale has none.
 */
export function getDegreeSemitones({ third, fifth, seventh, scale }, degree, isBluesy) {
  switch (degree) {
    case 2:
      return scale.includes(2) ? 2 : (third ?? 0);
    case 3:
      return third ?? fifth;
    case 4:
      return scale.includes(5) ? 5 : fifth;
    case 5:
      return fifth;
    case 6:
      if (scale.includes(9) && fifth === 7) return 9;
      return seventh ?? (scale.includes(10) ? 10 : fifth);
    case 7:
      return seventh ?? (isBluesy || scale.includes(10) ? 10 : 12);
    case 8:
      return 12;
    default:
      return 0;
  }
}
