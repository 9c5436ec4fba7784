import { bytesOf, joinBytes, utf8 } from './bytes.js';
import { readWavChunks, riffChunk, wavHeader } from './wav.js';

/**
 * @typedef {object} Clip One recording in the bank.
 * @property {number} [pitch] A note's measured pitch, as a fractional MIDI number.
 * @property {string} [name] An unpitched stroke's name.
 * @property {Int16Array} samples
 * @property {number} sampleRate
 * @property {number} gain Brings it to the loudness that all clips share.
 * @property {number} [loopFrames] How much of its end repeats under a longer note.
 * @property {number} [loopGain] The level of each repeat against the one before.
 */

const INDEX_CHUNK = 'clip';

/** A bank file is a mono WAV of its clips end to end, with their index in a chunk of its own. */
export function writeBankFile({ sampleRate, clips, notice }) {
  const index = clips.map(({ samples, ...details }) => ({ ...details, frames: samples.length }));
  const copyright = joinBytes([utf8('INFO'), riffChunk('ICOP', utf8(`${notice}\0`))]);
  const header = wavHeader({
    channels: 1,
    sampleRate,
    frameCount: index.reduce((sum, { frames }) => sum + frames, 0),
    chunks: [
      riffChunk('LIST', copyright),
      riffChunk(INDEX_CHUNK, utf8(JSON.stringify({ sampleRate, index }))),
    ],
  });
  return joinBytes([header, ...clips.map(({ samples }) => bytesOf(samples))]);
}

/** @returns {Clip[]} Their samples are views of `bytes`. A cut-off or foreign file throws. */
export function readBankFile(bytes) {
  const chunks = readWavChunks(bytes);
  if (!chunks.has(INDEX_CHUNK) || !chunks.has('data')) throw new Error('Not a sample bank file');
  const { sampleRate, index } = JSON.parse(new TextDecoder().decode(chunks.get(INDEX_CHUNK)));
  let { byteOffset } = chunks.get('data');
  return index.map(({ frames, name = null, pitch = 0, gain, loopFrames = 0, loopGain = 0 }) => {
    const samples = new Int16Array(bytes.buffer, byteOffset, frames);
    byteOffset += samples.byteLength;
    // Every clip has every field, so the resampler's property accesses stay monomorphic.
    return { name, pitch, samples, sampleRate, gain, loopFrames, loopGain };
  });
}
