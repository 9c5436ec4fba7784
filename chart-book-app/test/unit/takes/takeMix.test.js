import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadRenderer } from '../../../scripts/loadRenderer.js';
import { perform } from '../../../src/music/band/perform.js';
import { settingsFor } from '../../../src/music/chart/songSettings.js';
import { soundsIn, takeSource } from '../../../src/music/formats/takeMix.js';
import { bandSource } from '../../../src/music/sound/bandSource.js';
import { SAMPLE_RATE } from '../../../src/music/sound/frames.js';
import { plainSong } from '../../fakes/songs.js';
import {
  IMPULSE_LEVEL,
  encodeTake,
  findNonSilentFrames,
  impulseRenderer,
  openTake,
} from '../../fakes/takes.js';

const DEFAULT_MIX = { withBand: true, balance: 50, offsetMs: 0, boost: 1 };
const BAND_FRAME = 33075;

const createBar = (time, mixer = {}) => ({
  lead: 0.25,
  mixer,
  notes: [{ role: 'bass', sound: 'upright-bass', pitch: 40, velocity: 90, time, duration: 0.1 }],
});

const createTake = async (samples, bars) => openTake(await encodeTake(samples, bars));

/** Creates a take with a band impulse at BAND_FRAME and a microphone impulse at `frame`. */
const createImpulseTake = (frame, level = 8000) =>
  createTake(new Int16Array(2 * SAMPLE_RATE).fill(level, frame, frame + 1), [createBar(0.5)]);

const renderMix = (take, mix, renderer = impulseRenderer) =>
  takeSource(take, renderer, () => ({ ...DEFAULT_MIX, ...mix })).read(0, take.frameCount);

async function measureLevels(mix) {
  const microphoneFrame = 100;
  const stereo = await renderMix(await createImpulseTake(microphoneFrame), mix);
  return { microphone: stereo[2 * microphoneFrame], band: stereo[2 * BAND_FRAME] };
}

test('the offset is exact to the sample', async () => {
  // 5,292 frames are 120 ms.
  const take = await createImpulseTake(BAND_FRAME + 5292);
  const findImpulses = async (offsetMs) => findNonSilentFrames(await renderMix(take, { offsetMs }));
  assert.deepEqual(await findImpulses(0), [BAND_FRAME, BAND_FRAME + 5292]);
  assert.deepEqual(await findImpulses(120), [BAND_FRAME]);
  assert.deepEqual(await findImpulses(130), [BAND_FRAME - 441, BAND_FRAME]);
  assert.deepEqual(await findImpulses(-200), [BAND_FRAME, BAND_FRAME + 5292 + 8820]);
});

test('the balance crossfades from the band to the microphone at constant power', async () => {
  assert.deepEqual(await measureLevels({ balance: 0 }), { microphone: 0, band: IMPULSE_LEVEL });
  assert.deepEqual(await measureLevels({ balance: 50 }), { microphone: 5656, band: 7071 });
  assert.deepEqual(await measureLevels({ balance: 100 }), { microphone: 8000, band: 0 });
});

test('switching the band off overrides the balance', async () => {
  const levels = await measureLevels({ balance: 0, withBand: false });
  assert.deepEqual(levels, { microphone: 8000, band: 0 });
});

test('an overloaded mix is soft-clipped and does not overflow', async () => {
  const take = await createImpulseTake(BAND_FRAME, 32767);
  const peak = (await renderMix(take, { boost: 1 }))[2 * BAND_FRAME];
  const boostedPeak = (await renderMix(take, { boost: 6 }))[2 * BAND_FRAME];
  assert.ok(26000 < peak && peak < boostedPeak && boostedPeak < 32767);
});

test('an instrument is silent in the bars during which it was muted', async () => {
  const mutedMixer = { bass: { volume: 80, muted: true } };
  const bars = [createBar(0), createBar(0.5, mutedMixer), createBar(1)];
  const take = await createTake(new Int16Array(2 * SAMPLE_RATE), bars);
  assert.deepEqual(findNonSilentFrames(await renderMix(take)), [11025, 55125]);
});

test('any range of frames equals the same slice of the full mix', async () => {
  const take = await createImpulseTake(BAND_FRAME + 25);
  const mix = { ...DEFAULT_MIX, offsetMs: 5 };
  const fullMix = await renderMix(take, mix);
  const source = takeSource(take, impulseRenderer, () => mix);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 32700, max: 33200 }), fc.nat(500), async (start, count) => {
      const expected = fullMix.slice(2 * start, 2 * (start + count));
      assert.deepEqual(await source.read(start, count), expected);
    }),
    { seed: 3 }
  );
});

test('the band in a take matches the live band to 60 dB', async () => {
  const song = plainSong('F7|Bb7', { tempo: 120, repeats: 1 });
  const options = { ...settingsFor(song), seed: 5 };
  const bars = [...perform(song, options)].map(({ notes }) => ({
    lead: 0,
    mixer: options.mixer,
    notes,
  }));
  const take = await createTake(new Int16Array(3 * SAMPLE_RATE), bars);
  const renderer = await loadRenderer(soundsIn(take.bars));

  const expected = bandSource(renderer, song, options).read(0, take.frameCount);
  const actual = await renderMix(take, { balance: 0 }, renderer);

  const signalEnergy = expected.reduce((sum, sample) => sum + sample ** 2, 0);
  const errorEnergy = actual.reduce(
    (sum, sample, index) => sum + (sample - expected[index]) ** 2,
    0
  );
  assert.ok(signalEnergy > 1e6 * errorEnergy, `signal ${signalEnergy}, error ${errorEnergy}`);
});
