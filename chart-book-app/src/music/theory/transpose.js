import { Interval, Midi, Note } from 'tonal';
import { prefersFlats, tonicOf } from './keys.js';
import { pitchClass } from './pitches.js';

const AWKWARD = /^(E#|B#|Fb|Cb)$|##|bb/;

/** Moves a note name by the interval between two keys, respelling only what is hard to read. */
export function transposeNote(noteName, fromKey, toKey) {
  if (fromKey === toKey) return noteName;
  const moved = Note.transpose(noteName, Interval.distance(tonicOf(fromKey), tonicOf(toKey)));
  if (!AWKWARD.test(moved)) return moved;
  return Midi.midiToNoteName(pitchClass(moved), { pitchClass: true, sharps: !prefersFlats(toKey) });
}

/** Moves a chord or a chord slot: its root, its bass and its alternate. */
export function transposeChord(chord, fromKey, toKey) {
  const moved = { ...chord };
  if (chord.root) moved.root = transposeNote(chord.root, fromKey, toKey);
  if (chord.bass) moved.bass = transposeNote(chord.bass, fromKey, toKey);
  if (chord.alternate) moved.alternate = transposeChord(chord.alternate, fromKey, toKey);
  return moved;
}

/** A note as a number counted from the tonic, against the major scale: `1`, `b7`, `#4`. */
export function degreeOf(noteName, key) {
  const inC = transposeNote(noteName, tonicOf(key), 'C');
  return inC.slice(1) + ('CDEFGAB'.indexOf(inC[0]) + 1);
}
