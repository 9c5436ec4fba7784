import { checkBook } from './checkBook.js';
import { bookOnDevice, countItems, mergeIntoDevice, takeIdsOf } from './deviceBook.js';
import { mergeBooks } from './mergeItems.js';

/**
 * @typedef {object} Job
 * @property {import('../../services/server/AccountService.js').Session} session
 * @property {AbortSignal} signal
 * @property {(step: string, fraction: number, values?: object) => void} report
 *
 * @typedef {object} Outcome
 * @property {Object<string, number>} counts
 * @property {Error} [failure] Why some recordings were left out. The songs were not.
 * @property {import('./mergeItems.js').Book} [deletedSince]
 */

const MOST_RACES = 5;
// These concern one recording, so the ones after it are still tried.
const PASSING_FAILURES = ['quotaFull', 'recordingTooLarge', 'refusedSize', 'notFound', 'invalid'];

/** A merge lists the device's items first. The rest came from the server, and need not go back. */
const ownPartOf = (merged, onDevice) => ({
  ...merged,
  songs: merged.songs.slice(0, onDevice.songs.length),
  playlists: merged.playlists.slice(0, onDevice.playlists.length),
});

export function createServerJobs(services, stores) {
  const { backups, takeFiles } = services;

  async function fetchChecked({ session, signal, report }) {
    report('reading', 0.15);
    const { book, revision } = await backups.fetchBook(session, signal);
    report('comparing', 0.45);
    const storedSongs = stores.songs.getState().entries;
    return { ...(await checkBook(book, { signal, storedSongs })), revision };
  }

  // The server keeps whichever whole item is newest, so the parts are merged here first. It refuses
  // the result if another device has backed up in between, and then the merge is made again.
  async function sendMerged(job, racesLeft = MOST_RACES) {
    const { book: stored, unreadable, revision } = await fetchChecked(job);
    const takenAt = new Date().toISOString();
    const onDevice = bookOnDevice(stores);
    const book = mergeBooks(onDevice, stored);
    job.report('sending', 0.6);
    try {
      await backups.sendBook(
        job.session,
        { book: ownPartOf(book, onDevice), revision },
        job.signal
      );
      return { book, unreadable, takenAt };
    } catch (failure) {
      if (failure.code !== 'changedMeanwhile' || !racesLeft) throw failure;
      return sendMerged(job, racesLeft - 1);
    }
  }

  async function withFile(ids, isWanted) {
    const found = await Promise.all(ids.map((id) => takeFiles.has(id)));
    return ids.filter((_, index) => found[index] === isWanted);
  }

  async function transferEach(ids, step, { session, signal, report }) {
    const result = { done: 0 };
    for (const [index, id] of ids.entries()) {
      const onProgress = (fraction) =>
        report(step, (index + fraction) / ids.length, { number: index + 1, total: ids.length });
      try {
        onProgress(0);
        await backups[step](session, id, onProgress, signal);
        result.done++;
      } catch (failure) {
        result.failure = failure;
        if (!PASSING_FAILURES.includes(failure.code)) break;
      }
    }
    return result;
  }

  return {
    /** Changes nothing on the device but the time of the last backup. */
    async backUp(job) {
      const { session, signal } = job;
      // A recording goes up after its song, so the book that is read next names all of these.
      const onServer = new Set(await backups.listRecordings(session, signal));
      const { book, unreadable, takenAt } = await sendMerged(job);
      const { change, backUpRecordings } = stores.preferences.getState();
      await change({ lastBackupAt: takenAt });

      const takes = new Set(takeIdsOf(book.songs));
      // A song that could not be read may own any of them.
      const deleted = unreadable ? [] : [...onServer].filter((id) => !takes.has(id));
      for (const id of deleted) await backups.deleteRecording(session, id, signal);

      const counts = countItems(book);
      const notOnServer = [...takes].filter((id) => !onServer.has(id));
      const unsent = await withFile(notOnServer, true);
      if (!backUpRecordings) return { counts: { ...counts, recordingsLeftOut: unsent.length } };
      const sent = await transferEach(unsent, 'sendRecording', job);
      return { counts: { ...counts, recordingsSent: sent.done }, failure: sent.failure };
    },

    async restore(job) {
      const onServer = new Set(await backups.listRecordings(job.session, job.signal));
      const { book, unreadable } = await fetchChecked(job);
      job.report('storing', 0.75);
      const { counts, deletedSince } = await mergeIntoDevice(services, stores, book);

      const takes = takeIdsOf(bookOnDevice(stores).songs).filter((id) => onServer.has(id));
      const fetched = await transferEach(await withFile(takes, false), 'fetchRecording', job);
      return {
        counts: { ...counts, recordingsFetched: fetched.done, unreadable },
        failure: fetched.failure,
        deletedSince,
      };
    },
  };
}
