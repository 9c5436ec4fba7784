import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_RATE } from '../../../src/music/sound/frames.js';
import { createCapture } from '../../../src/services/takes/capture.js';

/** Returns a started capture, the `listeners` that its input calls, and the recorded `output`. */
function startCapture({ latency } = {}) {
  const output = { frameCount: 0, bars: [], endReasons: [] };
  const listeners = {};
  const input = { latency, start: (callbacks) => Object.assign(listeners, callbacks) };
  const draft = {
    addSound: async (samples) => (output.frameCount += samples.length),
    addBar: async (bar) => output.bars.push(bar),
  };
  const capture = createCapture(input, draft, {
    onProgress() {},
    onEnd: (reason) => output.endReasons.push(reason),
  });
  capture.start();
  return { capture, listeners, output };
}

test('a stream of samples ends at 60 minutes with every frame written', async () => {
  const { capture, listeners, output } = startCapture();
  const halfSecond = new Int16Array(SAMPLE_RATE / 2);
  for (let count = 0; count < 2 * 3600; count++) listeners.onSamples(halfSecond);
  await capture.flush();
  assert.deepEqual(output.endReasons, ['limit']);
  assert.equal(output.frameCount, 3600 * SAMPLE_RATE);
});

test('a system recorder ends at 60 minutes', () => {
  const { listeners, output } = startCapture();
  listeners.onProgress({ seconds: 3599.9, peak: 0 });
  assert.deepEqual(output.endReasons, []);
  listeners.onProgress({ seconds: 3600, peak: 0 });
  assert.deepEqual(output.endReasons, ['limit']);
});

test('delayed buffers do not shift the band against the microphone', (context) => {
  const { capture, listeners, output } = startCapture({ latency: 0.01 });
  const now = context.mock.method(performance, 'now');
  // Capture began at 5,000 ms. Its 100 ms buffers are delayed by 40, 0 and 300 ms.
  for (const arrivalMs of [5150, 5210, 5610]) {
    now.mock.mockImplementation(() => arrivalMs);
    listeners.onSamples(new Int16Array(SAMPLE_RATE / 10));
  }
  capture.addBar({ notes: [], zeroAt: 5500 });
  assert.equal(output.bars[0].lead, 0.5);
});
