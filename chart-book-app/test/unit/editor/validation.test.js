import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateSong } from '../../../src/music/chart/edit/validation.js';
import { parseSong } from '../../fakes/drafts.js';

const INVALID_CHARTS = [
  ['C | { F | G', { code: 'openRepeat', measure: 2 }],
  ['x | C', { code: 'nothingToRepeat', measure: 1 }],
  ['C Fine | F | G D.S. al Fine', { code: 'noSegno', measure: 3 }],
];

for (const [rows, expected] of INVALID_CHARTS) {
  test(`${expected.code} is reported with its measure number`, () => {
    assert.deepEqual(validateSong(parseSong(rows), parseSong('C')), expected);
  });
}

test('a repeat with two endings is valid', () => {
  assert.equal(validateSong(parseSong('{ C | N1 F } N2 G'), parseSong('C')), null);
});

test('a violation already in the original song is accepted', () => {
  assert.equal(validateSong(parseSong('A | C | { F'), parseSong('C | { F')), null);
});
