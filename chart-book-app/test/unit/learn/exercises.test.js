import assert from 'node:assert/strict';
import { test } from 'node:test';
import text from '../../../src/constants/text/learn.js';
import { perform } from '../../../src/music/band/perform.js';
import { styleById } from '../../../src/music/band/styles.js';
import { writtenChanges } from '../../../src/music/chart/chordChanges.js';
import { EXERCISES, findExercise } from '../../../src/music/chart/exercises.js';
import { settingsFor } from '../../../src/music/chart/songSettings.js';
import { readRecord } from '../../../src/music/formats/record.js';
import { isFreeText } from '../../../src/music/theory/qualities.js';
import { stepInKey } from '../../../src/music/theory/scales/harmony.js';
import { shapesFor } from '../../../src/music/theory/shapes.js';

const songOf = ({ record }) => readRecord(record).song;
const chordsOf = (song) => writtenChanges(song).map(({ chord }) => chord);
const SONGS = EXERCISES.map(songOf);

test('there are fifty, and no two have the same changes in any key', () => {
  const inNumbers = (song) =>
    chordsOf(song)
      .map((chord) => `${stepInKey(chord, song.key)}:${chord.quality}`)
      .join();
  assert.equal(EXERCISES.length, 50);
  assert.equal(new Set(SONGS.map(inNumbers)).size, 50);
  assert.equal(new Set(SONGS.map(({ title }) => title)).size, 50);
  assert.ok(EXERCISES.every((exercise) => findExercise(exercise.id) === exercise));
});

test('each has advice and a named group', () => {
  assert.deepEqual(
    Object.keys(text.exercises.advice),
    EXERCISES.map(({ name }) => name)
  );
  assert.deepEqual(Object.keys(text.exercises.groups), [
    ...new Set(EXERCISES.map(({ group }) => group)),
  ]);
});

test('each has listed chords, and a free style in its own meter near its tempo', () => {
  for (const song of SONGS) {
    const { id, addonId, timeSig, tempo } = styleById(song.styleId);
    assert.deepEqual([id, addonId, timeSig], [song.styleId, undefined, song.timeSig], song.title);
    assert.ok(Math.abs(song.tempo / tempo - 1) <= 0.25, song.title);
    assert.ok(!chordsOf(song).some(({ quality }) => isFreeText(quality)), song.title);
  }
});

test('the first five need no barre on guitar or ukulele', () => {
  const chords = EXERCISES.slice(0, 5).map(songOf).flatMap(chordsOf);
  for (const instrument of ['guitar', 'ukulele']) {
    assert.deepEqual(
      chords.filter((chord) => shapesFor(chord, instrument)[0].barres),
      []
    );
  }
});

test('the band plays every bar of each, through to an ending', () => {
  for (const song of SONGS) {
    const bars = [...perform(song, { ...settingsFor(song), key: song.key, seed: 1 })];
    assert.equal(
      new Set(bars.map(({ measure }) => measure)).size,
      song.measures.length,
      song.title
    );
    assert.ok(
      bars.every(({ notes }) => notes.length > 0),
      song.title
    );
    assert.deepEqual(
      [bars.at(-1).pass, bars.at(-1).isEnding],
      [song.repeats - 1, true],
      song.title
    );
  }
});
