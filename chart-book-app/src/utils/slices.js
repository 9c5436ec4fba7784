const SLICE_MS = 8;

// Browsers hold a timer back by 4 ms, and by a second in a hidden tab, but deliver a message at
// once. Hermes has no MessageChannel.
function giveWay(resume) {
  if (!globalThis.MessageChannel) return setTimeout(resume, 0);
  const { port1, port2 } = new globalThis.MessageChannel();
  port1.onmessage = () => {
    port1.close();
    resume();
  };
  port2.postMessage(null);
}

/**
 * Keeps the screen and the band going during long work: await the returned function between steps.
 * It gives way once a slice is used up, and throws once `signal` is aborted.
 */
export function createBreather(signal) {
  let sliceStart = Date.now();
  return async function breathe() {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise(giveWay);
      sliceStart = Date.now();
    }
    if (signal?.aborted) throw Object.assign(new Error('Cancelled'), { name: 'AbortError' });
  };
}
