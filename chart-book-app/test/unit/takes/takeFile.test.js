import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { utf8 } from '../../../src/music/formats/bytes.js';
import { measureTake } from '../../../src/music/formats/takeLevels.js';
import { readWavChunks } from '../../../src/music/formats/wav.js';
import { encodeTake, openTake } from '../../fakes/takes.js';

// Frozen fixture: never regenerate it. Its 441 samples count up from -220.
const VERSION_1 = readFileSync(new URL('take-version-1.wav', import.meta.url));
const HEADER_BYTES = 44;
const NOTE = { role: 'bass', sound: 'upright-bass', pitch: 41, velocity: 90, duration: 0.5 };
const BAR = { lead: 0, mixer: {}, notes: [{ ...NOTE, time: 0 }] };

const measureSamples = async (samples) =>
  measureTake(await openTake(await encodeTake(samples, [])));

test('a version 1 file gives its samples, with silence before and after them', async () => {
  const take = await openTake(VERSION_1);
  assert.equal(take.frameCount, 441);
  assert.deepEqual([...(await take.readSound(-1, 3))], [0, -220, -219]);
  assert.deepEqual([...(await take.readSound(439, 3))], [219, 220, 0]);
});

test('a version 1 file gives its band notes and mixer', async () => {
  const { bars } = await openTake(VERSION_1);
  assert.deepEqual(bars, [
    {
      mixer: { bass: { volume: 65, muted: false } },
      notes: [
        { ...NOTE, time: 0.003, gainDb: -2.5, touch: 'muted' },
        { ...NOTE, time: 0.006, gainDb: 0, touch: undefined },
      ],
    },
  ]);
});

test('a file of a later version fails as tooNew', async () => {
  const version2 = VERSION_1.toString('latin1').replace('"version":1', '"version":2');
  assert.deepEqual(await openTake(Buffer.from(version2, 'latin1')), { failure: 'tooNew' });
});

test('a file that is not WAV fails as damaged', async () => {
  assert.deepEqual(await openTake(utf8('<html>Not found</html>')), { failure: 'damaged' });
});

test('a take is a WAV file with correct chunk sizes', async () => {
  const bytes = await encodeTake(new Int16Array(1001), [BAR]);
  const chunks = readWavChunks(bytes);
  assert.equal(Buffer.from(bytes).readUInt32LE(4), bytes.length - 8);
  assert.deepEqual([...chunks.keys()], ['fmt ', 'data', 'shed']);
  assert.equal(chunks.get('data').length, 2002);
});

test('a file truncated at any byte keeps its complete samples', async () => {
  const bytes = await encodeTake(new Int16Array(100).fill(7), [BAR]);
  for (let size = HEADER_BYTES + 2; size <= bytes.length; size++) {
    const take = await openTake(bytes.subarray(0, size));
    const frameCount = Math.min(100, Math.floor((size - HEADER_BYTES) / 2));
    assert.deepEqual(await take.readSound(0, frameCount), new Int16Array(frameCount).fill(7));
  }
});

test('the waveform is scaled to the loudest sample', async () => {
  const { waveform } = await measureSamples(new Int16Array(5600).fill(2048).fill(-8192, 2800));
  assert.deepEqual(waveform, [...Array(28).fill(25), ...Array(28).fill(99)]);
});

test('a take that peaks at a quarter of full scale is boosted to 0.7', async () => {
  const { boost } = await measureSamples(new Int16Array(5600).fill(8192));
  assert.equal(boost, 2.8);
});
