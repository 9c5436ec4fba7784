import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRecord } from '../../../src/music/formats/record.js';
import { stampAfter } from '../../../src/utils/timestamps.js';
import { openTestBook } from '../../fakes/book.js';
import { createMemoryKeyValue } from '../../fakes/memoryKeyValue.js';
import { plainSong } from '../../fakes/songs.js';

const SONG = plainSong('C^7|D-7 G7');

// Frozen sample of storage version 1. Do not regenerate it: later releases must still read it.
const V1_ID = '6f1c1c0e-7a55-4c57-9d0b-0d5f3a1b2c3d';
const V1_DATES =
  '"updatedAt":"2027-01-07T10:00:00.000Z","editedAt":"2027-01-07T10:00:00.000Z","deleted":false';
const V1_VALUES = [
  [
    'songs/85',
    `{"version":1,"items":[{"id":"${V1_ID}",${V1_DATES},"settings":{"capo":2},"record":"Shedbook 1\\nTitle: Test Tune\\nTempo: 130\\n| C^7 | D-7 G7 |"}]}`,
  ],
  [
    'playlists/21',
    `{"version":1,"items":[{"id":"${V1_ID}",${V1_DATES},"name":"Set","songIds":["${V1_ID}"],"pinnedKeys":{"${V1_ID}":"Eb"},"position":0}]}`,
  ],
  ['preferences/0', '{"version":1,"items":[{"id":"shared","globalTranspose":"Bb"}]}'],
];

const getSongs = (book) => book.stores.songs.getState();
const getPlaylists = (book) => book.stores.playlists.getState();
const openValues = (values) => openTestBook({ keyValue: createMemoryKeyValue(new Map(values)) });
const reopenBook = ({ keyValue }) => openTestBook({ keyValue });

/** Stores songs 'a' and 'b', truncates the bucket of 'a', and reopens the book. */
async function openCorruptBook() {
  const book = await openTestBook();
  await getSongs(book).saveSong(SONG, { id: 'a' });
  await getSongs(book).saveSong(SONG, { id: 'b' });
  const [corruptKey] = book.keyValue.values.keys();
  const corruptValue = book.keyValue.values.get(corruptKey).slice(0, 60);
  book.keyValue.values.set(corruptKey, corruptValue);
  return { ...(await reopenBook(book)), corruptKey, corruptValue };
}

test('storage version 1 is read completely', async () => {
  const book = await openValues(V1_VALUES);
  const entry = getSongs(book).entries.get(V1_ID);
  assert.deepEqual(readRecord(entry.record).song, SONG);
  assert.equal(entry.settings.capo, 2);
  assert.deepEqual(getPlaylists(book).list[0].pinnedKeys, { [V1_ID]: 'Eb' });
  assert.equal(book.stores.preferences.getState().globalTranspose, 'Bb');
});

test('items of storage version 1 are updated in their original buckets', async () => {
  const book = await openValues(V1_VALUES);
  await getSongs(book).saveSong({ ...SONG, title: 'Renamed' }, { id: V1_ID });
  await getPlaylists(book).rename(V1_ID, 'Renamed');
  assert.match(book.keyValue.values.get('songs/85'), /Renamed/);
  assert.match(book.keyValue.values.get('playlists/21'), /Renamed/);
});

test('a newer storage version is not opened', async () => {
  const { stores } = await openValues([['songs/0', '{"version":2,"rows":[]}']]);
  assert.equal(stores.startup.getState().status, 'tooNew');
});

test('a write from a stale tab preserves the changes of another tab', async () => {
  const firstTab = await openTestBook();
  const id = await getSongs(firstTab).saveSong(SONG);
  const staleTab = await reopenBook(firstTab);
  await getSongs(firstTab).saveSong({ ...SONG, title: 'Renamed' }, { id });
  await getSongs(staleTab).changeSettings(id, { tempo: 90 });
  const entry = getSongs(await reopenBook(firstTab)).entries.get(id);
  assert.match(entry.record, /Renamed/);
  assert.equal(entry.settings.tempo, 90);
});

test('a corrupt bucket is reported while the other buckets load', async () => {
  const book = await openCorruptBook();
  assert.equal(book.stores.startup.getState().damagedKeys.length, 1);
  assert.deepEqual([...getSongs(book).entries.keys()], ['b']);
});

test('a write to a corrupt bucket is stored without overwriting the corrupt value', async () => {
  const book = await openCorruptBook();
  await getSongs(book).saveSong(SONG, { id: 'a' });
  assert.equal(book.keyValue.values.get(book.corruptKey), book.corruptValue);
  assert.equal(getSongs(await reopenBook(book)).entries.size, 2);
});

test('a failed write is reported and adds no song', async () => {
  const book = await openTestBook();
  book.keyValue.failure = new Error('Quota exceeded');
  assert.equal(await getSongs(book).saveSong(SONG), null);
  assert.equal(book.stores.notices.getState().notice.textKey, 'common.saveFailed');
  assert.equal(getSongs(book).entries.size, 0);
});

test('settings from a failed write are stored by the next write', async () => {
  const book = await openTestBook();
  const id = await getSongs(book).saveSong(SONG);
  book.keyValue.failure = new Error('Quota exceeded');
  await getSongs(book).changeSettings(id, { tempo: 90 });
  book.keyValue.failure = null;
  await getSongs(book).changeSettings(id, { capo: 3 });
  const { tempo, capo } = getSongs(await reopenBook(book)).entries.get(id).settings;
  assert.deepEqual({ tempo, capo }, { tempo: 90, capo: 3 });
});

test('deleting a song removes its playlist entries and pinned keys', async () => {
  const book = await openTestBook();
  const deletedId = await getSongs(book).saveSong(SONG);
  const remainingId = await getSongs(book).saveSong(SONG);
  const playlistId = await getPlaylists(book).create('Set', [deletedId, remainingId]);
  await getPlaylists(book).pinKey(playlistId, deletedId, 'Eb');
  await getSongs(book).deleteSongs([deletedId]);
  const [{ songIds, pinnedKeys }] = getPlaylists(book).list;
  assert.deepEqual({ songIds, pinnedKeys }, { songIds: [remainingId], pinnedKeys: {} });
});

test('deleting a song removes its take files', async () => {
  const removedIds = [];
  const book = await openTestBook({ takeFiles: { remove: async (id) => removedIds.push(id) } });
  const songId = await getSongs(book).saveSong(SONG);
  await getSongs(book).changeTakes(songId, () => [{ id: 'take' }]);
  await getSongs(book).deleteSongs([songId]);
  assert.deepEqual(removedIds, ['take']);
});

test('timestamps increase when the clock is behind the previous timestamp', () => {
  assert.equal(stampAfter('2999-01-01T00:00:00.000Z'), '2999-01-01T00:00:00.001Z');
});
