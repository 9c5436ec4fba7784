import { createStore } from 'zustand/vanilla';
import { findExercise } from '../music/chart/exercises.js';
import { readRecord, writeRecord } from '../music/formats/record.js';
import { edited } from '../utils/timestamps.js';
import {
  newEntry,
  recordChange,
  tombstone,
  withItems,
  withSettings,
  withoutSongs,
} from './bookItems.js';
import { createSaver } from './saving.js';

/** A change to a song that still exists. An exercise gets its entry when it first needs one. */
const entryChange = (id, update) => [
  id,
  (stored) => {
    const entry = stored ?? (findExercise(id) && { ...newEntry(id), isExercise: true });
    return entry && !entry.deleted ? update(entry) : stored;
  },
];

const songChanges = (id, song, settings) => [
  recordChange(id, writeRecord(song)),
  entryChange(id, (entry) => (settings ? withSettings(entry, settings) : entry)),
];

/** Returns the record of the song or exercise `id` from the store's state. */
export const selectRecord = ({ entries }, id) => (findExercise(id) ?? entries.get(id))?.record;

/** Returns the changed settings of song `id`, including those that are not stored yet. */
export const selectSettingChanges = ({ entries, unsavedSettings }, id) => ({
  ...entries.get(id)?.settings,
  ...unsavedSettings[id],
});

// Each action that writes tells the user of a failure itself, and then resolves to false or null.
export function createSongStore({ storage, newId, takeFiles }, { notices, playlists }) {
  const save = createSaver(storage, notices);

  const store = createStore((set, get) => ({
    /** @type {Map<string, import('./bookItems.js').SongEntry>} Deleted ones too. */
    entries: new Map(),
    /** Settings by song id that are in force and not yet stored. */
    unsavedSettings: {},

    /** Stores a chart, under `id` or as a new song, with any `settings`. Resolves to its id. */
    async saveSong(song, { id = newId(), settings } = {}) {
      return (await save({ songs: songChanges(id, song, settings) })) ? id : null;
    },

    /** Copies songs with their settings. `titleOf` gives a copy's title from the original's. */
    duplicateSongs(ids, titleOf) {
      const songs = ids.flatMap((original) => {
        const { record, settings } = get().entries.get(original);
        const song = record && readRecord(record).song;
        if (!song) return [];
        return songChanges(newId(), { ...song, title: titleOf(song.title) }, settings);
      });
      return save({ songs });
    },

    /** Takes effect at once, and is stored behind. */
    async changeSettings(id, values) {
      const setWaiting = (waiting) =>
        set({ unsavedSettings: { ...get().unsavedSettings, [id]: waiting } });
      const waiting = { ...get().unsavedSettings[id], ...values };
      setWaiting(waiting);
      const isSaved = await save({
        songs: [entryChange(id, (entry) => withSettings(entry, waiting))],
      });
      if (isSaved && get().unsavedSettings[id] === waiting) setWaiting(undefined);
      return isSaved;
    },

    /** @param {Function} update From the song's stored takes to the new list. */
    changeTakes: (id, update) =>
      save({
        songs: [entryChange(id, (entry) => edited(entry, { takes: update(entry.takes ?? []) }))],
      }),

    takesOf: (ids) =>
      ids.flatMap((id) => get().entries.get(id)?.takes ?? []).filter((take) => !take.deleted),

    /** Deletes songs, their places in playlists and their takes. */
    async deleteSongs(ids) {
      const takes = get().takesOf(ids);
      const gone = new Set(ids);
      const isSaved = await save({
        songs: ids.map((id) => entryChange(id, tombstone)),
        playlists: playlists
          .getState()
          .list.map(({ id }) => [id, (stored) => withoutSongs(stored, gone)]),
      });
      if (isSaved) await Promise.allSettled(takes.map((take) => takeFiles.remove(take.id)));
      return isSaved;
    },
  }));

  storage.subscribe('songs', (items) =>
    store.setState(({ entries }) => ({ entries: withItems(entries, items) }))
  );

  return store;
}
