import assert from 'node:assert/strict';
import { test } from 'node:test';
import playerText from '../../../src/constants/text/player.js';
import { planPasses } from '../../../src/music/band/passes.js';
import { repeatsToTop, speedUpFrom, twelveKeys } from '../../../src/music/band/practice.js';
import { SOUNDS } from '../../../src/music/band/sounds.js';
import { styleChange, withUnlockedStyle } from '../../../src/music/band/styleChoice.js';
import { STYLES, styleById } from '../../../src/music/band/styles.js';
import { settingsFor } from '../../../src/music/chart/songSettings.js';
import { tappedTempo, withTap } from '../../../src/utils/tapTempo.js';
import { plainSong } from '../../fakes/songs.js';

const SONG = plainSong('C^7|G7', { tempo: styleById('medium-swing').tempo });
const SETTINGS = settingsFor(SONG);
const BALLAD = styleById('jazz-ballad');
const ADDON_STYLES = STYLES.filter(({ addonId }) => addonId);

const getTappedTempo = (tapTimesMs) => tappedTempo(tapTimesMs.reduce(withTap, []));

test('a default tempo follows the style', () => {
  assert.deepEqual(styleChange(SETTINGS, BALLAD), { styleId: BALLAD.id, tempo: BALLAD.tempo });
});

test('a tempo set by the user or the chart survives every style change', () => {
  for (const override of [{ isTempoChosen: true }, { tempo: BALLAD.tempo }]) {
    let settings = { ...SETTINGS, ...override };
    const expectedTempo = settings.tempo;
    for (const style of STYLES) settings = { ...settings, ...styleChange(settings, style) };
    assert.equal(settings.tempo, expectedTempo);
  }
});

test('each locked style falls back to a free style', () => {
  assert.equal(ADDON_STYLES.length, 8);
  for (const { id } of ADDON_STYLES) {
    const { styleId, lockedStyleId } = withUnlockedStyle({ ...SETTINGS, styleId: id }, []);
    assert.equal(styleById(styleId).addonId, undefined);
    assert.equal(lockedStyleId, id);
  }
});

test('an unlocked add-on style is kept', () => {
  const [{ id, addonId }] = ADDON_STYLES;
  assert.equal(withUnlockedStyle({ ...SETTINGS, styleId: id }, [addonId]).styleId, id);
});

test('the twelve-keys shortcut gives each key equal passes within 99 repeats', () => {
  for (const keyMode of ['semitone', 'fourth', 'random']) {
    for (const keyEvery of [1, 3, 16]) {
      const { passes, repeats } = twelveKeys({ keyEvery });
      const practice = { ...SETTINGS.practice, keyMode, keyEvery: passes };
      const keys = planPasses(SONG, { ...SETTINGS, repeats, practice }).map(({ key }) => key);
      assert.ok(repeats <= 99);
      assert.equal(new Set(keys).size, 12);
      assert.equal(keys.filter((key) => key === keys.at(-1)).length, Math.min(keyEvery, 8));
    }
  }
});

test('the top-tempo shortcut ends with tempoEvery passes at tempoMax', () => {
  const practice = { ...SETTINGS.practice, tempoStep: 7, tempoEvery: 2, tempoMax: 110 };
  const repeats = repeatsToTop(100, practice);
  assert.deepEqual(
    planPasses(SONG, { ...SETTINGS, tempo: 100, repeats, practice }).map(({ tempo }) => tempo),
    [100, 100, 107, 107, 110, 110]
  );
});

test('enabling the tempo increase replaces a tempoMax that is the default or too low', () => {
  const maxTempos = [300, 90, 125].map((tempoMax) => speedUpFrom(100, { tempoMax }).tempoMax);
  assert.deepEqual(maxTempos, [140, 140, 125]);
});

test('tap tempo averages the intervals', () => {
  assert.equal(getTappedTempo([0, 520, 990, 1515, 2000]), 120);
});

test('tap tempo resets after a timeout', () => {
  assert.equal(getTappedTempo([0, 500, 5000, 6000]), 60);
});

test('tap tempo resets when the interval changes sharply', () => {
  assert.equal(getTappedTempo([0, 1000, 2000, 2300, 2600]), 200);
});

test('tap tempo is clamped to the tempo range', () => {
  assert.deepEqual([getTappedTempo([0, 1900]), getTappedTempo([0, 0])], [40, 300]);
});

test('every sound has a display name', () => {
  assert.deepEqual(Object.keys(playerText.sounds).sort(), Object.keys(SOUNDS).sort());
});
