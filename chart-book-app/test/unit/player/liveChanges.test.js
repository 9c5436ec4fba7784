import assert from 'node:assert/strict';
import { test } from 'node:test';
import { soundsFor } from '../../../src/music/band/styles.js';
import { toFrames } from '../../../src/music/sound/frames.js';
import {
  DEFAULT_MIXER,
  DEFAULT_PRACTICE,
  SONG,
  createCapturingPlayer,
  findFirstDifference,
  playForSeconds,
  renderer,
} from './capturingPlayer.js';

const LOOP = { startMeasure: 2, endMeasure: 3 };
/** The last pass leaves after measure 1 for the coda at measure 4. */
const SONG_WITH_OUTRO = {
  ...SONG,
  measures: SONG.measures.map((measure, index) =>
    [1, 4].includes(index) ? { ...measure, coda: true } : measure
  ),
};
const MUTED_DRUMS = { ...DEFAULT_MIXER, drums: { volume: 80, muted: true } };

test('a tempo change applies at the next bar line', async () => {
  const player = await playForSeconds(1.5);
  player.changeSettings({ tempo: 120 });
  await player.advanceSeconds(3);
  assert.deepEqual(player.getBarValues('measure'), [0, 1, 2, 3]);
  assert.deepEqual(player.getBarValues('time'), [0, 1, 2, 4]);
  assert.equal(player.findFirstGlitch(), -1);
});

test('a key change applies at the next bar line', async () => {
  const player = await playForSeconds(1.5);
  player.getState().update({ key: 'Eb' });
  await player.advanceSeconds(2);
  assert.deepEqual(player.getBarValues('key'), ['C', 'C', 'Eb', 'Eb']);
  assert.equal(player.findFirstGlitch(), -1);
});

test('a style change applies at the next bar line', async () => {
  const player = await playForSeconds(1.5);
  player.changeSettings({ styleId: 'bossa-nova' });
  await player.advanceSeconds(2);
  assert.equal(player.findFirstGlitch(), -1);
  const laterNotes = player.log.notes.filter(({ role, time }) => role === 'comp' && time >= 2);
  assert.deepEqual(
    new Set(laterNotes.map(({ sound }) => sound)),
    new Set([soundsFor({ styleId: 'bossa-nova' }).comp])
  );
});

test('no note of the previous key sustains into the new key', async () => {
  const player = await playForSeconds(0.5);
  for (const key of ['Db', 'D', 'Eb', 'E', 'F', 'Gb']) {
    player.getState().update({ key });
    await player.advanceSeconds(1);
  }
  const pitchedNotes = player.log.notes.filter(({ role }) => role !== 'drums');
  const crossesBarLine = ({ time, duration }) => time + duration > Math.floor(time) + 1.001;
  assert.ok(pitchedNotes.length > 12);
  assert.deepEqual(pitchedNotes.filter(crossesBarLine), []);
});

test('a mute applies mid-bar, at the first frame that the speaker can replace', async () => {
  const player = await playForSeconds(1.2);
  player.changeSettings({ mixer: MUTED_DRUMS });
  await player.advanceSeconds(1);
  player.getState().stop();

  const startFrame = toFrames(1.31);
  const output = player.getOutput().subarray(2 * startFrame);
  const expected = renderer.render(player.log.notes, startFrame, output.length / 2, MUTED_DRUMS);
  assert.equal(findFirstDifference(output, expected), -1);
});

test('a loop set during the last pass plays all its repeats', async () => {
  const player = await playForSeconds(8.5);
  player.changeSettings({ loop: LOOP });
  await player.advanceSeconds(4);
  assert.deepEqual(player.getBarValues('measure').slice(8), [0, 2, 3, 2, 3]);
});

test('clearing a loop continues through the song', async () => {
  const player = await playForSeconds(2.5, { loop: LOOP, repeats: 20 });
  player.changeSettings({ loop: null });
  await player.advanceSeconds(3);
  assert.deepEqual(player.getBarValues('measure'), [2, 3, 2, 3, 4, 5]);
  assert.equal(player.findFirstGlitch(), -1);
});

test('clearing a loop in its last bar continues with the bar after it', async () => {
  const player = await playForSeconds(1.5, { loop: LOOP, repeats: 20 });
  player.changeSettings({ loop: null });
  await player.advanceSeconds(2);
  assert.deepEqual(player.getBarValues('measure'), [2, 3, 4, 5]);
});

test('a jump applies at the next bar line, and a later change does not undo it', async () => {
  const player = await playForSeconds(1.5);
  player.getState().jumpTo(6);
  player.changeSettings({ mixer: MUTED_DRUMS });
  await player.advanceSeconds(2);
  assert.deepEqual(player.getBarValues('measure'), [0, 1, 6, 7]);
  assert.deepEqual(player.getBarValues('time'), [0, 1, 2, 3]);
});

test('lowering repeats below the current pass ends after that pass', async () => {
  const player = await playForSeconds(6.5, { loop: LOOP, repeats: 20 });
  player.changeSettings({ repeats: 1 });
  await player.advanceSeconds(10);
  const { pass, isEnding } = player.log.bars.at(-1);
  assert.deepEqual({ pass, isEnding }, { pass: 3, isEnding: true });
  assert.equal(player.getState().status, 'stopped');
});

test('a repeat added during the last written bar is played', async () => {
  const player = await playForSeconds(7.5, { repeats: 1 });
  player.changeSettings({ repeats: 2 });
  await player.advanceSeconds(1);
  const { pass, measure } = player.getState().bar;
  assert.deepEqual({ pass, measure }, { pass: 1, measure: 0 });
});

test('changed practice settings count from the current pass', async () => {
  const player = await playForSeconds(6.5, { loop: LOOP, repeats: 20 });
  const practice = { ...DEFAULT_PRACTICE, tempoStep: 1, keyMode: 'semitone' };
  player.changeSettings({ practice });
  await player.advanceSeconds(4);
  player.changeSettings({ practice: { ...practice, tempoStep: 10, keyMode: 'fourth' } });
  await player.advanceSeconds(3);

  const lastBars = player.log.bars.filter(({ measure }) => measure === LOOP.endMeasure);
  assert.deepEqual(
    lastBars.slice(3).map(({ pass, tempo, key }) => `${pass} ${tempo} ${key}`),
    ['3 240 C', '4 241 Db', '5 242 D', '6 252 G']
  );
});

test('a change made while the samples load is applied', async () => {
  const player = createCapturingPlayer();
  player.playSong(SONG);
  player.changeSettings({ tempo: 200 });
  await player.advanceSeconds(1.5);
  assert.equal(player.getState().bar.tempo, 200);
});

test('a repeat added during an outro coda starts the next pass from its first bar', async () => {
  const player = createCapturingPlayer();
  player.playSong(SONG_WITH_OUTRO, { repeats: 1 });
  await player.advanceSeconds(2.5);
  player.changeSettings({ repeats: 2 });
  await player.advanceSeconds(2);
  assert.deepEqual(player.getBarValues('measure'), [0, 1, 4, 0, 1]);
});
