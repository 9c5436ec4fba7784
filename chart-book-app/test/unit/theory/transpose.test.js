import assert from 'node:assert/strict';
import { test } from 'node:test';
import { transposeSong } from '../../../src/music/chart/song.js';
import { chordText } from '../../../src/music/theory/chords.js';
import {
  MAJOR_KEYS,
  MINOR_KEYS,
  displayedKey,
  keyDistance,
} from '../../../src/music/theory/keys.js';
import { mod12, pitchClass } from '../../../src/music/theory/pitches.js';
import { degreeOf, transposeNote } from '../../../src/music/theory/transpose.js';
import { plainSong } from '../../fakes/songs.js';

const inKey = (bars, key) =>
  transposeSong(plainSong(bars), key)
    .measures.map(({ chords }) => chordText(chords[0]))
    .join('|');

test('bass notes are spelled for the new key', () => {
  assert.equal(inKey('C|G/B|F/A', 'E'), 'E|B/D#|A/C#');
  assert.equal(inKey('C|G/B|F/A', 'Db'), 'Db|Ab/C|Gb/Bb');
});

test('chords move by interval, and a chart in its own key stays as written', () => {
  assert.equal(inKey('Bb7|Ab7', 'D'), 'C7|Bb7');
  assert.equal(inKey('Bb7|Ab7', 'Db'), 'B7|A7');
  assert.equal(inKey('Cb7|A#7', 'C'), 'Cb7|A#7');
});

test('alternates and lone bass notes move too, and come back', () => {
  const song = plainSong('C/G|F');
  song.measures[1].chords = [
    { beat: 1, root: 'F', quality: '', alternate: { root: 'D', quality: '-7' } },
    { beat: 3, bass: 'A' },
  ];
  const inD = transposeSong(song, 'D');
  assert.equal(chordText(inD.measures[0].chords[0]), 'D/A');
  assert.deepEqual(inD.measures[1].chords, [
    { beat: 1, root: 'G', quality: '', alternate: { root: 'E', quality: '-7' } },
    { beat: 3, bass: 'B' },
  ]);
  assert.deepEqual(transposeSong(inD, 'C'), song);
});

test('every note between every two keys keeps its pitch and is easy to read', () => {
  for (const keys of [MAJOR_KEYS, MINOR_KEYS]) {
    for (const from of keys) {
      for (const to of keys.filter((key) => key !== from)) {
        for (const note of [...MAJOR_KEYS, 'Cb', 'E#', 'G#']) {
          const moved = transposeNote(note, from, to);
          assert.equal(pitchClass(moved), mod12(pitchClass(note) + keyDistance(from, to)));
          assert.match(moved, /^([A-G]|[ABDEG]b|[ACDFG]#)$/);
        }
      }
    }
  }
});

test('instruments read above the band, and a capo below it', () => {
  const read = ['C', 'Eb', 'Bb', 'F', 'G'].map((instrument) => displayedKey('C', { instrument }));
  assert.deepEqual(read, ['C', 'A', 'D', 'G', 'F']);
  assert.equal(displayedKey('A', { capo: 2 }), 'G');
  assert.equal(displayedKey('E-', { instrument: 'Bb' }), 'F#-');
});

test('numbers count from the tonic against the major scale', () => {
  assert.deepEqual(
    ['F', 'Eb', 'B', 'D'].map((note) => degreeOf(note, 'F')),
    ['1', 'b7', '#4', '6']
  );
  assert.deepEqual(
    ['A', 'C', 'G'].map((note) => degreeOf(note, 'A-')),
    ['1', 'b3', 'b7']
  );
});
