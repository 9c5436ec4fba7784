import { MEGABYTE } from '../../music/limits.js';
import { safeFileName } from '../../utils/fileNames.js';
import { createBreather } from '../../utils/slices.js';

const BATCH_BYTES = 2 * MEGABYTE;
// A file with more batches than this goes to disk as it is made.
const BATCHES_IN_MEMORY = 24;
// A page is not told when a download has finished with its source.
const KEPT_MS = 10 * 60 * 1000;

async function* inBatches(chunks, signal) {
  const breathe = createBreather(signal);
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
    await breathe();
  }
  yield new Blob(batch);
}

/** A new file in the site's private file system. Any that a closed tab left behind are deleted. */
async function openSpool() {
  const root = await navigator.storage.getDirectory();
  const outbox = await root.getDirectoryHandle('outgoing', { create: true });
  // A file that another tab is still writing refuses to go.
  const remove = (name) => outbox.removeEntry(name).catch(() => {});
  for await (const older of outbox.keys()) {
    if (Date.now() - parseInt(older, 10) > KEPT_MS) await remove(older);
  }
  const handle = await outbox.getFileHandle(String(Date.now()), { create: true });
  return { handle, writer: await handle.createWritable(), remove: () => remove(handle.name) };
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
