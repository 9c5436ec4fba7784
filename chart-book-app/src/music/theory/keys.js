import { mod12, pitchClass, printedNote } from './pitches.js';

// A key is its tonic, with `-` after it for minor: `Bb`, `F#-`. Each list starts from C.
export const MAJOR_KEYS = 'C Db D Eb E F Gb G Ab A Bb B'.split(' ');
export const MINOR_KEYS = 'C- C#- D- Eb- E- F- F#- G- G#- A- Bb- B-'.split(' ');

/** How many semitones above concert pitch each kind of instrument reads. */
export const INSTRUMENT_SHIFTS = { C: 0, Eb: 9, Bb: 2, F: 7, G: 5 };

const FLAT_KEYS_ON_WHITE_NOTES = ['F', 'D-', 'G-', 'C-', 'F-'];

export const isMinorKey = (key) => key.endsWith('-');

export const tonicOf = (key) => (isMinorKey(key) ? key.slice(0, -1) : key);

export const prefersFlats = (key) => key[1] === 'b' || FLAT_KEYS_ON_WHITE_NOTES.includes(key);

/** The twelve keys in the same mode as `key`. */
export const keysLike = (key) => (isMinorKey(key) ? MINOR_KEYS : MAJOR_KEYS);

/** A shift of whole octaves keeps the name, so a chart written in F# is not shown in Gb. */
export const shiftKey = (key, semitones) =>
  mod12(semitones) === 0 ? key : keysLike(key)[mod12(pitchClass(tonicOf(key)) + semitones)];

/** Semitones upward from one tonic to the other, 0 to 11. */
export const keyDistance = (from, to) => mod12(pitchClass(tonicOf(to)) - pitchClass(tonicOf(from)));

/** The key that a player reads while the band sounds in `soundingKey`. */
export const displayedKey = (soundingKey, { instrument = 'C', capo = 0 }) =>
  shiftKey(soundingKey, INSTRUMENT_SHIFTS[instrument] - capo);

/** `Bb-` as `B♭m`. */
export const printedKey = (key) => printedNote(tonicOf(key)) + (isMinorKey(key) ? 'm' : '');
