import { chordText, readChord } from '../../theory/chords.js';
import { isMinorKey } from '../../theory/keys.js';
import { describeQuality } from '../../theory/qualities.js';
import { transposeChord } from '../../theory/transpose.js';
import { getCursorSlot, mergeFields } from './draft.js';

const COMMON_CHORDS_IN_C = {
  major: { triads: 'C F G A- D- E-', sevenths: 'D-7 G7 C^7 E-7 A7 F^7 A-7 C6 Bh7' },
  minor: { triads: 'C- F- G Ab Bb Eb G-', sevenths: 'Dh7 G7b9 C-7 F-7 Bb7 Eb^7 Ab^7 C-6' },
};
const MIN_SAMPLE_SIZE = 6;
const MAX_SUGGESTION_COUNT = 24;

/** Number of suggestions visible without scrolling. */
export const VISIBLE_SUGGESTION_COUNT = 6;

const indexBySymbol = (chords) => new Map(chords.map((chord) => [chordText(chord), chord]));

function getSongChords(draft) {
  const incompleteSlot = draft.cursor.lastInput === 'root' && getCursorSlot(draft);
  return draft.song.measures
    .flatMap((measure) => measure.chords)
    .filter((slot) => slot.root && slot !== incompleteSlot)
    .map(({ root, quality, bass }) => mergeFields({}, { root, quality, bass }));
}

function getCommonChords(key, songChords, prefersTriads) {
  const triads = songChords.filter(({ quality }) => describeQuality(quality).semitones.length < 4);
  const usesTriads =
    songChords.length < MIN_SAMPLE_SIZE ? prefersTriads : triads.length > songChords.length / 2;
  const symbolsInC =
    COMMON_CHORDS_IN_C[isMinorKey(key) ? 'minor' : 'major'][usesTriads ? 'triads' : 'sevenths'];
  return symbolsInC.split(' ').map((symbol) => transposeChord(readChord(symbol), 'C', key));
}

/**
 * Returns the song's chords and the key's common chords. Common chords keep a stable index; other
 * song chords replace unused visible entries, from the right.
 */
export function suggestChords(draft, prefersTriads) {
  const enteredChords = getSongChords(draft);
  const songChords = indexBySymbol(enteredChords);
  const commonChords = indexBySymbol(getCommonChords(draft.song.key, enteredChords, prefersTriads));
  const row = [...commonChords.keys()];
  const extraSymbols = [...songChords.keys()].filter((symbol) => !commonChords.has(symbol));
  for (let index = VISIBLE_SUGGESTION_COUNT - 1; index >= 0 && extraSymbols.length; index--) {
    if (!songChords.has(row[index])) row[index] = extraSymbols.shift();
  }
  const symbols = new Set([
    ...row.slice(0, VISIBLE_SUGGESTION_COUNT),
    ...songChords.keys(),
    ...commonChords.keys(),
  ]);
  return [...symbols]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((symbol) => songChords.get(symbol) ?? commonChords.get(symbol));
}
