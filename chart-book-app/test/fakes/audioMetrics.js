import { Midi } from 'tonal';
import { equalise, highPass, lowPass } from '../../scripts/bank/filters.js';
import { K_WEIGHTING } from '../../scripts/bank/measure.js';
import { dot, peakOf } from '../../scripts/bank/signal.js';
import { SAMPLE_RATE, toFrames } from '../../src/music/sound/frames.js';

// In this module `pcm` is interleaved 16-bit stereo, and `samples` is one channel from -1 to 1.

export const LEFT = 0;
export const RIGHT = 1;

const FULL_SCALE = 32768;

// The gating of ITU-R BS.1770: 400 ms blocks that overlap by 75%.
const LOUDNESS_HOP_FRAMES = toFrames(0.1);
const HOPS_PER_BLOCK = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const getPower = (samples) => dot(samples, samples) / samples.length;
const toLufs = (power) => 10 * Math.log10(power) - 0.691;

export function extractChannel(pcm, channel = LEFT) {
  const samples = new Float32Array(pcm.length / 2);
  for (let i = 0; i < samples.length; i++) samples[i] = pcm[2 * i + channel] / FULL_SCALE;
  return samples;
}

export const sliceSeconds = (samples, startSeconds, endSeconds) =>
  samples.subarray(toFrames(startSeconds), toFrames(endSeconds));

export const measureRmsDb = (samples) => 10 * Math.log10(getPower(samples));

export const measurePeakDb = (pcm) => 20 * Math.log10(peakOf(pcm) / FULL_SCALE);

/** The level above `cutoffHz`, in dB relative to the whole signal. */
export const measureTrebleDb = (samples, cutoffHz) =>
  measureRmsDb(equalise(samples, [highPass(cutoffHz)])) - measureRmsDb(samples);

export function measureSnrDb(reference, actual) {
  const noise = Float32Array.from(reference).map((sample, i) => sample - actual[i]);
  return 10 * Math.log10(dot(reference, reference) / dot(noise, noise));
}

/** Integrated loudness in LUFS, as defined by ITU-R BS.1770. Silence gives -Infinity. */
export function measureLufs(pcm) {
  const left = equalise(extractChannel(pcm, LEFT), K_WEIGHTING);
  const right = equalise(extractChannel(pcm, RIGHT), K_WEIGHTING);
  const hopPowers = [];
  for (let end = LOUDNESS_HOP_FRAMES; end <= left.length; end += LOUDNESS_HOP_FRAMES) {
    const start = end - LOUDNESS_HOP_FRAMES;
    hopPowers.push(getPower(left.subarray(start, end)) + getPower(right.subarray(start, end)));
  }
  const blockPowers = hopPowers
    .slice(HOPS_PER_BLOCK - 1)
    .map((_, index) => getMean(hopPowers.slice(index, index + HOPS_PER_BLOCK)))
    .filter((power) => toLufs(power) > ABSOLUTE_GATE_LUFS);
  if (blockPowers.length === 0) return -Infinity;
  const gateLufs = toLufs(getMean(blockPowers)) + RELATIVE_GATE_LU;
  return toLufs(getMean(blockPowers.filter((power) => toLufs(power) > gateLufs)));
}

/**
 * The deviation in cents from the MIDI `pitch`. It uses autocorrelation, so it is independent of the
 * bank's phase-based tuner. High partials, which are sharp on a stiff string, are filtered out.
 */
export function measureTuningCents(samples, pitch) {
  const frequency = Midi.midiToFreq(pitch);
  const filtered = equalise(samples, [lowPass(2.5 * frequency), lowPass(2.5 * frequency)]);
  const sustain = filtered.subarray(toFrames(0.05));
  const window = sliceSeconds(sustain, 0, 0.75);
  function getCorrelation(lag) {
    const shifted = sustain.subarray(lag, lag + window.length);
    return dot(window, shifted) / Math.sqrt(dot(shifted, shifted));
  }

  // An even period count, because an organ's lowest drawbar sounds an octave below `pitch`.
  const expectedLag = (4 * SAMPLE_RATE) / frequency;
  let lag = Math.round(expectedLag);
  while (getCorrelation(lag + 1) > getCorrelation(lag)) lag++;
  while (getCorrelation(lag - 1) > getCorrelation(lag)) lag--;
  const [below, peak, above] = [lag - 1, lag, lag + 1].map(getCorrelation);
  const parabolaOffset = (below - above) / (2 * (below - 2 * peak + above));
  return 1200 * Math.log2(expectedLag / (lag + parabolaOffset));
}

/** The power at the fundamental of the MIDI `pitch`, by the Goertzel algorithm. */
export function measurePitchPower(samples, pitch) {
  const coefficient = 2 * Math.cos((2 * Math.PI * Midi.midiToFreq(pitch)) / SAMPLE_RATE);
  let current = 0;
  let previous = 0;
  for (let i = 0; i < samples.length; i++) {
    const hannWindow = Math.sin((Math.PI * i) / samples.length) ** 2;
    const next = samples[i] * hannWindow + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return current ** 2 + previous ** 2 - coefficient * current * previous;
}
