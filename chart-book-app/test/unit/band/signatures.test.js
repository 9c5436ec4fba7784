import assert from 'node:assert/strict';
import test from 'node:test';
import { STYLES } from '../../../src/music/band/styles.js';
import {
  formatLine,
  formatNoteSet,
  formatRhythm,
  listChords,
  performInStyle,
  selectNotes,
} from '../../fakes/performances.js';

const QUARTERS = '1 2 3 4';
const EIGHTHS = '1 1& 2 2& 3 3& 4 4&';
const OFF_BEATS = '1& 2& 3& 4&';
const TRIPLETS = '1 1e 1& 2 2e 2& 3 3e 3& 4 4e 4&';
const SIXTEENTHS = '1 1e 1& 1a 2 2e 2& 2a 3 3e 3& 3a 4 4e 4& 4a';
const SWING_RIDE = '1 2 2& 3 4 4&';

/** By style: the rhythm of each listed role or drum in the first bar. */
const OPENING_RHYTHMS = {
  'slow-swing': { ride: SWING_RIDE, footHat: '2 4', kick: QUARTERS },
  'medium-swing': { bass: QUARTERS, ride: SWING_RIDE, footHat: '2 4' },
  'medium-up-swing': { bass: QUARTERS, ride: SWING_RIDE, footHat: '2 4' },
  'up-tempo-swing': { bass: QUARTERS, comp: '1', footHat: '2 4' },
  'two-feel-swing': { bass: '1 3', closedHat: '2 4', ride: '' },
  'four-to-the-bar': { bass: QUARTERS, comp: QUARTERS, kick: QUARTERS },
  'jazz-waltz': { bass: '1', comp: '1 2&', ride: '1 2 2& 3', footHat: '2' },
  'trad-jazz': { bass: '1 3', comp: QUARTERS, kick: '1 3' },
  'jazz-ballad': { brushSweep: QUARTERS, footHat: '2 4' },
  'even-ballad': { bass: '1', snare: EIGHTHS, crossStick: '' },
  'pop-ballad': { bass: '1 2& 3', kick: '1 2& 3', crossStick: '2 4', comp: QUARTERS },
  '12-8-ballad': { closedHat: TRIPLETS, snare: '2 4', comp: TRIPLETS },
  'gypsy-swing': { bass: '1 3', drums: '2 4', guitarSlap: '2 4', comp: QUARTERS },
  'gypsy-waltz': { bass: '1', drums: '2 3', comp: '1 2 3' },
  'gypsy-bossa': { bass: '1 2& 3', bodySlap: '1 2& 3' },
  'blues-shuffle': { bass: QUARTERS, closedHat: EIGHTHS, comp: EIGHTHS },
  'slow-blues': { bass: QUARTERS, ride: TRIPLETS, snare: '2 4' },
  bluegrass: { bass: '1 3', drums: '2 4', mandolinChop: '2 4', comp: QUARTERS, extra: EIGHTHS },
  'bluegrass-waltz': { bass: '1', mandolinChop: '2 3', comp: '1 2 3' },
  'country-two-beat': { bass: '1 3', kick: '1 3', crossStick: '2 4', comp: '1 2 2& 3 4 4&' },
  'country-shuffle': { bass: QUARTERS, crossStick: '2 4', comp: OFF_BEATS },
  'train-beat': { bass: QUARTERS, snare: SIXTEENTHS, kick: QUARTERS },
  'country-waltz': { bass: '1 3', kick: '1', snare: '2 3', comp: '1 2 2& 3' },
  'folk-strum': { bass: '1 3', shaker: EIGHTHS, comp: '1 2 2& 3& 4 4&' },
  'folk-jig': { bass: '1 2', floorTom: '1 1e 1& 2 2e 2&', comp: '1 1e 1& 2 2e 2&' },
  'straight-rock': { bass: EIGHTHS, closedHat: EIGHTHS, snare: '2 4' },
  'pop-rock': { bass: '1 2& 3', kick: '1 2& 3', snare: '2 4' },
  'half-time-rock': { bass: '1 4&', snare: '3', ride: QUARTERS },
  'rock-and-roll': { bass: QUARTERS, snare: '2 4', comp: EIGHTHS },
  disco: { bass: EIGHTHS, kick: QUARTERS, openHat: OFF_BEATS },
  'classic-funk': { bass: '1 2& 3& 4 4&', kick: '1 2& 3&', closedHat: EIGHTHS },
  'new-orleans-funk': { bass: '1 1a 2& 4&', snare: SIXTEENTHS },
  'sixties-soul': { snare: QUARTERS, tambourine: '2 4', comp: '2 4' },
  'neo-soul': { crossStick: '2 4', kick: '1 2a 3&' },
  'one-drop': { bass: '2 2& 3 4', kick: '3', crossStick: '3', comp: '2 4' },
  steppers: { kick: QUARTERS, crossStick: '3', comp: '2 2& 4 4&', extra: OFF_BEATS },
  ska: { bass: QUARTERS, kick: '2 4', crossStick: '2 4', comp: OFF_BEATS },
  'bossa-nova': { bass: '1 2& 3 4&', kick: '1 2& 3 4&', snare: EIGHTHS, comp: '1 2 3& 4&' },
  'slow-bossa': { bass: '1 3', shaker: EIGHTHS, crossStick: '' },
  samba: { bass: '1 3', kick: '1 2& 3 4&', crossStick: '1 2 3& 4&', comp: '1 2 3& 4&' },
  baiao: { bass: '1 2&', surdo: '1 2&', mutedTriangle: '1 1& 3 3&', comp: '1 2& 4' },
  'son-montuno': { claves: '2 3', shell: '1 2 3 3& 4&', openConga: '4 4&' },
  'cha-cha-cha': { bass: '1 2& 4', cowbell: QUARTERS, longGuiro: '1 3', openConga: '4 4&' },
  bolero: { bass: '1 3 4', comp: EIGHTHS },
  'afro-cuban-12-8': { rideBell: '1 1& 2e 2& 3e 4 4&', footHat: QUARTERS },
  tango: { bass: QUARTERS, comp: QUARTERS, drums: '1 3' },
  calypso: { bass: '1 2& 4', kick: '1 3' },
  'hard-bop-shuffle': { snare: EIGHTHS, ride: SWING_RIDE },
  'organ-trio': { bass: QUARTERS, crossStick: '4' },
  'modal-swing': { bass: '1 2& 4', snare: '1e 1& 3e 3&' },
  'even-eighths-jazz': { bass: '1 3&', comp: '1 4&' },
  'double-time-ballad': { bass: EIGHTHS, footHat: OFF_BEATS },
  'latin-and-swing': { bass: '1 2& 4', rideBell: '1 2 3 3& 4&', highTom: '4 4&' },
  'five-four-swing': { bass: '1 4 5', kick: '1' },
  stride: { bass: '1 3', snare: QUARTERS, comp: QUARTERS },
};

