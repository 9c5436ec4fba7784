import { bytesOf, joinBytes, utf8 } from './bytes.js';

const LINEAR_PCM = 1;
const SAMPLE_BYTES = 2;
const FIRST_CHUNK = 12;
const CHUNK_HEADER_BYTES = 8;

const shorts = (...values) => bytesOf(Uint16Array.from(values));
const longs = (...values) => bytesOf(Uint32Array.from(values));

export const riffChunk = (id, body) =>
  joinBytes([utf8(id), longs(body.length), body, body.length % 2 ? [0] : []]);

/** All that comes before the samples in a 16-bit WAV file, with any further `chunks`. */
export function wavHeader({ channels, sampleRate, frameCount, chunks = [] }) {
  const frameBytes = channels * SAMPLE_BYTES;
  const dataBytes = frameCount * frameBytes;
  const format = joinBytes([
    shorts(LINEAR_PCM, channels),
    longs(sampleRate, sampleRate * frameBytes),
    shorts(frameBytes, 8 * SAMPLE_BYTES),
  ]);
  const wave = joinBytes([
    utf8('WAVE'),
    riffChunk('fmt ', format),
    ...chunks,
    utf8('data'),
    longs(dataBytes),
  ]);
  return joinBytes([utf8('RIFF'), longs(wave.length + dataBytes), wave]);
}

/** The body of each chunk in a WAV file, by id, as views of `bytes`. */
export function readWavChunks(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const chunks = new Map();
  for (let at = FIRST_CHUNK; at + CHUNK_HEADER_BYTES <= bytes.length;) {
    const id = String.fromCharCode(...bytes.subarray(at, at + 4));
    const size = view.getUint32(at + 4, true);
    at += CHUNK_HEADER_BYTES;
    chunks.set(id, bytes.subarray(at, at + size));
    at += size + (size % 2);
  }
  return chunks;
}
