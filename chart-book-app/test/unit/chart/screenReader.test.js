import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spokenChord } from '../../../src/components/chart/spokenChord.js';
import { spokenMeasure } from '../../../src/components/chart/spokenMeasure.js';
import { readChord } from '../../../src/music/theory/chords.js';
import { QUALITIES } from '../../../src/music/theory/qualities.js';
import { createTranslator } from '../../../src/utils/translator.js';
import { EVERY_SIGN } from '../../fakes/charts.js';

const { t } = createTranslator();

for (const [symbol, expectedLabel] of [
  ['Bb^7', 'B flat major seven'],
  ['Bb^', 'B flat major seven'],
  ['F#h7', 'F sharp half diminished seven'],
  ['C13b9/Eb', 'C thirteen flat nine over E flat'],
]) {
  test(`${symbol} is announced as "${expectedLabel}"`, () => {
    assert.equal(spokenChord(readChord(symbol), t), expectedLabel);
  });
}

test('every quality is announced in words only', () => {
  for (const quality of QUALITIES)
    assert.match(spokenChord({ root: 'C', quality }, t), /^C[a-z ]*$/);
});

for (const [index, expectedLabel] of [
  [0, 'Bar 1: no chord, section Intro'],
  [3, 'Bar 4: same as bar 2'],
  [7, 'Bar 8: G seven sus, coda sign, repeat ends, 3 times'],
  [11, 'Bar 12: C six nine, D.S. al Coda'],
]) {
  test(`a measure is announced as "${expectedLabel}"`, () => {
    assert.equal(spokenMeasure(EVERY_SIGN.measures[index], index, t), expectedLabel);
  });
}
