import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { styleById } from '../../../src/music/band/styles.js';
import { settingsFor } from '../../../src/music/chart/songSettings.js';
import {
  DEFAULT_PRACTICE,
  SONG,
  createCapturingPlayer,
  playForSeconds,
} from './capturingPlayer.js';

const BOSSA_NOVA = styleById('bossa-nova');
const OPEN_SONG = { id: 'song', song: SONG, settings: settingsFor(SONG), soundingKey: 'C' };
const MINUS_60_DBFS = 33;

const measurePeak = (pcm) => pcm.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

test('a song plays to its end without a glitch, and stops', async () => {
  const player = await playForSeconds(16, { repeats: 1 });
  assert.deepEqual(player.getBarValues('measure').slice(0, 8), [0, 1, 2, 3, 4, 5, 6, 7]);
  assert.equal(player.getState().status, 'stopped');
  assert.equal(player.findFirstGlitch(), -1);
});

test('the last chord decays below -60 dBFS before the stream ends', async () => {
  const player = await playForSeconds(16, { repeats: 1 });
  assert.ok(measurePeak(player.getOutput()) > 5000);
  assert.ok(measurePeak(player.getOutput().subarray(-2000)) < MINUS_60_DBFS);
});

test('a preloaded song plays from its first bar without a glitch', async () => {
  const player = createCapturingPlayer();
  await player.getState().preload(OPEN_SONG);
  player.getState().playOpen(OPEN_SONG);
  await player.advanceSeconds(4.5);
  assert.deepEqual(player.getBarValues('measure'), [0, 1, 2, 3, 4]);
  assert.equal(player.findFirstGlitch(), -1);
});

test('a preload for another key is not reused', async () => {
  const player = createCapturingPlayer();
  await player.getState().preload(OPEN_SONG);
  player.getState().playOpen({ ...OPEN_SONG, soundingKey: 'D' });
  await player.advanceSeconds(0.5);
  assert.equal(player.getState().bar.key, 'D');
});

test('the wake lock is held only during playback', async () => {
  const player = await playForSeconds(0.5);
  const wakeLockCounts = [player.log.wakeLockCount];
  for (const action of ['pause', 'resume', 'stop']) {
    player.getState()[action]();
    wakeLockCounts.push(player.log.wakeLockCount);
  }
  assert.deepEqual(wakeLockCounts, [1, 0, 1, 0]);
});

test('haptics mark each beat of the count-in and no later beat', async () => {
  const player = createCapturingPlayer({ countIn: true });
  player.playSong(SONG, { tempo: 120 });
  await player.advanceSeconds(4.5);
  assert.deepEqual(player.log.hapticAccents, [true, false, false, false]);
});

test('playback starts at fromMeasure after the count-in', async () => {
  const player = createCapturingPlayer({ countIn: true });
  player.playSong(SONG, { tempo: 120 }, 4);
  await player.advanceSeconds(4.5);
  assert.deepEqual(player.getBarValues('measure'), [null, 4, 5]);
});

test('Stop resets the practice tempo and key', async () => {
  const settings = {
    repeats: 9,
    loop: { startMeasure: 2, endMeasure: 2 },
    practice: { ...DEFAULT_PRACTICE, tempoStep: 5, keyMode: 'fourth' },
  };
  const player = await playForSeconds(2.5, settings);
  player.getState().stop();
  player.playSong(SONG, settings);
  await player.advanceSeconds(0.5);
  assert.deepEqual(player.getBarValues('tempo'), [240, 245, 250, 240]);
  assert.deepEqual(player.getBarValues('key'), ['C', 'F', 'Bb', 'C']);
});

test('Resume restarts the paused bar with the settings changed since', async () => {
  const player = await playForSeconds(10.5);
  player.getState().pause();
  player.changeSettings({ tempo: 100 });
  player.getState().resume();
  await player.advanceSeconds(0.5);
  const { pass, measure, tempo } = player.getState().bar;
  assert.deepEqual({ pass, measure, tempo }, { pass: 1, measure: 2, tempo: 100 });
});

