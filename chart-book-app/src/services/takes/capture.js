import { peakOf } from '../../music/formats/takeLevels.js';
import { LIMITS } from '../../music/limits.js';
import { SAMPLE_RATE } from '../../music/sound/frames.js';

/**
 * @typedef {object} Input An open microphone: mono, at the band's sample rate.
 * @property {string} [recorderFile] Where the system writes the sound, if it does so itself.
 * @property {number} [latency] Seconds from the air to the samples, where that is known.
 * @property {(listeners: object) => Promise} start It reports `onSamples(Int16Array)`, or with a
 *   recorder file `onProgress({seconds, peak})`, and `onInterrupted()`.
 * @property {() => Promise} close
 */

const CLOCK_READINGS = 40;

/** Hands samples on a second at a time. `flush` hands on the rest. */
function createBatcher(onBatch) {
  const batch = new Int16Array(SAMPLE_RATE);
  let filled = 0;

  function flush() {
    const samples = batch.slice(0, filled);
    filled = 0;
    if (samples.length) onBatch(samples);
  }

  function add(samples) {
    if (filled + samples.length > batch.length) flush();
    batch.set(samples, filled);
    filled += samples.length;
  }

  return { add, flush };
}

/**
 * Writes an input and the band's bars to a draft.
 * @param {Input} input
 * @param {{onProgress: Function, onEnd: (reason: 'interrupted'|'full'|'limit') => void}} listeners
 */
export function createCapture(input, draft, { onProgress, onEnd }) {
  let lastWrite;
  const write = (writing) => (lastWrite = writing.catch(() => onEnd('full')));
  const batcher = createBatcher((samples) => write(draft.addSound(samples)));
  // When the sound began, as each report implies. A report is late and never early, so the
  // smallest is right.
  let beginnings = [];

  function handleProgress({ seconds, peak }) {
    const beganAt = performance.now() - 1000 * (seconds + (input.latency ?? 0));
    beginnings = [...beginnings.slice(-CLOCK_READINGS), beganAt];
    onProgress({ seconds, peak });
    if (seconds >= LIMITS.takeSeconds) onEnd('limit');
  }

  let frames = 0;
  function handleSamples(samples) {
    frames += samples.length;
    handleProgress({ seconds: frames / SAMPLE_RATE, peak: peakOf(samples) });
    batcher.add(samples);
  }

  return {
    start: () =>
      input.start({
        onSamples: handleSamples,
        onProgress: handleProgress,
        onInterrupted: () => onEnd('interrupted'),
      }),

    /** Takes what the player reports as heard, once the input has made progress. */
    addBar: ({ notes, mixer, zeroAt }) =>
      write(draft.addBar({ notes, mixer, lead: (zeroAt - Math.min(...beginnings)) / 1000 })),

    /** Resolves when everything captured has been written, or could not be. */
    flush() {
      batcher.flush();
      return lastWrite;
    },
  };
}
