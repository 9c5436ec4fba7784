import assert from 'node:assert/strict';
import test from 'node:test';
import { readRecord } from '../../../src/music/formats/record.js';
import { createImportStore } from '../../../src/stores/importStore.js';
import { openTestBook } from '../../fakes/book.js';

const createRecord = (title, root, extraFields = '') =>
  `Title: ${title}\n${extraFields}\n| ${root} |\n`;

/** An import store over a library that holds `storedRecords`. */
async function createFixture(...storedRecords) {
  const { keyValue, services, stores } = await openTestBook();
  const storedIds = [];
  for (const record of storedRecords) {
    storedIds.push(await stores.songs.getState().saveSong(readRecord(record).song));
  }
  const { getState } = createImportStore(services, stores);
  const getEntries = () =>
    [...stores.songs.getState().entries.values()].filter(({ record }) => record);
  const importAll = () =>
    getState().importSongs(new Set(getState().candidates.map(({ id }) => id)));
  return {
    keyValue,
    stores,
    storedIds,
    getState,
    getEntries,
    importAll,
    importText: (text) => getState().loadInput({ text }).then(importAll),
    getPlaylists: () => stores.playlists.getState().list,
    /** Each stored song as its title and first root, sorted. */
    listSongs: () =>
      getEntries()
        .map(({ record }) => readRecord(record).song)
        .map(({ title, measures }) => `${title} ${measures[0].chords[0].root}`)
        .sort(),
  };
}

const SET_TEXT = `Playlist: Set\n${createRecord('One', 'C')}${createRecord('Two', 'D')}`;

test('a preview stores nothing', async () => {
  const { getState, keyValue } = await createFixture();
  await getState().loadInput({ text: SET_TEXT });
  assert.equal(getState().phase, 'preview');
  assert.equal(keyValue.values.size, 0);
});

test('a playlist is imported with its songs in order', async () => {
  const { importText, getPlaylists, getState, listSongs } = await createFixture();
  await importText(SET_TEXT);
  assert.deepEqual(listSongs(), ['One C', 'Two D']);
  assert.deepEqual(
    getPlaylists()[0].songIds,
    getState().candidates.map(({ id }) => id)
  );
});

test('only the selected songs enter the library and the playlist', async () => {
  const { getState, getPlaylists, listSongs } = await createFixture();
  await getState().loadInput({ text: SET_TEXT });
  const selectedId = getState().candidates[1].id;
  await getState().importSongs(new Set([selectedId]));
  assert.deepEqual(listSongs(), ['Two D']);
  assert.deepEqual(getPlaylists()[0].songIds, [selectedId]);
});

test('a song in two playlists of one input is stored once', async () => {
  const { importText, getPlaylists, listSongs } = await createFixture();
  await importText(`${SET_TEXT}Playlist: Warm-up\n${createRecord('One', 'C')}`);
  assert.deepEqual(listSongs(), ['One C', 'Two D']);
  assert.equal(getPlaylists()[0].songIds[0], getPlaylists()[1].songIds[0]);
});

test("the sender's key becomes the chosen key", async () => {
  const { importText, getEntries } = await createFixture();
  await importText(createRecord('One', 'C', 'Play in: Eb'));
  assert.equal(getEntries()[0].settings.chosenKey, 'Eb');
});

const RESOLUTION_CASES = [
  ['keepBoth', ['One C', 'One G']],
  ['replace', ['One C']],
  ['skip', ['One G']],
];
for (const [resolution, expectedSongs] of RESOLUTION_CASES) {
  test(`resolving a duplicate with ${resolution} leaves ${expectedSongs.join(' and ')}`, async () => {
    const { importText, getState, listSongs } = await createFixture(createRecord('One', 'G'));
    await importText(createRecord('One', 'C'));
    await getState().resolveDuplicate(resolution);
    assert.deepEqual(listSongs(), expectedSongs);
  });
}

test('duplicates are matched whatever their case and apostrophes', async () => {
  const { importText, getState } = await createFixture(createRecord('Ann’s Tune', 'C'));
  await importText(createRecord("ANN'S TUNE", 'C'));
  assert.equal(getState().unresolved.length, 1);
});

test('the same title by another composer is not a duplicate', async () => {
  const { importText, getState } = await createFixture(createRecord('One', 'C'));
  await importText(createRecord('One', 'C', 'Composer: Jane Doe'));
  assert.deepEqual(getState().summary.counts, { add: 1, replace: 0, skip: 0 });
});

test('differing charts are prompted before identical ones', async () => {
  const { importText, getState } = await createFixture(
    createRecord('One', 'C', 'Tempo: 99'),
    createRecord('Two', 'G')
  );
  await importText(SET_TEXT);
  const { unresolved, duplicates } = getState();
  assert.deepEqual(
    unresolved.map(({ id, row }) => [row.title, duplicates.get(id).isSameChart]),
    [
      ['Two', false],
      ['One', true],
    ]
  );
});

test('one resolution can apply to all remaining duplicates', async () => {
  const { importText, getState, listSongs } = await createFixture(
    createRecord('One', 'G'),
    createRecord('Two', 'G')
  );
  await importText(SET_TEXT);
  await getState().resolveDuplicate('replace', { appliesToAll: true });
  assert.deepEqual(listSongs(), ['One C', 'Two D']);
});

