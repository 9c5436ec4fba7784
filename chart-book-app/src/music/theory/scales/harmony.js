import { holdsAll, toneSet } from '../chordTones.js';
import { isMinorKey, tonicOf } from '../keys.js';
import { mod12, pitchClass } from '../pitches.js';
import { describeQuality } from '../qualities.js';

const MAJOR_STEPS = [0, 2, 4, 5, 7, 9, 11];
const MODES = ['ionian', 'dorian', 'phrygian', 'lydian', 'mixolydian', 'aeolian', 'locrian'];

export const hasInterval = (chord, interval) =>
  describeQuality(chord.quality).intervals.includes(interval);

/** Which list of FAMILY_SCALES a chord draws on. */
export function familyOf(chord) {
  const has = (interval) => hasInterval(chord, interval);
  if (has('3M')) return has('7m') ? 'dominant' : has('5A') ? 'augmented' : 'major';
  if (has('3m') && has('5d')) return has('7m') ? 'halfDiminished' : 'diminished';
  if (has('3m')) return 'minor';
  return describeQuality(chord.quality).intervals.length > 2 ? 'suspended' : 'power';
}

/** Semitones upward from one root to the other: 5 is the fall of a fifth from V to I. */
export const rootMove = (from, to) => mod12(pitchClass(to.root) - pitchClass(from.root));

/** Semitones from the tonic up to the chord's root. */
export const stepInKey = (chord, key) => rootMove({ root: tonicOf(key) }, chord);

const relativeMajor = (key) => pitchClass(tonicOf(key)) + (isMinorKey(key) ? 3 : 0);

const chordToneSet = ({ root, quality }) =>
  toneSet(describeQuality(quality).semitones, pitchClass(root));

export const isDiatonic = (chord, key) =>
  holdsAll(toneSet(MAJOR_STEPS, relativeMajor(key)), chordToneSet(chord));

/** The notes of the key signature from the chord's root, if that is one of them. */
export const modeInKey = (chord, key) =>
  MODES[MAJOR_STEPS.indexOf(mod12(pitchClass(chord.root) - relativeMajor(key)))];
