import { SAMPLE_RATE } from './frames.js';

/**
 * @typedef {object} Shading How a clip is played.
 * @property {import('../formats/bankFile.js').Clip} clip
 * @property {number} semitones
 * @property {number} [cutoff] The frequency above which it is dulled, by 6 dB an octave.
 * @property {number} [decay] The seconds in which a further damping takes it down by 1/e.
 */

/**
 * @typedef {object} Wave A shaded clip at the output rate, worked out only as far as it was played.
 * @property {Int16Array} samples
 * @property {number} filled
 * @property {number} length MAX_FRAMES for a sound that sustains.
 */

const PHASE_BITS = 20;
const PHASE_MASK = (1 << PHASE_BITS) - 1;
const FRACTION_BITS = 11;
const LEVEL_BITS = 29;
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
    samples: new Int16Array(0),
    filled: 0,
    length: toFrameCount(Math.min(clipFrames / speed, QUIET_DECAYS * decay * SAMPLE_RATE)),
    clip,
    step: Math.round(speed * (1 << PHASE_BITS)),
    openness: Math.round((1 - Math.exp((-2 * Math.PI * cutoff) / SAMPLE_RATE)) * (1 << 12)),
    decayFrames: toFrameCount(decay * SAMPLE_RATE),
    dulled: 0,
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

const levelAt = (wave, frame) =>
  (WAVE_HEADROOM * Math.exp(-frame / wave.decayFrames) * (1 << LEVEL_BITS)) | 0;

/** Resamples, dulls and damps the next stretch, in whole numbers with two spare bits. */
function fillStretch(wave) {
  const { samples, filled, step, openness } = wave;
  const position = (filled * step) / (1 << PHASE_BITS);
  const reach = Math.ceil((STRETCH_FRAMES * step) / (1 << PHASE_BITS)) + 4;
  const source = excerpt(wave.clip, Math.floor(position) - 1, reach);
  const end = filled + STRETCH_FRAMES;

  let level = levelAt(wave, filled);
  const slope = ((levelAt(wave, end) - level) / STRETCH_FRAMES) | 0;
  let phase = (filled * step) & PHASE_MASK;
  let { dulled } = wave;
  // An interpreter reads locals faster than module bindings, and folds no constants.
  const phaseUnit = 1 << PHASE_BITS;
  const fractionBits = FRACTION_BITS;
  const fractionShift = PHASE_BITS - FRACTION_BITS;
  const levelShift = LEVEL_BITS - 13;

  // A Catmull-Rom spline from `current` to `next`. Its coefficients are doubled to stay integers.
  let current = source[0];
  let next = source[1];
  let afterNext = source[2];
  let sourceIndex = 3;
  let linear = 0;
  let quadratic = 0;
  let cubic = 0;
  // One extra unit of phase makes the first frame load the coefficients.
  phase += phaseUnit;
  for (let i = filled; i < end; i++) {
    while (phase >= phaseUnit) {
      phase -= phaseUnit;
      const previous = current;
      current = next;
      next = afterNext;
      afterNext = source[sourceIndex++];
      linear = next - previous;
      cubic = 3 * (current - next) + afterNext - previous;
      quadratic = 2 * (next - current) - linear - cubic;
    }
    const fraction = phase >> fractionShift;
    const curvature = quadratic + ((cubic * fraction) >> fractionBits);
    const gradient = linear + ((curvature * fraction) >> fractionBits);
    const sample = (current << 2) + (((gradient * fraction) >> fractionBits) << 1);
    dulled += ((sample - dulled) * openness + (1 << 11)) >> 12;
    samples[i] = (dulled * (level >> levelShift) + (1 << 14)) >> 15;
    level += slope;
    phase += step;
  }
  wave.dulled = dulled;
  wave.filled = end;
}

/** Works a wave out to `frames`, leaving room for the `expected` frames that may follow. */
export function fillWave(wave, frames, expected) {
  if (frames > wave.samples.length) {
    const longer = new Int16Array(Math.ceil(expected / STRETCH_FRAMES) * STRETCH_FRAMES);
    longer.set(wave.samples);
    wave.samples = longer;
  }
  while (wave.filled < frames) fillStretch(wave);
}
