import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDraft } from '../../../src/music/chart/edit/draft.js';
import { applyForm } from '../../../src/music/chart/edit/forms.js';
import {
  deleteMeasures,
  duplicateSection,
  getSelectedBars,
  pasteBars,
  setMeter,
  writeMeasures,
} from '../../../src/music/chart/edit/measures.js';
import { moveCursor } from '../../../src/music/chart/edit/moves.js';
import { assertMeasures, parseDraft, parseSong } from '../../fakes/drafts.js';

test('deleting half of a two-bar repeat expands the other half', () => {
  assertMeasures(deleteMeasures(parseDraft('C | F | r1 | r2', 3)), 'C | F | C');
});

test('deleting a meter change moves it to the next measure', () => {
  assertMeasures(deleteMeasures(parseDraft('C | T34 F | G', 1)), 'C | T34 G');
});

test('a pasted measure keeps its meter', () => {
  const bars = getSelectedBars(parseDraft('C | T34 F | G', 2));
  assertMeasures(pasteBars(parseDraft('A | B', 1), bars), 'A | T34 G | T44 B');
});

test('setMeter applies up to the next meter change', () => {
  assertMeasures(setMeter(parseDraft('C | F . . G | T54 A', 1), '2/4'), 'C | T24 F G | T54 A');
});

test('pasting into an empty measure keeps its marks', () => {
  const draft = parseDraft('*A C | F | *B . | . | G', 1);
  assertMeasures(
    pasteBars(moveCursor(draft, 2), getSelectedBars(draft)),
    '*A C | F | *B F | . | G'
  );
});

test('writeMeasures overwrites chords from the cursor and keeps marks', () => {
  const { measures } = parseSong('D-7 G7 | C');
  assertMeasures(writeMeasures(parseDraft('E | *B A', 1), measures), 'E | *B D-7 G7 | C');
});

test('duplicateSection appends the section to the chart', () => {
  assertMeasures(
    duplicateSection(parseDraft('*A C | F | *B G Z', 1)),
    '*A C | F | *B G ] *A C | F'
  );
});

test('the blues form is transposed to the key of the song', () => {
  assertMeasures(
    applyForm(createDraft(parseSong('.', 'F')), 'blues'),
    'F7|Bb7|F7|F7|Bb7|Bb7|F7|F7|C7|Bb7|F7|C7 Z'
  );
});

for (const [form, measureCount] of [
  ['aaba', 32],
  ['sixteen', 16],
]) {
  test(`the ${form} form has ${measureCount} measures`, () => {
    assert.equal(applyForm(parseDraft('.'), form).song.measures.length, measureCount);
  });
}
