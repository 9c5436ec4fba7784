import { SEATS } from './balance.js';
import { BLOCK_FRAMES } from './frames.js';

/** Fractional bits that a ramping gain has beyond GAIN_BITS. */
const RAMP_BITS = 12;

function getEnvelope({ start, crest, stop, fade }, frame) {
  let level = 1;
  if (frame < crest) level = (frame - start) / (crest - start);
  else if (frame > stop) level = 1 - (frame - stop) / fade;
  return level * level;
}

/** Adds `voice` from `startFrame` to `endFrame`, along a linear segment of its envelope. */
function addRamp(bus, block, voice, startFrame, endFrame) {
  const rampBits = RAMP_BITS;
  const { samples } = voice.wave;
  const scale = voice.gain * (1 << rampBits);
  let gain = (getEnvelope(voice, startFrame) * scale) | 0;
  const slope = ((getEnvelope(voice, endFrame) * scale - gain) / (endFrame - startFrame)) | 0;
  const offset = block - voice.start;
  for (let i = startFrame - block, end = endFrame - block; i < end; i++) {
    bus[i] += samples[offset + i] * (gain >> rampBits);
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

function addOneVoice(bus, block, { wave, gain, start }) {
  const { samples } = wave;
  const offset = block - start;
  for (let i = 0, end = BLOCK_FRAMES; i < end; i++) bus[i] += samples[offset + i] * gain;
}

function addTwoVoices(bus, block, a, b) {
  const samplesA = a.wave.samples;
  const samplesB = b.wave.samples;
  const offsetA = block - a.start;
  const offsetB = block - b.start;
  const gainA = a.gain;
  const gainB = b.gain;
  for (let i = 0, end = BLOCK_FRAMES; i < end; i++) {
    bus[i] += samplesA[offsetA + i] * gainA + samplesB[offsetB + i] * gainB;
  }
}

function addFourVoices(bus, block, a, b, c, d) {
  const samplesA = a.wave.samples;
  const samplesB = b.wave.samples;
  const samplesC = c.wave.samples;
  const samplesD = d.wave.samples;
  const offsetA = block - a.start;
  const offsetB = block - b.start;
  const offsetC = block - c.start;
  const offsetD = block - d.start;
  const gainA = a.gain;
  const gainB = b.gain;
  const gainC = c.gain;
  const gainD = d.gain;
  for (let i = 0, end = BLOCK_FRAMES; i < end; i++) {
    bus[i] +=
      samplesA[offsetA + i] * gainA +
      samplesB[offsetB + i] * gainB +
      samplesC[offsetC + i] * gainC +
      samplesD[offsetD + i] * gainD;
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

/** `buses` holds one block of mono samples for each pan position. */
export function createBusMixer() {
  const buses = Object.values(SEATS).map(() => new Int32Array(BLOCK_FRAMES));
  const constantVoicesByBus = buses.map(() => []);

  /** Fills `buses` for the block that starts at frame `block`. All `voices` must overlap it. */
  function sumVoices(voices, block) {
    for (const bus of buses) bus.fill(0);
    const blockEnd = block + BLOCK_FRAMES;
    for (const voice of voices) {
      const isConstant = voice.crest <= block && voice.stop >= blockEnd && voice.end >= blockEnd;
      if (isConstant) constantVoicesByBus[voice.seat].push(voice);
      else addEnvelopedVoice(buses[voice.seat], block, voice);
    }
    buses.forEach((bus, index) => addConstantVoices(bus, block, constantVoicesByBus[index]));
  }

  return { buses, sumVoices };
}
