import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTimeSlicer } from '../../../src/utils/slices.js';

/** Runs 800 steps of 1 ms on a mock clock, where each yield takes `yieldMs`. */
async function countYields(context, yieldMs, maxSliceMs) {
  let now = 0;
  let yieldCount = 0;
  context.mock.method(Date, 'now', () => now);
  const { postMessage } = MessagePort.prototype;
  context.mock.method(MessagePort.prototype, 'postMessage', function (message) {
    now += yieldMs;
    yieldCount++;
    postMessage.call(this, message);
  });

  const yieldIfDue = createTimeSlicer(undefined, maxSliceMs);
  for (let step = 0; step < 800; step++) {
    now++;
    await yieldIfDue();
  }
  return yieldCount;
}

test('a task yields every 8 ms when the event loop is idle', async (context) => {
  assert.equal(await countYields(context, 0), 100);
});

test('slow yields lengthen the slices up to 80 ms', async (context) => {
  assert.equal(await countYields(context, 500), 10);
});

test('maxSliceMs caps the slices', async (context) => {
  assert.equal(await countYields(context, 500, 8), 100);
});
