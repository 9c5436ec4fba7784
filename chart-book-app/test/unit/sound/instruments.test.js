import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadRenderer } from '../../../scripts/loadRenderer.js';
import { DRUM_KEYS } from '../../../src/music/band/drumKeys.js';
import { SOUNDS } from '../../../src/music/band/sounds.js';
import { toFrames } from '../../../src/music/sound/frames.js';
import { createDrumNote, createDryNote, createNote } from '../../fakes/audioFixtures.js';
import {
  extractChannel,
  measureRmsDb,
  measureSnrDb,
  measureTrebleDb,
  sliceSeconds,
} from '../../fakes/audioMetrics.js';
import { PITCHED_SOUND_IDS, hasClick, listPitches, measureNote } from '../../fakes/noteMetrics.js';
import { assertAbove, assertBelow, assertWithin } from '../../fakes/numberAssertions.js';

const DAMPED_SOUND_IDS = ['overdriven-guitar', 'clean-guitar', 'finger-bass'];

const renderer = await loadRenderer(Object.keys(SOUNDS));

const renderLeft = (notes, seconds) => extractChannel(renderer.render(notes, 0, toFrames(seconds)));
const measureWindowDb = (samples, startSeconds, seconds) =>
  measureRmsDb(sliceSeconds(samples, startSeconds, startSeconds + seconds));

/** How far `note` has fallen from its attack after `seconds`, in dB. */
function measureDecayDb(note, seconds) {
  const samples = renderLeft([note], seconds + 0.05);
  return measureWindowDb(samples, 0, 0.05) - measureWindowDb(samples, seconds, 0.05);
}

// Every 13th pitch; dev/sweeps/instruments.js measures all of them.
const measuredSounds = PITCHED_SOUND_IDS.map((soundId) => ({
  soundId,
  notes: listPitches(soundId, 13).map((pitch) => measureNote(renderer, soundId, pitch)),
}));

test('every instrument is in tune within 5 cents', () => {
  for (const { soundId, notes } of measuredSounds) {
    for (const { pitch, tuningCents } of notes)
      assertWithin(tuningCents, 0, 5, `${soundId} ${pitch}`);
  }
});

test('the loudness of an instrument varies by less than 2 LU across its range', () => {
  for (const { soundId, notes } of measuredSounds) {
    const levels = notes.map(({ attackLufs }) => attackLufs);

    assertBelow(Math.max(...levels) - Math.min(...levels), 2, soundId);
  }
});

test('the onset of a note is within 10 ms, or 40 ms for bowed strings', () => {
  for (const { soundId, notes } of measuredSounds) {
    const maxOnsetMs = soundId === 'strings' ? 40 : 10;
    for (const { pitch, onsetMs } of notes) assertBelow(onsetMs, maxOnsetMs, `${soundId} ${pitch}`);
  }
});

test('organs, accordion and strings sustain for two bars at 40 BPM', () => {
  for (const soundId of ['organ', 'jazz-organ', 'organ-bass', 'accordion', 'strings']) {
    const samples = renderLeft([createNote(soundId, 55, { duration: 12 })], 12);

    assertWithin(measureWindowDb(samples, 10, 2), measureWindowDb(samples, 0.5, 2), 1.5, soundId);
  }
});

test('the organ bass has a percussive attack', () => {
  assertAbove(measureDecayDb(createNote('organ-bass', 38), 0.25), 3);
});

test('a piano chord is still audible at the end of a bar at 40 BPM', () => {
  const chord = [48, 55, 64, 69].map((pitch) => createNote('grand-piano', pitch, { duration: 6 }));
  const samples = renderLeft(chord, 6);

  assertAbove(measureWindowDb(samples, 5.5, 0.5), measureWindowDb(samples, 0, 0.5) - 30);
});

test('no instrument clicks at a loop point or on release', () => {
  assert.deepEqual(
    PITCHED_SOUND_IDS.filter((soundId) => hasClick(renderer, soundId, 56)),
    []
  );
});

