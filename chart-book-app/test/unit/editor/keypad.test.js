import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as keys from '../../../src/music/chart/edit/chordKeys.js';
import { createDraft } from '../../../src/music/chart/edit/draft.js';
import { moveToNextMeasure, moveToNextSlot } from '../../../src/music/chart/edit/moves.js';
import { eraseAtCursor, shiftSlot } from '../../../src/music/chart/edit/slots.js';
import { suggestChords } from '../../../src/music/chart/edit/suggestions.js';
import { chordText, readChord } from '../../../src/music/theory/chords.js';
import { assertMeasures, parseDraft, parseSong } from '../../fakes/drafts.js';

const NAMED_KEYS = {
  '/': keys.pressSlash,
  '%': keys.enterBarRepeat,
  '%%': keys.enterPairRepeat,
  '>': moveToNextSlot,
  '|': moveToNextMeasure,
  '()': keys.toggleAlternate,
  later: (draft) => shiftSlot(draft, 1),
  erase: eraseAtCursor,
};

/** `key` is a NAMED_KEYS entry, `=` and a suggested chord, a letter, an accidental or a quality. */
function pressKey(draft, key) {
  if (NAMED_KEYS[key]) return NAMED_KEYS[key](draft);
  if (key.startsWith('=')) return keys.enterChord(draft, readChord(key.slice(1)));
  if (/^[A-G]$/.test(key)) return keys.pressLetter(draft, key);
  if (/^[b#]$/.test(key)) return keys.pressAccidental(draft, key);
  return keys.pressQuality(draft, key);
}

const KEY_SEQUENCES = [
  ['a letter after a complete chord starts the next measure', 'B b ^7 G -7', 'Bb^7 | G-7'],
  ['the next-chord key adds a chord to the measure', 'G -7 > C 7', 'G-7 C7'],
  ['each suggested chord fills a measure', '=F6 =F6', 'F6 | F6'],
  ['a second letter replaces an incomplete root', 'C D | A', 'D | A'],
  ['consecutive quality keys concatenate', 'A - 6 G 7 sus', 'A-6 | G7sus'],
  ['a letter after the slash key is the bass note', 'D / F # > / A', 'D/F# /A'],
  ['the alternate key edits the alternate chord', 'G 7 () D b 7 C', 'G7(Db7) | C'],
  ['a chord shifts by half beats', 'C > G later later', 'C . . G'],
  ['the repeat key fills the next measure', '=C %', 'C | x'],
  ['the two-bar repeat key fills two measures', '=C =F %%', 'C | F | r1 | r2'],
  ['erasing a chord redistributes the remaining chords', 'C > D > E erase', 'C D'],
  ['erasing removes a trailing blank measure', '=C =F erase erase', 'C'],
];

for (const [title, sequence, expectedRows] of KEY_SEQUENCES) {
  test(title, () =>
    assertMeasures(sequence.split(' ').reduce(pressKey, parseDraft('.')), expectedRows)
  );
}

test('overwriting half of a two-bar repeat expands the other half', () => {
  assertMeasures(pressKey(parseDraft('C | F | r1 | r2', 2), 'G'), 'C | F | G | F');
});

const getVisibleSuggestions = (rows, key) =>
  suggestChords(createDraft(parseSong(rows, key)), false)
    .slice(0, 6)
    .map(chordText)
    .join(' ');

test('a blank chart suggests the common chords of its key', () => {
  assert.equal(getVisibleSuggestions('.', 'F'), 'G-7 C7 F^7 A-7 D7 Bb^7');
});

test('a chord of the song replaces the last unused suggestion', () => {
  assert.equal(getVisibleSuggestions('Bb^7 | Eb7', 'F'), 'G-7 C7 F^7 A-7 Eb7 Bb^7');
});
