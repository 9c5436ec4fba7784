import { SEATS } from './balance.js';
import { BLOCK_FRAMES } from './frames.js';

// Waves and buses hold packed frame pairs (see PAIR_SCALE), so an index is half a frame number.

/** Fractional bits that a ramping gain has beyond GAIN_BITS. */
const RAMP_BITS = 12;

function getEnvelope({ start, crest, stop, fade }, frame) {
  let level = 1;
  if (frame < crest) level = (frame - start) / (crest - start);
  else if (frame > stop) level = 1 - (frame - stop) / fade;
  return level * level;
}

const getWaveOffset = (voice, block) => (block - voice.start) >> 1;

const getBlockGain = (voice, block) => (voice.gain * getEnvelope(voice, block)) | 0;

/** Adds `voice` from `startFrame` to `endFrame`, along a linear segment of its envelope. */
function addRamp(bus, block, voice, startFrame, endFrame) {
  const rampBits = RAMP_BITS;
  const { pairs } = voice.wave;
  const offset = getWaveOffset(voice, block);
  const startIndex = (startFrame - block) >> 1;
  const endIndex = (endFrame - block) >> 1;
  const scale = voice.gain * (1 << rampBits);
  let gain = (getEnvelope(voice, startFrame) * scale) | 0;
  const slope = ((getEnvelope(voice, endFrame) * scale - gain) / (endIndex - startIndex)) | 0;
  for (let i = startIndex; i < endIndex; i++) {
    bus[i] += pairs[offset + i] * (gain >> rampBits);
    gain += slope;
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

function addOneVoice(bus, block, voice) {
  const { pairs } = voice.wave;
  const offset = getWaveOffset(voice, block);
  const gain = getBlockGain(voice, block);
  for (let i = 0, end = bus.length; i < end; i++) bus[i] += pairs[offset + i] * gain;
}

function addTwoVoices(bus, block, a, b) {
  const pairsA = a.wave.pairs;
  const pairsB = b.wave.pairs;
  const offsetA = getWaveOffset(a, block);
  const offsetB = getWaveOffset(b, block);
  const gainA = getBlockGain(a, block);
  const gainB = getBlockGain(b, block);
  for (let i = 0, end = bus.length; i < end; i++) {
    bus[i] += pairsA[offsetA + i] * gainA + pairsB[offsetB + i] * gainB;
  }
}

function addFourVoices(bus, block, a, b, c, d) {
  const pairsA = a.wave.pairs;
  const pairsB = b.wave.pairs;
  const pairsC = c.wave.pairs;
  const pairsD = d.wave.pairs;
  const offsetA = getWaveOffset(a, block);
  const offsetB = getWaveOffset(b, block);
  const offsetC = getWaveOffset(c, block);
  const offsetD = getWaveOffset(d, block);
  const gainA = getBlockGain(a, block);
  const gainB = getBlockGain(b, block);
  const gainC = getBlockGain(c, block);
  const gainD = getBlockGain(d, block);
  for (let i = 0, end = bus.length; i < end; i++) {
    bus[i] +=
      pairsA[offsetA + i] * gainA +
      pairsB[offsetB + i] * gainB +
      pairsC[offsetC + i] * gainC +
      pairsD[offsetD + i] * gainD;
  }
}

/** Empties `voices` into `bus`. They are summed in groups, because a store costs more than an add. */
function addConstantVoices(bus, block, voices) {
  while (voices.length >= 4) {
    addFourVoices(bus, block, voices.pop(), voices.pop(), voices.pop(), voices.pop());
  }
  if (voices.length >= 2) addTwoVoices(bus, block, voices.pop(), voices.pop());
  if (voices.length > 0) addOneVoice(bus, block, voices.pop());
}

function hasConstantGain({ crest, stop, end, hasSteppedFade }, block) {
  const blockEnd = block + BLOCK_FRAMES;
  return crest <= block && end >= blockEnd && (stop >= blockEnd || hasSteppedFade);
}

/** `buses` holds one block of mono frame pairs for each pan position. */
export function createBusMixer() {
  const buses = Object.values(SEATS).map(() => new Float64Array(BLOCK_FRAMES / 2));
  const constantVoicesByBus = buses.map(() => []);

  /**
   * Fills `buses` for the block that starts at frame `block`. All `voices` must overlap it. Their
   * order affects floating-point rounding, so it must not depend on the span being rendered.
   */
  function sumVoices(voices, block) {
    for (const bus of buses) bus.fill(0);
    for (const voice of voices) {
      if (hasConstantGain(voice, block)) constantVoicesByBus[voice.seat].push(voice);
      else addEnvelopedVoice(buses[voice.seat], block, voice);
    }
    buses.forEach((bus, index) => addConstantVoices(bus, block, constantVoicesByBus[index]));
  }

  return { buses, sumVoices };
}
