import { SHARED_PREFERENCES } from '../preferenceStore.js';
import { readBookFile, writeBookFile } from './bookFile.js';
import { bookOnDevice, mergeIntoDevice } from './deviceBook.js';
import { isSame, mergeBooks } from './mergeItems.js';

// A deleted item stays as a marker, so this count falls only when storage has lost something.
const itemCountOf = ({ songs, playlists }) => songs.length + playlists.length;

/** The readable copies among `texts` as one `{book, savedAt}`, or null. */
async function readCopies(texts) {
  const read = await Promise.all(texts.map((text) => readBookFile(text).catch(() => null)));
  const copies = read.filter(Boolean).sort((a, b) => b.savedAt.localeCompare(a.savedAt));
  if (!copies.length) return null;
  return { book: copies.map(({ book }) => book).reduce(mergeBooks), savedAt: copies[0].savedAt };
}

/** Keeps the automatic copy up to date, and offers it when it holds what storage does not. */
export function createSafetyCopySlice(services, stores, set, get) {
  const { safetyCopy } = services;
  let mayReplaceCopy = false;

  function makeCopy() {
    const book = bookOnDevice(stores);
    return { itemCount: itemCountOf(book), chunks: writeBookFile(book) };
  }

  function updateCopy() {
    const hasItems = [stores.songs, stores.playlists].some(
      (store) => store.getState().entries.size
    );
    if (mayReplaceCopy && hasItems) safetyCopy.update(makeCopy);
  }

  async function lookForLoss({ status, damagedKeys }) {
    if (status !== 'ready' && status !== 'unreadable') return;
    const book = bookOnDevice(stores);
    const texts = await safetyCopy.findLost(damagedKeys.length ? 0 : itemCountOf(book));
    const copy = await readCopies(texts);
    if (copy && isSame(mergeBooks(book, copy.book), book)) get().discardLostBook();
    else set({ lostBook: copy });
    mayReplaceCopy = status === 'ready';
    updateCopy();
  }

  // Copies that cannot even be looked at are left as they are, until the next start.
  stores.startup.subscribe((startup) => lookForLoss(startup).catch(() => {}));
  const follow = (store, partOf) =>
    store.subscribe((state, before) => partOf(state) !== partOf(before) && updateCopy());
  follow(stores.songs, ({ entries }) => entries);
  follow(stores.playlists, ({ entries }) => entries);
  follow(stores.preferences, ({ stored }) => stored[SHARED_PREFERENCES]);

  return {
    /** `{book, savedAt}` while there is an automatic copy to offer. */
    lostBook: null,

    async restoreLostBook() {
      await mergeIntoDevice(services, stores, get().lostBook.book);
      get().discardLostBook();
    },

    saveLostBook: (name) => get().saveFile(name, get().lostBook.book),

    discardLostBook() {
      safetyCopy.forgetLost();
      set({ lostBook: null });
    },
  };
}
