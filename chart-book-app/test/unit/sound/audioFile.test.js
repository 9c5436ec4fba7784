import fc from 'fast-check';
import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { loadRenderer } from '../../../scripts/loadRenderer.js';
import { SCALE_CODEBOOK, SPECTRUM_CODEBOOKS } from '../../../src/music/formats/aac/codebooks.js';
import { SEQUENCES } from '../../../src/music/formats/aac/layouts.js';
import { writeM4a, writeWav } from '../../../src/music/formats/audioFile.js';
import { bytesOf } from '../../../src/music/formats/bytes.js';
import { readWavChunks } from '../../../src/music/formats/wav.js';
import { toFrames } from '../../../src/music/sound/frames.js';
import { parsePacket } from '../../fakes/aacDecoder.js';
import {
  EIGHT_BARS,
  createDrumNote,
  createPcmSource,
  createPerformance,
  loadPerformanceRenderer,
  renderPerformance,
} from '../../fakes/audioFixtures.js';
import {
  extractChannel,
  measureRmsDb,
  measureSnrDb,
  sliceSeconds,
} from '../../fakes/audioMetrics.js';
import { decodeM4a, findBox, readPackets } from '../../fakes/m4aReader.js';
import { assertAbove, assertBelow, assertWithin } from '../../fakes/numberAssertions.js';

const BAND_SECONDS = 6;

const encodeWav = (pcm, options) => buffer(writeWav(createPcmSource(pcm), options));
const encodeM4a = (pcm, options) => buffer(writeM4a(createPcmSource(pcm), options));

const funk = createPerformance('classic-funk', { bars: EIGHT_BARS });
const renderer = await loadPerformanceRenderer(funk);
const bandPcm = renderPerformance(renderer, funk).subarray(0, 2 * toFrames(BAND_SECONDS));
const bandPackets = readPackets(await encodeM4a(bandPcm));

test('a WAV header declares 16-bit stereo PCM at 44.1 kHz', async () => {
  const format = readWavChunks(await encodeWav(bandPcm)).get('fmt ');

  assert.deepEqual(
    {
      encoding: format.readUInt16LE(0),
      channels: format.readUInt16LE(2),
      sampleRate: format.readUInt32LE(4),
      byteRate: format.readUInt32LE(8),
      frameBytes: format.readUInt16LE(12),
      bitDepth: format.readUInt16LE(14),
    },
    { encoding: 1, channels: 2, sampleRate: 44100, byteRate: 176400, frameBytes: 4, bitDepth: 16 }
  );
});

test('the RIFF size of a WAV file matches its length', async () => {
  const file = await encodeWav(bandPcm);

  assert.equal(file.readUInt32LE(4), file.length - 8);
});

test('a WAV file holds the samples unchanged', async () => {
  const data = readWavChunks(await encodeWav(bandPcm)).get('data');

  assert.ok(data.equals(bytesOf(bandPcm)));
});

for (const [format, writeFile] of [
  ['WAV', writeWav],
  ['M4A', writeM4a],
]) {
  test(`${format} output is streamed: the source is read only as chunks are consumed`, async () => {
    let framesRead = 0;
    const source = {
      frameCount: toFrames(3600),
      read(startFrame, frameCount) {
        framesRead = startFrame + frameCount;
        return new Int16Array(2 * frameCount);
      },
    };
    const chunks = writeFile(source);
    for (let count = 0; count < 3; count++) await chunks.next();

    assertAbove(framesRead, 0);
    assertBelow(framesRead, toFrames(2));
  });

  test(`${format} progress rises in steps and ends at 1`, async () => {
    const progress = [];
    const source = createPcmSource(bandPcm.subarray(0, 2 * toFrames(3)));
    await buffer(writeFile(source, { onProgress: (fraction) => progress.push(fraction) }));

    assertBelow(progress[0], 0.5);
    assert.deepEqual(
      progress,
      progress.toSorted((a, b) => a - b)
    );
    assert.equal(progress.at(-1), 1);
  });
}

