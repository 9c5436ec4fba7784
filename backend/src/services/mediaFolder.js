import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const ABANDONED_AFTER_MS = 60 * 60 * 1000;
const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

/** Recordings on disk, a folder for each account. A `key` is `{accountId, id}`. */
export async function openMediaFolder(root) {
  const incoming = join(root, 'incoming');
  await mkdir(incoming, PRIVATE_FOLDER);
  const pathOf = ({ accountId, id }) => join(root, accountId, id);

  return {
    /**
     * Writes `chunks` aside, then calls `decide(size, keepAs)`. The file is thrown away unless that
     * calls `keepAs(key)`, which puts it in place in one step.
     */
    async receive(chunks, decide) {
      const path = join(incoming, randomUUID());
      async function keepAs(key) {
        await mkdir(join(root, key.accountId), PRIVATE_FOLDER);
        await rename(path, pathOf(key));
      }
      try {
        await writeFile(path, chunks, { mode: 0o600, flush: true });
        return await decide((await stat(path)).size, keepAs);
      } finally {
        await rm(path, { force: true });
      }
    },

    async open(key) {
      const file = await open(pathOf(key));
      return { size: (await file.stat()).size, stream: file.createReadStream() };
    },

    remove: (key) => rm(pathOf(key), { force: true }),

    removeAll: (accountId) => rm(join(root, accountId), { recursive: true, force: true }),

    /** Removes the uploads that a killed server left half written. */
    async sweep() {
      for (const name of await readdir(incoming)) {
        const path = join(incoming, name);
        const file = await stat(path).catch(() => null);
        if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
      }
    },
  };
}
