import { BLOCK_FRAMES, BLOCK_PAIRS, PAIR_SCALE } from './frames.js';

// A feed-forward reverb at a quarter of the sample rate. A stage delays one of two signals and outputs
// their sum and difference, so eight stages give each channel 256 decorrelated reflections. The
// impulse response is finite, which lets a render start at any frame and still be exact.
// Every array here holds packed pairs: see PAIR_SCALE. The `create` functions bind a loop to its
// arrays, which lets a JIT treat them as constants.

const DECIMATION = 4;
const DECIMATED_PAIRS = BLOCK_PAIRS / DECIMATION;

/** In decimated pairs. Their sum must be a multiple of DECIMATED_PAIRS. */
const STAGE_DELAYS = [5, 13, 29, 60, 119, 236, 453, 877];
const TOTAL_DELAY = STAGE_DELAYS.reduce((sum, delay) => sum + delay);

/** The input pairs of the previous block that the decimation filter reads. */
const HISTORY_PAIRS = 2;

/** The impulse response, plus one block each for the pre-delay and for the filters' state. */
export const REVERB_FRAMES = 2 * DECIMATION * TOTAL_DELAY + 2 * BLOCK_FRAMES;

/** Decimates `input` into `output` with the low-pass kernel 1 1 3 3 3 3 1 1. */
function createDecimator(arrays) {
  return function decimate() {
    const { input, output } = arrays;
    const pairScale = PAIR_SCALE;
    const inversePairScale = 1 / PAIR_SCALE;
    let a = input[0];
    let b = input[1];
    for (let i = 0, j = HISTORY_PAIRS, end = output.length; i < end; i++, j += DECIMATION) {
      const c = input[j];
      const d = input[j + 1];
      const first = a + (d + (b + c) * 3);
      a = input[j + 2];
      b = input[j + 3];
      const second = c + (b + (d + a) * 3);
      // With the gains of the kernel, the stages and `interpolate`, this shift gives -12.5 dB in all.
      output[i] =
        (first >> 16) +
        ((first * inversePairScale) >> 16) +
        pairScale * ((second >> 16) + ((second * inversePairScale) >> 16));
    }
  };
}

/**
 * Runs the stages from `tap0` to `sums` (the left channel) and `tap8` (the right). The taps are views
 * of one delay line: a stage overwrites the pair that it has read with the difference, which the next
 * stage reads after its own delay.
 */
function createDiffuser(arrays) {
  return function diffuse() {
    const { tap0, tap1, tap2, tap3, tap4, tap5, tap6, tap7, tap8, sums } = arrays;
    for (let i = 0, end = sums.length; i < end; i++) {
      let sum = tap0[i];

      let delayed = tap1[i];
      tap1[i] = sum - delayed;
      sum += delayed;

      delayed = tap2[i];
      tap2[i] = sum - delayed;
      sum += delayed;

      delayed = tap3[i];
      tap3[i] = sum - delayed;
      sum += delayed;

      delayed = tap4[i];
      tap4[i] = sum - delayed;
      sum += delayed;

      // Packed pairs allow only integer gains, so the last three delays are attenuated by amplifying
      // the undelayed signal. The factors approximate an RT60 of 0.55 seconds.
      delayed = tap5[i];
      tap5[i] = sum - delayed;
      sum = (sum + delayed) * 2;

      delayed = tap6[i];
      tap6[i] = sum - delayed;
      sum = (sum + delayed) * 3;

      delayed = tap7[i];
      tap7[i] = sum - delayed;
      sum = (sum + delayed) * 6;

      delayed = tap8[i];
      tap8[i] = sum - delayed;
      sums[i] = sum + delayed;
    }
  };
}

/** Interpolates `input` linearly, with a gain of 4. `output` must hold the previous block. */
function interpolate(input, output) {
  // Multiplying a sample by these gives a pair whose frames are both 2 or 4 times that sample.
  const doubledPair = 2 * (1 + PAIR_SCALE);
  const quadrupledPair = 4 * (1 + PAIR_SCALE);
  const inversePairScale = 1 / PAIR_SCALE;
  let second = Math.round(output[output.length - 1] / quadrupledPair) | 0;
  for (let i = 0, j = 0, end = input.length; i < end; i++, j += DECIMATION) {
    const inputPair = input[i];

    const first = inputPair | 0;
    let delta = first - second;
    let outputPair = quadrupledPair * first - delta;
    output[j] = outputPair - doubledPair * delta;
    output[j + 1] = outputPair;

    second = (inputPair * inversePairScale) | 0;
    delta = second - first;
    outputPair = quadrupledPair * second - delta;
    output[j + 2] = outputPair - doubledPair * delta;
    output[j + 3] = outputPair;
  }
}

/** Returns one block of `delayLine` at its input (`tap0`) and after each stage (`tap1` to `tap8`). */
function createTaps(delayLine) {
  let offset = TOTAL_DELAY;
  const entries = [0, ...STAGE_DELAYS].map((delay, index) => {
    offset -= delay;
    return [`tap${index}`, delayLine.subarray(offset, offset + DECIMATED_PAIRS)];
  });
  return Object.fromEntries(entries);
}

export function createReverb() {
  const sendWithHistory = new Float64Array(HISTORY_PAIRS + BLOCK_PAIRS);
  const delayLine = new Float64Array(TOTAL_DELAY + DECIMATED_PAIRS);
  const sums = new Float64Array(DECIMATED_PAIRS);
  const wetLeft = new Float64Array(BLOCK_PAIRS);
  const wetRight = new Float64Array(BLOCK_PAIRS);
  const taps = createTaps(delayLine);
  const decimate = createDecimator({ input: sendWithHistory, output: taps.tap0 });
  const diffuse = createDiffuser({ ...taps, sums });
  let currentBlock = null;

  function reset() {
    for (const pairs of [sendWithHistory, delayLine, wetLeft, wetRight]) pairs.fill(0);
    currentBlock = null;
  }

  /**
   * Computes `wetLeft` and `wetRight` for the block that starts at frame `block`, from the `send` of
   * the previous block. Repeating a block has no effect, because two spans can share one.
   */
  function advanceTo(block) {
    if (block === currentBlock) return;
    currentBlock = block;
    delayLine.copyWithin(0, DECIMATED_PAIRS);
    decimate();
    sendWithHistory.copyWithin(0, BLOCK_PAIRS);
    diffuse();
    interpolate(sums, wetLeft);
    interpolate(taps.tap8, wetRight);
  }

  return { send: sendWithHistory.subarray(HISTORY_PAIRS), wetLeft, wetRight, advanceTo, reset };
}
