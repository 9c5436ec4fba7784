import { Directory, File, Paths } from 'expo-file-system';
import { takeFileName } from '../takes/shelf.js';
import { createTakeFiles } from '../takes/takeFiles.js';

function takesFolder() {
  const folder = new Directory(Paths.document, 'takes');
  folder.create({ idempotent: true });
  return folder;
}

const fileNamed = (name) => new File(takesFolder(), name);

function at(file, offset, work) {
  const handle = file.open();
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

/** @returns {import('../takes/shelf.js').Shelf} */
function createShelf() {
  const busy = new Set();

  return {
    names: async () =>
      takesFolder()
        .list()
        .map(({ name }) => name),
    has: async (name) => fileNamed(name).exists,
    async open(name) {
      const file = fileNamed(name);
      if (!file.exists) return null;
      return {
        size: file.size,
        read: async (offset, length) => at(file, offset, (handle) => handle.readBytes(length)),
      };
    },
    async write(name, offset, bytes) {
      const file = fileNamed(name);
      if (!file.exists) file.create();
      at(file, offset, (handle) => handle.writeBytes(bytes));
    },
    async remove(name) {
      const file = fileNamed(name);
      if (file.exists) file.delete();
    },
    async collect(recorderFile, name) {
      const file = new File(Paths.document, recorderFile);
      if (file.exists) await file.move(fileNamed(name));
    },
    async unlessBusy(id, work) {
      if (busy.has(id)) return undefined;
      busy.add(id);
      return work().finally(() => busy.delete(id));
    },
  };
}

export function createTakeFileService() {
  const fileOf = (id) => fileNamed(takeFileName(id));

  return {
    ...createTakeFiles(createShelf()),
    /** The take as an expo-file-system File. */
    fileOf: async (id) => fileOf(id),
    /** Moves a whole File in as this take. */
    adopt: async (id, file) => file.move(fileOf(id), { overwrite: true }),
  };
}
