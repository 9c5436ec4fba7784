import { holdsAll } from '../chordTones.js';

/** The open strings as MIDI pitches. The ukulele's G is the high one. */
export const TUNINGS = {
  guitar: [40, 45, 50, 55, 59, 64],
  ukulele: [67, 60, 64, 69],
  mandolin: [55, 62, 69, 76],
};

export const MUTED = -1;

/** How many neighbouring frets one hand covers. */
export const HAND_FRETS = 4;

export function frettedPitches(frets, tuning) {
  const pitches = [];
  for (let string = 0; string < frets.length; string++) {
    if (frets[string] !== MUTED) pitches.push(tuning[string] + frets[string]);
  }
  return pitches;
}

/** The lowest and highest frets that are pressed, or 0 for both if every string is open. */
export function pressedRange(frets) {
  const highest = Math.max(...frets);
  const lowest = frets.reduce((min, fret) => (fret > 0 && fret < min ? fret : min), highest);
  return { lowest, highest };
}

/** What one string adds to a tone set. */
export const toneAt = (open, fret) => (fret === MUTED ? 0 : 1 << ((open + fret) % 12));

/**
 * Whether `frets` sound all of the `needed` tones and only `allowed` ones. `fretOffset` is added to
 * each pressed fret, so that a shape can be tested before it is transposed.
 */
export function matchesTones(frets, fretOffset, tuning, { allowed, needed }) {
  let tones = 0;
  for (let string = 0; string < frets.length; string++) {
    const fret = frets[string];
    tones |= toneAt(tuning[string], fret > 0 ? fret + fretOffset : fret);
    if (tones & ~allowed) return false;
  }
  return holdsAll(tones, needed);
}

export const transposeFrets = (frets, fretOffset) =>
  frets.map((fret) => (fret > 0 ? fret + fretOffset : fret));
