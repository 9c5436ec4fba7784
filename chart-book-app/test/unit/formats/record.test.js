import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { readRecord, readRecordHeader, writeRecord } from '../../../src/music/formats/record.js';
import { songArbitrary } from '../../fakes/songArbitrary.js';

test('any song survives being written and read', () => {
  fc.assert(
    fc.property(songArbitrary, (song) => {
      const record = writeRecord(song);
      const { measures, ...header } = song;
      assert.deepEqual(readRecord(record), { song });
      assert.deepEqual(readRecordHeader(record), header);
    }),
    { seed: 1, numRuns: 300 }
  );
});

// Stored libraries hold this text, so neither it nor its expected value may change.
const VERSION_1_RECORD = `Shedbook 1
Title: Frozen Sample
Composer: Jane Doe
Style: bossa-nova
Label: Gently
Key: Bb-
Time: 4/4
Tempo: 120
Repeats: 2
{ *A Segno C-7(Eb6) F7 Bb^7/D "softly" | N1 x 3x } T34 N2 A*m7*~ /G@2.5 Fine | N.C. D.S. al Fine Z`;

test('a version 1 record keeps its meaning', () => {
  assert.deepEqual(readRecord(VERSION_1_RECORD).song, {
    title: 'Frozen Sample',
    composer: 'Jane Doe',
    styleId: 'bossa-nova',
    styleLabel: 'Gently',
    key: 'Bb-',
    timeSig: '4/4',
    tempo: 120,
    repeats: 2,
    measures: [
      {
        chords: [
          { beat: 1, root: 'C', quality: '-7', alternate: { root: 'Eb', quality: '6' } },
          { beat: 3, root: 'F', quality: '7' },
          { beat: 4, root: 'Bb', quality: '^7', bass: 'D' },
        ],
        repeatStart: true,
        sectionLabel: 'A',
        segno: true,
        text: 'softly',
      },
      { chords: [], simile: 'bar', ending: 1, repeatCount: 3, repeatEnd: true },
      {
        chords: [
          { beat: 1, root: 'A', quality: 'm7', fermata: true },
          { beat: 2.5, bass: 'G' },
        ],
        timeSig: '3/4',
        ending: 2,
        fine: true,
      },
      {
        chords: [{ beat: 1, isRest: true }],
        jump: { from: 'segno', to: 'fine' },
        closingLine: 'final',
      },
    ],
  });
});

const TYPED_CASES = [
  ['spaces only separate', '|C-7     F7|', '| C-7 F7@3 |'],
  ['common chord spellings are accepted', '| dm7 | B♭maj7 |', '| D-7 | Bb^7 |'],
  ['repeats can be typed with colons', '|: C | % :| x3', '{ C | x 3x }'],
  ['a dot holds a chord for a beat', '| C . . G7 |', '| C G7@4 |'],
  ['field names and keys can be in lower case', 'key: bb minor\n| C |', 'Key: Bb-\n| C |'],
];
for (const [name, typed, canonical] of TYPED_CASES) {
  test(`in a typed record, ${name}`, () => {
    const expected = readRecord(`Title: A\n${canonical}`).song;
    assert.deepEqual(readRecord(`Title: A\n${typed}`), { song: expected });
  });
}