test('a jump during a pause sets the bar to resume from', async () => {
  const player = await playForSeconds(0.5);
  player.getState().pause();
  player.getState().jumpTo(5);
  player.getState().resume();
  await player.advanceSeconds(1.5);
  assert.deepEqual(player.getBarValues('measure').slice(-2), [5, 6]);
});

test('a failed sample load stops playback with a notice', async () => {
  const player = createCapturingPlayer({ load: () => Promise.reject(new Error('Offline')) });
  player.playSong(SONG);
  await player.advanceSeconds(0.1);
  assert.equal(player.getState().status, 'stopped');
  assert.equal(player.getNoticeKey(), 'player.failed');
});

test('a chart without chords is refused with a notice', () => {
  const player = createCapturingPlayer();
  player.playSong({ ...SONG, measures: [{ chords: [] }] });
  assert.equal(player.getState().status, 'stopped');
  assert.equal(player.getNoticeKey(), 'player.noChords');
});

test('a style preview ends by itself', async () => {
  const player = createCapturingPlayer();
  player.getState().previewStyle(BOSSA_NOVA);
  await player.advanceSeconds(1);
  assert.equal(player.getState().previewStyleId, BOSSA_NOVA.id);
  await player.advanceSeconds(30);
  assert.equal(player.getState().previewStyleId, null);
});

test('a song paused by a preview resumes at its bar when previewing ends', async () => {
  const player = await playForSeconds(1.5);
  player.getState().previewStyle(BOSSA_NOVA);
  await player.advanceSeconds(2);
  assert.equal(player.getState().status, 'paused');
  player.getState().endPreviews();
  await player.advanceSeconds(0.5);
  assert.deepEqual([player.getState().status, player.getState().bar.measure], ['playing', 1]);
});

test('a song paused by the user stays paused when previewing ends', async () => {
  const player = await playForSeconds(0.5);
  player.getState().pause();
  player.getState().previewStyle(BOSSA_NOVA);
  player.getState().endPreviews();
  assert.equal(player.getState().status, 'paused');
});

test('only the latest auditioned chord plays over the song', async () => {
  const player = await playForSeconds(0.1);
  player.getState().audition([60, 64, 67]);
  await player.getState().audition([62, 65, 69], { strum: true });
  await player.advanceSeconds(1);
  assert.equal(player.speaker.openLines.size, 2);
  await player.advanceSeconds(3);
  assert.equal(player.speaker.openLines.size, 1);
});

test('no sequence of actions opens two lines, or leaves one open after Stop', async () => {
  const actions = {
    play: (player) => player.playSong(SONG),
    stop: (player) => player.getState().stop(),
    pause: (player) => player.getState().pause(),
    resume: (player) => player.getState().resume(),
    jumpTo: (player) => player.getState().jumpTo(3),
    previewStyle: (player) => player.getState().previewStyle(BOSSA_NOVA),
    endPreviews: (player) => player.getState().endPreviews(),
    advanceClock: (player) => player.speaker.advanceClock(0.1),
  };
  const sequences = fc.array(fc.constantFrom(...Object.keys(actions)), { minLength: 8 });
  const property = fc.asyncProperty(sequences, async (actionNames) => {
    const player = createCapturingPlayer();
    for (const actionName of actionNames) {
      await actions[actionName](player);
      assert.ok(player.speaker.openLines.size <= 1);
    }
    player.getState().stop();
    player.getState().endPreviews();
    await player.speaker.advanceClock(0.2);
    assert.equal(player.speaker.openLines.size, 0);
    assert.equal(player.log.wakeLockCount, 0);
    assert.equal(player.getNoticeKey(), undefined);
  });
  await fc.assert(property, { seed: 7, numRuns: 25 });
});
