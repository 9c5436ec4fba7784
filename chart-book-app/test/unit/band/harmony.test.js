import assert from 'node:assert/strict';
import test from 'node:test';
import { STYLES } from '../../../src/music/band/styles.js';
import { settingsFor } from '../../../src/music/chart/songSettings.js';
import { readChord } from '../../../src/music/theory/chords.js';
import { shapePitches, shapesFor } from '../../../src/music/theory/shapes.js';
import { findBandFaults } from '../../fakes/bandFaults.js';
import { typedSong } from '../../fakes/charts.js';
import {
  formatLine,
  formatNoteSet,
  getBeat,
  getNoteName,
  listChords,
  performInStyle,
  performSong,
  selectNotes,
} from '../../fakes/performances.js';

const CYCLE = 'C-7|F7|Bb^7|Eb^7|Ah7|D7|G-7|G7';
const STEPS_AND_FIFTHS = [1, 2, 5, 7];

const getShare = (items, predicate) => items.filter(predicate).length / items.length;

/** Returns the semitones that the bass moves into each of `bars` after the first. */
const listBarLineIntervals = (bars) =>
  bars
    .slice(1)
    .map((bar, index) =>
      Math.abs(selectNotes(bar, 'bass')[0].pitch - selectNotes(bars[index], 'bass').at(-1).pitch)
    );

const performCycle = (changes) =>
  performInStyle('medium-swing', CYCLE, { key: 'Bb', repeats: 30 }, changes).filter(
    ({ isEnding }) => !isEnding
  );

const withKeyMode = (keyMode) => ({ practice: { ...settingsFor({}).practice, keyMode } });

test('a walking bass starts most chords, but not all, on the root', () => {
  const roots = CYCLE.split('|').map((symbol) => readChord(symbol).root);
  const share = getShare(
    performCycle(),
    (bar) => getNoteName(selectNotes(bar, 'bass')[0]) === roots[bar.measure]
  );
  assert.ok(share > 0.65 && share < 0.9, `root share ${share}`);
});

test('a walking bass reaches about half of the chords by half step', () => {
  const share = getShare(listBarLineIntervals(performCycle()), (interval) => interval === 1);
  assert.ok(share > 0.35 && share < 0.6, `half-step share ${share}`);
});

const MODAL_FORM = ['D-7', 'D-7', 'Eb-7', 'D-7']
  .flatMap((symbol) => Array(8).fill(symbol))
  .join('|');

/** The first bass note of each bar with index `measure`, in seven passes of MODAL_FORM. */
const listModalDownbeats = (measure) =>
  performInStyle('medium-swing', MODAL_FORM, { key: 'D-', repeats: 7 })
    .filter((bar) => bar.measure === measure)
    .map((bar) => getNoteName(selectNotes(bar, 'bass')[0]));

test('a walking bass starts every pass on the root', () => {
  assert.deepEqual(listModalDownbeats(0), Array(7).fill('D'));
});

test('a walking bass varies its first note where chords change only between phrases', () => {
  const isRoot = [
    ...listModalDownbeats(16).map((noteName) => noteName === 'Eb'),
    ...listModalDownbeats(24).map((noteName) => noteName === 'D'),
  ];
  const share = getShare(isRoot, Boolean);
  assert.ok(share > 0.65 && share < 0.9, `root share ${share}`);
});

test('a walking bass leads across the seam of a loop by step or fifth', () => {
  const intervals = listBarLineIntervals(
    performCycle({ loop: { startMeasure: 2, endMeasure: 4 } })
  );
  const seamIntervals = intervals.filter((_, index) => index % 3 === 2);
  assert.ok(getShare(seamIntervals, (interval) => STEPS_AND_FIFTHS.includes(interval)) > 0.9);
});

test('the band plays the dominant of the next practice key before it arrives', () => {
  const [, lastBar] = performInStyle('pop-ballad', 'C|C', { repeats: 2 }, withKeyMode('semitone'));
  const pivotNotes = selectNotes(lastBar, 'comp').filter((note) => getBeat(note, lastBar) > 2.9);
  assert.equal(formatNoteSet(pivotNotes), 'Ab C Eb Gb');
});

test('a dominant that resolves to a minor chord gets a flat ninth', () => {
  const [chord] = listChords(performInStyle('jazz-ballad', 'G7|C-7', { key: 'C-' })[0]);
  assert.ok(chord.map(getNoteName).includes('Ab'));
});

test('a dominant that resolves to a major chord gets a natural ninth', () => {
  const [chord] = listChords(performInStyle('jazz-ballad', 'G7|C^7')[0]);
  assert.ok(chord.map(getNoteName).includes('A'));
});

test('the iii chord gets no ninth, which would be outside the key', () => {
  const [chord] = listChords(performInStyle('jazz-ballad', 'E-7|A-7')[0]);
  assert.equal(formatNoteSet(chord), 'B D E G');
});

for (const styleId of [
  'bluegrass',
  'country-two-beat',
  'folk-strum',
  'half-time-rock',
  'one-drop',
]) {
  test(`${styleId} adds no notes to a triad`, () => {
    assert.equal(formatNoteSet(selectNotes(performInStyle(styleId, 'C|F')[0], 'comp')), 'C E G');
  });
}

test('a folk guitar strums the first shape of the chord diagram, from the low string up', () => {
  const [strum] = listChords(performInStyle('folk-strum', 'G|C')[0]);
  const [shape] = shapesFor(readChord('G'), 'guitar');
  assert.deepEqual(
    strum.map(({ pitch }) => pitch),
    shapePitches(shape, 'guitar')
  );
});

test('a mandolin strums G on its own open shape', () => {
  const sounds = { 'folk-strum': { comp: 'mandolin' } };
  const [strum] = listChords(performInStyle('folk-strum', 'G|G', { key: 'G' }, { sounds })[0]);
  assert.deepEqual(
    strum.map(({ pitch }) => pitch),
    [55, 62, 71, 79]
  );
});

test('the bass follows a line of slash chords', () => {
  const bars = performInStyle('medium-swing', 'C|G/B|C/Bb|F/A|F-/Ab|C/G').slice(0, 6);
  assert.equal(formatLine(bars.map((bar) => selectNotes(bar, 'bass')[0])), 'C B Bb A Ab G');
});

const SONG_WITH_BREAKS = typedSong('[ C7 | N.C. | F7 N.C. | N.C. G7 Z');

test('in every style, N.C. silences the pitched parts', () => {
  const faults = STYLES.flatMap(({ id }) =>
    findBandFaults(SONG_WITH_BREAKS, { styleId: id, repeats: 3 })
  );
  assert.deepEqual(faults, []);
});

test('the drums keep time through N.C.', () => {
  const [, breakBar] = performSong(SONG_WITH_BREAKS);
  assert.deepEqual([...new Set(breakBar.notes.map(({ role }) => role))], ['drums']);
});
