import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Chord, Note } from 'tonal';
import { loadRenderer } from '../../../scripts/loadRenderer.js';
import { MIX_GAIN_TABLE } from '../../../src/music/band/mixGainTable.js';
import { SOUNDS } from '../../../src/music/band/sounds.js';
import { STYLES } from '../../../src/music/band/styles.js';
import {
  EIGHT_BARS,
  FULL_VOLUME_MIXER,
  createPerformance,
  renderPerformance,
} from '../../fakes/audioFixtures.js';
import {
  extractChannel,
  measureLufs,
  measurePeakDb,
  measurePitchPower,
  sliceSeconds,
} from '../../fakes/audioMetrics.js';
import { assertAbove, assertBelow } from '../../fakes/numberAssertions.js';

// A sample; dev/sweeps/loudness.js renders every style with every sound.
const STYLE_IDS = ['medium-swing', 'bossa-nova', 'straight-rock', 'bluegrass', 'one-drop'];
const TRIAD_SYMBOLS = 'C Db D Eb E F Gb G Ab A Bb B'
  .split(' ')
  .flatMap((root) => [root, `${root}m`]);

const renderer = await loadRenderer(Object.keys(SOUNDS));

const renderStyle = (styleId, settings) =>
  renderPerformance(renderer, createPerformance(styleId, { bars: EIGHT_BARS, ...settings }));

/**
 * The symbol of the major or minor triad that best matches the chromagram from C3 to B4. Above that,
 * a guitar's third harmonics are as loud as its fundamentals.
 */
function detectTriad(samples) {
  const chromagram = Array(12).fill(0);
  for (let pitch = 48; pitch < 72; pitch++)
    chromagram[pitch % 12] += measurePitchPower(samples, pitch);
  const getScore = (symbol) =>
    Chord.get(symbol).notes.reduce((sum, name) => sum + Math.log(chromagram[Note.chroma(name)]), 0);
  return TRIAD_SYMBOLS.toSorted((a, b) => getScore(b) - getScore(a))[0];
}

const levels = STYLE_IDS.map((styleId) => measureLufs(renderStyle(styleId)));

test('each bar of rendered audio has the pitches of its chord', () => {
  const barSeconds = 2;
  const mixer = { drums: { muted: true } };
  const samples = extractChannel(
    renderStyle('folk-strum', { bars: 'F|D-|Bb|C|Ab|F', tempo: 120, mixer })
  );
  const triads = [0, 1, 2, 3, 4].map((barIndex) =>
    detectTriad(sliceSeconds(samples, barIndex * barSeconds + 0.1, barIndex * barSeconds + 0.5))
  );

  assert.deepEqual(triads, ['F', 'Dm', 'Bb', 'C', 'Ab']);
});

test('the loudness of a style is between -20 and -12 LUFS', () => {
  assertAbove(Math.min(...levels), -20);
  assertBelow(Math.max(...levels), -12);
});

test('styles are within 3 LU of one another', () => {
  assertBelow(Math.max(...levels) - Math.min(...levels), 3);
});

test('the peak is below -1 dBFS with every role at full volume', () => {
  for (const styleId of ['straight-rock', 'disco']) {
    assertBelow(measurePeakDb(renderStyle(styleId, { mixer: FULL_VOLUME_MIXER })), -1, styleId);
  }
});

test('every allowed sound of every style has a calibrated gain', () => {
  for (const { id, allowedSounds } of STYLES) {
    for (const [role, soundIds] of Object.entries(allowedSounds)) {
      const calibratedIds = Object.keys(MIX_GAIN_TABLE[id]?.[role] ?? {});

      assert.deepEqual(
        new Set(calibratedIds),
        new Set(soundIds),
        `Run: node dev/mix/calibrate.js ${id}`
      );
    }
  }
});
