import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergePlaylist, mergeSettings, mergeSong } from '../../../src/stores/backup/mergeItems.js';

const at = (second) => new Date(second * 1000).toISOString();
const FIRST = { id: 'a', createdAt: at(0), updatedAt: at(0), editedAt: at(0), record: 'chart 0' };

const CHANGES = {
  chart: (_song, time) => ({ record: `chart ${time}`, editedAt: at(time) }),
  fader: (_song, time) => ({ settings: { volume: time, updatedAt: at(time) } }),
  take: ({ takes = [] }, time) => ({ takes: [...takes, { id: time, updatedAt: at(time) }] }),
};
const changed = (song, kind, time) => ({
  ...song,
  ...CHANGES[kind](song, time),
  updatedAt: at(time),
});

test('whatever three devices do, and whenever they back up, all end with the newest of each part', () => {
  const step = fc.tuple(fc.nat(2), fc.constantFrom(...Object.keys(CHANGES), 'backUp', 'restore'));
  const property = fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
    const devices = [FIRST, FIRST, FIRST];
    let [server, everything] = [FIRST, FIRST];
    const lastRound = ['backUp', 'restore'].flatMap((act) => [0, 1, 2].map((who) => [who, act]));

    for (const [index, [who, act]] of [...steps, ...lastRound].entries()) {
      const merged = mergeSong(devices[who], server);
      if (act === 'restore') devices[who] = merged;
      else if (act === 'backUp') server = merged.updatedAt > server.updatedAt ? merged : server;
      else {
        devices[who] = changed(devices[who], act, index + 1);
        everything = changed(everything, act, index + 1);
      }
    }

    assert.deepEqual(devices, [server, server, server]);
    const partsOf = ({ record, settings, takes }) => [record, settings, new Set(takes)];
    assert.deepEqual(partsOf(server), partsOf(everything));
  });
  fc.assert(property, { seed: 8, numRuns: 500 });
});

test('a copy with nothing new changes nothing', () => {
  const newer = changed(changed(FIRST, 'take', 1), 'chart', 2);
  assert.equal(mergeSong(newer, FIRST), newer);
  assert.equal(mergeSong(newer, structuredClone(newer)), newer);
  assert.equal(mergeSong(FIRST, newer), newer);
});

test('different copies with one date give a result that replaces both', () => {
  const merged = mergeSong(changed(FIRST, 'chart', 1), changed(FIRST, 'fader', 1));
  assert.deepEqual([merged.record, merged.settings.volume], ['chart 1', 1]);
  assert.ok(merged.updatedAt > at(1));
});

test('a deletion holds against earlier work and gives way to later work', () => {
  const gone = { id: 'a', updatedAt: at(2), deleted: true };
  const later = changed(FIRST, 'take', 3);
  assert.equal(mergeSong(changed(FIRST, 'chart', 1), gone), gone);
  assert.equal(mergeSong(gone, later), later);
});

test('a deleted take stays deleted when an older copy of its song is edited', () => {
  const recorded = changed(FIRST, 'take', 1);
  const takes = [{ id: 1, updatedAt: at(2), deleted: true }];
  const merged = mergeSong({ ...recorded, takes, updatedAt: at(2) }, changed(recorded, 'chart', 3));
  assert.deepEqual([merged.record, merged.takes], ['chart 3', takes]);
});

test('moving a playlist keeps the songs that another device put in it', () => {
  const set = { id: 'p', name: 'Set', songIds: ['a'], position: 1, editedAt: at(0) };
  const filled = { ...set, songIds: ['a', 'b'], editedAt: at(1), updatedAt: at(1) };
  const { songIds, position } = mergePlaylist(filled, { ...set, position: 0, updatedAt: at(2) });
  assert.deepEqual([songIds, position], [['a', 'b'], 0]);
});

test("a new device's preferences add to the backed-up ones", () => {
  const old = { globalTranspose: 'Bb', countIn: true, unlockedAddons: ['scales'] };
  const fresh = { countIn: false, unlockedAddons: ['jazz-styles'], shapeChoices: { G: 2 } };
  const { updatedAt, ...merged } = mergeSettings(
    { ...fresh, updatedAt: at(2) },
    { ...old, shapeChoices: { C: 1, G: 1 }, updatedAt: at(1) }
  );
  assert.deepEqual(merged, {
    globalTranspose: 'Bb',
    countIn: false,
    unlockedAddons: ['jazz-styles', 'scales'],
    shapeChoices: { C: 1, G: 2 },
  });
});
