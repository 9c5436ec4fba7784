import { PAIR_SCALE, SAMPLE_RATE } from './frames.js';

/**
 * @typedef {object} Shading How a clip is played.
 * @property {import('../formats/bankFile.js').Clip} clip
 * @property {number} semitones
 * @property {number} [cutoff] The corner of a one-pole low-pass filter, in hertz.
 * @property {number} [decay] The time constant of an additional exponential decay, in seconds.
 */

/**
 * @typedef {object} Wave A clip resampled to the output rate, lazily.
 * @property {Float64Array} pairs Packed frame pairs: see PAIR_SCALE.
 * @property {number} filled The number of frames resampled so far.
 * @property {number} length In frames. MAX_FRAMES for a sound that sustains.
 */

const MAX_CHUNK_SAMPLES = 512;

/** `decay` changes the gain once a chunk. Chunks are shortened to keep that step below 1%. */
const MIN_CHUNKS_PER_DECAY = 100;

/** The fractional bits of the filter's coefficients. */
const FILTER_BITS = 14;

/** The number of time constants after which an exponential decay has fallen by 60 dB. */
const QUIET_DECAYS = 7;

/**
 * A quadratic B-spline attenuates treble like a smoothing kernel of this variance, in samples
 * squared. The value is fitted to keep the response within 1 dB up to 0.3 of the clip's sample rate.
 */
const SPLINE_VARIANCE = 0.2;

/**
 * Stands in for Infinity. A field that changes from integer to float deprecates the object's hidden
 * class in V8, which sends the resampler into a deoptimisation loop.
 */
const MAX_FRAMES = 2 ** 30 - 1;

const toFrameCount = (frames) => Math.min(frames, MAX_FRAMES) | 0;

/**
 * The coefficient of the one-pole filter `y += coefficient * (x - y)` that runs at the clip's rate.
 * Together with the spline it gives `cutoff`. Above 1, it boosts the treble that the spline loses.
 */
function getFilterCoefficient(cutoff, speed) {
  const timeConstantSamples = speed / (2 * Math.sinh((Math.PI * cutoff) / SAMPLE_RATE));
  const variance = timeConstantSamples ** 2 - SPLINE_VARIANCE;
  return 2 / (1 + Math.sqrt(1 + 4 * variance));
}

/** @returns {Wave} */
export function createWave({ clip, semitones, cutoff = Infinity, decay = Infinity }) {
  const speed = (2 ** (semitones / 12) * clip.sampleRate) / SAMPLE_RATE;
  const repeats = clip.loopFrames ? QUIET_DECAYS / Math.log(1 / clip.loopGain) : 0;
  const decaySamples = decay * SAMPLE_RATE * speed;
  const sampleCount = Math.min(
    clip.samples.length + repeats * clip.loopFrames,
    QUIET_DECAYS * decaySamples
  );
  return {
    pairs: new Float64Array(0),
    filled: 0,
    length: toFrameCount(sampleCount / speed),
    clip,
    speed,
    decaySamples,
    filterCoefficient: Math.round(getFilterCoefficient(cutoff, speed) * 2 ** FILTER_BITS),
    chunkSamples: Math.min(MAX_CHUNK_SAMPLES, Math.ceil(decaySamples / MIN_CHUNKS_PER_DECAY)) | 0,

    // The resampler's state.
    sampleIndex: 0,
    sample: 0,
    delta: 0,
    phase: 0,
    evenFrame: 0,
  };
}

/** Past its end, a clip continues with its loop, or with silence if it has none. */
function readSamples({ samples, loopFrames, loopGain }, startIndex, count) {
  const recorded = samples.subarray(startIndex, startIndex + count);
  if (recorded.length === count) return recorded;

  const output = new Int16Array(count);
  output.set(recorded);
  for (let i = recorded.length; loopFrames > 0 && i < count;) {
    const loopCount = Math.floor((startIndex + i - samples.length) / loopFrames) + 1;
    const gain = loopGain ** loopCount;
    const offset = startIndex - loopCount * loopFrames;
    const end = Math.min(count, samples.length - offset);
    for (; i < end; i++) output[i] = gain * samples[offset + i];
  }
  return output;
}

/** Appends one chunk of its clip to `wave`: decayed, filtered, then interpolated. */
function resampleChunk(wave) {
  const { clip, pairs, speed, filterCoefficient, decaySamples, chunkSamples, sampleIndex } = wave;
  const input = readSamples(clip, sampleIndex, chunkSamples);
  // Halved, because the spline below has a gain of 2.
  const inputGain = (filterCoefficient * Math.exp(-sampleIndex / decaySamples)) >> 1;
  // An interpreter reads locals faster than module bindings.
  const filterBits = FILTER_BITS;
  const pairScale = PAIR_SCALE;

  let { filled, sample, delta, phase, evenFrame } = wave;
  for (let i = 0; i < chunkSamples; i++) {
    // The coefficients of a quadratic B-spline over the last two filtered samples and the next.
    const constant = sample + (sample - delta);
    const linear = delta + delta;
    const nextDelta = (inputGain * input[i] - filterCoefficient * sample) >> filterBits;
    const quadratic = nextDelta - delta;
    delta = nextDelta;
    sample += delta;

    for (; phase < 1; phase += speed, filled++) {
      const frame = constant + phase * (linear + phase * quadratic);
      if (filled & 1) pairs[filled >> 1] = evenFrame + pairScale * (frame | 0);
      else evenFrame = frame;
    }
    phase -= 1;
  }

  wave.filled = filled;
  wave.sampleIndex += chunkSamples;
  wave.sample = sample;
  wave.delta = delta;
  wave.phase = phase;
  wave.evenFrame = evenFrame;
}

/** Resamples more than `frameCount` frames, and allocates for `expectedFrameCount` in all. */
export function fillWave(wave, frameCount, expectedFrameCount) {
  const maxChunkFrames = wave.chunkSamples / wave.speed + 2;
  if (frameCount + maxChunkFrames > 2 * wave.pairs.length) {
    const pairs = new Float64Array(Math.ceil((expectedFrameCount + maxChunkFrames) / 2));
    pairs.set(wave.pairs);
    wave.pairs = pairs;
  }
  while (wave.filled <= frameCount) resampleChunk(wave);
}
