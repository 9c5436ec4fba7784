import { BackupFailure } from '../../services/server/failures.js';
import { readBookFile, writeBookFile } from './bookFile.js';
import { bookOnDevice, countItems, mergeIntoDevice } from './deviceBook.js';

/** The day on the user's calendar, in a form that sorts. */
function today() {
  const now = new Date();
  return new Date(now - now.getTimezoneOffset() * 60000).toISOString().slice(0, 10);
}

/** Backups with no account. Each action resolves to an Outcome, as the server's do. */
export const createFileSlice = (services, stores) => ({
  async saveFile(name, book = bookOnDevice(stores)) {
    await services.files.deliver({
      name: `${name} ${today()}`,
      extension: 'json',
      mimeType: 'application/json',
      chunks: writeBookFile(book),
    });
    return { counts: countItems(book) };
  },

  /** Takes what the document picker gave. */
  async restoreFile({ text, failure }) {
    if (failure) throw new BackupFailure(failure === 'tooLarge' ? 'fileTooLarge' : 'unopenedFile');
    const { book, unreadable } = await readBookFile(text);
    const { counts, deletedSince } = await mergeIntoDevice(services, stores, book);
    return { counts: { ...counts, unreadable }, deletedSince };
  },

  /** Takes the `deletedSince` of a restore. */
  bringBack: (book) => mergeIntoDevice(services, stores, book),
});
