import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addReadAhead } from '../../../src/services/takes/readAhead.js';
import { createMemoryFile } from '../../fakes/takes.js';

const BYTES = new Uint8Array(1500000).map((_, index) => index % 251);

test('overlapping reads in any order return the bytes of the file', async () => {
  const ranges = fc.array(fc.tuple(fc.nat(BYTES.length), fc.nat(600000)), { minLength: 1 });
  const file = addReadAhead(createMemoryFile(BYTES));
  await fc.assert(
    fc.asyncProperty(ranges, async (requests) => {
      const results = await Promise.all(requests.map((range) => file.read(...range)));
      requests.forEach(([offset, length], index) => {
        assert.deepEqual(results[index], BYTES.subarray(offset, offset + length));
      });
    }),
    { seed: 2, numRuns: 30 }
  );
});

test('1.5 MB in consecutive 8 KB reads takes three platform reads', async (context) => {
  const source = createMemoryFile(BYTES);
  const platformRead = context.mock.method(source, 'read');
  const file = addReadAhead(source);
  for (let offset = 0; offset < file.size; offset += 8192) await file.read(offset, 8192);
  assert.equal(platformRead.mock.callCount(), 3);
});
