import assert from 'node:assert/strict';
import test from 'node:test';
import { STYLES } from '../../../src/music/band/styles.js';
import { typedSong } from '../../fakes/charts.js';
import {
  formatRhythm,
  getNoteName,
  performInStyle,
  performSong,
  selectNotes,
} from '../../fakes/performances.js';

const OPENING_BARS = 'C^7|A7|D-7|G7|E-7 A7|D-7 G7';

const getFinalBassNote = (bars) => getNoteName(selectNotes(bars.at(-1), 'bass').at(-1));

test('every style resolves a turnaround to the tonic in one or two added bars', () => {
  for (const { id } of STYLES) {
    const bars = performInStyle(id, `${OPENING_BARS}|C6|D-7 G7`);
    assert.equal(getFinalBassNote(bars), 'C', id);
    assert.ok([9, 10].includes(bars.length), id);
  }
});

test('a tune that closes on two bars of the tonic ends within them', () => {
  const bars = performInStyle('medium-swing', `${OPENING_BARS}|C6|C6`);
  assert.deepEqual(
    bars.filter(({ isEnding }) => isEnding).map(({ step }) => step),
    [6, 7]
  );
});

test('a turnaround that leads away from the tonic is dropped from the last chorus', () => {
  const bars = performInStyle('medium-swing', `${OPENING_BARS}|C6|Eh7 A7`);
  assert.equal(bars.length, 8);
  assert.equal(getFinalBassNote(bars), 'C');
});

test('a tune that resolves to the relative minor ends there', () => {
  assert.equal(getFinalBassNote(performInStyle('bossa-nova', 'C^7|F^7|Bh7|E7|A-7')), 'A');
});

test('a major tune that closes on the minor tonic ends in minor', () => {
  const finalChord = selectNotes(performInStyle('jazz-ballad', 'C^7|G7|C-').at(-1), 'comp');
  assert.ok(finalChord.map(getNoteName).includes('Eb'));
});

test('the ending is in the sounding key', () => {
  assert.equal(getFinalBassNote(performInStyle('medium-swing', 'C^7|G7', {}, { key: 'Eb' })), 'Eb');
});

test('a loop of ii-V ends on the tonic', () => {
  const loop = { startMeasure: 2, endMeasure: 3 };
  assert.equal(getFinalBassNote(performInStyle('medium-swing', OPENING_BARS, {}, { loop })), 'C');
});

test('a ballad slows down into its last chord', () => {
  const bars = performInStyle('jazz-ballad', `${OPENING_BARS}|D-7 G7|C6`);
  assert.ok(bars.at(-2).duration > bars[0].duration);
});

test('a fermata on the last chord is the ending', () => {
  const bars = performSong(typedSong('[ D-7 | G7 | Db^7~ Z'), { repeats: 1 });
  const [note] = selectNotes(bars.at(-1), 'bass');
  assert.equal(bars.length, 3);
  assert.equal(getNoteName(note), 'Db');
  assert.ok(note.duration > bars[0].duration);
});

const SONG_WITH_FERMATA = typedSong('[ C | F G7~ | C | G7 Z', {
  styleId: 'straight-rock',
  repeats: 2,
});

test('in the last chorus the band stops on a fermata and holds the chord', () => {
  const bar = performSong(SONG_WITH_FERMATA)[5];
  assert.equal(formatRhythm(bar, 'bass'), '1 1& 2 2& 3');
  assert.match(formatRhythm(bar, 'drums'), / 3$/);
});

test('in earlier choruses the band plays through a fermata', () => {
  assert.equal(formatRhythm(performSong(SONG_WITH_FERMATA)[1], 'bass'), '1 1& 2 2& 3 3& 4 4&');
});
