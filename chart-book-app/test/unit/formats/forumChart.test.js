import assert from 'node:assert/strict';
import test from 'node:test';
import { timeSigsOf } from '../../../src/music/chart/meter.js';
import { transposeSong } from '../../../src/music/chart/song.js';
import { soundingChords } from '../../../src/music/chart/soundingChords.js';
import { readRecord, writeRecord } from '../../../src/music/formats/record.js';
import { chordNotes, chordText } from '../../../src/music/theory/chords.js';
import { QUALITIES } from '../../../src/music/theory/qualities.js';
import { parseForumChart } from '../../fakes/forumLinks.js';

const formatBars = (song) =>
  soundingChords(song)
    .map((chords) => chords.map(chordText).join(' '))
    .join(' | ');

const getFirstBarBeats = (chartTokens) =>
  parseForumChart(chartTokens)
    .measures[0].chords.filter(({ root }) => root)
    .map(({ beat }) => beat);

const BAR_CASES = [
  ['an opening bar line closes the bar before it', '[T44C   |F   [*BG7   |C   Z', 'C | F | G7 | C'],
  [
    'a bar starts after a bare repeat end',
    '{T44Cadd9   |G7susadd3   }F   Z',
    'Cadd9 | G7susadd3 | F',
  ],
  ['size marks are told from qualities', '[T44sEh,A7alt,lBbh9 |Co^7   Z', 'Eh A7alt Bbh9 | Co^7'],
  ['empty cells between bar lines are not a bar', '[C   |    |F   Z', 'C | F'],
  ['repeat signs copy one bar or two', '[A   |B   |   r|    | x  Z', 'A | B | A | B | B'],
  ['an invisible root changes only the bass', '[C-7 W/Bb |p n Z', 'C-7 C-7/Bb | C-7/Bb N.C.'],
  ['a free-text quality is kept', '[A*m7*   |*BC*sus4*/G   Z', 'A*m7* | C*sus4*/G'],
  ['a spelled-out quality is converted', '[Cm7   |Fmaj7   |Bø7   Z', 'C-7 | F^7 | Bh7'],
  ['tokens inside a text are not parsed', '[<to | G7 Z>C   Z', 'C'],
];
for (const [name, chartTokens, expected] of BAR_CASES) {
  test(name, () => assert.equal(formatBars(parseForumChart(chartTokens)), expected));
}

test('every listed quality is parsed, before a space and before a bass note', () => {
  for (const quality of QUALITIES) {
    assert.deepEqual(parseForumChart(`[Eb${quality} Eb${quality}/G Z`).measures[0].chords, [
      { beat: 1, root: 'Eb', quality },
      { beat: 3, root: 'Eb', quality, bass: 'G' },
    ]);
  }
});

test('h is half-diminished, and o^7 is diminished with a major seventh', () => {
  const [first, second] = parseForumChart('[Eh Co^7 Z').measures[0].chords;
  assert.deepEqual(chordNotes(first), ['E', 'G', 'Bb', 'D']);
  assert.deepEqual(chordNotes(second), ['C', 'Eb', 'Gb', 'B']);
});

const BEAT_CASES = [
  ['T44A B ', [1, 3]],
  ['T44A,B', [1, 3]],
  ['T44A   B   ', [1, 3]],
  ['T44A  B', [1, 4]],
  ['T44A,B,C ', [1, 2, 3]],
  ['T44 A  ', [1]],
  ['T44AppB', [1, 4]],
  ['T34C F ', [1, 2.5]],
  ['T34A B,C', [1, 2, 3]],
  ['T24A B,C', [1, 2, 2.5]],
  ['T54A B ', [1, 4]],
  ['T64A B,C', [1, 4, 5.5]],
  ['T68A B ', [1, 4]],
  ['T12F7 sBb7,Bo,', [1, 7, 10]],
];
for (const [cells, expected] of BEAT_CASES) {
  test(`the chords of "${cells}" start on beats ${expected.join(', ')}`, () => {
    assert.deepEqual(getFirstBarBeats(`[${cells}|G7   Z`), expected);
  });
}

test('a time signature applies from its bar on, and T12 is 12/8', () => {
  const song = parseForumChart('[T68C   |T12F   |T38G   |T78C   |D   Z');
  assert.deepEqual(timeSigsOf(song), ['6/8', '12/8', '3/8', '7/8', '7/8']);
});

test('signs, texts, alternates and fermatas are stored on their measure', () => {
  const { measures } = parseForumChart('*A{S<*70Intro><softly>fC(A-7)  UQ<3x> }');
  assert.deepEqual(measures, [
    {
      chords: [
        { beat: 1, root: 'C', quality: '', fermata: true, alternate: { root: 'A', quality: '-7' } },
      ],
      sectionLabel: 'A',
      repeatStart: true,
      repeatEnd: true,
      repeatCount: 3,
      segno: true,
      coda: true,
      end: true,
      text: 'softly',
      textAbove: 'Intro',
    },
  ]);
});

const BASS_AND_ALTERNATE = '[T44C/G   |F(D-7) W/A Z';

test('transposing moves roots, bass notes and alternates', () => {
  const record = writeRecord(transposeSong(parseForumChart(BASS_AND_ALTERNATE), 'D'));
  assert.equal(record.split('\n').at(-1), '[ D/A | G(E-7) /B Z');
});

test('a song saved in another key transposes back to the original', () => {
  const original = parseForumChart(BASS_AND_ALTERNATE);
  const saved = readRecord(writeRecord(transposeSong(original, 'D'))).song;
  assert.deepEqual(transposeSong(saved, 'C'), original);
});

test('bass notes take the accidentals of the new key', () => {
  const song = parseForumChart('[T44C   |G/B   |F/A   Z');
  assert.equal(formatBars(transposeSong(song, 'E')), 'E | B/D# | A/C#');
  assert.equal(formatBars(transposeSong(song, 'Db')), 'Db | Ab/C | Gb/Bb');
});
