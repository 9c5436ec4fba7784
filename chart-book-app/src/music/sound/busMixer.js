import { BLOCK_FRAMES, BLOCK_PAIRS } from './frames.js';

// Waves and buses hold packed frame pairs (see PAIR_SCALE), so an index is half a frame number.

/** Fractional bits that a ramping gain has beyond GAIN_BITS. */
const RAMP_BITS = 12;

/** Keep `length` small: on Hermes, `subarray` allocates and clears an array of that length. */
const createView = (pairs, startIndex, length) => pairs.subarray(startIndex, startIndex + length);

function getEnvelope({ start, crest, stop, fade }, frame) {
  let level = 1;
  if (frame < crest) level = (frame - start) / (crest - start);
  else if (frame > stop) level = 1 - (frame - stop) / fade;
  return level * level;
}

/** Adds `voice` from `startFrame` to `endFrame`, along a linear segment of its envelope. */
function addRamp(bus, block, voice, startFrame, endFrame) {
  const rampBits = RAMP_BITS;
  const pairCount = (endFrame - startFrame) >> 1;
  const output = createView(bus, (startFrame - block) >> 1, pairCount);
  const input = createView(voice.wave.pairs, (startFrame - voice.start) >> 1, pairCount);
  const scale = voice.gain * (1 << rampBits);
  let gain = (getEnvelope(voice, startFrame) * scale) | 0;
  const slope = ((getEnvelope(voice, endFrame) * scale - gain) / pairCount) | 0;
  for (let i = 0; i < pairCount; i++, gain += slope) {
    output[i] += input[i] * (gain >> rampBits);
  }
}

/** Adds a voice that starts, ends or changes level within the block. */
function addEnvelopedVoice(bus, block, voice) {
  const startFrame = Math.max(voice.start, block);
  const endFrame = Math.min(voice.end, block + BLOCK_FRAMES);
  const breakpoint = voice.stop > startFrame && voice.stop < endFrame ? voice.stop : endFrame;
  addRamp(bus, block, voice, startFrame, breakpoint);
  if (breakpoint < endFrame) addRamp(bus, block, voice, breakpoint, endFrame);
}

function sumOne(bus, a, gainA) {
  for (let i = 0, end = bus.length; i < end; i++) bus[i] = gainA * a[i];
}

function sumTwo(bus, a, gainA, b, gainB) {
  for (let i = 0, end = bus.length; i < end; i++) bus[i] = gainA * a[i] + gainB * b[i];
}

function sumThree(bus, a, gainA, b, gainB, c, gainC) {
  for (let i = 0, end = bus.length; i < end; i++) {
    bus[i] = gainA * a[i] + gainB * b[i] + gainC * c[i];
  }
}

function sumFour(bus, a, gainA, b, gainB, c, gainC, d, gainD) {
  for (let i = 0, end = bus.length; i < end; i++) {
    bus[i] = gainA * a[i] + gainB * b[i] + gainC * c[i] + gainD * d[i];
  }
}

function sumFive(bus, a, gainA, b, gainB, c, gainC, d, gainD, e, gainE) {
  for (let i = 0, end = bus.length; i < end; i++) {
    bus[i] = gainA * a[i] + gainB * b[i] + gainC * c[i] + gainD * d[i] + gainE * e[i];
  }
}

/** By the number of inputs. Inputs are summed in groups, because a store costs more than an add. */
const SUM_FUNCTIONS = [(bus) => bus.fill(0), sumOne, sumTwo, sumThree, sumFour, sumFive];
const MAX_GROUP_SIZE = SUM_FUNCTIONS.length - 1;

/** Overwrites `bus` with the sum of `voices`, each at its gain at the start of the block. */
function sumConstantVoices(bus, block, voices) {
  let operands = [];
  for (const voice of voices) {
    if (operands.length === 2 * MAX_GROUP_SIZE) {
      SUM_FUNCTIONS[MAX_GROUP_SIZE](bus, ...operands);
      operands = [bus, 1];
    }
    const input = createView(voice.wave.pairs, (block - voice.start) >> 1, BLOCK_PAIRS);
    operands.push(input, (voice.gain * getEnvelope(voice, block)) | 0);
  }
  SUM_FUNCTIONS[operands.length / 2](bus, ...operands);
}

function hasConstantGain({ crest, stop, end, hasSteppedFade }, block) {
  const blockEnd = block + BLOCK_FRAMES;
  return crest <= block && end >= blockEnd && (stop >= blockEnd || hasSteppedFade);
}

/** Overwrites `bus` with the sum of those `voices` that are assigned to `busName`. */
function fillBus(bus, busName, voices, block) {
  const constantVoices = [];
  const envelopedVoices = [];
  for (const voice of voices) {
    if (voice.busName !== busName) continue;
    if (hasConstantGain(voice, block)) constantVoices.push(voice);
    else envelopedVoices.push(voice);
  }
  sumConstantVoices(bus, block, constantVoices);
  for (const voice of envelopedVoices) addEnvelopedVoice(bus, block, voice);
}

/** `buses` holds one block of mono frame pairs for each BusName. */
export function createBusMixer() {
  const buses = {
    dry: new Float64Array(BLOCK_PAIRS),
    center: new Float64Array(BLOCK_PAIRS),
    left: new Float64Array(BLOCK_PAIRS),
    right: new Float64Array(BLOCK_PAIRS),
  };

  /**
   * Fills `buses` for the block that starts at frame `block`. All `voices` must overlap it. Their
   * order affects floating-point rounding, so it must not depend on the span being rendered.
   */
  function sumVoices(voices, block) {
    fillBus(buses.dry, 'dry', voices, block);
    fillBus(buses.center, 'center', voices, block);
    fillBus(buses.left, 'left', voices, block);
    fillBus(buses.right, 'right', voices, block);
  }

  return { buses, sumVoices };
}
