import { SEATS } from './balance.js';
import { BLOCK_FRAMES } from './frames.js';

const RAMP_BITS = 12;

function envelopeAt({ start, crest, stop, fade }, frame) {
  if (frame < crest) return ((frame - start) / (crest - start)) ** 2;
  return frame > stop ? (1 - (frame - stop) / fade) ** 2 : 1;
}

/** Adds a voice between two frames of a block, along a straight piece of its envelope. */
function addRamp(bus, block, voice, from, to) {
  const { samples } = voice.wave;
  const scale = voice.gain * (1 << RAMP_BITS);
  let gain = (envelopeAt(voice, from) * scale) | 0;
  const slope = ((envelopeAt(voice, to) * scale - gain) / (to - from)) | 0;
  const offset = block - voice.start;
  for (let i = from - block, end = to - block; i < end; i++) {
    bus[i] += samples[offset + i] * (gain >> RAMP_BITS);
    gain += slope;
  }
}

function addChanging(bus, block, voice) {
  const from = Math.max(voice.start, block);
  const to = Math.min(voice.end, block + BLOCK_FRAMES);
  const corner = voice.stop > from && voice.stop < to ? voice.stop : to;
  addRamp(bus, block, voice, from, corner);
  if (corner < to) addRamp(bus, block, voice, corner, to);
}

const blockOf = ({ wave, start }, block) => wave.samples.subarray(block - start);

function addOne(bus, block, voice) {
  const { gain } = voice;
  const samples = blockOf(voice, block);
  for (let i = 0, end = bus.length; i < end; i++) bus[i] += samples[i] * gain;
}

function addTwo(bus, block, first, second) {
  const [a, gainA] = [blockOf(first, block), first.gain];
  const [b, gainB] = [blockOf(second, block), second.gain];
  for (let i = 0, end = bus.length; i < end; i++) bus[i] += a[i] * gainA + b[i] * gainB;
}

function addFour(bus, block, first, second, third, fourth) {
  const [a, gainA] = [blockOf(first, block), first.gain];
  const [b, gainB] = [blockOf(second, block), second.gain];
  const [c, gainC] = [blockOf(third, block), third.gain];
  const [d, gainD] = [blockOf(fourth, block), fourth.gain];
  for (let i = 0, end = bus.length; i < end; i++) {
    bus[i] += a[i] * gainA + b[i] * gainB + c[i] * gainC + d[i] * gainD;
  }
}

/** Storing costs an interpreter more than adding, so steady voices share their stores. */
function addSteady(bus, block, voices) {
  while (voices.length >= 4)
    addFour(bus, block, voices.pop(), voices.pop(), voices.pop(), voices.pop());
  if (voices.length >= 2) addTwo(bus, block, voices.pop(), voices.pop());
  if (voices.length) addOne(bus, block, voices.pop());
}

/** One block of mono sound for each seat. */
export function createBuses() {
  const buses = Object.values(SEATS).map(() => new Int32Array(BLOCK_FRAMES));
  const steady = buses.map(() => []);

  /** Sums the voices, which all sound in the block that starts at this frame. */
  return function sumVoices(voices, block) {
    for (const bus of buses) bus.fill(0);
    const blockEnd = block + BLOCK_FRAMES;
    for (const voice of voices) {
      const isSteady = voice.crest <= block && voice.stop >= blockEnd && voice.end >= blockEnd;
      if (isSteady) steady[voice.seat].push(voice);
      else addChanging(buses[voice.seat], block, voice);
    }
    steady.forEach((seated, seat) => addSteady(buses[seat], block, seated));
    return buses;
  };
}
