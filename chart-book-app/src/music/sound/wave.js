import { PAIR_SCALE, SAMPLE_RATE, roundUpFrames } from './frames.js';

/**
 * @typedef {object} Shading How a clip is played.
 * @property {import('../formats/bankFile.js').Clip} clip
 * @property {number} semitones
 * @property {number} [cutoff] The frequency above which it is dulled, by 6 dB an octave.
 * @property {number} [decay] The seconds in which a further damping takes it down by 1/e.
 */

/**
 * @typedef {object} Wave A shaded clip at the output rate, worked out only as far as it was played.
 * @property {Float64Array} pairs Packed frame pairs: see PAIR_SCALE.
 * @property {number} filled
 * @property {number} length MAX_FRAMES for a sound that sustains.
 */

const STRETCH_FRAMES = 256;
const QUIET_DECAYS = 7;

/** Interpolation can overshoot, so a wave is stored this much below its clip. */
export const WAVE_HEADROOM = 0.75;

/**
 * Stands in for Infinity. A field that changes from integer to float deprecates the object's hidden
 * class in V8, which sends the resampler into a deoptimisation loop.
 */
const MAX_FRAMES = 2 ** 30 - 1;

const toFrameCount = (frames) => Math.min(frames, MAX_FRAMES) | 0;

/** @returns {Wave} */
export function createWave({ clip, semitones, cutoff = Infinity, decay = Infinity }) {
  const speed = (2 ** (semitones / 12) * clip.sampleRate) / SAMPLE_RATE;
  const repeats = clip.loopFrames ? QUIET_DECAYS / Math.log(1 / clip.loopGain) : 0;
  const clipFrames = clip.samples.length + repeats * clip.loopFrames;
  return {
    pairs: new Float64Array(0),
    filled: 0,
    length: toFrameCount(Math.min(clipFrames / speed, QUIET_DECAYS * decay * SAMPLE_RATE)),
    clip,
    speed,
    filterPole: Math.exp((-2 * Math.PI * cutoff) / SAMPLE_RATE),
    decayPerSample: Math.exp(-1 / (decay * SAMPLE_RATE * speed)),
    lastOutput: 0,
  };
}

/** Part of a clip as it goes on in time: silence before it, and its loop or silence after. */
function excerpt({ samples, loopFrames, loopGain }, from, count) {
  if (from >= 0 && from + count <= samples.length) return samples.subarray(from, from + count);
  const part = new Int16Array(count);
  for (let i = Math.max(0, -from); i < count;) {
    const beyond = from + i - samples.length;
    if (beyond >= 0 && !loopFrames) break;
    const repeats = beyond < 0 ? 0 : Math.floor(beyond / loopFrames) + 1;
    const gain = repeats ? loopGain ** repeats : 1;
    let at = from + i - (repeats && repeats * loopFrames);
    while (i < count && at < samples.length) part[i++] = samples[at++] * gain;
  }
  return part;
}

/** Appends STRETCH_FRAMES frames to `wave`: decayed, resampled, then low-pass filtered. */
function fillStretch(wave) {
  const { pairs, filled, speed, filterPole, decayPerSample } = wave;
  const position = filled * speed;
  const firstIndex = Math.floor(position) - 1;
  const source = excerpt(wave.clip, firstIndex, Math.ceil(STRETCH_FRAMES * speed) + 4);
  const end = filled + STRETCH_FRAMES;
  // An interpreter reads locals faster than module bindings.
  const pairScale = PAIR_SCALE;

  // `level` includes the filter's input gain.
  let level = WAVE_HEADROOM * (1 - filterPole) * decayPerSample ** (firstIndex + 2);
  let output = wave.lastOutput;

  // A Catmull-Rom spline from `current` to `next`.
  let current = source[0] * level;
  let next = source[1] * level;
  let afterNext = source[2] * level;
  let sourceIndex = 3;
  let linear = 0;
  let quadratic = 0;
  let cubic = 0;
  // The phase starts at 1 or more, which makes the first frame load the coefficients.
  let phase = position - firstIndex;
  for (let i = filled; i < end; i++) {
    while (phase >= 1) {
      phase -= 1;
      level *= decayPerSample;
      linear = (afterNext - current) * 0.5;
      current = next;
      next = afterNext;
      afterNext = source[sourceIndex++] * level;
      const deviation = next - current - linear;
      cubic = (afterNext - current) * 0.5 - linear - 2 * deviation;
      quadratic = deviation - cubic;
    }
    const previousOutput = output;
    output = ((cubic * phase + quadratic) * phase + linear) * phase + current + output * filterPole;
    if (i & 1) pairs[i >> 1] = previousOutput + (output | 0) * pairScale;
    phase += speed;
  }
  // Rounding to single precision flushes a decayed value to zero before it becomes denormal.
  wave.lastOutput = Math.fround(output);
  wave.filled = end;
}

/** Works a wave out to `frames`, leaving room for the `expected` frames that may follow. */
export function fillWave(wave, frames, expected) {
  if (frames > 2 * wave.pairs.length) {
    const longer = new Float64Array(roundUpFrames(expected, STRETCH_FRAMES) / 2);
    longer.set(wave.pairs);
    wave.pairs = longer;
  }
  while (wave.filled < frames) fillStretch(wave);
}
