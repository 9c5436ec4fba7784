import { bytesOf, joinBytes } from '../../src/music/formats/bytes.js';
import { openTakeFile } from '../../src/music/formats/takeFile.js';
import { barLine, headLine } from '../../src/music/formats/takeLog.js';
import { wavHeader } from '../../src/music/formats/wav.js';
import { SAMPLE_RATE, toFrames } from '../../src/music/sound/frames.js';
import { createTakeFiles } from '../../src/services/takes/takeFiles.js';

export const IMPULSE_LEVEL = 10000;

/** Renders each unmuted note as a one-frame impulse, so that tests can assert exact onsets. */
export const impulseRenderer = {
  prepare() {},
  render(notes, startFrame, frameCount, mixer) {
    const stereo = new Int16Array(2 * frameCount);
    for (const { role, time } of notes) {
      const index = 2 * (toFrames(time) - startFrame);
      if (index >= 0 && !mixer[role]?.muted) stereo.fill(IMPULSE_LEVEL, index, index + 2);
    }
    return stereo;
  },
};

/** Returns the indexes of the frames whose left sample is not zero. */
export function findNonSilentFrames(stereo) {
  const frames = [];
  for (let frame = 0; frame < stereo.length / 2; frame++) {
    if (stereo[2 * frame] !== 0) frames.push(frame);
  }
  return frames;
}

export const createMemoryFile = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
});

/** Each of `bars` is `{lead, mixer, notes}`. */
export const encodeTakeLog = (bars) =>
  joinBytes([headLine({ name: 'Prise n° 1' }), ...bars.map(barLine)]);

/** Resolves to the bytes of a finished take file with mono `samples` and a log of `bars`. */
export async function encodeTake(samples, bars) {
  const header = wavHeader({ channels: 1, sampleRate: SAMPLE_RATE, frameCount: 0 });
  const draft = await openTakeFile(createMemoryFile(joinBytes([header, bytesOf(samples)])));
  const [[, finalHeader], [, logChunk]] = draft.sealingWrites(encodeTakeLog(bars));
  return joinBytes([finalHeader, bytesOf(samples), logChunk]);
}

/** Opens `bytes` through the take file service. */
export const openTake = (bytes) =>
  createTakeFiles({ open: async () => createMemoryFile(bytes) }).open('take-id');