test('two versions that replace the same song are both kept', async () => {
  const { importText, getState, listSongs } = await createFixture(createRecord('One', 'G'));
  await importText(createRecord('One', 'C') + createRecord('One', 'D'));
  await getState().resolveDuplicate('replace', { appliesToAll: true });
  assert.deepEqual(listSongs(), ['One C', 'One D']);
});

test('replacing resets only the settings that depend on the old chart', async () => {
  const { importText, getState, getEntries, stores, storedIds } = await createFixture(
    createRecord('One', 'G')
  );
  const loop = { startMeasure: 0, endMeasure: 0 };
  await stores.songs.getState().changeSettings(storedIds[0], { capo: 2, tempo: 80, loop });
  await importText(createRecord('One', 'C'));
  await getState().resolveDuplicate('replace');
  const { updatedAt, ...settings } = getEntries()[0].settings;
  assert.deepEqual(settings, { capo: 2 });
});

test("a playlist refers to a skipped song, pinned in the sender's key", async () => {
  const { importText, getState, getPlaylists, storedIds } = await createFixture(
    createRecord('One', 'C')
  );
  await importText(`Playlist: Set\n${createRecord('One', 'C', 'Play in: F')}`);
  await getState().resolveDuplicate('skip');
  assert.deepEqual(getPlaylists()[0].songIds, storedIds);
  assert.deepEqual(getPlaylists()[0].pinnedKeys, { [storedIds[0]]: 'F' });
});

test('importing a playlist again and skipping its songs changes nothing', async () => {
  const { importText, getState, keyValue } = await createFixture();
  await importText(SET_TEXT);
  const expectedValues = new Map(keyValue.values);
  await importText(SET_TEXT);
  await getState().resolveDuplicate('skip', { appliesToAll: true });
  assert.deepEqual(keyValue.values, expectedValues);
});

test('a different playlist with a stored name gets a numbered name', async () => {
  const { importText, getPlaylists } = await createFixture();
  await importText(SET_TEXT);
  await importText(`Playlist: Set\n${createRecord('Three', 'E')}`);
  assert.deepEqual(
    getPlaylists().map(({ name }) => name),
    ['Set', 'Set (2)']
  );
});

test('a playlist that is sent again with a new key arrives with that key', async () => {
  const { importText, getState, getPlaylists } = await createFixture();
  await importText(`Playlist: Set\n${createRecord('One', 'C', 'Play in: F')}`);
  await importText(`Playlist: Set\n${createRecord('One', 'C')}`);
  await getState().resolveDuplicate('skip');
  assert.deepEqual(Object.values(getPlaylists()[1].pinnedKeys), ['C']);
});

test('dismissing the prompt discards the resolutions made so far', async () => {
  const { importText, getState, listSongs } = await createFixture(
    createRecord('One', 'G'),
    createRecord('Two', 'G')
  );
  await importText(SET_TEXT);
  await getState().resolveDuplicate('replace');
  getState().dismissPrompt();
  assert.equal(getState().phase, 'preview');
  assert.deepEqual(listSongs(), ['One G', 'Two G']);
});

test('a skipped duplicate is added if the stored song was deleted during the prompt', async () => {
  const { importText, getState, listSongs, stores, storedIds } = await createFixture(
    createRecord('One', 'G')
  );
  await importText(createRecord('One', 'C'));
  await stores.songs.getState().deleteSongs(storedIds);
  await getState().resolveDuplicate('skip');
  assert.deepEqual(listSongs(), ['One C']);
});

test('cancelling while reading returns to the input phase', async () => {
  const { getState } = await createFixture();
  const loading = getState().loadInput({ text: SET_TEXT });
  getState().resetImport();
  await loading;
  assert.deepEqual([getState().phase, getState().candidates], ['input', []]);
});

test('a newer input supersedes one that is being read', async () => {
  const { getState } = await createFixture();
  await Promise.all(
    [SET_TEXT, createRecord('Three', 'E')].map((text) => getState().loadInput({ text }))
  );
  assert.deepEqual(
    getState().candidates.map(({ row }) => row.title),
    ['Three']
  );
});

test('a failed write leaves the library unchanged and the preview open', async () => {
  const { importText, getState, keyValue, listSongs, stores } = await createFixture(
    createRecord('Old', 'G')
  );
  keyValue.failure = new Error('Quota exceeded');
  await importText(SET_TEXT);
  assert.deepEqual(listSongs(), ['Old G']);
  assert.equal(getState().phase, 'preview');
  assert.equal(stores.notices.getState().notice.textKey, 'common.saveFailed');
});

test('retrying after a partial write stores each song once', async (context) => {
  const { importText, importAll, keyValue } = await createFixture();
  async function writeFirstPairAndFail([[key, value]]) {
    keyValue.values.set(key, value);
    throw new Error('Quota exceeded');
  }
  context.mock.method(keyValue, 'setMany', writeFirstPairAndFail, { times: 1 });
  await importText(SET_TEXT);
  await importAll();
  const reopened = await openTestBook({ keyValue });
  assert.equal(reopened.stores.songs.getState().entries.size, 2);
});

test('a repeated press of Import writes once', async () => {
  const { importAll, getState, getPlaylists } = await createFixture();
  await getState().loadInput({ text: SET_TEXT });
  await Promise.all([importAll(), importAll()]);
  assert.equal(getPlaylists().length, 1);
});
