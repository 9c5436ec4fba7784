import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadRenderer } from '../../../scripts/loadRenderer.js';
import { DRUM_KEYS } from '../../../src/music/band/drumKeys.js';
import { SOUNDS } from '../../../src/music/band/sounds.js';
import { bandSource } from '../../../src/music/sound/bandSource.js';
import { SAMPLE_RATE, toFrames } from '../../../src/music/sound/frames.js';
import { RING_SECONDS } from '../../../src/music/sound/renderer.js';
import {
  EIGHT_BARS,
  createDrumNote,
  createNote,
  createPerformance,
  loadPerformanceRenderer,
  renderPerformance,
} from '../../fakes/audioFixtures.js';
import {
  LEFT,
  RIGHT,
  extractChannel,
  measurePeakDb,
  measureRmsDb,
  measureTrebleDb,
  sliceSeconds,
} from '../../fakes/audioMetrics.js';
import { assertAbove, assertBelow, assertWithin } from '../../fakes/numberAssertions.js';

const PIANO_CHORD = [60, 64, 67].map((pitch) => createNote('grand-piano', pitch));
const BASS_NOTE = createNote('upright-bass', 40);

const renderer = await loadRenderer(Object.keys(SOUNDS));

const slicePcm = (pcm, startFrame, frameCount) =>
  pcm.subarray(2 * startFrame, 2 * (startFrame + frameCount));

function measureLevelDb(notes, { mixer, channel } = {}) {
  return measureRmsDb(extractChannel(renderer.render(notes, 0, toFrames(0.5), mixer), channel));
}

/** Unlike `deepEqual`, this reports an index and does not print a diff of the whole arrays. */
function assertSamplesEqual(actual, expected) {
  assert.equal(actual.length, expected.length);
  const mismatchIndex = actual.findIndex((sample, index) => sample !== expected[index]);
  assert.equal(mismatchIndex, -1, `Samples differ at index ${mismatchIndex}`);
}

const secondsArbitrary = (minMs, maxMs) =>
  fc.noBias(fc.integer({ min: minMs, max: maxMs })).map((ms) => ms / 1000);
const NOTE_FIELDS = {
  time: secondsArbitrary(0, 7000),
  duration: secondsArbitrary(1, 1500),
  velocity: fc.integer({ min: 1, max: 127 }),
};
const drumNoteArbitrary = fc
  .record({
    ...NOTE_FIELDS,
    drumName: fc.constantFrom('ride', 'crash', 'openHat', 'closedHat', 'brushSweep', 'cymbalSwell'),
  })
  .map(({ drumName, ...fields }) => createDrumNote(drumName, fields));
const pitchedNoteArbitrary = fc
  .record({
    ...NOTE_FIELDS,
    sound: fc.constantFrom('grand-piano', 'organ', 'steel-guitar', 'upright-bass'),
    pitch: fc.integer({ min: 21, max: 108 }),
    touch: fc.constantFrom(undefined, 'muted', 'dead'),
  })
  .map(({ sound, pitch, ...fields }) => createNote(sound, pitch, fields));

for (const styleId of ['medium-swing', 'disco', 'bluegrass']) {
  test(`${styleId} rendered in chunks equals the same performance rendered whole`, async () => {
    const performance = createPerformance(styleId, { bars: EIGHT_BARS });
    const expected = renderPerformance(await loadPerformanceRenderer(performance), performance);
    const source = bandSource(renderer, performance.song, performance.options);
    const chunkSizes = [1, 511, 8192, 30011, 512, 4097];

    let startFrame = 0;
    for (let index = 0; startFrame < source.frameCount; index++) {
      const frameCount = Math.min(
        chunkSizes[index % chunkSizes.length],
        source.frameCount - startFrame
      );
      assertSamplesEqual(
        source.read(startFrame, frameCount),
        slicePcm(expected, startFrame, frameCount)
      );
      startFrame += frameCount;
    }
  });
}

