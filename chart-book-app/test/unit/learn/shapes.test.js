import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ChordType } from 'tonal';
import { readChord } from '../../../src/music/theory/chords.js';
import { MAJOR_KEYS } from '../../../src/music/theory/keys.js';
import { mod12, pitchClass } from '../../../src/music/theory/pitches.js';
import { QUALITIES } from '../../../src/music/theory/qualities.js';
import { DIAGRAM_INSTRUMENTS, shapePitches, shapesFor } from '../../../src/music/theory/shapes.js';
import { shapeFaults, soundedPitches } from '../../fakes/learningFaults.js';

const tab = ({ frets, fingers }) => `${frets.join('').replaceAll('-1', 'x')} ${fingers.join('')}`;
const shapesOf = (symbol, instrument) => shapesFor(readChord(symbol), instrument);
const faultsOf = (chord) => DIAGRAM_INSTRUMENTS.flatMap((name) => shapeFaults(chord, name));
const holds = (shape, instrument, note) =>
  soundedPitches(shape, instrument).map(mod12).includes(pitchClass(note));

test('every quality on every root has right shapes that a hand can hold', () => {
  const chords = QUALITIES.flatMap((quality) => MAJOR_KEYS.map((root) => ({ root, quality })));
  assert.equal(chords.length, 64 * 12);
  assert.deepEqual(chords.flatMap(faultsOf), []);
  const hasVariations = (chord) => shapesFor(chord, 'guitar').length > 1;
  assert.ok(chords.every(hasVariations));
});

test('any slash chord has right shapes, with its bass lowest on guitar and piano', () => {
  const note = fc.constantFrom(...MAJOR_KEYS, 'F#', 'Cb', 'E#');
  const chord = fc.record({ root: note, quality: fc.constantFrom(...QUALITIES), bass: note });
  fc.assert(
    fc.property(chord, (slash) => assert.deepEqual(faultsOf(slash), [])),
    { seed: 6, numRuns: 1000 }
  );
});

test('qualities that arrive as free text have right shapes too', () => {
  const chords = ChordType.all().map(({ aliases }) => ({ root: 'Eb', quality: aliases[0] }));
  assert.deepEqual(chords.flatMap(faultsOf), []);
});

const METHOD_BOOK = {
  guitar: {
    C: 'x32010 032010',
    G: '320003 210003',
    D: 'xx0232 000132',
    E: '022100 023100',
    A: 'x02220 001230',
    Am: 'x02210 002310',
    Em: '022000 023000',
    Dm: 'xx0231 000231',
    F: '133211 134211',
    Bb: 'x13331 012341',
    Bm: 'x24432 013421',
    B7: 'x21202 021304',
    C7: 'x32310 032410',
    C9: 'x32333 021333',
    Cmaj7: 'x32000 032000',
    Gsus4: '3x0013 300014',
    A9: '575657 131214',
    'E7#9': 'x7678x 021340',
    'Am/G': '302210 402310',
    'G/B': 'x20003 010003',
  },
  ukulele: {
    C: '0003 0003',
    G: '0232 0132',
    D: '2220 1230',
    Am: '2000 2000',
    Em: '0432 0321',
    F: '2010 2010',
    Bb: '3211 3211',
    G7: '0212 0213',
    B7: '2322 1211',
  },
};

for (const [instrument, expected] of Object.entries(METHOD_BOOK)) {
  test(`the first ${instrument} shapes are those of the method books`, () => {
    const firsts = Object.keys(expected).map((name) => [name, tab(shapesOf(name, instrument)[0])]);
    assert.deepEqual(Object.fromEntries(firsts), expected);
  });
}

test('the full F is a barre, and the four-string F comes next', () => {
  const [full, small] = shapesOf('F', 'guitar');
  assert.deepEqual(full.barres, [{ fret: 1, from: 0, to: 5 }]);
  assert.equal(tab(small), 'xx3211 003211');
});

test('every guitar C#sus and C9 is fingered, and C9 has its E and Bb', () => {
  assert.deepEqual(
    ['C#sus', 'C9'].flatMap((name) => shapeFaults(readChord(name), 'guitar')),
    []
  );
  for (const shape of shapesOf('C9', 'guitar')) {
    assert.ok(holds(shape, 'guitar', 'E') && holds(shape, 'guitar', 'Bb'), tab(shape));
  }
});

test('a ukulele gives up the fifth first and the root second', () => {
  const rootAndFifth = (symbol) =>
    ['C', 'G'].filter((note) => holds(shapesOf(symbol, 'ukulele')[0], 'ukulele', note));
  assert.deepEqual(['C7', 'C9', 'C13#11'].map(rootAndFifth), [['C', 'G'], ['C'], []]);
});

test('piano triads and their inversions have the usual fingers', () => {
  assert.deepEqual(shapesOf('C', 'piano'), [
    { keys: [60, 64, 67], fingers: [1, 3, 5] },
    { keys: [64, 67, 72], fingers: [1, 2, 5] },
    { keys: [55, 60, 64], fingers: [1, 3, 5] },
  ]);
});

test('the left hand takes the bass of a slash chord', () => {
  assert.deepEqual(shapesOf('C/E', 'piano')[0], {
    keys: [52, 60, 64, 67],
    fingers: [5, 1, 3, 5],
    leftHandKeys: 1,
  });
});

test('a shape is strummed in string order, without its muted strings', () => {
  const pitchesOn = (instrument) => shapePitches(shapesOf('C', instrument)[0], instrument);
  assert.deepEqual(pitchesOn('guitar'), [48, 52, 55, 60, 64]);
  assert.deepEqual(pitchesOn('ukulele'), [67, 60, 64, 72]);
});
