import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settingsFor } from '../../../src/music/chart/songSettings.js';
import { EXPORTERS, refusalOf } from '../../../src/services/exporting/exporters.js';
import { typedSong } from '../../fakes/charts.js';
import { BLUES_IN_F } from '../../fakes/songs.js';

const createItem = (song) => ({ song, settings: settingsFor(song), soundingKey: song.key });

/** One pass lasts 96 seconds, so 75 `repeats` and the ending exceed 2 hours. */
const createLongItem = (repeats) =>
  createItem(typedSong(`${BLUES_IN_F}|${BLUES_IN_F}`, { tempo: 60, repeats }));

test('every format refuses a song with no chords', () => {
  for (const format of Object.keys(EXPORTERS)) {
    assert.equal(refusalOf(format, [createItem(typedSong('N.C.'))]), 'noChords', format);
  }
});

test('one song with no chords does not block its playlist', () => {
  assert.equal(refusalOf('pdf', [typedSong('N.C.'), typedSong('C')].map(createItem)), null);
});

test('audio just under 2 hours is accepted', () => {
  assert.equal(refusalOf('wav', [createLongItem(74)]), null);
});

test('audio just over 2 hours is refused', () => {
  for (const format of ['wav', 'aac', 'midi']) {
    assert.equal(refusalOf(format, [createLongItem(75)]), 'tooLong', format);
  }
});

test('the 2-hour limit does not apply to charts', () => {
  for (const format of ['print', 'pdf', 'musicXml']) {
    assert.equal(refusalOf(format, [createLongItem(75)]), null, format);
  }
});
