import { Directory, File, Paths } from 'expo-file-system';

// Under jest-expo, expo-file-system runs on the in-memory disk that its makers ship with it. This
// adds a way to empty that disk, to list it and to run out of room on it.

let spies = [];

const filesUnder = (folder) =>
  folder.list().flatMap((item) => (item instanceof Directory ? filesUnder(item) : [item]));

/** Every File in the documents and the cache. */
export const allFiles = () => [Paths.document, Paths.cache].flatMap(filesUnder);

const usedBytes = () => allFiles().reduce((sum, { size }) => sum + size, 0);

function handlePrototype() {
  const probe = new File(Paths.cache, 'probe');
  probe.create();
  const prototype = Object.getPrototypeOf(probe.open());
  probe.delete();
  return prototype;
}

export function liftDiskLimit() {
  for (const spy of spies) spy.mockRestore();
  spies = [];
}

/** Leaves room for `freeBytes` more. A write past that stores what fits and throws. */
export function limitDisk(freeBytes) {
  liftDiskLimit();
  const capacity = usedBytes() + freeBytes;
  const limit = (prototype, method, replacedBytes) => {
    const write = prototype[method];
    return jest.spyOn(prototype, method).mockImplementation(function (content, options) {
      const room = Math.max(0, capacity - usedBytes()) + replacedBytes(this, options);
      write.call(this, content.slice(0, room), options);
      if (content.length > room) throw new Error('No space left on device');
    });
  };
  spies = [
    limit(handlePrototype(), 'writeBytes', (handle) => handle.size - handle.offset),
    limit(File.prototype, 'write', (file, options) => (options?.append ? 0 : file.size)),
  ];
}

export function resetDisk() {
  liftDiskLimit();
  for (const item of [...Paths.document.list(), ...Paths.cache.list()]) item.delete();
}
