import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { toFrames } from '../../src/music/sound/frames.js';

const REPLACE_LEAD_FRAMES = toFrames(0.1);
const STEP_FRAMES = toFrames(0.1);

function createLine(fromFrame, listeners, onClose) {
  let position = fromFrame;
  /** The interleaved stereo PCM queued from `position` on. */
  let queuedPcm = new Int16Array(0);

  return {
    position: () => position,
    replaceableFrom: () => position + Math.min(queuedPcm.length / 2, REPLACE_LEAD_FRAMES),
    close: onClose,

    write(startFrame, pcm) {
      const offset = 2 * (startFrame - position);
      if (offset < 0 || offset > queuedPcm.length) {
        throw new RangeError(`startFrame ${startFrame} is outside the queued range`);
      }
      const retainedPcm = queuedPcm.subarray(0, offset);
      queuedPcm = new Int16Array(offset + pcm.length);
      queuedPcm.set(retainedPcm);
      queuedPcm.set(pcm, offset);
      listeners.onProgress();
    },

    playStep(onOutput) {
      const pcm = queuedPcm.slice(0, 2 * STEP_FRAMES);
      queuedPcm = queuedPcm.subarray(pcm.length);
      position += pcm.length / 2;
      onOutput?.(pcm);
      if (queuedPcm.length) listeners.onProgress();
      else listeners.onDry();
    },
  };
}

/** A speaker service on a manual clock. `onOutput` receives each chunk of PCM that it plays. */
export function createFakeSpeaker(onOutput) {
  const openLines = new Set();

  return {
    openLines,
    wake() {},

    open(fromFrame, listeners) {
      const line = createLine(fromFrame, listeners, () => openLines.delete(line));
      openLines.add(line);
      return line;
    },

    async advanceClock(seconds) {
      for (let frame = 0; frame < toFrames(seconds); frame += STEP_FRAMES) {
        await waitForImmediate();
        for (const line of openLines) line.playStep(onOutput);
      }
    },
  };
}
