import { clamp } from '../music/limits.js';

export const MIN_SLICE_MS = 8;
const MAX_SLICE_MS = 80;

// Browsers hold a timer back by 4 ms, and by a second in a hidden tab, but deliver a message at
// once. Hermes has no MessageChannel.
function scheduleTask(resume) {
  if (!globalThis.MessageChannel) return setTimeout(resume, 0);
  const { port1, port2 } = new globalThis.MessageChannel();
  port1.onmessage = () => {
    port1.close();
    resume();
  };
  port2.postMessage(null);
}

/**
 * Returns a function to await between the steps of a long task. It yields to the event loop when
 * the time slice has elapsed, and throws once `signal` is aborted. Each slice lasts as long as the
 * preceding yield, up to `maxSliceMs`, so that slow UI frames do not starve the task.
 */
export function createTimeSlicer(signal, maxSliceMs = MAX_SLICE_MS) {
  let deadline = Date.now() + MIN_SLICE_MS;
  return async function yieldIfDue() {
    const yieldTime = Date.now();
    if (yieldTime >= deadline) {
      await new Promise(scheduleTask);
      const resumeTime = Date.now();
      deadline = resumeTime + clamp(resumeTime - yieldTime, { min: MIN_SLICE_MS, max: maxSliceMs });
    }
    if (signal?.aborted) throw Object.assign(new Error('Cancelled'), { name: 'AbortError' });
  };
}
