import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTakeLog } from '../../../src/music/formats/takeLog.js';
import { encodeTakeLog } from '../../fakes/takes.js';

const NEWLINE = 10;
const NOTE = { role: 'bass', sound: 'upright-bass', pitch: 41, velocity: 90, duration: 0.5 };

/** Encodes one bar for each of `leads`. Bar N has one note, at N seconds of band time. */
const encodeLog = (leads) =>
  encodeTakeLog(leads.map((lead, time) => ({ lead, mixer: {}, notes: [{ ...NOTE, time }] })));

const readNoteTimes = (log) => readTakeLog(log).bars.map(({ notes }) => notes[0].time);

test('a log truncated at any byte keeps its complete bars', () => {
  const log = encodeLog([1, 1, 1]);
  for (let size = 0; size <= log.length; size++) {
    const truncated = log.subarray(0, size);
    const lineCount = truncated.filter((byte) => byte === NEWLINE).length;
    const barCount = Math.max(0, lineCount - 1);
    assert.deepEqual(readNoteTimes(truncated), [1, 2, 3].slice(0, barCount));
  }
});

test('clock jitter and a single outlier give every bar the same lead', () => {
  const jitters = fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 3, maxLength: 40 });
  fc.assert(
    fc.property(jitters, fc.nat(), (jittersMs, outlierIndex) => {
      const leads = jittersMs.map((jitterMs) => 0.3 + jitterMs / 1000);
      leads[outlierIndex % leads.length] += 0.2;
      const actualLeads = readNoteTimes(encodeLog(leads)).map((time, index) => time - index);
      for (const lead of actualLeads) assert.ok(Math.abs(lead - actualLeads[0]) < 1e-9);
      assert.ok(Math.abs(actualLeads[0] - 0.3) < 0.0121);
    }),
    { seed: 7 }
  );
});

test('a playback stall shifts the later bars by its duration', () => {
  const log = encodeLog([0.25, 0.25, 0.25, 1, 1, 1]);
  assert.deepEqual(readNoteTimes(log), [0.25, 1.25, 2.25, 4, 5, 6]);
});
