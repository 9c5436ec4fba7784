import assert from 'node:assert/strict';
import test from 'node:test';
import { findNearestStyle } from '../../../src/music/band/styleMatching.js';
import { STYLES } from '../../../src/music/band/styles.js';

/** [label, time signature, expected style id] */
const CASES = [
  ['Medium Up Swing', '4/4', 'medium-up-swing'],
  ['Jazz-Up Tempo Swing 2', '4/4', 'up-tempo-swing'],
  ['Jazz-Swing Two/Four', '4/4', 'two-feel-swing'],
  ['Ballad', '4/4', 'jazz-ballad'],
  ['Rock Ballad', '4/4', 'pop-ballad'],
  ['Latin-Brazil: Bossa Electric', '4/4', 'bossa-nova'],
  ['Latin-Cuba: Son Montuno 2–3', '4/4', 'son-montuno'],
  ['Latin-Cuba: Bolero', '4/4', 'bolero'],
  ['Samba-Canção', '4/4', 'slow-bossa'],
  ['AFOXÉ', '4/4', 'baiao'],
  ["Rock'n'Roll", '4/4', 'rock-and-roll'],
  ['R&B', '4/4', 'neo-soul'],
  ['Pop-Reggae', '4/4', 'one-drop'],
  ['Pop-Rock 12/8', '4/4', '12-8-ballad'],
  ['Fiddle Tune', '4/4', 'bluegrass'],
  ['Fiddle Tune', '3/4', 'bluegrass-waltz'],
  ['Fiddle Tune', '6/8', 'folk-jig'],
  ['Pop-Country', '3/4', 'country-waltz'],
  ['Jazz-Gypsy Jazz', '3/4', 'gypsy-waltz'],
  ['Waltz', '3/4', 'jazz-waltz'],
  ['Medium Swing', '3/4', 'jazz-waltz'],
  ['Medium Swing', '5/4', 'five-four-swing'],
  ['Country Waltz', '4/4', 'country-two-beat'],
  ['Blues', '12/8', 'slow-blues'],
  ['Latin', '6/8', 'afro-cuban-12-8'],
  ['195 bpm', '4/4', 'medium-swing'],
  ['', '3/4', 'jazz-waltz'],
];

for (const [label, timeSig, expected] of CASES) {
  test(`"${label}" in ${timeSig} maps to ${expected}`, () => {
    assert.equal(findNearestStyle({ label, timeSig }).id, expected);
  });
}

test('the name of every style maps to that style', () => {
  const matchedIds = STYLES.map(
    ({ name, timeSig }) => findNearestStyle({ label: name, timeSig }).id
  );
  assert.deepEqual(
    matchedIds,
    STYLES.map(({ id }) => id)
  );
});

test('the playback style takes precedence over the label', () => {
  const fields = { playbackStyle: 'Jazz-Bossa Nova', label: 'Ballad', timeSig: '4/4' };
  assert.equal(findNearestStyle(fields).id, 'bossa-nova');
});

test('an unknown playback style falls back to the label', () => {
  const fields = { playbackStyle: 'Arranged by Jane', label: 'Tango', timeSig: '4/4' };
  assert.equal(findNearestStyle(fields).id, 'tango');
});

test('the default tempo of a samba is halved in 2/4', () => {
  assert.equal(findNearestStyle({ label: 'Choro', timeSig: '2/4' }).tempo, 100);
});
