import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layOutChart } from '../../../src/music/chart/layout/chartLayout.js';
import { SIGNS } from '../../../src/music/chart/layout/glyphs.js';
import { LIMITS } from '../../../src/music/limits.js';
import { createTranslator } from '../../../src/utils/translator.js';
import { AABA_IN_F, EVERY_SIGN, createLongSong, typedSong } from '../../fakes/charts.js';
import { LAYOUT_OPTIONS, findLayoutErrors, getMarkText } from '../../fakes/layoutChecks.js';
import { songArbitrary } from '../../fakes/songArbitrary.js';

const { t } = createTranslator();
const PHONE = LAYOUT_OPTIONS['390x844'];
const SMALL_PHONE = LAYOUT_OPTIONS['320x568'];
const LANDSCAPE_PHONE = LAYOUT_OPTIONS['844x390'];

const EIGHT_BARS = 'C^7 A-7 | D-7 G7 | E-7 A7b9 | D-7 G7 | C7 | F^7 F#o7 | C6 A7 | D-7 G7';
const THIRTY_TWO_BARS = typedSong(
  [...'AABA'].map((label) => `[ *${label} ${EIGHT_BARS} ]`).join(' ')
);

const optionsArbitrary = fc.record({
  width: fc.integer({ min: 320, max: 1366 }),
  height: fc.integer({ min: 150, max: 1200 }),
  measuresPerRow: fc.integer({ min: 2, max: 8 }),
  spelling: fc.constantFrom('symbols', 'letters'),
  numbers: fc.boolean(),
  fit: fc.constantFrom('columns', 'page', 'none'),
});

const layOutSong = (song, options) => layOutChart(song, { ...PHONE, ...options, t });
const getMarks = (layout) => layout.rows.flatMap((row) => row.engrave().marks);
const getTexts = (layout) => getMarks(layout).map(getMarkText).filter(Boolean);
const getRowLengths = (layout) => layout.rows.map((row) => row.cells.length);

test('no mark of any song overlaps another or is clipped, at any size', () => {
  fc.assert(
    fc.property(songArbitrary, optionsArbitrary, (song, options) => {
      assert.deepEqual(findLayoutErrors(layOutSong(song, options), options.width), []);
    }),
    { seed: 1, numRuns: 300 }
  );
});

test('every measure of any song gets one cell, in order', () => {
  fc.assert(
    fc.property(songArbitrary, optionsArbitrary, (song, options) => {
      const indexes = layOutSong(song, options).cells.map((cell) => cell.index);
      assert.deepEqual(indexes, [...song.measures.keys()]);
    }),
    { seed: 2, numRuns: 100 }
  );
});

test('the overlap check reports two marks in one position', () => {
  const layout = layOutSong(typedSong('| C | F |'));
  const findMark = (text) => getMarks(layout).find((mark) => getMarkText(mark) === text);
  findMark('F').x = findMark('C').x;
  assert.deepEqual(findLayoutErrors(layout, PHONE.width), ['row at measure 1: C overlaps F']);
});

for (const name of ['320x568', '390x844', '844x390', '1024x768', 'A4', 'Letter']) {
  test(`a 32-bar tune fits ${name} without scrolling`, () => {
    const options = LAYOUT_OPTIONS[name];
    assert.ok(layOutSong(THIRTY_TWO_BARS, options).height <= options.height);
  });
}

test('every kind of sign and text in a song is drawn', () => {
  const texts = getTexts(layOutSong(EVERY_SIGN));
  const expectedTexts = [
    ...[SIGNS.segno, SIGNS.coda, SIGNS.fermata, SIGNS.repeatBar, SIGNS.repeatPair, SIGNS.slash],
    ...[SIGNS.meterDigits[3], 'Intro', 'Verse', 'N.C.', 'G7/B', '/C', 'E♭7', '3x', 'softly'],
    ...['Fine', 'D.S. al Coda', 'END', 'Hold until the singer nods, then fade'],
  ];
  assert.deepEqual(
    expectedTexts.filter((text) => !texts.includes(text)),
    []
  );
});

test('rows hold measuresPerRow measures', () => {
  assert.deepEqual(getRowLengths(layOutSong(createLongSong(8), { measuresPerRow: 3 })), [3, 3, 2]);
});

test('a section starts a row', () => {
  assert.deepEqual(getRowLengths(layOutSong(typedSong('| C | F | *B G | C |'))), [2, 2]);
});

test('a second ending is aligned under the first', () => {
  const { cells } = layOutSong(AABA_IN_F);
  const [firstEnding, secondEnding] = cells.filter((cell) => AABA_IN_F.measures[cell.index].ending);
  assert.equal(secondEnding.x, firstEnding.x);
  assert.ok(secondEnding.y > firstEnding.y);
});

test('a crowded bar takes width from the other bars of its row', () => {
  const { cells } = layOutSong(typedSong('| C | Eh7 A7alt D-9 G13b9 | C | F |'));
  assert.ok(cells[1].width > cells[0].width * 1.3);
});

test('a crowded bar spans the unused columns of a short row', () => {
  const { cells } = layOutSong(typedSong('| C | Eh7 A7alt D-9 G13b9 |'));
  assert.ok(Math.abs(cells[1].width - 2 * cells[0].width) <= 1);
});

test('a bar with the maximum chord count draws every chord on a small phone', () => {
  const chords = Array.from({ length: LIMITS.chordsInMeasure }, (_, index) => ({
    beat: 1 + (4 * index) / LIMITS.chordsInMeasure,
    root: 'Bb',
    quality: '7b9',
  }));
  const layout = layOutSong({ ...AABA_IN_F, measures: [{ chords }] }, SMALL_PHONE);
  assert.equal(getTexts(layout).filter((text) => text === 'B♭7♭9').length, chords.length);
  assert.deepEqual(findLayoutErrors(layout, SMALL_PHONE.width), []);
});

test('an alternate chord stays smaller than the main chord at the smallest chord size', () => {
  const marks = getMarks(layOutSong(typedSong('| C7(C7) |'), { measuresPerRow: 8 }));
  const [mainChord, alternateChord] = marks.filter((mark) => getMarkText(mark) === 'C7');
  assert.ok(alternateChord.height < mainChord.height * 0.75);
});

test('a two-bar repeat split across rows is written out as chords', () => {
  const texts = getTexts(layOutSong(typedSong('| C | F | G | r1 | r2 |')));
  assert.deepEqual(texts.slice(-5), ['C', 'F', 'G', 'F', 'G']);
});

test('a long text wraps without losing a word', () => {
  const lyrics = 'and the lights go down along the quay '.repeat(6).trim();
  const layout = layOutSong(typedSong(`| C | F | G | C "${lyrics}" |`));
  const lines = getMarks(layout).filter((mark) => mark.ink === 'note');
  assert.ok(lines.length > 1);
  assert.equal(lines.map(getMarkText).join(' '), lyrics);
});

test('a landscape phone shows two columns with a divider between them', () => {
  const { cells, dividerX } = layOutSong(THIRTY_TWO_BARS, LANDSCAPE_PHONE);
  assert.ok(cells[15].x + cells[15].width < dividerX);
  assert.ok(cells[16].x > dividerX);
});

test('a chart that cannot fit keeps large chords', () => {
  const layout = layOutSong(createLongSong(LIMITS.writtenMeasures));
  assert.ok(layout.height > PHONE.height);
  assert.ok(layout.chordSize > 30);
});
