import assert from 'node:assert/strict';
import test from 'node:test';
import { STYLES } from '../../../src/music/band/styles.js';
import { readCharts } from '../../../src/music/formats/readCharts.js';
import { findBandFaults } from '../../fakes/bandFaults.js';
import {
  formatRhythm,
  getBeat,
  getNoteName,
  performInStyle,
  performSong,
  selectNotes,
} from '../../fakes/performances.js';

const importChart = (chart) =>
  readCharts(`irealbook://Test=Doe Jane=Medium Swing=C=n=${chart}`).songs[0].song;

const MIXED_METERS = importChart('[T68C   |T12F   |T38G   |T78C   Z');

/** Returns the long-to-short ratio of the eighths of `drum` in the first bar. */
function measureSwingRatio(styleId, drum, tempo) {
  const [bar] = performInStyle(styleId, 'C7|C7', { tempo });
  const offsets = selectNotes(bar, drum).map((note) => getBeat(note, bar) % 1);
  const offset = offsets.find((value) => value > 0.4 && value < 0.9);
  return offset / (1 - offset);
}

function assertNear(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not within ${tolerance} of ${expected}`
  );
}

test('6/8 and 12/8 count dotted quarters, and 3/8 and 7/8 count quarters', () => {
  const bars = performSong(MIXED_METERS, { styleId: 'medium-swing', tempo: 60 }).slice(0, 4);
  assert.deepEqual(
    bars.map(({ timeSig, duration }) => [timeSig, duration]),
    [
      ['6/8', 2],
      ['12/8', 4],
      ['3/8', 1.5],
      ['7/8', 3.5],
    ]
  );
});

test('every style plays bars of 6/8, 12/8, 3/8 and 7/8 without a fault', () => {
  const faults = STYLES.flatMap(({ id, tempo }) =>
    findBandFaults(MIXED_METERS, { styleId: id, tempo, repeats: 3 })
  );
  assert.deepEqual(faults, []);
});

test('in a swung waltz, a chord on beat 2.5 sounds with the swung eighth', () => {
  const [bar] = performSong(importChart('[T34C F |G7   Z'), { styleId: 'jazz-waltz', tempo: 160 });
  const note = selectNotes(bar, 'bass').find((each) => getNoteName(each) === 'F');
  assertNear(getBeat(note, bar), 2.67, 0.04);
});

test('in a straight style, a chord on beat 2.5 sounds on the even eighth', () => {
  const [bar] = performSong(importChart('[T34C F |G7   Z'), { styleId: 'pop-ballad', tempo: 72 });
  const note = selectNotes(bar, 'bass').find((each) => getNoteName(each) === 'F');
  assertNear(getBeat(note, bar), 2.5, 0.02);
});

for (const [tempo, expected] of [
  [120, 2.5],
  [190, 2],
  [250, 1.5],
  [300, 1.1],
]) {
  test(`the jazz ride swings about ${expected}:1 at ${tempo} BPM`, () => {
    assertNear(measureSwingRatio('medium-swing', 'ride', tempo), expected, 0.17);
  });
}

test('a shuffle keeps its triplets at 260 BPM', () => {
  assertNear(measureSwingRatio('blues-shuffle', 'closedHat', 260), 2, 0.15);
});

test('a samba written in 2/4 at half the tempo holds a whole pattern in each bar', () => {
  const [bar] = performInStyle('samba', 'C|C', { timeSig: '2/4', tempo: 100 });
  assert.equal(formatRhythm(bar, 'bass'), '1 2');
});

test('a reggae chart written at 72 BPM drops on beats 2 and 4', () => {
  const [bar] = performInStyle('one-drop', 'C|C', { tempo: 72 });
  assert.equal(formatRhythm(bar, 'kick'), '2 4');
});

test('a reggae chart that is slowed to 72 BPM for practice still drops on beat 3', () => {
  const [bar] = performInStyle('one-drop', 'C|C', {}, { tempo: 72 });
  assert.equal(formatRhythm(bar, 'kick'), '3');
});
