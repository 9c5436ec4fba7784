import { createBuses } from './buses.js';
import { BLOCK_FRAMES, toFrames } from './frames.js';
import { mixDown } from './mixdown.js';
import { ROOM_FRAMES, createRoom } from './room.js';
import { soundAlike, voicesBetween } from './voices.js';
import { createWaveCache } from './waveCache.js';

export { SAMPLE_RATE } from './frames.js';

/**
 * The longest that a note bears on the sound after its end: it chooses the take of the next stroke,
 * that stroke rings, and the room echoes it.
 */
export const RING_SECONDS = 4;

const PREPARED_FRAMES = toFrames(0.5);

const blockStart = (frame) => Math.floor(frame / BLOCK_FRAMES) * BLOCK_FRAMES;

/** Turns notes into 16-bit stereo, with the clips that `bank` holds at the time. */
export function createRenderer(bank, cache = createWaveCache()) {
  const sources = { bank, cache };
  const sumVoices = createBuses();
  const room = createRoom();
  let last = null;

  /** Whether the room has just heard what leads up to `block`, as when spans follow each other. */
  const isRoomReady = (voices, block) =>
    last?.block === block && soundAlike(last.voices, voices, block - ROOM_FRAMES, block);

  function mixBlocks(voices, from, to) {
    const output = new Int16Array(2 * (to - from));
    let sounding = [];
    let next = 0;
    for (let block = from; block < to; block += BLOCK_FRAMES) {
      const blockEnd = block + BLOCK_FRAMES;
      while (next < voices.length && voices[next].start < blockEnd) sounding.push(voices[next++]);
      sounding = sounding.filter(({ end }) => end > block);
      for (const { wave, start, end } of sounding) {
        const needed = Math.min(end, blockEnd) - start;
        if (wave.filled < needed) cache.fill(wave, needed, end - start);
      }
      mixDown(sumVoices(sounding, block), room, block, output, 2 * (block - from));
    }
    return output;
  }

  return {
    /**
     * Spans can be rendered in any order, and join exactly. `notes` must hold every note that starts
     * before the span ends, and ends less than RING_SECONDS before it starts.
     * @returns {Int16Array} Left and right in turn.
     */
    render(notes, startFrame, frameCount, mixer) {
      const endFrame = startFrame + frameCount;
      const from = blockStart(startFrame);
      const to = blockStart(endFrame + BLOCK_FRAMES - 1);
      const voices = voicesBetween(notes, from - ROOM_FRAMES, to, mixer, sources);
      if (!isRoomReady(voices, from)) {
        room.empty();
        const firstSound = blockStart(Math.min(from, voices[0]?.start ?? from));
        mixBlocks(voices, Math.max(from - ROOM_FRAMES, firstSound), from);
      }
      const blocks = mixBlocks(voices, from, to);
      last = { voices, block: blockStart(endFrame) };
      cache.trim();
      const isWhole = from === startFrame && to === endFrame;
      return isWhole ? blocks : blocks.slice(2 * (startFrame - from), 2 * (endFrame - from));
    },

    /** Resamples the start of a note ahead of time, so that rendering it is quicker. */
    prepare(note) {
      for (const { wave, start, end } of voicesBetween([note], -Infinity, Infinity, {}, sources)) {
        cache.fill(wave, Math.min(end - start, PREPARED_FRAMES), end - start);
      }
      cache.trim();
    },
  };
}
