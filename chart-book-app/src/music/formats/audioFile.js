import { SAMPLE_RATE } from '../sound/frames.js';
import { bytesOf } from './bytes.js';
import { wavHeader } from './wav.js';

/**
 * @typedef {object} PcmSource 16-bit stereo at SAMPLE_RATE, left and right in turn, read in order.
 * @property {number} frameCount
 * @property {(startFrame: number, frameCount: number) => Int16Array | Promise<Int16Array>} read
 */

/** A piece takes a phone a few milliseconds to make. */
const WAV_PIECE_FRAMES = 16384;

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
