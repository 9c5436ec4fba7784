import { openTakeFile } from '../../music/formats/takeFile.js';
import { TAKE_VERSION, readTakeLog } from '../../music/formats/takeLog.js';
import { createDrafts } from './drafts.js';
import { addReadAhead } from './readAhead.js';
import { takeFileName } from './shelf.js';

/** @param {import('./shelf.js').Shelf} shelf */
export const createTakeFiles = (shelf) => ({
  drafts: createDrafts(shelf),
  has: (id) => shelf.has(takeFileName(id)),
  remove: (id) => shelf.remove(takeFileName(id)),

  /** Resolves to `{frameCount, readSound, bars}`, or to a `failure` that says why it cannot. */
  async open(id) {
    const bytes = await shelf.open(takeFileName(id));
    if (!bytes) return { failure: 'missing' };
    const file = await openTakeFile(addReadAhead(bytes));
    if (!file) return { failure: 'damaged' };
    const { head, bars } = readTakeLog(await file.readLog());
    return head?.version > TAKE_VERSION ? { failure: 'tooNew' } : { ...file, bars };
  },
});
