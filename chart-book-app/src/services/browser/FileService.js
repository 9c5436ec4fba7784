import { MEGABYTE } from '../../music/limits.js';
import { safeFileName } from '../../utils/fileNames.js';
import { createTimeSlicer } from '../../utils/slices.js';

const BATCH_BYTES = 2 * MEGABYTE;
// A file with more batches than this goes to disk as it is made.
const BATCHES_IN_MEMORY = 24;
// A page is not told when a download has finished with its source.
const KEPT_MS = 10 * 60 * 1000;

async function* inBatches(chunks, signal) {
  const yieldIfDue = createTimeSlicer(signal);
  let batch = [];
  let size = 0;
  for await (const chunk of chunks) {
    batch.push(chunk);
    size += chunk.length;
    if (size >= BATCH_BYTES) {
      yield new Blob(batch);
      batch = [];
      size = 0;
    }
    await yieldIfDue();
  }
  yield new Blob(batch);
}

async function openSpoolDirectory() {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('outgoing', { create: true });
}

// removeEntry rejects for a file that another tab is still writing.
const removeFile = (directory, name) => directory.removeEntry(name).catch(() => {});

/** Deletes the spool files of tabs that were closed before KEPT_MS had passed. */
async function removeExpiredSpools() {
  const directory = await openSpoolDirectory();
  for await (const name of directory.keys()) {
    if (Date.now() - parseInt(name, 10) > KEPT_MS) await removeFile(directory, name);
  }
}

/** Creates a file in the origin private file system, named by its creation time. */
async function openSpool() {
  const directory = await openSpoolDirectory();
  const handle = await directory.getFileHandle(String(Date.now()), { create: true });
  const writer = await handle.createWritable();
  return { handle, writer, remove: () => removeFile(directory, handle.name) };
}

async function gather(batches) {
  const held = [];
  let spool;
  try {
    for await (const batch of batches) {
      held.push(batch);
      if (held.length > BATCHES_IN_MEMORY) spool = await openSpool();
      if (spool) await spool.writer.write(new Blob(held.splice(0)));
    }
    if (!spool) return held;
    await spool.writer.close();
    setTimeout(spool.remove, KEPT_MS);
    return [await spool.handle.getFile()];
  } catch (error) {
    await spool?.writer.abort().finally(spool.remove);
    throw error;
  }
}

export function createFileService() {
  // Some private browsing modes reject getDirectory. They have no files to remove.
  removeExpiredSpools().catch(() => {});

  return {
    async deliver({ name, extension, mimeType, chunks, signal }) {
      const parts = await gather(inBatches(chunks, signal));
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      link.download = safeFileName(name, extension);
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
    },
  };
}
