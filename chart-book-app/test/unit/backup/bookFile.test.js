import fc from 'fast-check';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { EXERCISES } from '../../../src/music/chart/exercises.js';
import { settingsFor } from '../../../src/music/chart/songSettings.js';
import { readRecord } from '../../../src/music/formats/record.js';
import { writeBookFile } from '../../../src/stores/backup/bookFile.js';
import { openDevice } from '../../fakes/backupDevice.js';
import { songArbitrary } from '../../fakes/songArbitrary.js';

const VERSION_1 = readFileSync(new URL('book-version-1.json', import.meta.url), 'utf8');
const FROZEN = JSON.parse(VERSION_1);
const [BLUES] = FROZEN.songs;
const [FRIDAY] = FROZEN.playlists;

const restore = (device, text) => device.backup().restoreFile({ text });
const fileWith = (fields) => JSON.stringify({ ...FROZEN, ...fields });

async function save(device) {
  await device.backup().saveFile('Book');
  return device.savedFiles.at(-1);
}

test('a version 1 file opens, also as an editor on Windows would save it', async () => {
  for (const text of [VERSION_1, `\ufeff${VERSION_1.replaceAll('\n', '\r\n')}`]) {
    const device = await openDevice();
    const { counts } = await restore(device, text);
    assert.deepEqual(counts, { songsAdded: 1, playlistsAdded: 1, settings: 1, unreadable: 0 });
    const { songs, playlists } = device.book();
    assert.deepEqual([songs[BLUES.id], playlists[FRIDAY.id]], [BLUES, FRIDAY]);
    assert.equal(readRecord(songs[BLUES.id].record).song.title, 'Café Blues');
    assert.equal(device.preferences().globalTranspose, 'Bb');
  }
});

test('any book comes back from its file, and a second restore changes nothing', async () => {
  const property = fc.asyncProperty(fc.array(songArbitrary, { maxLength: 4 }), async (charts) => {
    const [old, fresh] = [await openDevice(), await openDevice()];
    for (const song of charts) {
      const id = await old.songs.saveSong(song, { settings: settingsFor(song) });
      await old.playlists.pinKey(await old.playlists.create(song.title, [id]), id, song.key);
    }
    await old.record(EXERCISES[0].id, 'scales');
    const { change, stored, ...everyPreference } = old.preferences();
    await change(everyPreference);

    const text = await save(old);
    await restore(fresh, text);
    assert.deepEqual(fresh.book(), old.book());
    assert.deepEqual((await restore(fresh, text)).counts, { unreadable: 0 });
  });
  await fc.assert(property, { seed: 8, numRuns: 25 });
});

test('a book that spans several chunks is written as valid JSON', () => {
  const songs = Array.from({ length: 250 }, (_, index) => ({ ...BLUES, id: `song-${index}` }));
  const text = [...writeBookFile({ songs, playlists: [] })].join('');
  assert.deepEqual(JSON.parse(text).songs, songs);
});

test('a file that is no whole book is refused by its cause, and changes nothing', async () => {
  const device = await openDevice();
  for (const [text, code] of [
    ['', 'notABook'],
    ['null', 'notABook'],
    [BLUES.record, 'notABook'],
    [VERSION_1.slice(0, -20), 'damagedFile'],
    [fileWith({ songs: 'none' }), 'damagedFile'],
    [fileWith({ version: 2 }), 'newerFile'],
  ]) {
    await assert.rejects(restore(device, text), { code });
  }
  assert.equal(device.keyValue.values.size, 0);
});

test('unusable items are counted, and the rest is restored', async () => {
  const device = await openDevice();
  const songs = [
    null,
    { ...BLUES, id: '../up' },
    { ...BLUES, id: 'undated', updatedAt: 'Tuesday' },
    { ...BLUES, id: 'later-format', record: BLUES.record.replace('Shedbook 1', 'Shedbook 9') },
    { ...BLUES, addedLater: true },
  ];
  const playlists = [{ ...FRIDAY, songIds: 7 }];
  const settings = { ...FROZEN.settings, globalTranspose: 'H' };
  const { counts } = await restore(device, fileWith({ songs, playlists, settings }));

  assert.deepEqual(counts, { songsAdded: 1, unreadable: 6 });
  assert.deepEqual(device.book().songs, { [BLUES.id]: { ...BLUES, addedLater: true } });
});

test('an invalid take is counted, and its song keeps the chart and the other takes', async () => {
  const device = await openDevice();
  const takes = [{ ...BLUES.takes[0], id: '../../book' }, ...BLUES.takes];
  const { counts } = await restore(device, fileWith({ songs: [{ ...BLUES, takes }] }));
  assert.equal(counts.unreadable, 1);
  assert.deepEqual(device.book().songs[BLUES.id], BLUES);
});

test('invalid song settings are counted, and the song keeps its chart', async () => {
  const device = await openDevice();
  const { settings, ...expectedSong } = BLUES;
  const songs = [{ ...BLUES, settings: { ...settings, tempo: 0 } }];
  const { counts } = await restore(device, fileWith({ songs }));
  assert.equal(counts.unreadable, 1);
  assert.deepEqual(device.book().songs[BLUES.id], expectedSong);
});

test('a song deleted elsewhere leaves the playlists made here, and its takes go', async () => {
  const device = await openDevice();
  await restore(device, VERSION_1);
  device.sounds.set(BLUES.takes[0].id, 'sound');
  const own = await device.playlists.create('Own', [BLUES.id]);
  const songs = [{ id: BLUES.id, updatedAt: FROZEN.savedAt, deleted: true }];

  const { counts } = await restore(device, fileWith({ songs }));
  assert.deepEqual(counts, { songsDeleted: 1, unreadable: 0 });
  assert.deepEqual(device.book().playlists[own].songIds, []);
  assert.equal(device.sounds.size, 0);
});

test('what was deleted since the file stays deleted until it is asked for', async () => {
  const device = await openDevice();
  await restore(device, VERSION_1);
  await device.songs.deleteSongs([BLUES.id]);
  await device.playlists.remove(FRIDAY.id);

  const { deletedSince } = await restore(device, VERSION_1);
  assert.equal(device.book().songs[BLUES.id].deleted, true);
  const { counts } = await device.backup().bringBack(deletedSince);
  assert.deepEqual(counts, { songsAdded: 1, playlistsAdded: 1 });
  assert.deepEqual(device.book().playlists[FRIDAY.id].songIds, [BLUES.id]);
});

test('a restore that storage refuses leaves the book as it was', async () => {
  const device = await openDevice();
  await device.write('C|G7');
  const before = device.book();
  device.keyValue.failure = new Error('Full');
  await assert.rejects(restore(device, VERSION_1), /Full/);
  assert.deepEqual(device.book(), before);
});