test('a released note fades out and is not cut off', () => {
  const samples = renderLeft([createDryNote('grand-piano', 48, { duration: 0.5 })], 1);
  const sustainDb = measureWindowDb(samples, 0.45, 0.05);

  assertWithin(measureWindowDb(samples, 0.5, 0.05), sustainDb, 6);
  assertBelow(measureWindowDb(samples, 0.65, 0.05), sustainDb - 20);
});

test('a low velocity is quieter than a high one', () => {
  const measureLevel = (velocity) =>
    measureRmsDb(renderLeft([createNote('grand-piano', 60, { velocity })], 0.3));

  assertBelow(measureLevel(40), measureLevel(110) - 12);
});

test('a low velocity has less treble than a high one', () => {
  const cases = [
    { note: createNote('grand-piano', 60), cutoffHz: 2500 },
    { note: createNote('steel-guitar', 55), cutoffHz: 2500 },
    { note: createDrumNote('snare'), cutoffHz: 6000 },
  ];
  for (const { note, cutoffHz } of cases) {
    const measureTreble = (velocity) =>
      measureTrebleDb(renderLeft([{ ...note, velocity }], 0.3), cutoffHz);

    assertBelow(measureTreble(40), measureTreble(110) - 2, note.sound);
  }
});

test('a palm-muted note decays faster than an open one', () => {
  for (const soundId of DAMPED_SOUND_IDS) {
    const openDecayDb = measureDecayDb(createDryNote(soundId, 45), 0.25);
    const mutedDecayDb = measureDecayDb(createDryNote(soundId, 45, { touch: 'muted' }), 0.25);

    assertAbove(mutedDecayDb, openDecayDb + 12, soundId);
  }
});

test('a dead note decays by 30 dB within 80 ms', () => {
  for (const soundId of DAMPED_SOUND_IDS) {
    assertAbove(measureDecayDb(createDryNote(soundId, 45, { touch: 'dead' }), 0.08), 30, soundId);
  }
});

test('every kit has an audible sample for every drum key', () => {
  for (const { id } of Object.values(SOUNDS).filter(({ family }) => family === 'kit')) {
    for (const drumName of Object.keys(DRUM_KEYS)) {
      const samples = renderLeft([createDrumNote(drumName, { sound: id, duration: 0.1 })], 0.1);

      assertAbove(measureRmsDb(samples), -55, `${id} ${drumName}`);
    }
  }
});

test('consecutive drum hits of equal velocity have different waveforms', () => {
  const times = Array.from({ length: 16 }, (_, index) => index * 0.5);
  const samples = renderLeft(
    times.map((time) => createDrumNote('kick', { time })),
    8
  );
  const hits = times.map((time) => sliceSeconds(samples, time, time + 0.2));

  for (let index = 1; index < hits.length; index++) {
    assertBelow(measureSnrDb(hits[index - 1], hits[index]), 35, `the similarity of hit ${index}`);
  }
});

test('the hi-hat pedal chokes an open hi-hat', () => {
  const openHat = createDrumNote('openHat');
  const pedal = createDrumNote('footHat', { time: 0.2, velocity: 1 });
  const openTailDb = measureWindowDb(renderLeft([openHat], 1), 0.75, 0.2);

  assertBelow(measureWindowDb(renderLeft([openHat, pedal], 1), 0.75, 0.2), openTailDb - 30);
});

test('a ride cymbal rings through the next hit', () => {
  const ride = createDrumNote('ride');
  const nextHit = createDrumNote('ride', { time: 0.2, velocity: 1 });
  const soloTailDb = measureWindowDb(renderLeft([ride], 1.5), 1.2, 0.2);

  assertWithin(measureWindowDb(renderLeft([ride, nextHit], 1.5), 1.2, 0.2), soloTailDb, 0.5);
});

test('a cymbal swell rises for the duration of its note', () => {
  const samples = renderLeft([createDrumNote('cymbalSwell', { duration: 3 })], 3);
  const [startDb, middleDb, endDb] = [0.5, 1.5, 2.8].map((time) =>
    measureWindowDb(samples, time, 0.2)
  );

  assertAbove(middleDb, startDb + 6);
  assertAbove(endDb, middleDb + 6);
});
