import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelledSections } from '../../../src/music/chart/sections.js';
import { typedSong } from '../../fakes/charts.js';

test('a section ends before the next label', () => {
  assert.deepEqual(labelledSections(typedSong('| G7 | *A C | F | *B G | C |')), [
    { label: 'A', span: { startMeasure: 1, endMeasure: 2 } },
    { label: 'B', span: { startMeasure: 3, endMeasure: 4 } },
  ]);
});

test('the last section ends before the coda', () => {
  assert.deepEqual(labelledSections(typedSong('| *A C Coda | F | Coda G | C |')), [
    { label: 'A', span: { startMeasure: 0, endMeasure: 1 } },
  ]);
});
