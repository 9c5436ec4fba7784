const SLICE_MS = 8;

/**
 * Keeps the screen and the band going during long work: await the returned function between steps.
 * It gives way once a slice is used up, and throws once `signal` is aborted.
 */
export function createBreather(signal) {
  let sliceStart = Date.now();
  return async function breathe() {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
    if (signal?.aborted) throw Object.assign(new Error('Cancelled'), { name: 'AbortError' });
  };
}
