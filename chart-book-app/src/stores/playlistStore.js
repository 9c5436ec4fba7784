import { createStore } from 'zustand/vanilla';
import { edited } from '../utils/timestamps.js';
import { newPlaylistChange, rewritten, tombstone, withItems, withoutSongs } from './bookItems.js';
import { createSaver } from './saving.js';

const playlistChange = (id, update) => [
  id,
  (stored) => (stored && !stored.deleted ? update(stored) : stored),
];

function moved(ids, id, place) {
  const others = ids.filter((other) => other !== id);
  if (others.length < ids.length) others.splice(place, 0, id);
  return others;
}

// Each action tells the user of a failure itself, and then resolves to false or null.
export function createPlaylistStore({ storage, newId }, { notices }) {
  const save = createSaver(storage, notices);
  const change = (id, update) => save({ playlists: [playlistChange(id, update)] });
  const edit = (id, fieldsFrom) =>
    change(id, (playlist) => rewritten(playlist, fieldsFrom(playlist)));

  const store = createStore((_set, get) => ({
    /** @type {Map<string, import('./bookItems.js').Playlist>} Deleted ones too. */
    entries: new Map(),
    /** The playlists that are not deleted, in the user's order. */
    list: [],

    async create(name, songIds = []) {
      const id = newId();
      return (await save({ playlists: [newPlaylistChange(id, name, songIds)] })) ? id : null;
    },

    rename: (id, name) => edit(id, () => ({ name })),

    remove: (id) => change(id, tombstone),

    move: (movedId, place) =>
      save({
        playlists: moved(
          get().list.map(({ id }) => id),
          movedId,
          place
        ).map((id, position) =>
          playlistChange(id, (playlist) =>
            playlist.position === position ? playlist : edited(playlist, { position })
          )
        ),
      }),

    addSongs: (id, added) =>
      edit(id, ({ songIds }) => ({ songIds: [...new Set([...songIds, ...added])] })),

    removeSong: (id, songId) => edit(id, (playlist) => withoutSongs(playlist, new Set([songId]))),

    moveSong: (id, songId, place) =>
      edit(id, ({ songIds }) => ({ songIds: moved(songIds, songId, place) })),

    /** A null key takes the pin out. */
    pinKey: (id, songId, key) =>
      edit(id, ({ pinnedKeys }) => ({
        pinnedKeys: Object.fromEntries(
          Object.entries({ ...pinnedKeys, [songId]: key }).filter(([, pin]) => pin)
        ),
      })),
  }));

  storage.subscribe('playlists', (items) => {
    const entries = withItems(store.getState().entries, items);
    const list = [...entries.values()]
      .filter((playlist) => !playlist.deleted)
      .sort((a, b) => a.position - b.position || a.name.localeCompare(b.name));
    store.setState({ entries, list });
  });

  return store;
}
