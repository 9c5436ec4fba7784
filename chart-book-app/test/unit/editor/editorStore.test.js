import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pressLetter } from '../../../src/music/chart/edit/chordKeys.js';
import { createDraft } from '../../../src/music/chart/edit/draft.js';
import { appendMeasure, setDetails } from '../../../src/music/chart/edit/measures.js';
import { meterOf, timeSigsOf } from '../../../src/music/chart/meter.js';
import { readRecord, writeRecord } from '../../../src/music/formats/record.js';
import { createEditorStore } from '../../../src/stores/editorStore.js';
import { openTestBook } from '../../fakes/book.js';
import { editArbitrary } from '../../fakes/editArbitrary.js';
import { songArbitrary } from '../../fakes/songArbitrary.js';
import { plainSong } from '../../fakes/songs.js';

const editsArbitrary = fc.array(editArbitrary, { maxLength: 30, size: 'max' });

async function startApp(keyValue) {
  const book = await openTestBook({ keyValue });
  const editor = createEditorStore(book.services, book.stores);
  await book.services.storage.load();
  return {
    ...book,
    getEditor: editor.getState,
    getSongs: book.stores.songs.getState,
    getNoticeKey: () => book.stores.notices.getState().notice.textKey,
  };
}

async function openStoredSong(song) {
  const app = await startApp();
  const songId = await app.getSongs().saveSong(song);
  app.getEditor().openDraft('screen', songId);
  return { ...app, songId };
}

async function openNewDraft() {
  const app = await startApp();
  app.getEditor().openDraft('screen');
  app.getEditor().applyEdit((draft) => pressLetter(setDetails(draft, { title: 'Sketch' }), 'F'));
  // `load` is queued behind the pending draft write.
  await app.services.storage.load();
  return app;
}

function assertValidDraft({ song, cursor }) {
  assert.ok(song.measures.length > 0);
  assert.ok(Math.max(cursor.measure, cursor.anchor) <= song.measures.length);
  assert.ok(cursor.slot <= (song.measures[cursor.measure]?.chords.length ?? 0));
  timeSigsOf(song).forEach((timeSig, measureIndex) => {
    const { chords, simile } = song.measures[measureIndex];
    assert.ok(!(simile && chords.length));
    chords.forEach(({ beat }, slotIndex) => {
      assert.ok(beat >= 1 && beat < meterOf(timeSig).upper + 1);
      assert.ok(beat > (chords[slotIndex - 1]?.beat ?? 0));
    });
  });
}

function assertAfterEachEdit(assertDraft) {
  const property = fc.property(songArbitrary, editsArbitrary, (song, edits) => {
    let draft = createDraft(song);
    for (const edit of edits) {
      draft = edit(draft);
      assertDraft(draft);
    }
  });
  fc.assert(property, { seed: 5, numRuns: 150 });
}

test('any edit sequence keeps the draft valid', () => {
  assertAfterEachEdit(assertValidDraft);
});

test('any edited song round-trips through its record', () => {
  assertAfterEachEdit(({ song }) =>
    assert.deepEqual(readRecord(writeRecord(song)).song, structuredClone(song))
  );
});

test('undoing any edit sequence restores the original song', () =>
  fc.assert(
    fc.asyncProperty(songArbitrary, editsArbitrary, async (song, edits) => {
      const { getEditor } = await openStoredSong(song);
      edits.forEach((edit) => getEditor().applyEdit(edit));
      edits.forEach(() => getEditor().undo());
      assert.deepEqual(getEditor().draft.song, structuredClone(song));
    }),
    { seed: 5, numRuns: 80 }
  ));

test('redo reapplies every undone edit', () =>
  fc.assert(
    fc.asyncProperty(songArbitrary, editsArbitrary, async (song, edits) => {
      const { getEditor } = await openStoredSong(song);
      edits.forEach((edit) => getEditor().applyEdit(edit));
      const expected = getEditor().draft.song;
      edits.forEach(() => getEditor().undo());
      edits.forEach(() => getEditor().redo());
      assert.equal(getEditor().draft.song, expected);
    }),
    { seed: 7, numRuns: 40 }
  ));

test('saving an unedited song leaves its record unchanged', () =>
  fc.assert(
    fc.asyncProperty(songArbitrary, async (generated) => {
      const song = { ...generated, title: 'Test', composer: 'Traditional', styleLabel: 'Fast' };
      const { getEditor, getSongs, songId } = await openStoredSong(song);
      assert.equal(await getEditor().saveDraft(), songId);
      assert.equal(getSongs().entries.get(songId).record, writeRecord(song));
    }),
    { seed: 6, numRuns: 60 }
  ));

test('a failed save is reported and keeps the draft', async () => {
  const { getEditor, getNoticeKey, keyValue } = await openNewDraft();
  keyValue.failure = new Error('Quota exceeded');
  assert.equal(await getEditor().saveDraft(), null);
  assert.equal(getNoticeKey(), 'common.saveFailed');
  assert.equal(getEditor().draft.song.title, 'Sketch');
});

test('a draft is resumed after a restart', async () => {
  const { getEditor, keyValue } = await openNewDraft();
  const restarted = await startApp(keyValue);
  restarted.getEditor().openDraft('screen');
  assert.deepEqual(restarted.getEditor().draft.song, getEditor().draft.song);
});

test('saving clears the stored draft', async () => {
  const { getEditor } = await openNewDraft();
  assert.equal(getEditor().storedDrafts.length, 1);
  await getEditor().saveDraft();
  assert.deepEqual(getEditor().storedDrafts, []);
});

test('concurrent saves create one song', async () => {
  const { getEditor, getSongs } = await openNewDraft();
  await Promise.all([getEditor().saveDraft(), getEditor().saveDraft()]);
  assert.equal(getSongs().entries.size, 1);
});

test('editing the tempo resets only the tempo setting', async () => {
  const { getEditor, getSongs, songId } = await openStoredSong(plainSong('C|G'));
  await getSongs().changeSettings(songId, { tempo: 80, capo: 2 });
  getEditor().applyEdit((draft) => setDetails(draft, { tempo: 200 }));
  await getEditor().saveDraft();
  const { tempo, capo } = getSongs().entries.get(songId).settings;
  assert.deepEqual({ tempo, capo }, { tempo: undefined, capo: 2 });
});

test('an edit that exceeds the measure limit is rejected', async () => {
  const { getEditor, getNoticeKey } = await openStoredSong(
    plainSong(Array(1000).fill('C').join('|'))
  );
  assert.equal(getEditor().applyEdit(appendMeasure).song.measures.length, 1000);
  assert.equal(getNoticeKey(), 'editor.tooManyMeasures');
});
