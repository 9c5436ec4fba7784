import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getPlaybackOffset,
  getReadingMeasure,
} from '../../../src/components/chart/scrollOffsets.js';

const CELLS = Array.from({ length: 30 }, (_, index) => ({ y: 20 + index * 80, height: 60 }));
const VIEWPORT = { offset: 0, height: 600 };

test('a bar in the upper half of the viewport does not scroll', () => {
  assert.equal(getPlaybackOffset(CELLS[2], [], VIEWPORT), 0);
});

test('a bar in the lower half scrolls until four more rows are visible', () => {
  const offset = getPlaybackOffset(CELLS[5], [], VIEWPORT);
  assert.ok(offset <= CELLS[5].y);
  assert.ok(offset + VIEWPORT.height >= CELLS[9].y + CELLS[9].height);
});

test('a bar above the viewport scrolls back', () => {
  assert.ok(getPlaybackOffset(CELLS[3], [], { ...VIEWPORT, offset: 1500 }) <= CELLS[3].y);
});

test('a loop that is fully visible does not scroll', () => {
  assert.equal(getPlaybackOffset(CELLS[6], CELLS.slice(1, 7), VIEWPORT), 0);
});

test('a loop taller than the viewport scrolls as the whole song does', () => {
  assert.equal(
    getPlaybackOffset(CELLS[6], CELLS, VIEWPORT),
    getPlaybackOffset(CELLS[6], [], VIEWPORT)
  );
});

test('the reading position moves to the target of a jump on the last beat', () => {
  const bar = { measure: 63, nextMeasure: 0, beats: 4 };
  assert.deepEqual(
    [0, 1, 2, 3].map((beat) => getReadingMeasure(bar, beat)),
    [63, 63, 63, 0]
  );
});

test('the reading position during the count-in is the first bar to be played', () => {
  assert.equal(
    getReadingMeasure({ measure: null, nextMeasure: 40, isCountIn: true, beats: 4 }, 0),
    40
  );
});