const PROGRESSION = 'C7|F7|C7|G7|C7|F7|G7|C7';

test('every style has its opening rhythms listed', () => {
  assert.deepEqual(
    Object.keys(OPENING_RHYTHMS),
    STYLES.map(({ id }) => id)
  );
});

for (const [styleId, expected] of Object.entries(OPENING_RHYTHMS)) {
  test(`${styleId} opens with its signature rhythms`, () => {
    const [bar] = performInStyle(styleId, PROGRESSION);
    const actual = Object.keys(expected).map((part) => [part, formatRhythm(bar, part)]);
    assert.deepEqual(Object.fromEntries(actual), expected);
  });
}

test('the tumbao plays the next root on beat 4 and ties it over the bar line', () => {
  const [firstBar, secondBar] = performInStyle('son-montuno', PROGRESSION);
  const lastNote = selectNotes(firstBar, 'bass').at(-1);
  assert.equal(formatLine([lastNote]), 'F');
  assert.ok(lastNote.time + lastNote.duration > secondBar.time + secondBar.duration / 4);
  assert.equal(formatRhythm(secondBar, 'bass'), '2& 4');
});

test('the clave keeps alternating across the seam of a three-bar loop', () => {
  const loop = { startMeasure: 0, endMeasure: 2 };
  const bars = performInStyle('son-montuno', PROGRESSION, { repeats: 4 }, { loop }).slice(0, 12);
  const expected = bars.map((_, index) => (index % 2 === 0 ? '2 3' : '1 2& 4'));
  assert.deepEqual(
    bars.map((bar) => formatRhythm(bar, 'claves')),
    expected
  );
});

