import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readTypedBars } from '../../../src/music/formats/typedBars.js';
import { parseSong } from '../../fakes/drafts.js';

const assertParsed = (text, expectedRows) =>
  assert.deepEqual(readTypedBars(text, '4/4').measures, parseSong(expectedRows).measures);

test('common chord spellings are normalized', () => {
  assertParsed(
    'dm7 G7 | CΔ7 | % | B♭maj7 | f♯ø | Bdim | Amin7 | EM7',
    'D-7 G7 | C^7 | x | Bb^7 | F#h | Bo | A-7 | E^7'
  );
});

test('a line break is one bar line, with or without an explicit one', () => {
  assertParsed('C\r\nD |\nE\n| F |\n| G', 'C | D | E | F | G');
});

test('an invalid token is reported with its measure number', () => {
  assert.deepEqual(readTypedBars('C | Hm7', '4/4').failure, {
    code: 'badToken',
    found: 'Hm7',
    bar: 2,
  });
});

test('more than four chords without a bar line are rejected as ambiguous', () => {
  assert.equal(readTypedBars('C G Am F C G', '4/4').failure.code, 'noBarLines');
});

test('arbitrary text yields measures or a failure', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'ACdgbm#7/|%{}[]<>*NT1x. \n') });
  const property = fc.property(textArbitrary, (text) => {
    const { measures, failure } = readTypedBars(text, '4/4');
    assert.notEqual(Boolean(measures), Boolean(failure));
  });
  fc.assert(property, { seed: 8, numRuns: 500 });
});
