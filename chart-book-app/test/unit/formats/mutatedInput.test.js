import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import importingText from '../../../src/constants/text/importing.js';
import { hasValidBeats } from '../../../src/music/formats/beatOrder.js';
import { writeForumLink, writeForumSong } from '../../../src/music/formats/forumLinkWriter.js';
import { readCharts } from '../../../src/music/formats/readCharts.js';
import { readRecord, writeRecord } from '../../../src/music/formats/record.js';
import { writeShedbookLink } from '../../../src/music/formats/shedbookLink.js';
import { createPlainLink, parseForumChart } from '../../fakes/forumLinks.js';

const CHART =
  '{*AT44SC^7(A-7)   |sD-7,G7,lfC*m6*/G |N1 x  <3x>}|N2ppW/B Q][*BT34n  |F <Fine> |  r|   <D.S. al Coda>][QUC   Z';
const SONG = parseForumChart(CHART);
const VALID_INPUTS = [
  decodeURIComponent(createPlainLink(CHART)),
  writeForumLink([writeForumSong({ song: SONG })], 'Set'),
  writeRecord(SONG),
  writeShedbookLink(writeRecord(SONG)),
];

const mutationArbitrary = fc.record({
  position: fc.nat(),
  deleteCount: fc.nat(4),
  insertion: fc.string({
    unit: fc.constantFrom(...'=%|[]{}<>()*"\\/@~.,:\n xrnpfWCb7NTQZ0é\0\ud83c'),
    maxLength: 3,
  }),
});

function applyMutation(text, { position, deleteCount, insertion }) {
  const index = position % text.length;
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
}

const mutatedInputArbitrary = fc
  .tuple(
    fc.constantFrom(...VALID_INPUTS),
    fc.array(mutationArbitrary, { minLength: 1, maxLength: 4 })
  )
  .map(([text, mutations]) => mutations.reduce(applyMutation, text));

test('mutated input gives songs, or failures that have a message', () => {
  fc.assert(
    fc.property(mutatedInputArbitrary, (text) => {
      const { songs, failures } = readCharts(text);
      assert.ok(songs.length + failures.length > 0);
      for (const { code } of failures) assert.ok(code in importingText.reasons, code);
    }),
    { seed: 6, numRuns: 1500 }
  );
});

test('a song accepted from mutated input can be stored and read back', () => {
  fc.assert(
    fc.property(mutatedInputArbitrary, (text) => {
      for (const { song } of readCharts(text).songs) {
        assert.deepEqual(readRecord(writeRecord(song)), { song });
      }
    }),
    { seed: 7, numRuns: 1500 }
  );
});

test('any sequence of forum tokens gives valid beats', () => {
  const tokenArbitrary = fc.constantFrom(
    ...'   CF,pnxrfW||',
    'W/E',
    '(A)',
    'T34',
    'T68',
    'T12',
    'T32'
  );
  fc.assert(
    fc.property(fc.string({ unit: tokenArbitrary, maxLength: 30, size: 'max' }), (tokens) =>
      hasValidBeats(parseForumChart(`[C D |${tokens}Z`))
    ),
    { seed: 8, numRuns: 1500 }
  );
});

// A pattern with quadratic backtracking would need minutes for each of these inputs.
test('a long run of one token is parsed to completion', () => {
  const prefixes = ['Title: A\n| C ', 'irealbook://A=B=C=C=n=[C', 'irealb://A%20B='];
  for (const prefix of prefixes) {
    for (const token of '| "*(<%=9') {
      const { songs, failures } = readCharts(`${prefix}${token.repeat(300000)}?`);
      assert.ok(songs.length + failures.length > 0);
    }
  }
});
