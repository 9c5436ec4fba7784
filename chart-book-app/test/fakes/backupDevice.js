import { bookOnDevice } from '../../src/stores/backup/deviceBook.js';
import { createBackupStore } from '../../src/stores/backupStore.js';
import { tombstone } from '../../src/stores/bookItems.js';
import { edited, stampAfter } from '../../src/utils/timestamps.js';
import { openTestBook } from './book.js';
import { plainSong } from './songs.js';

function createMemoryVault() {
  let kept = null;
  return {
    read: async () => kept,
    write: async (secret) => (kept = secret),
    clear: async () => (kept = null),
  };
}

export const createMemoryTakeFiles = (sounds = new Map()) => ({
  sounds,
  has: async (id) => sounds.has(id),
  remove: async (id) => sounds.delete(id),
  fileOf: async (id) => sounds.get(id),
  adopt: async (id, sound) => sounds.set(id, sound),
});

const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

/** A book with the real backup store over it, and a musician's actions. Takes' files are text. */
export async function openDevice(moreServices) {
  const savedFiles = [];
  const { keyValue, services, stores } = await openTestBook({
    files: { deliver: async ({ chunks }) => savedFiles.push([...chunks].join('')) },
    keepAwake: { hold: () => () => {} },
    safetyCopy: { findLost: async () => [], update() {} },
    takeFiles: createMemoryTakeFiles(),
    vault: createMemoryVault(),
    ...moreServices,
  });
  const backup = createBackupStore(services, stores);
  // As in the app, the backup store is there to see the book being opened.
  await stores.startup.getState().openBook();
  const songs = stores.songs.getState();
  const { sounds } = services.takeFiles;

  return {
    keyValue,
    services,
    sounds,
    savedFiles,
    songs,
    playlists: stores.playlists.getState(),
    preferences: stores.preferences.getState,
    backup: backup.getState,

    /** Plain JSON, with songs and playlists by id. */
    book() {
      const book = JSON.parse(JSON.stringify(bookOnDevice(stores)));
      return { ...book, songs: byId(book.songs), playlists: byId(book.playlists) };
    },

    write: (bars, id) => songs.saveSong(plainSong(bars), { id }),

    async record(songId, sound) {
      const id = services.newId();
      sounds.set(id, sound);
      const take = edited({ id, name: 'Take', createdAt: stampAfter(), durationSec: 2 });
      await songs.changeTakes(songId, (takes) => [...takes, take]);
      return id;
    },

    deleteTake: (songId, id) =>
      songs.changeTakes(songId, (takes) =>
        takes.map((take) => (take.id === id ? tombstone(take) : take))
      ),
  };
}
