import { Note } from 'tonal';
import { describeQuality, isFreeText, readQuality } from './qualities.js';

const SYMBOL = /^([A-Ga-g][b#♭♯]?)(.*?)(?:\/([A-Ga-g][b#♭♯]?))?$/;

const readNote = (text) =>
  text[0].toUpperCase() + text.slice(1).replace('♭', 'b').replace('♯', '#');

/** A chord in token spelling: `Bb^7/D`, `A*m7*` for free text, or `N.C.` for a rest. */
export function chordText({ root, quality, bass, isRest }) {
  if (isRest) return 'N.C.';
  return root + (isFreeText(quality) ? `*${quality}*` : quality) + (bass ? `/${bass}` : '');
}

/** A symbol as people type it (`dm7`, `B♭maj7/D`) as a Chord, or null if it cannot be read. */
export function readChord(text) {
  const [, root, written, bass] = SYMBOL.exec(text.trim()) ?? [];
  const quality = root ? readQuality(written) : null;
  if (quality === null) return null;
  return { root: readNote(root), quality, ...(bass && { bass: readNote(bass) }) };
}

/** The notes of a chord from the root up, spelled by interval: Eb-7 is Eb Gb Bb Db. */
export const chordNotes = ({ root, quality }) =>
  describeQuality(quality).intervals.map((interval) => Note.transpose(root, interval));
