import { SAMPLE_RATE } from '../sound/frames.js';
import { PRIMING_FRAMES, createAacEncoder } from './aac/encoder.js';
import { PACKET_FRAMES } from './aac/layouts.js';
import { mostBytes } from './aac/rateControl.js';
import { bytesOf, joinBytes } from './bytes.js';
import { m4aHeader, m4aIndex } from './m4a.js';
import { wavHeader } from './wav.js';

/**
 * @typedef {object} PcmSource 16-bit stereo at SAMPLE_RATE, left and right in turn, read in order.
 * @property {number} frameCount
 * @property {(startFrame: number, frameCount: number) => Int16Array | Promise<Int16Array>} read
 */

/** A piece takes a phone a few milliseconds to make. */
const WAV_PIECE_FRAMES = 16384;
const M4A_PIECE_FRAMES = 4 * PACKET_FRAMES;
const PADDING_PIECE_BYTES = 65536;

async function* readPieces(source, pieceFrames, onProgress) {
  for (let start = 0; start < source.frameCount; start += pieceFrames) {
    const count = Math.min(pieceFrames, source.frameCount - start);
    yield await source.read(start, count);
    onProgress?.((start + count) / source.frameCount);
  }
}

/** Yields a WAV file piece by piece. `onProgress` is told the share done, up to 1. */
export async function* writeWav(source, { onProgress } = {}) {
  yield wavHeader({ channels: 2, sampleRate: SAMPLE_RATE, frameCount: source.frameCount });
  for await (const samples of readPieces(source, WAV_PIECE_FRAMES, onProgress)) {
    yield bytesOf(samples);
  }
}

/**
 * Likewise an .m4a of AAC. Its size must be told before its packets, and nothing yielded can be
 * changed. So it claims all that the bit rate allows, and pads what silence has left unspent.
 */
export async function* writeM4a(source, { title = '', onProgress } = {}) {
  const { frameCount } = source;
  const encode = createAacEncoder();
  const sizes = new Uint16Array(Math.ceil((frameCount + PRIMING_FRAMES) / PACKET_FRAMES));
  let unspent = mostBytes(sizes.length);
  let count = 0;

  function encodeAll(samples) {
    const packets = [];
    for (let at = 0; at < samples.length; at += 2 * PACKET_FRAMES) {
      const packet = encode(samples.subarray(at, at + 2 * PACKET_FRAMES));
      packets.push(packet);
      sizes[count++] = packet.length;
      unspent -= packet.length;
    }
    return joinBytes(packets);
  }

  yield m4aHeader(unspent);
  for await (const samples of readPieces(source, M4A_PIECE_FRAMES, onProgress)) {
    yield encodeAll(samples);
  }
  yield encodeAll(new Int16Array(2 * PRIMING_FRAMES));
  for (; unspent > 0; unspent -= PADDING_PIECE_BYTES) {
    yield new Uint8Array(Math.min(unspent, PADDING_PIECE_BYTES));
  }
  yield m4aIndex({ sizes, frameCount, title });
}
