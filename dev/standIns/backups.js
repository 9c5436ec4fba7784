const QUOTA_BYTES = 2 ** 31;

const newest = (stored, sent) => (!stored || sent?.updatedAt > stored.updatedAt ? sent : stored);

/**
 * Keeps one backup in memory, merged as the server merges it.
 * `copyOf` copies a take's file, because the app moves and deletes the ones it is given.
 */
export function createStandInBackups(takeFiles, copyOf) {
  const [songs, playlists, recordings] = [new Map(), new Map(), new Map()];
  let settings;

  function keepNewest(stored, items) {
    for (const item of items) stored.set(item.id, newest(stored.get(item.id), item));
  }

  return {
    isReachable: async () => true,

    fetchBook: async () => ({
      book: { songs: [...songs.values()], playlists: [...playlists.values()], settings },
    }),

    async sendBook(_session, { book }) {
      keepNewest(songs, book.songs);
      keepNewest(playlists, book.playlists);
      settings = newest(settings, book.settings);
    },

    listRecordings: async () => [...recordings.keys()],

    fetchUsage: async () => ({
      usedBytes: [...recordings.values()].reduce((sum, { size }) => sum + size, 0),
      quotaBytes: QUOTA_BYTES,
    }),

    async sendRecording(_session, id) {
      recordings.set(id, await copyOf(await takeFiles.fileOf(id)));
    },

    fetchRecording: async (_session, id) => takeFiles.adopt(id, await copyOf(recordings.get(id))),

    deleteRecording: async (_session, id) => recordings.delete(id),

    eraseStandInBackup() {
      for (const items of [songs, playlists, recordings]) items.clear();
      settings = undefined;
    },
  };
}
