import { SAMPLE_RATE } from '../../music/sound/renderer.js';
import { MIN_SLICE_MS, createTimeSlicer } from '../../utils/slices.js';
import { createChunkQueue, framesIn } from './chunkQueue.js';

/**
 * @typedef {object} Line What `speaker.open(fromFrame, listeners)` gives: one queue of sound. It
 *   calls `onProgress` from its first sound on, `onDry` when it has played all that it was given,
 *   and `onInterrupted` or `onFailure` when it cannot go on.
 * @property {(start: number, pcm: Int16Array) => void} write Queues sound in place of all that was
 *   queued from `start` on. It sets a new or dry line going.
 * @property {() => number} position The frame being heard.
 * @property {() => number} replaceableFrom The first frame that can still be written.
 * @property {() => void} close
 */

const CHUNK_FRAMES = SAMPLE_RATE;
/** The frames rendered between two chances to yield the thread. */
export const SLICE_FRAMES = 2048;
const QUEUED_FRAMES = 8 * SAMPLE_RATE;
// With fewer up-to-date frames queued than this, rendering does not yield to the UI.
const LOW_FRAMES = 1.5 * SAMPLE_RATE;
/** A change applies at once. Those in the next CHANGE_BATCH_MS, as from a slider, apply together. */
export const CHANGE_BATCH_MS = 40;

/**
 * Plays a PcmSource, keeping the speaker's queue full. The source may also have `cutAfter(frame)`,
 * a good place for a join, and `prepare(endFrame, giveWay)`, slow work that it can do in steps.
 * `onEnd` is given 'finished', 'interrupted' or 'failed', unless the stream was stopped first.
 */
export function startStream(speaker, source, { fromFrame = 0, onProgress, onEnd }) {
  const yieldIfDue = createTimeSlicer(undefined, MIN_SLICE_MS);
  const line = speaker.open(fromFrame, {
    onProgress() {
      endWait?.();
      fill();
      onProgress?.(line.position());
    },
    onDry: () => (nextFrame >= source.frameCount ? end('finished') : fill()),
    onInterrupted: () => end('interrupted'),
    onFailure: () => end('failed'),
  });
  const queue = createChunkQueue(line);
  const changes = [];
  let nextFrame = fromFrame;
  let batchTimer = null;
  let endWait = null;
  let isFilling = false;
  let isOver = false;

  function stop() {
    if (isOver) return;
    isOver = true;
    clearTimeout(batchTimer);
    line.close();
  }

  function end(reason) {
    if (isOver) return;
    stop();
    onEnd?.(reason);
  }

  /** Android stops timers in the background, so the speaker's next event also ends the wait. */
  function giveWay() {
    if (!isOver && nextFrame - line.position() < LOW_FRAMES) return;
    return new Promise((resolve) => {
      endWait = resolve;
      yieldIfDue().then(resolve);
    });
  }

  async function readChunk(start) {
    const cut = source.cutAfter?.(start + CHUNK_FRAMES) ?? start + CHUNK_FRAMES;
    await source.prepare?.(cut, giveWay);
    const endFrame = Math.min(cut, source.frameCount);
    const pcm = new Int16Array((endFrame - start) * 2);
    let frame = start;
    while (frame < endFrame && !isOver) {
      // Slices end on multiples of SLICE_FRAMES, so the renderer mixes no block twice.
      const frameCount = Math.min(SLICE_FRAMES - (frame % SLICE_FRAMES), endFrame - frame);
      pcm.set(await source.read(frame, frameCount), (frame - start) * 2);
      frame += frameCount;
      await giveWay();
    }
    return pcm;
  }

  function applyChanges() {
    nextFrame = line.replaceableFrom();
    for (const change of changes.splice(0)) change(nextFrame);
    batchTimer = setTimeout(() => {
      batchTimer = null;
      fill();
    }, CHANGE_BATCH_MS);
  }

  function needsChunk() {
    if (isOver) return false;
    if (changes.length && !batchTimer) applyChanges();
    return nextFrame < Math.min(source.frameCount, line.position() + QUEUED_FRAMES);
  }

  async function fill() {
    if (isFilling) return;
    isFilling = true;
    try {
      await speaker.wake();
      while (needsChunk()) {
        const pcm = await readChunk(nextFrame);
        if (isOver) return;
        const isQueued = queue.write(nextFrame, pcm);
        nextFrame = isQueued ? nextFrame + framesIn(pcm) : line.replaceableFrom();
      }
    } catch {
      end('failed');
    } finally {
      isFilling = false;
    }
  }

  fill();

  return {
    position: line.position,
    stop,
    /** Calls `change(frame)` between two chunks, and reads the source again from that frame. */
    revise(change) {
      changes.push(change);
      fill();
    },
  };
}
