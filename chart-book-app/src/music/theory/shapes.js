import { pitchClass } from './pitches.js';
import { describeQuality } from './qualities.js';
import { frettedShapes } from './shapes/fretted.js';
import { keyboardShapes } from './shapes/keyboard.js';
import { TUNINGS, frettedPitches } from './shapes/neck.js';

/**
 * @typedef {object} FrettedShape Strings are in the order of TUNINGS.
 * @property {number[]} frets From the nut: 0 is open and -1 is not played.
 * @property {number[]} fingers 1 is the index finger, and 0 is none.
 * @property {{fret: number, from: number, to: number}[]} [barres] By string index, both included.
 */

/**
 * @typedef {object} KeyboardShape
 * @property {number[]} keys MIDI pitches, rising.
 * @property {number[]} fingers 1 is the thumb.
 * @property {number} [leftHandKeys] How many of the lowest keys the left hand takes.
 */

export const DIAGRAM_INSTRUMENTS = ['guitar', 'ukulele', 'piano'];

/** The same for every spelling of one sound: C#-7 and Db-7, or Bh and B-7b5. */
export const chordSoundId = ({ root, quality, bass = root }) =>
  `${pitchClass(root)}:${describeQuality(quality).semitones.join('.')}/${pitchClass(bass)}`;

export const shapeId = (shape) => (shape.frets ?? shape.keys).join('.');

const found = new Map();

/** @returns {FrettedShape[]|KeyboardShape[]} At least one, the familiar and easy one first. */
export function shapesFor(chord, instrument) {
  const id = instrument + chordSoundId(chord);
  if (!found.has(id)) {
    found.set(
      id,
      instrument === 'piano' ? keyboardShapes(chord) : frettedShapes(chord, instrument)
    );
  }
  return found.get(id);
}

/** The MIDI pitches of a shape, in the order of a downstroke. */
export const shapePitches = (shape, instrument) =>
  shape.keys ?? frettedPitches(shape.frets, TUNINGS[instrument]);
