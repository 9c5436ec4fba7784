import { z } from 'zod';
import { BackupFailure, parseOrNull } from '../../services/server/failures.js';
import { checkBook } from './checkBook.js';

const FORMAT = 'shedbook-book';
const VERSION = 1;
// On a phone, each chunk is a native write.
const ITEMS_PER_CHUNK = 100;

const BookFile = z.looseObject({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  songs: z.custom(Array.isArray),
  playlists: z.custom(Array.isArray),
});

function* writeList(name, items) {
  yield `,\n"${name}":[`;
  for (let start = 0; start < items.length; start += ITEMS_PER_CHUNK) {
    const lines = items.slice(start, start + ITEMS_PER_CHUNK).map((item) => JSON.stringify(item));
    yield `${start ? ',' : ''}\n${lines.join(',\n')}`;
  }
  yield ']';
}

/** Yields the file's JSON in chunks, so that a large book is never one string. */
export function* writeBookFile({ songs, playlists, settings }) {
  const head = { format: FORMAT, version: VERSION, savedAt: new Date().toISOString(), settings };
  yield JSON.stringify(head).slice(0, -1);
  yield* writeList('songs', songs);
  yield* writeList('playlists', playlists);
  yield '}\n';
}

/** Resolves to `{book, unreadable, savedAt}`, or fails with the reason why it is no book. */
export async function readBookFile(text) {
  const parsed = parseOrNull(text.trim());
  const { data } = BookFile.safeParse(parsed);
  if (data) return { ...(await checkBook(data)), savedAt: data.savedAt };
  if (!text.includes(`"${FORMAT}"`)) throw new BackupFailure('notABook');
  throw new BackupFailure(parsed?.version > VERSION ? 'newerFile' : 'damagedFile');
}
