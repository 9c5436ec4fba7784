import assert from 'node:assert/strict';
import test from 'node:test';
import { DRUM_KEYS } from '../../../src/music/band/drumKeys.js';
import { CHORD_STROKES } from '../../../src/music/band/players/strokes.js';
import { SOUNDS } from '../../../src/music/band/sounds.js';
import { createPreviewSong } from '../../../src/music/band/stylePreview.js';
import { STYLES } from '../../../src/music/band/styles.js';
import { TIME_SIGNATURES, meterOf } from '../../../src/music/chart/meter.js';
import { QUALITIES } from '../../../src/music/theory/qualities.js';
import { createQualitySong, findBandFaults } from '../../fakes/bandFaults.js';

import { getBeat, performInStyle, selectNotes } from '../../fakes/performances.js';

const SYMBOLS = {
  riff: '12345678sltbx<>cwna',
  drums: 'Xxog?fz',
  chords: Object.keys(CHORD_STROKES).join(''),
};

/** Returns [pattern, allowed symbols] for each pattern string in `entry` of `role`. */
function listPatternStrings(role, entry) {
  if (role === 'drums') return Object.values(entry).map((pattern) => [pattern, SYMBOLS.drums]);
  if (role === 'bass') return entry.walk ? [] : [[entry, SYMBOLS.riff]];
  if (typeof entry === 'string') return [[entry, SYMBOLS.chords]];
  return [
    [entry.chords, SYMBOLS.chords],
    [entry.low, SYMBOLS.riff],
  ];
}

/** Returns the entries in `fields` of a part and of its overrides. */
const listEntries = (part, fields) =>
  [part, part.lifted, part.bridge, part.lastChorus].flatMap((variant) =>
    fields.flatMap((field) => variant?.[field] ?? [])
  );

const BAR_FIELDS = ['patterns', 'leadIns', 'turnarounds', 'overlays', 'layer'];

const listBarPatterns = (style) =>
  Object.keys(style.instruments).flatMap((role) =>
    listEntries(style[role], BAR_FIELDS)
      .concat(style.ending.figure?.[role] ?? [])
      .flatMap((entry) => listPatternStrings(role, entry))
  );

const performThreeChoruses = (styleId) =>
  performInStyle(styleId, 'C|C|F|F|C|C|G7|G7', { repeats: 3 });

const listFailingStyles = (predicate) =>
  STYLES.filter((style) => !predicate(style)).map(({ id }) => id);

/** Returns each drum stroke of `bar` as its pitch and its time in sixths of a beat. */
const formatDrums = (bar) =>
  selectNotes(bar, 'drums')
    .map((note) => `${note.pitch}@${Math.round(6 * getBeat(note, bar) - 0.25)}`)
    .sort()
    .join();

test('there are 47 base styles and 8 add-on styles', () => {
  assert.equal(STYLES.filter(({ addonId }) => !addonId).length, 47);
  assert.equal(STYLES.filter(({ addonId }) => addonId === 'jazz-styles').length, 8);
});

test('every bar of every pattern has the beats of its style', () => {
  const hasWholeBars = (style) =>
    listBarPatterns(style)
      .flatMap(([pattern]) => pattern.split('|'))
      .every((bar) => bar.split(' ').length === meterOf(style.timeSig).pulses);
  assert.deepEqual(listFailingStyles(hasWholeBars), []);
});

test('every pattern uses only the symbols of its player', () => {
  const invalid = STYLES.flatMap(listBarPatterns).filter(([pattern, symbols]) =>
    [...pattern].some((symbol) => !`${symbols} |.-~`.includes(symbol))
  );
  assert.deepEqual(invalid, []);
});

test('every groove and fill names only drums that exist', () => {
  const names = STYLES.flatMap(({ drums }) => listEntries(drums, [...BAR_FIELDS, 'fills'])).flatMap(
    Object.keys
  );
  assert.deepEqual(
    names.filter((name) => !(name in DRUM_KEYS)),
    []
  );
});

test('the lines of a fill are equally long', () => {
  const isUneven = (fill) =>
    new Set(Object.values(fill).map((line) => line.split(' ').length)).size > 1;
  assert.deepEqual(STYLES.flatMap(({ drums }) => drums.fills).filter(isUneven), []);
});

test('every role offers at least two sounds that exist', () => {
  const hasSounds = ({ allowedSounds }) =>
    Object.values(allowedSounds).every((ids) => ids.length > 1 && ids.every((id) => id in SOUNDS));
  assert.deepEqual(listFailingStyles(hasSounds), []);
});

for (const role of ['bass', 'drums', 'comp']) {
  test(`no two styles have the same ${role} patterns`, () => {
    const distinct = new Set(STYLES.map((style) => JSON.stringify(style[role].patterns)));
    assert.equal(distinct.size, STYLES.length);
  });
}

test('every style marks the end of a section with a drum fill', () => {
  const hasFill = ({ id }) => {
    const bars = performThreeChoruses(id).slice(0, 8).map(formatDrums);
    return ![1, 2, 4, 5, 6].some((index) => bars[index] === bars[7]);
  };
  assert.deepEqual(listFailingStyles(hasFill), []);
});

test('every style plays its last chorus harder than its first', () => {
  const sumPower = (bars, pass) =>
    bars
      .filter((bar) => bar.pass === pass && bar.step < 8)
      .flatMap(({ notes }) => notes)
      .reduce((sum, { velocity }) => sum + velocity ** 2, 0);
  const hasLift = ({ id }) => {
    const bars = performThreeChoruses(id);
    return sumPower(bars, 2) > 1.1 * sumPower(bars, 0);
  };
  assert.deepEqual(listFailingStyles(hasLift), []);
});

test('every preview plays without a fault', () => {
  assert.deepEqual(
    STYLES.flatMap((style) => findBandFaults(createPreviewSong(style))),
    []
  );
});

test('every style plays every quality in range and in the harmony', () => {
  const faults = STYLES.flatMap(({ id, tempo, timeSig }) =>
    findBandFaults(createQualitySong(QUALITIES, 2, { styleId: id, tempo, timeSig, repeats: 1 }))
  );
  assert.deepEqual(faults, []);
});

test('every style sounds each chord of a crowded bar, in a sample of the meters', () => {
  const faults = STYLES.flatMap(({ id, tempo }, styleIndex) =>
    [3, 4].flatMap((chordsPerBar) => {
      const timeSig = TIME_SIGNATURES[(styleIndex + 5 * chordsPerBar) % TIME_SIGNATURES.length];
      const qualities = QUALITIES.filter((_, index) => index % 5 === styleIndex % 5);
      const fields = { styleId: id, tempo, timeSig, repeats: 2 };
      return findBandFaults(createQualitySong(qualities, chordsPerBar, fields));
    })
  );
  assert.deepEqual(faults, []);
});
