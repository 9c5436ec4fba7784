import { createBusMixer } from './busMixer.js';
import { BLOCK_FRAMES, toFrames } from './frames.js';
import { createStereoMixer } from './mixdown.js';
import { REVERB_FRAMES, createReverb } from './reverb.js';
import { createVoicePlanner } from './voicePlanner.js';
import { areVoicesEqual, listVoices } from './voices.js';
import { createWaveCache } from './waveCache.js';

export { SAMPLE_RATE } from './frames.js';

/**
 * The longest that a note bears on the sound after its end: it chooses the take of the next stroke,
 * that stroke rings, and the room echoes it.
 */
export const RING_SECONDS = 4;

const PREPARED_FRAMES = toFrames(0.25);

const blockStart = (frame) => Math.floor(frame / BLOCK_FRAMES) * BLOCK_FRAMES;

/** Turns notes into 16-bit stereo, with the clips that `bank` holds at the time. */
export function createRenderer(bank) {
  const cache = createWaveCache();
  const sources = { bank, cache };
  const planVoices = createVoicePlanner(sources);
  const { buses, sumVoices } = createBusMixer();
  const reverb = createReverb();
  const mixToStereo = createStereoMixer(buses, reverb);
  let last = null;

  /** Whether the reverb's state already matches `voices` up to `block`, as for consecutive spans. */
  const isReverbPrimed = (voices, block) =>
    last?.block === block &&
    (last.voices === voices || areVoicesEqual(last.voices, voices, block - REVERB_FRAMES, block));

  function mixBlocks(voices, from, to) {
    const output = new Int32Array(to - from);
    let sounding = [];
    let next = 0;
    for (let block = from; block < to; block += BLOCK_FRAMES) {
      const blockEnd = block + BLOCK_FRAMES;
      while (next < voices.length && voices[next].start < blockEnd) sounding.push(voices[next++]);
      sounding = sounding.filter(({ end }) => end > block);
      for (const { wave, start, end } of sounding) {
        const frameCount = Math.min(end, blockEnd) - start;
        if (wave.filled <= frameCount) cache.fill(wave, frameCount, end - start);
      }
      reverb.advanceTo(block);
      sumVoices(sounding, block);
      output.set(mixToStereo(), block - from);
    }
    return new Int16Array(output.buffer);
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
      const voices = planVoices(notes, from - REVERB_FRAMES, to, mixer);
      if (!isReverbPrimed(voices, from)) {
        reverb.reset();
        const firstSound = blockStart(Math.min(from, voices[0]?.start ?? from));
        mixBlocks(voices, Math.max(from - REVERB_FRAMES, firstSound), from);
      }
      const blocks = mixBlocks(voices, from, to);
      last = { voices, block: blockStart(endFrame) };
      cache.evictWaves(voices);
      const isWhole = from === startFrame && to === endFrame;
      return isWhole ? blocks : blocks.slice(2 * (startFrame - from), 2 * (endFrame - from));
    },

    /** Resamples the start of a note ahead of time, so that rendering it is quicker. */
    prepare(note) {
      for (const { wave, start, end } of listVoices([note], -Infinity, Infinity, {}, sources)) {
        cache.fill(wave, Math.min(end - start, PREPARED_FRAMES), end - start);
      }
      cache.evictWaves(last?.voices ?? []);
    },
  };
}
