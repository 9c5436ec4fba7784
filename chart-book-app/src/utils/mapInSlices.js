import { createTimeSlicer } from './slices.js';

/**
 * `items.map(transform)` that yields to the event loop between time slices.
 * Calls `onProgress` with a fraction from 0 to 1, and rejects once `signal` is aborted.
 */
export async function mapInSlices(items, transform, { signal, onProgress } = {}) {
  const yieldIfDue = createTimeSlicer(signal);
  const results = [];
  for (const item of items) {
    results.push(transform(item));
    onProgress?.(results.length / items.length);
    await yieldIfDue();
  }
  return results;
}
