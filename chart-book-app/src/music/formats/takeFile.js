import { readWavChunks, riffChunk } from './wav.js';

// A take is a mono 16-bit WAV file of what the microphone heard, which any program can play. After
// the sound comes a chunk of Shedbook's own, holding the log of what the band played.

/**
 * @typedef {object} Bytes A file that is read a piece at a time.
 * @property {number} size
 * @property {(offset: number, length: number) => Promise<Uint8Array>} read
 */

const LOG_CHUNK = 'shed';
const CHUNK_HEAD = 8;
// iOS pads the files that it records, so that their sound starts at 4,096.
const LONGEST_HEADER = 8192;

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const nameOf = (chunk) => String.fromCharCode(...chunk.subarray(0, 4));
const sizeAt = (bytes, at) => viewOf(bytes).getUint32(at + 4, true);

async function readHeader(file) {
  const bytes = await file.read(0, LONGEST_HEADER);
  const sound = readWavChunks(bytes).get('data');
  return sound && bytes.subarray(0, sound.byteOffset - bytes.byteOffset);
}

/** The `[offset, bytes]` to write, in order. Writing them again does no harm. */
function sealingWrites(header, soundBytes, log) {
  const chunk = riffChunk(LOG_CHUNK, log);
  const sealed = Uint8Array.from(header);
  const soundEnd = header.length + soundBytes;
  viewOf(sealed).setUint32(4, soundEnd + chunk.length - CHUNK_HEAD, true);
  viewOf(sealed).setUint32(header.length - 4, soundBytes, true);
  return [
    [0, sealed],
    [soundEnd, chunk],
  ];
}

/**
 * Opens a take, or the sound of one that has no log yet. Resolves to null for any other file.
 * @param {Bytes} file
 */
export async function openTakeFile(file) {
  const header = await readHeader(file);
  if (!header) return null;
  const statedEnd = header.length + sizeAt(header, header.length - CHUNK_HEAD);
  const logHead = await file.read(Math.min(statedEnd, file.size), CHUNK_HEAD);
  const isSealed = logHead.length === CHUNK_HEAD && nameOf(logHead) === LOG_CHUNK;
  // A recording that was cut off never had its length written down.
  const frameCount = ((isSealed ? statedEnd : file.size) - header.length) >> 1;

  return {
    frameCount,
    /** Silence lies before the sound and after it. */
    async readSound(startFrame, count) {
      const samples = new Int16Array(count);
      const from = Math.max(0, startFrame);
      const to = Math.min(frameCount, startFrame + count);
      if (from < to) {
        const bytes = await file.read(header.length + 2 * from, 2 * (to - from));
        new Uint8Array(samples.buffer).set(bytes, 2 * (from - startFrame));
      }
      return samples;
    },
    readLog: async () =>
      isSealed ? file.read(statedEnd + CHUNK_HEAD, sizeAt(logHead, 0)) : new Uint8Array(),
    sealingWrites: (log) => sealingWrites(header, 2 * frameCount, log),
  };
}