test('a chart labelled 3-2 starts on the three side of the clave', () => {
  const [bar] = performInStyle('son-montuno', PROGRESSION, { styleLabel: 'Salsa 3–2' });
  assert.equal(formatRhythm(bar, 'claves'), '1 2& 4');
});

test('the boogie bass climbs to the flat seventh and comes back down', () => {
  const bars = performInStyle('blues-shuffle', 'C7|C7|C7|C7').slice(0, 2);
  assert.equal(formatLine(bars.flatMap((bar) => selectNotes(bar, 'bass'))), 'C E G A Bb A G E');
});

test('the bossa nova bass plays the fifth below the root on beat 3', () => {
  const [root, , fifth] = selectNotes(performInStyle('bossa-nova', PROGRESSION)[0], 'bass');
  assert.equal(fifth.pitch, root.pitch - 5);
});

test('the bossa nova bass plays the root of a new chord on beat 3', () => {
  const [, , thirdNote] = selectNotes(performInStyle('bossa-nova', 'D-7 G7|C^7')[0], 'bass');
  assert.equal(formatLine([thirdNote]), 'G');
});

test('the samba bass is heavier on beat 3 than on beat 1', () => {
  const [root, fifth] = selectNotes(performInStyle('samba', PROGRESSION)[0], 'bass');
  assert.ok(fifth.velocity > root.velocity);
});

test('the disco bass jumps octaves', () => {
  const [low, high] = selectNotes(performInStyle('disco', PROGRESSION)[0], 'bass');
  assert.equal(high.pitch, low.pitch + 12);
});

test('la pompe adds the sixth to a major triad', () => {
  assert.equal(
    formatNoteSet(selectNotes(performInStyle('gypsy-swing', 'C|C')[0], 'comp')),
    'A C E G'
  );
});

test('straight rock opens with palm-muted power chords', () => {
  const notes = selectNotes(performInStyle('straight-rock', 'A|D')[0], 'comp');
  assert.equal(formatNoteSet(notes), 'A E');
  assert.ok(notes.every(({ touch }) => touch === 'muted'));
});

test('modal swing follows a low fifth with stacked fourths', () => {
  const [fifth, stack] = listChords(performInStyle('modal-swing', 'D-7|D-7', { key: 'D-' })[0]);
  const [lowest, second] = stack.map(({ pitch }) => pitch).sort((a, b) => a - b);
  assert.equal(formatNoteSet(fifth), 'A D');
  assert.equal(second - lowest, 5);
});

test('Latin and Swing changes from the bell to a swung ride in the bridge', () => {
  const bridgeBar = performInStyle('latin-and-swing', `${PROGRESSION}|${PROGRESSION}`)[9];
  assert.equal(formatRhythm(bridgeBar, 'ride'), SWING_RIDE);
  assert.equal(formatRhythm(bridgeBar, 'rideBell'), '');
});

test('the pop ballad changes from cross-stick to snare in the last chorus', () => {
  const bar = performInStyle('pop-ballad', PROGRESSION, { repeats: 2 })[8];
  assert.equal(formatRhythm(bar, 'crossStick'), '');
  assert.match(formatRhythm(bar, 'snare'), /^2 .*4$/);
});

test('a tango ends with a loud dominant and a soft tonic', () => {
  const [, dominant, tonic] = listChords(performInStyle('tango', 'G7|C').at(-1), 'extra');
  assert.deepEqual([dominant, tonic].map(formatNoteSet), ['B D F G', 'C E G']);
  assert.ok(dominant[0].velocity > tonic[0].velocity);
});
