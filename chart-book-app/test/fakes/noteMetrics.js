import { equalise, highPass } from '../../scripts/bank/filters.js';
import { PITCHED_RECIPES } from '../../scripts/bank/pitchedRecipes.js';
import { peakOf } from '../../scripts/bank/signal.js';
import { SAMPLE_RATE, toFrames } from '../../src/music/sound/frames.js';
import { createDryNote } from './audioFixtures.js';
import { extractChannel, measureLufs, measureTuningCents, sliceSeconds } from './audioMetrics.js';

export const PITCHED_SOUND_IDS = Object.keys(PITCHED_RECIPES);

/** The peak of 16-bit rounding noise after the click detector's filter. */
const NOISE_FLOOR = 3 / 32768;

/** The MIDI pitches in the sampled range of `soundId`, `interval` semitones apart. */
export function listPitches(soundId, interval = 1) {
  const [lowest, highest] = PITCHED_RECIPES[soundId].range;
  const count = Math.floor((highest - lowest) / interval) + 1;
  return Array.from({ length: count }, (_, index) => lowest + index * interval);
}

/** The tuning error, the attack loudness, and the delay until the note is 18 dB below its peak. */
export function measureNote(renderer, soundId, pitch) {
  const pcm = renderer.render([createDryNote(soundId, pitch)], 0, toFrames(1));
  const samples = extractChannel(pcm);
  const onsetThreshold = peakOf(samples) / 8;
  const onsetFrame = samples.findIndex((sample) => Math.abs(sample) > onsetThreshold);
  return {
    pitch,
    tuningCents: measureTuningCents(samples, pitch),
    attackLufs: measureLufs(pcm.subarray(0, 2 * toFrames(0.4))),
    onsetMs: (1000 * onsetFrame) / SAMPLE_RATE,
  };
}

/**
 * Whether a 5 s note has a discontinuity at a loop point or its release. A click is broadband, so
 * it appears as a peak above 12 kHz that is higher than any in the first second.
 */
export function hasClick(renderer, soundId, pitch) {
  const pcm = renderer.render([createDryNote(soundId, pitch, { duration: 5 })], 0, toFrames(6));
  const treble = equalise(extractChannel(pcm), [highPass(12000), highPass(12000)]);
  const referencePeak = Math.max(peakOf(sliceSeconds(treble, 0.2, 1)), NOISE_FLOOR);
  return peakOf(sliceSeconds(treble, 1, 6)) > 2 * referencePeak;
}