test('every Huffman codebook is a complete prefix code', () => {
  for (const { codes, lengths } of [SCALE_CODEBOOK, ...Object.values(SPECTRUM_CODEBOOKS)]) {
    // Read as binary fractions, the codes must tile the interval from 0 to 1.
    const intervals = codes
      .map((code, i) => ({ start: code / 2 ** lengths[i], end: (code + 1) / 2 ** lengths[i] }))
      .sort((a, b) => a.start - b.start);

    assert.deepEqual(
      [...intervals.map(({ start }) => start), 1],
      [0, ...intervals.map(({ end }) => end)]
    );
  }
});

test('decoded AAC has exactly the frame count of its source', async () => {
  for (const frameCount of [1, 1024, 5001]) {
    const file = await encodeM4a(bandPcm.subarray(0, 2 * frameCount));

    assert.equal(decodeM4a(file).length, 2 * frameCount);
  }
});

test('decoded AAC has a signal-to-noise ratio above 18 dB', async () => {
  const pcm = bandPcm.subarray(0, 2 * toFrames(1));

  assertAbove(measureSnrDb(pcm, decodeM4a(await encodeM4a(pcm))), 18);
});

test('the AAC bit rate is within 5% of 192 kbit/s', () => {
  const byteCount = bandPackets.reduce((sum, packet) => sum + packet.length, 0);

  assertWithin((8 * byteCount) / BAND_SECONDS, 192000, 9600);
});

test('short windows come between a start window and a stop window', () => {
  const { long, start, short, stop } = SEQUENCES;
  const validSuccessors = {
    [long]: [long, start],
    [start]: [short],
    [short]: [short, stop],
    [stop]: [long, start],
  };
  const sequences = bandPackets.map((packet) => parsePacket(packet).sequence);

  assert.ok(sequences.includes(short));
  for (let index = 1; index < sequences.length; index++) {
    assert.ok(validSuccessors[sequences[index - 1]].includes(sequences[index]), `packet ${index}`);
  }
});

test('a drum hit has no pre-echo, at any offset in its packet', async () => {
  const kitRenderer = await loadRenderer(['studio-kit']);
  for (const time of [0.05, 0.057, 0.063, 0.069]) {
    const pcm = kitRenderer.render([createDrumNote('claves', { time })], 0, 4096);
    const decoded = extractChannel(decodeM4a(await encodeM4a(pcm)));
    const attackDb = measureRmsDb(sliceSeconds(decoded, time, time + 0.02));
    const preEchoDb = measureRmsDb(sliceSeconds(decoded, time - 0.03, time - 0.006));

    assertBelow(preEchoDb, attackDb - 60, `the pre-echo at ${time} s`);
  }
});

test('any signal, including full-scale noise and square waves, encodes to valid packets', async () => {
  const sampleArbitrary = fc.oneof(
    fc.constantFrom(-32768, 0, 32767),
    fc.integer({ min: -32768, max: 32767 })
  );
  const pcmArbitrary = fc
    .record({
      cycle: fc.array(sampleArbitrary, { minLength: 1, maxLength: 3000, size: 'max' }),
      runLength: fc.constantFrom(1, 2, 400, 1e6),
      frameCount: fc.nat(12000),
    })
    .map(({ cycle, runLength, frameCount }) =>
      Int16Array.from(
        { length: 2 * frameCount },
        (_, i) => cycle[Math.floor(i / runLength) % cycle.length]
      )
    );

  const property = fc.asyncProperty(pcmArbitrary, async (pcm) => {
    for (const packet of readPackets(await encodeM4a(pcm))) {
      assert.doesNotThrow(() => parsePacket(packet));
      assert.ok(
        packet.length <= 1536,
        `A packet of ${packet.length} bytes exceeds 6144 bits a channel`
      );
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test('the M4A title is stored verbatim', async () => {
  const title = 'A/B <script> & "Co" in B♭';
  const file = await encodeM4a(new Int16Array(0), { title });
  const metadata = findBox(file, 'moov/udta/meta').subarray(4);

  assert.equal(findBox(metadata, 'ilst/©nam/data').subarray(8).toString(), title);
});
