import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { performanceSeconds } from '../../../src/music/band/perform.js';
import { STYLES } from '../../../src/music/band/styles.js';
import { settingsFor } from '../../../src/music/chart/songSettings.js';
import { AABA_IN_F, EVERY_SIGN, typedSong } from '../../fakes/charts.js';
import { formatRhythm, performSong, selectNotes } from '../../fakes/performances.js';
import { songArbitrary } from '../../fakes/songArbitrary.js';
import { BLUES_IN_F, plainSong } from '../../fakes/songs.js';

const BLUES = plainSong(BLUES_IN_F, { key: 'F' });

const withPractice = (fields) => ({ practice: { ...settingsFor(BLUES).practice, ...fields } });

const listByPass = (bars, field) => bars.filter(({ step }) => step === 0).map((bar) => bar[field]);

test('the same seed gives the same performance', () => {
  assert.deepEqual(performSong(BLUES, { seed: 7 }), performSong(BLUES, { seed: 7 }));
});

test('another seed gives another performance', () => {
  assert.notDeepEqual(performSong(BLUES, { seed: 7 }), performSong(BLUES, { seed: 8 }));
});

test('twenty choruses have twenty different bass lines', () => {
  const lines = Array.from({ length: 20 }, () => []);
  for (const bar of performSong(BLUES, { repeats: 20 })) {
    lines[bar.pass].push(...selectNotes(bar, 'bass').map(({ pitch }) => pitch));
  }
  assert.equal(new Set(lines.map(String)).size, 20);
});

test('the tempo rises by its step up to the maximum', () => {
  const changes = { tempo: 100, repeats: 4, ...withPractice({ tempoStep: 5, tempoMax: 110 }) };
  assert.deepEqual(listByPass(performSong(BLUES, changes), 'tempo'), [100, 105, 110, 110]);
});

test('a random key cycle visits all twelve keys', () => {
  const bars = performSong(BLUES, { repeats: 12, ...withPractice({ keyMode: 'random' }) });
  assert.equal(new Set(listByPass(bars, 'key')).size, 12);
});

test('the last four bars of a pass announce the next key', () => {
  const bars = performSong(BLUES, { repeats: 2, ...withPractice({ keyMode: 'fourth' }) });
  const announcing = bars.filter(({ nextKey }) => nextKey === 'Bb');
  assert.deepEqual(
    announcing.map(({ step }) => step),
    [8, 9, 10, 11]
  );
});

test('each bar names the measure that is played next', () => {
  const bars = performSong(EVERY_SIGN, { countIn: true, repeats: 2 });
  const expected = [...bars.slice(1).map(({ measure }) => measure), undefined];
  assert.deepEqual(
    bars.map(({ nextMeasure }) => nextMeasure),
    expected
  );
});

test('the count-in is one bar of clicks', () => {
  const countIn = performSong(BLUES, { countIn: true }).filter(({ isCountIn }) => isCountIn);
  assert.deepEqual(
    countIn.map((bar) => formatRhythm(bar, 'click')),
    ['1 2 3 4']
  );
});

test('the count-in is two bars at a fast tempo', () => {
  const bars = performSong(BLUES, { countIn: true, tempo: 260 });
  assert.equal(bars.filter(({ isCountIn }) => isCountIn).length, 2);
});

test('a performance starts from the given measure, pass and time', () => {
  const [{ measure, pass, time }] = performSong(BLUES, {
    from: { pass: 1, measure: 4 },
    startTime: 9,
  });
  assert.deepEqual({ measure, pass, time }, { measure: 4, pass: 1, time: 9 });
});

test('starting from an outro coda starts the last pass', () => {
  const song = typedSong('[ C | F Coda | G7 ] [ Coda Ab | C Z', { repeats: 3 });
  const [{ measure, pass }] = performSong(song, { from: { measure: 3 } });
  assert.deepEqual({ measure, pass }, { measure: 3, pass: 2 });
});

test('performanceSeconds equals the end of the last bar', () => {
  const changes = { styleId: 'jazz-ballad', countIn: true, ...withPractice({ tempoStep: 7 }) };
  const { time, duration } = performSong(AABA_IN_F, changes).at(-1);
  assert.equal(performanceSeconds(AABA_IN_F, settingsFor(AABA_IN_F, changes)), time + duration);
});

test('a song without measures has no bars', () => {
  assert.deepEqual(performSong({ ...BLUES, measures: [] }), []);
});

test('any song in any style yields only playable notes', () => {
  const styleIds = fc.constantFrom(...STYLES.map(({ id }) => id));
  const isPlayable = ({ pitch, velocity, time, duration }) =>
    Number.isInteger(pitch) && velocity > 0 && time >= 0 && duration > 0;
  fc.assert(
    fc.property(songArbitrary, styleIds, (song, styleId) =>
      performSong(song, { styleId, repeats: 2, ...withPractice({ keyMode: 'semitone' }) }).every(
        ({ notes }) => notes.every(isPlayable)
      )
    ),
    { seed: 1, numRuns: 40 }
  );
});
