import { z } from 'zod';
import { BackupFailure, parseOrNull } from '../../services/server/failures.js';
import { checkBook } from './checkBook.js';

const FORMAT = 'shedbook-book';
const VERSION = 1;

const BookFile = z.looseObject({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  songs: z.custom(Array.isArray),
  playlists: z.custom(Array.isArray),
});

function* writeList(name, items) {
  yield `,\n"${name}":[`;
  for (const [index, item] of items.entries()) yield `${index ? ',' : ''}\n${JSON.stringify(item)}`;
  yield ']';
}

/** Yields the file's JSON an item at a time, so that a large book is never one string. */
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