test('any span, rendered from only the notes within RING_SECONDS, equals that part of the whole', () => {
  const notesArbitrary = fc.array(
    fc.oneof(drumNoteArbitrary, drumNoteArbitrary, pitchedNoteArbitrary),
    { minLength: 40, maxLength: 70 }
  );
  const spansArbitrary = fc.array(
    fc.record({ startFrame: secondsArbitrary(0, 9000).map(toFrames), frameCount: fc.nat(3000) }),
    { minLength: 12 }
  );

  const property = fc.property(notesArbitrary, spansArbitrary, (notes, spans) => {
    const expected = renderer.render(notes, 0, toFrames(9.1));
    for (const { startFrame, frameCount } of spans) {
      const nearbyNotes = notes
        .filter(({ time }) => time < (startFrame + frameCount) / SAMPLE_RATE)
        .filter(({ time, duration }) => time + duration + RING_SECONDS > startFrame / SAMPLE_RATE)
        .reverse();
      assertSamplesEqual(
        renderer.render(nearbyNotes, startFrame, frameCount),
        slicePcm(expected, startFrame, frameCount)
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 10 });
});

test('a span does not depend on the notes of the previous call', async () => {
  const expected = (await loadRenderer(['grand-piano'])).render(PIANO_CHORD, 8192, 4096);

  renderer.render([createDrumNote('crash')], 0, 8192);

  assertSamplesEqual(renderer.render(PIANO_CHORD, 8192, 4096), expected);
});

test('a span does not depend on the mixer of the previous call', async () => {
  const expected = (await loadRenderer(['grand-piano'])).render(PIANO_CHORD, 8192, 4096);

  renderer.render(PIANO_CHORD, 0, 8192, { comp: { volume: 20 } });

  assertSamplesEqual(renderer.render(PIANO_CHORD, 8192, 4096), expected);
});

test('a note added to the same array is rendered by the next call', () => {
  const notes = [];
  renderer.render(notes, 0, 4096);

  notes.push(BASS_NOTE);

  assertAbove(measurePeakDb(renderer.render(notes, 0, 4096)), -30);
});

test('cache eviction does not change the output', () => {
  const expected = renderer.render(PIANO_CHORD, 0, SAMPLE_RATE);
  const cacheFillingNotes = Array.from({ length: 40 }, (_, index) =>
    createNote('organ', 40 + index, { duration: 4 })
  );

  renderer.render(cacheFillingNotes, 0, toFrames(4));

  assertSamplesEqual(renderer.render(PIANO_CHORD, 0, SAMPLE_RATE), expected);
});

test('preparing notes does not change the output', async () => {
  const preparedRenderer = await loadRenderer(['grand-piano']);
  for (const note of PIANO_CHORD) preparedRenderer.prepare(note);

  assertSamplesEqual(
    preparedRenderer.render(PIANO_CHORD, 0, SAMPLE_RATE),
    renderer.render(PIANO_CHORD, 0, SAMPLE_RATE)
  );
});

test('the output is silent before the first note', () => {
  const notes = [createNote('strings', 60, { time: 1 }), createDrumNote('crash', { time: 1 })];

  assert.equal(measurePeakDb(renderer.render(notes, -1000, 1000 + toFrames(1))), -Infinity);
});

test('the output is silent RING_SECONDS after the last note ends', () => {
  const notes = [
    createNote('strings', 60),
    ...Object.keys(DRUM_KEYS).map((drumName) => createDrumNote(drumName)),
  ];

  assert.equal(measurePeakDb(renderer.render(notes, toFrames(1 + RING_SECONDS), 4096)), -Infinity);
});

test('volume 50 is 6 dB below the default volume', () => {
  const levelDb = measureLevelDb([BASS_NOTE], { mixer: { bass: { volume: 50 } } });

  assertWithin(levelDb, measureLevelDb([BASS_NOTE]) - 6, 0.5);
});

test('a muted role is silent', () => {
  assert.equal(measureLevelDb([BASS_NOTE], { mixer: { bass: { muted: true } } }), -Infinity);
});

test('muting the drums does not mute the count-in', () => {
  const clicks = [createDrumNote('crossStick', { role: 'click' })];

  assertWithin(
    measureLevelDb(clicks, { mixer: { drums: { muted: true } } }),
    measureLevelDb(clicks),
    0.01
  );
});

test('the gainDb of a note changes its level by that amount', () => {
  assertWithin(
    measureLevelDb([{ ...BASS_NOTE, gainDb: -4 }]),
    measureLevelDb([BASS_NOTE]) - 4,
    0.1
  );
});

test('the bass is identical in both channels', () => {
  const pcm = renderer.render([BASS_NOTE], 0, SAMPLE_RATE);

  assertSamplesEqual(extractChannel(pcm, LEFT), extractChannel(pcm, RIGHT));
});

test('the piano and the ride cymbal are panned to opposite sides', () => {
  const measureLeftBiasDb = (note) =>
    measureLevelDb([note], { channel: LEFT }) - measureLevelDb([note], { channel: RIGHT });

  assertAbove(measureLeftBiasDb(createNote('grand-piano', 72)), 3);
  assertBelow(measureLeftBiasDb(createDrumNote('ride')), -3);
});

test('a short note leaves a quiet reverb tail', () => {
  const pcm = renderer.render([createNote('organ', 72, { duration: 0.1 })], 0, SAMPLE_RATE);

  assertWithin(measureRmsDb(sliceSeconds(extractChannel(pcm), 0.2, 0.3)), -52, 15);
});

test('the reverb adds no images of a low note above 15 kHz', () => {
  const pcm = renderer.render([createNote('vibraphone', 60, { velocity: 80 })], 0, SAMPLE_RATE);

  assertBelow(measureTrebleDb(extractChannel(pcm), 15000), -50);
});

test('rendering a sound that was not loaded throws', async () => {
  const pianoRenderer = await loadRenderer(['grand-piano']);

  assert.throws(
    () => pianoRenderer.render([createNote('banjo', 60)], 0, 512),
    /banjo has not been loaded/
  );
});
