import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ChordType } from 'tonal';
import text from '../../../src/constants/text/learn.js';
import { writtenChanges } from '../../../src/music/chart/chordChanges.js';
import { readChord } from '../../../src/music/theory/chords.js';
import { MAJOR_KEYS, MINOR_KEYS } from '../../../src/music/theory/keys.js';
import { QUALITIES, describeQuality } from '../../../src/music/theory/qualities.js';
import { scalesFor } from '../../../src/music/theory/scales.js';
import { SCALE_INTERVALS } from '../../../src/music/theory/scales/catalogue.js';
import { scaleFaults } from '../../fakes/learningFaults.js';
import { plainSong } from '../../fakes/songs.js';

// Each row is what it shows, a key, and then chords with the first scale that each should get.
const PROGRESSIONS = [
  [
    'a minor chord takes the mode of its degree',
    'C',
    'C^7 ionian, E-7 phrygian, A-7 aeolian, D-7 dorian, F^7 lydian, Bh7 locrian, G7 mixolydian',
  ],
  [
    'a dominant that resolves to minor gets its flat nine',
    'C',
    'C^7 ionian, A7 phrygianDominant, D-7 dorian, G7 mixolydian',
  ],
  ['a minor cadence', 'G-', 'Ah7 locrian, D7 phrygianDominant, G-6 melodicMinor'],
  ['a natural ninth is kept on the way to minor', 'A-', 'E9 mixolydianFlat6, A- aeolian'],
  ['vi is Dorian as the ii of a ii-V', 'C', 'C6 ionian, A-7 dorian, D7 mixolydian, G7 mixolydian'],
  [
    'substitutes and the back door are Lydian dominant',
    'C',
    'D-7 dorian, Db7 lydianDominant, C^7 ionian, F-7 dorian, Bb7 lydianDominant, C6 ionian',
  ],
  ['a blues stays Mixolydian', 'F', 'F7 mixolydian, C7 mixolydian, Bb7 mixolydian'],
  [
    'a tune that modulates is heard in the key of the moment',
    'Ab',
    'Db^7 lydian, G7 mixolydian, C^7 ionian, C-7 aeolian, F-7 dorian, Bb7 mixolydian, Eb^7 ionian',
  ],
  [
    'each tonic of a major-third cycle is Ionian',
    'C',
    'Ab^7 ionian, B7 mixolydian, E^7 ionian, G7 mixolydian, C^7 ionian, Eb7 mixolydian',
  ],
  [
    'III7 takes its flat nine when its chain of dominants ends on a minor chord',
    'C',
    'C6 ionian, E7 phrygianDominant, A7 phrygianDominant, D-7 dorian, G7 mixolydian',
  ],
  [
    'iii keeps its natural ninth after its own dominant',
    'C',
    'C^7 ionian, F#h7 locrian, B7b9 phrygianDominant, E-7 aeolian, F^7 lydian',
  ],
  [
    'a back-door cadence into another key ends on Ionian',
    'C',
    'C^7 ionian, C-7 dorian, F7 lydianDominant, G^7 ionian',
  ],
  ['I and IV keep the flat seventh of bVII', 'A', 'A mixolydian, G lydian, D ionian'],
  ['a suspended flat nine is Phrygian', 'E-', 'E7b9sus phrygian, F^7/E lydian'],
  [
    'a tonic with a sixth makes its seventh chord Dorian',
    'G-',
    'G-7 dorian, G-6 melodicMinor, Ah7 locrian',
  ],
  ['borrowed chords', 'C', 'C ionian, Ab^7 lydian, Bb lydian, F-6 melodicMinor'],
  ['a modal tune is Dorian', 'D-', 'D-7 dorian, Eb-7 dorian'],
  [
    'the symbol comes before the place',
    'C',
    'D7#11 lydianDominant, G7alt altered, C#o7 wholeHalf, G13b9 halfWhole, C/Bb mixolydian',
  ],
];

for (const [name, key, expected] of PROGRESSIONS) {
  test(name, () => {
    const song = plainSong(expected.replace(/ \w+(, |$)/g, '|').slice(0, -1), { key });
    const choices = writtenChanges(song).map(
      (change) => `${change.symbol} ${scalesFor(change.chord, change)[0].name}`
    );
    assert.equal(choices.join(', '), expected);
  });
}

test('a tonic minor seventh sustained for four bars is Dorian throughout the song', () => {
  const song = plainSong('C-7|C-7|C-7|C-7|F-7|C-7|G7', { key: 'C-' });
  const tonics = writtenChanges(song).filter(({ symbol }) => symbol === 'C-7');
  assert.deepEqual(
    tonics.map((change) => scalesFor(change.chord, change)[0].name),
    ['dorian', 'dorian']
  );
});

test('every scale holds the defining notes, and the first holds the whole chord', () => {
  const root = fc.constantFrom(...MAJOR_KEYS);
  const next = fc.record({ root, quality: fc.constantFrom('', '-7', '^7', '7', 'h7', 'o7') });
  const key = fc.constantFrom(...MAJOR_KEYS, ...MINOR_KEYS);
  const anyPlace = fc.record({ key, next }, { requiredKeys: [] });
  for (const [seed, quality] of QUALITIES.entries()) {
    const check = (note, place) => {
      const chord = { root: note, quality };
      assert.deepEqual(scaleFaults(chord, place), []);
      const [first] = scalesFor(chord, place);
      assert.ok(first.notes.length <= 8);
      assert.ok(
        describeQuality(quality).semitones.every((step) => first.semitones.includes(step % 12))
      );
    };
    fc.assert(fc.property(root, anyPlace, check), { seed, numRuns: 150 });
  }
});

test('qualities that arrive as free text get a scale that holds them', () => {
  const chords = ChordType.all().map(({ aliases }) => ({ root: 'A', quality: aliases[0] }));
  assert.deepEqual(
    chords.flatMap((chord) => scaleFaults(chord, { key: 'C' })),
    []
  );
});

test('scales are spelled for their root, without double accidentals', () => {
  const spelled = (symbol) => scalesFor(readChord(symbol))[0].notes.join(' ');
  assert.equal(spelled('Gb^7'), 'Gb Ab Bb Cb Db Eb F');
  assert.equal(spelled('F#-7'), 'F# G# A B C# D# E');
  assert.equal(spelled('Co7'), 'C D Eb F Gb Ab A B');
  assert.equal(spelled('F7alt'), 'F Gb Ab A B Db Eb');
});

test('every scale has a name to show', () => {
  assert.deepEqual(Object.keys(text.scales.names), Object.keys(SCALE_INTERVALS));
});
