import { BLOCK_FRAMES, SAMPLE_RATE } from './frames.js';

// A feed-forward reverb at half the sample rate. Each stage delays one of two signals and outputs
// their sum and difference, so eight stages give each channel 256 decorrelated reflections. The
// impulse response is finite, which lets a render start at any frame and still be exact.

/** In half-rate samples. Their sum must be a multiple of BLOCK_SAMPLES. */
const STAGE_DELAYS = [23, 53, 113, 239, 479, 941, 1811, 3509];
const RT60_SECONDS = 0.55;
const WET_GAIN = 0.23;

const BLOCK_SAMPLES = BLOCK_FRAMES / 2;
const TOTAL_DELAY = STAGE_DELAYS.reduce((sum, delay) => sum + delay);
const RING_SAMPLES = 8192;

/** The impulse response, plus one block each for the pre-delay and for the filters' state. */
export const REVERB_FRAMES = 2 * TOTAL_DELAY + 2 * BLOCK_FRAMES;

const STAGE_GAINS = STAGE_DELAYS.map(
  (delay) => 0.001 ** ((2 * delay) / SAMPLE_RATE / RT60_SECONDS)
);
const NETWORK_GAIN = Math.sqrt(STAGE_GAINS.reduce((power, gain) => power * (1 + gain * gain), 1));
/** With 12 fractional bits. */
const SEND_GAIN = Math.round((WET_GAIN / NETWORK_GAIN) * (1 << 12));
/** With 8 fractional bits. */
const FIXED_STAGE_GAINS = STAGE_GAINS.map((gain) => Math.round(gain * (1 << 8)));

/** Low-passes and decimates `input` into `output`, which gains 3 fractional bits. */
function decimateInput(input, output, filterState) {
  const gain = SEND_GAIN;
  let { carry, previous, secondPrevious } = filterState;
  for (let i = 0, end = output.length; i < end; i++) {
    const even = input[2 * i];
    const odd = input[2 * i + 1];
    // The kernel 1 3 3 1 at the full rate, then 1 2 1 at half rate, has a gain of 5 bits.
    const current = (carry + 3 * even + odd) | 0;
    output[i] = ((secondPrevious + 2 * previous + current) * gain) >> 14;
    carry = (even + 3 * odd) | 0;
    secondPrevious = previous;
    previous = current;
  }
  Object.assign(filterState, { carry, previous, secondPrevious });
}

/**
 * Applies four stages, from `firstStage`, to `sums` in place. All delay lines share `ring`: a stage
 * overwrites the sample it has read with the difference, which the next stage reads after its delay.
 * The stages are unrolled because array access dominates the cost in an interpreter.
 * @returns {number} The ring position at which the last of these stages wrote its first sample.
 */
function applyFourStages(sums, ring, position, firstStage) {
  const mask = RING_SAMPLES - 1;
  const tapA = position - STAGE_DELAYS[firstStage];
  const tapB = tapA - STAGE_DELAYS[firstStage + 1];
  const tapC = tapB - STAGE_DELAYS[firstStage + 2];
  const tapD = tapC - STAGE_DELAYS[firstStage + 3];
  const gainA = FIXED_STAGE_GAINS[firstStage];
  const gainB = FIXED_STAGE_GAINS[firstStage + 1];
  const gainC = FIXED_STAGE_GAINS[firstStage + 2];
  const gainD = FIXED_STAGE_GAINS[firstStage + 3];
  for (let i = 0, end = sums.length; i < end; i++) {
    let sum = sums[i];

    let index = (tapA + i) & mask;
    let delayed = (ring[index] * gainA) >> 8;
    ring[index] = sum - delayed;
    sum += delayed;

    index = (tapB + i) & mask;
    delayed = (ring[index] * gainB) >> 8;
    ring[index] = sum - delayed;
    sum += delayed;

    index = (tapC + i) & mask;
    delayed = (ring[index] * gainC) >> 8;
    ring[index] = sum - delayed;
    sum += delayed;

    index = (tapD + i) & mask;
    delayed = (ring[index] * gainD) >> 8;
    ring[index] = sum - delayed;
    sums[i] = sum + delayed;
  }
  return tapD & mask;
}

export function createReverb() {
  const input = new Int32Array(BLOCK_FRAMES);
  const ring = new Int32Array(RING_SAMPLES);
  const left = new Int32Array(BLOCK_SAMPLES + 1);
  const right = new Int32Array(BLOCK_SAMPLES + 1);
  const sums = left.subarray(1);
  let filterState;
  let position;
  let currentBlock;

  function reset() {
    for (const samples of [input, ring, left, right]) samples.fill(0);
    filterState = { carry: 0, previous: 0, secondPrevious: 0 };
    position = 0;
    currentBlock = null;
  }

  /**
   * Computes `left` and `right` for the block that starts at frame `block`, from the `input` of the
   * block before it. Repeating a block has no effect, because two spans can share one.
   */
  function advanceTo(block) {
    if (block === currentBlock) return;
    currentBlock = block;
    position = (position + BLOCK_SAMPLES) % RING_SAMPLES;
    left[0] = left[BLOCK_SAMPLES];
    right[0] = right[BLOCK_SAMPLES];

    decimateInput(input, sums, filterState);
    ring.set(sums, position);
    const middleTap = applyFourStages(sums, ring, position, 0);
    const lastTap = applyFourStages(sums, ring, middleTap, 4);
    right.set(ring.subarray(lastTap, lastTap + BLOCK_SAMPLES), 1);
  }

  reset();
  // `left` and `right` have 3 fractional bits. Index 0 repeats the last sample of the block before.
  return { input, left, right, advanceTo, reset };
}
