import { toFrames } from '../sound/frames.js';
import { RING_SECONDS } from '../sound/renderer.js';

/**
 * @typedef {object} TakeMix
 * @property {boolean} withBand
 * @property {number} balance 0 is the band alone, and 100 the microphone alone.
 * @property {number} offsetMs How much earlier the microphone's sound is moved.
 * @property {number} boost
 */

export const MIX_RANGES = { balance: { min: 0, max: 100 }, offsetMs: { min: -200, max: 500 } };
export const EVEN_BALANCE = 50;

// Above the knee the mix bends toward full scale, where a plain sum would clip.
const KNEE = 26000;
const HEADROOM = 32767 - KNEE;

function bend(sample) {
  const over = Math.abs(sample) - KNEE;
  return Math.sign(sample) * (KNEE + (HEADROOM * over) / (HEADROOM + over));
}

function gainsOf({ withBand, balance, boost }) {
  const angle = (withBand ? balance / MIX_RANGES.balance.max : 1) * (Math.PI / 2);
  return { voiceGain: boost * Math.sin(angle), bandGain: Math.cos(angle) };
}

function addVoice(stereo, voice, { voiceGain, bandGain }) {
  for (let frame = 0, at = 0; frame < voice.length; frame++, at += 2) {
    const middle = voice[frame] * voiceGain;
    const left = middle + stereo[at] * bandGain;
    const right = middle + stereo[at + 1] * bandGain;
    stereo[at] = left > KNEE || left < -KNEE ? bend(left) : left;
    stereo[at + 1] = right > KNEE || right < -KNEE ? bend(right) : right;
  }
  return stereo;
}

function withSpan(bar) {
  const start = Math.min(...bar.notes.map(({ time }) => time));
  const end = Math.max(...bar.notes.map(({ time, duration }) => time + duration)) + RING_SECONDS;
  return { ...bar, from: toFrames(start), to: toFrames(end) };
}

/** Renders any stretch of the band, with the mixer as it stood at each bar. */
function bandReader(renderer, bars) {
  const spans = bars.map(withSpan);
  const mixers = spans.map(({ mixer }) => JSON.stringify(mixer));
  const changes = spans.filter((_, index) => mixers[index] !== mixers[index - 1]);

  return (startFrame, frameCount) => {
    const endFrame = startFrame + frameCount;
    const notes = spans
      .filter(({ from, to }) => from < endFrame && to > startFrame)
      .flatMap((span) => span.notes);
    const stereo = new Int16Array(2 * frameCount);
    changes.forEach((change, index) => {
      const from = Math.max(startFrame, change.from);
      const to = Math.min(endFrame, changes[index + 1]?.from ?? endFrame);
      if (from >= to) return;
      stereo.set(renderer.render(notes, from, to - from, change.mixer), 2 * (from - startFrame));
    });
    return stereo;
  };
}

export const soundsIn = (bars) => [
  ...new Set(bars.flatMap(({ notes }) => notes.map(({ sound }) => sound))),
];

/**
 * A take with its band, as a PcmSource that can be read from anywhere.
 * @param {() => TakeMix} currentMix Asked at each read, so the mix can change while it plays.
 */
export function takeSource({ frameCount, readSound, bars }, renderer, currentMix) {
  const readBand = bandReader(renderer, bars);

  return {
    frameCount,
    async read(startFrame, count) {
      const mix = currentMix();
      const shift = toFrames(mix.offsetMs / 1000);
      const voice = await readSound(startFrame + shift, count);
      const band = mix.withBand ? readBand(startFrame, count) : new Int16Array(2 * count);
      return addVoice(band, voice, gainsOf(mix));
    },
  };
}
