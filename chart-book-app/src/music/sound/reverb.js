import { BLOCK_FRAMES, SAMPLE_RATE } from './frames.js';

// A feed-forward reverb at a quarter of the sample rate. A stage delays one of two signals and outputs
// their sum and difference, so eight stages give each channel 256 decorrelated reflections. The
// impulse response is finite, which lets a render start at any frame and still be exact.

/** In quarter-rate samples. Their sum must be a multiple of BLOCK_SAMPLES. */
const STAGE_DELAYS = [11, 27, 57, 119, 239, 471, 905, 1755];
const RT60_SECONDS = 0.55;
const WET_GAIN = 0.23;

const DECIMATION = 4;
const BLOCK_SAMPLES = BLOCK_FRAMES / DECIMATION;
const TOTAL_DELAY = STAGE_DELAYS.reduce((sum, delay) => sum + delay);
const RING_SAMPLES = 4096;

/** The impulse response, plus one block each for the pre-delay and for the filters' state. */
export const REVERB_FRAMES = DECIMATION * TOTAL_DELAY + 2 * BLOCK_FRAMES;

/** The fractional bits of the reverb's output. */
export const REVERB_FRACTION_BITS = 3;

const STAGE_GAINS = STAGE_DELAYS.map(
  (delay) => 0.001 ** ((DECIMATION * delay) / SAMPLE_RATE / RT60_SECONDS)
);
const NETWORK_GAIN = Math.sqrt(STAGE_GAINS.reduce((power, gain) => power * (1 + gain * gain), 1));
/** With 12 fractional bits. */
const SEND_GAIN = Math.round((WET_GAIN / NETWORK_GAIN) * (1 << 12));
/** With 8 fractional bits. */
const FIXED_STAGE_GAINS = STAGE_GAINS.map((gain) => Math.round(gain * (1 << 8)));

/**
 * Low-passes and decimates `input` into `output`, which gains REVERB_FRACTION_BITS. The kernel is
 * 1 3 6 10 12 12 10 6 3 1, so each group of four frames contributes to three output samples.
 */
function decimateInput(input, output, filterState) {
  const gain = SEND_GAIN;
  let { nextSum, secondNextSum } = filterState;
  for (let i = 0, frame = 0, end = output.length; i < end; i++, frame += 4) {
    const a = input[frame];
    const b = input[frame + 1];
    const c = input[frame + 2];
    const d = input[frame + 3];
    output[i] = ((nextSum + 10 * a + 6 * b + 3 * c + d) * gain) >> 15;
    nextSum = (secondNextSum + 6 * a + 10 * b + 12 * (c + d)) | 0;
    secondNextSum = (c + 3 * d) | 0;
  }
  filterState.nextSum = nextSum;
  filterState.secondNextSum = secondNextSum;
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
    filterState = { nextSum: 0, secondNextSum: 0 };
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
  // Index 0 of `left` and `right` repeats the last sample of the block before.
  return { input, left, right, advanceTo, reset };
}
