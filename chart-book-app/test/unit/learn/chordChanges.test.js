import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  changeHeardAt,
  chordChanges,
  writtenChanges,
} from '../../../src/music/chart/chordChanges.js';
import { playOrder } from '../../../src/music/chart/playOrder.js';
import { readRecord } from '../../../src/music/formats/record.js';
import { chordText } from '../../../src/music/theory/chords.js';
import { songArbitrary } from '../../fakes/songArbitrary.js';

const songOf = (bars) => readRecord(`Shedbook 1\n${bars}`).song;
const symbolsOf = (changes) => changes.map(({ symbol }) => symbol).join(' ');

function heard(bars, bar, beat) {
  const order = playOrder(songOf(bars));
  const changes = chordChanges(songOf(bars), order);
  return changes[changeHeardAt(changes, order, { timeSig: '4/4', beats: 4, ...bar }, beat)].symbol;
}

test('held chords and rests are no change, and alternates come last', () => {
  assert.equal(symbolsOf(writtenChanges(songOf('| C | x | N.C. | F(D-7) G7 |'))), 'C F G7 D-7');
});

test('a first ending leads back to the top, and the last chord to the first', () => {
  const song = songOf('{ D-7 | N1 A7 } N2 G7 | C Z');
  const moves = chordChanges(song, playOrder(song)).map(
    ({ symbol, next }) => `${symbol}>${next.root}`
  );
  assert.deepEqual(moves, ['D-7>A', 'A7>D', 'D-7>G', 'G7>C', 'C>D']);
});

test('a repeated measure is listed once, with the successor that it has when played', () => {
  const changes = writtenChanges(songOf('{ D-7 | N1 A7 } N2 G7 | C Z'));
  assert.deepEqual(
    changes.map(({ symbol, next }) => `${symbol}>${next.root}`),
    ['D-7>A', 'A7>D', 'G7>C', 'C>D']
  );
});

test('a change lists every measure that its chord is held through', () => {
  assert.deepEqual(
    writtenChanges(songOf('| C | x | C F | G7 |')).map(({ measures }) => measures),
    [[0, 1, 2], [2], [3]]
  );
});

test('the heard chord changes on its own beat, in any meter', () => {
  const bar = { measure: 0, step: 0 };
  assert.deepEqual(
    [0, 1, 2, 3].map((beat) => heard('| C F |', bar, beat)),
    ['C', 'C', 'F', 'F']
  );
  const jig = { ...bar, timeSig: '6/8', beats: 2 };
  assert.deepEqual(
    [0, 1].map((beat) => heard('| T68 C F |', jig, beat)),
    ['C', 'F']
  );
});

test('the count-in shows the chord that the band will come in on', () => {
  assert.equal(heard('| C | F G |', { isCountIn: true, measure: null, step: 1 }, 3), 'F');
});

test('every chord written in any song is among its changes', () => {
  const check = (song) => {
    const symbols = writtenChanges(song).map(({ symbol }) => symbol);
    const slots = song.measures.flatMap(({ chords }) => chords).filter(({ root }) => root);
    assert.deepEqual(
      slots.map(chordText).filter((symbol) => !symbols.includes(symbol)),
      []
    );
  };
  fc.assert(fc.property(songArbitrary, check), { seed: 6, numRuns: 100 });
});
