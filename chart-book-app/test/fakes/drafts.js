import assert from 'node:assert/strict';
import { createDraft } from '../../src/music/chart/edit/draft.js';
import { moveCursor } from '../../src/music/chart/edit/moves.js';
import { readRecord } from '../../src/music/formats/record.js';

/** Parses `rows`, written in record syntax, into a Song. */
export const parseSong = (rows, key = 'C') => readRecord(`Title: Test\nKey: ${key}\n${rows}`).song;

export const parseDraft = (rows, cursorMeasure = 0) =>
  moveCursor(createDraft(parseSong(rows)), cursorMeasure);

export const assertMeasures = (draft, expectedRows) =>
  assert.deepEqual(draft.song.measures, parseSong(expectedRows).measures);
