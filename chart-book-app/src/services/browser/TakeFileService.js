import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import { takeFileName } from '../takes/shelf.js';
import { createTakeFiles } from '../takes/takeFiles.js';

const NAME = 'shedbook-takes';

const partsOf = (name) => IDBKeyRange.bound([name, 0], [name, Infinity]);

async function namesIn(parts) {
  const names = [];
  for (;;) {
    const later = IDBKeyRange.lowerBound([names.at(-1) ?? '', Infinity]);
    const key = await promisifyRequest(parts.getKey(later));
    if (!key) return names;
    names.push(key[0]);
  }
}

/**
 * A file is a run of Blobs in IndexedDB, keyed by its name and their offsets. The private file
 * system would lose a take with its tab, since it keeps nothing until a file is closed.
 * @returns {import('../takes/shelf.js').Shelf}
 */
function createShelf() {
  const store = createStore(NAME, 'parts');

  return {
    names: () => store('readonly', namesIn),
    has: async (name) => Boolean(await get([name, 0], store)),
    async open(name) {
      const parts = await store('readonly', (all) => promisifyRequest(all.getAll(partsOf(name))));
      if (!parts.length) return null;
      const blob = new Blob(parts, { type: 'audio/wav' });
      return {
        blob,
        size: blob.size,
        read: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      };
    },
    write: (name, offset, bytes) => set([name, offset], new Blob([bytes]), store),
    remove: (name) => del(partsOf(name), store),
    unlessBusy: (id, work) =>
      navigator.locks.request(`${NAME} ${id}`, { ifAvailable: true }, (lock) =>
        lock ? work() : undefined
      ),
  };
}

export function createTakeFileService() {
  const shelf = createShelf();

  return {
    ...createTakeFiles(shelf),
    /** The take as a Blob that is read from disk. */
    fileOf: async (id) => (await shelf.open(takeFileName(id))).blob,
    /** Stores a whole Blob as this take. */
    async adopt(id, blob) {
      await shelf.remove(takeFileName(id));
      await shelf.write(takeFileName(id), 0, blob);
    },
  };
}
