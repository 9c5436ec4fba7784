import { printedQuality } from '../../music/chart/layout/chordLettering.js';
import { chordNotes } from '../../music/theory/chords.js';
import { mod12, pitchClass, printedNote } from '../../music/theory/pitches.js';
import { MUTED } from '../../music/theory/shapes/neck.js';

/** Two spaces separate the notes, so that a run of single letters does not read as a word. */
export const printedNotes = (notes) => notes.map(printedNote).join('  ');

/** A chord symbol in plain text, such as "B♭maj7/D". */
export const formatChordSymbol = ({ root, quality, bass }) =>
  printedNote(root) + printedQuality(quality, 'letters') + (bass ? `/${printedNote(bass)}` : '');

/** "F Mixolydian". */
export const scaleTitle = ({ name, notes }, t) =>
  t('learn.scales.title', { root: printedNote(notes[0]), name: t(`learn.scales.names.${name}`) });

function spokenKeys({ keys, fingers, leftHandKeys = 0 }, chord, t) {
  const notes = [...chordNotes(chord), chord.bass];
  return keys.map((pitch, place) =>
    t(place < leftHandKeys ? 'learn.spoken.leftKey' : 'learn.spoken.key', {
      note: printedNote(notes.find((note) => pitchClass(note) === mod12(pitch))),
      finger: fingers[place],
    })
  );
}

function spokenFrets({ frets, fingers }, t) {
  return frets.map((fret, string) => {
    if (fret === MUTED) return t('learn.spoken.muted');
    return t(fret ? 'learn.spoken.fret' : 'learn.spoken.open', { fret, finger: fingers[string] });
  });
}

/** What a diagram shows, in words, string by string or key by key. */
export const spokenShape = (shape, chord, t) =>
  (shape.keys ? spokenKeys(shape, chord, t) : spokenFrets(shape, t)).join(', ');
