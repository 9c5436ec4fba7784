import { MEGABYTE } from '../limits.js';
import { createAccounts } from './accounts.js';
import { createAttempts } from './attempts.js';
import { createBooks } from './books.js';
import { openMediaFolder } from './mediaFolder.js';
import { createRecordings } from './recordings.js';
import { createSessions } from './sessions.js';

export async function createServices(database, settings) {
  const media = await openMediaFolder(settings.MEDIA_DIR);
  const sessions = createSessions(database);
  const attempts = createAttempts(database);
  return {
    sessions,
    attempts,
    accounts: createAccounts(database, sessions, media),
    books: createBooks(database),
    recordings: createRecordings(database, media, settings.QUOTA_MB * MEGABYTE),
    /** Clears away what has expired or was abandoned. */
    sweep: () => Promise.all([sessions.sweep(), attempts.sweep(), media.sweep()]),
  };
}
