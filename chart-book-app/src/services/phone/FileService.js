import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from '../../utils/fileNames.js';
import { createTimeSlicer } from '../../utils/slices.js';

// The app that a file is shared with may read it long after the share sheet has closed.
const KEPT_MS = 24 * 60 * 60 * 1000;

let lastStamp = 0;

/** A place in the cache for a file that is leaving the app, in a folder of its own. */
export function outgoingFile(name, extension) {
  const outbox = new Directory(Paths.cache, 'outgoing');
  lastStamp = Math.max(Date.now(), lastStamp + 1);
  const folder = new Directory(outbox, String(lastStamp));
  folder.create({ intermediates: true, idempotent: true });
  for (const older of outbox.list()) {
    if (lastStamp - Number(older.name) > KEPT_MS) older.delete();
  }
  return new File(folder, safeFileName(name, extension));
}

async function fill(file, chunks, signal) {
  const yieldIfDue = createTimeSlicer(signal);
  const encoder = new TextEncoder();
  file.create();
  const handle = file.open();
  try {
    for await (const chunk of chunks) {
      handle.writeBytes(typeof chunk === 'string' ? encoder.encode(chunk) : chunk);
      await yieldIfDue();
    }
  } finally {
    handle.close();
  }
}

/** Streams `chunks` of bytes or text to a new file, and resolves to it. A failure leaves none. */
export async function writeToCache({ name, extension, chunks, signal }) {
  const file = outgoingFile(name, extension);
  try {
    await fill(file, chunks, signal);
    return file;
  } catch (error) {
    file.parentDirectory.delete();
    throw error;
  }
}

export const shareFile = (file, mimeType) =>
  shareAsync(file.uri, { mimeType, dialogTitle: file.name });

export function createFileService() {
  return {
    deliver: async ({ mimeType, ...contents }) => shareFile(await writeToCache(contents), mimeType),
  };
}
