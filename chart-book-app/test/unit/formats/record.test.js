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
