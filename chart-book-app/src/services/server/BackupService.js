import { z } from 'zod';
import { LIMITS } from '../../music/limits.js';
import { callServer, requestTo } from './callServer.js';
import { BackupFailure, checkAnswer, overNetwork } from './failures.js';

const REVISION_HEADER = 'Backup-Revision';

const items = z.custom(Array.isArray);
const StoredBook = z.looseObject({ songs: items, playlists: items });
const Receipt = z.object({ changed: z.number() });
const RecordingList = z.object({ recordings: z.array(z.object({ id: z.string() })) });
const Usage = z.object({ usedBytes: z.number(), quotaBytes: z.number() });

const recordingPath = (id) => `/backup/recordings/${encodeURIComponent(id)}`;

/** Each call takes a Session first and a `signal` last. Transfers also take `onProgress(fraction)`. */
export const createBackupService = (takeFiles, transfers) => ({
  /** A server that answers with a fault has still been reached. */
  isReachable: ({ address }, signal) =>
    callServer({ address }, 'GET', '/health', { signal }).then(
      () => true,
      ({ code }) => code !== 'unreachable' && code !== 'timedOut'
    ),

  async fetchBook(session, signal) {
    const options = { expects: StoredBook, isLong: true, signal };
    const { data, headers } = await callServer(session, 'GET', '/backup/songs', options);
    return { book: data, revision: headers.get(REVISION_HEADER) };
  },

  /** Fails as `changedMeanwhile` if the stored book has moved on from `revision`. */
  async sendBook(session, { book, revision }, signal) {
    const json = JSON.stringify(book);
    if (json.length > LIMITS.songBackupBytes) throw new BackupFailure('tooLarge');
    const headers = revision ? { [REVISION_HEADER]: revision } : {};
    const options = { json, headers, expects: Receipt, isLong: true, signal };
    await callServer(session, 'PUT', '/backup/songs', options);
  },

  /** Resolves to their ids. */
  async listRecordings(session, signal) {
    const options = { expects: RecordingList, signal };
    const { data } = await callServer(session, 'GET', '/backup/recordings', options);
    return data.recordings.map(({ id }) => id);
  },

  async fetchUsage(session, signal) {
    const options = { expects: Usage, signal };
    return (await callServer(session, 'GET', '/backup/recordings', options)).data;
  },

  async sendRecording(session, id, onProgress, signal) {
    const request = { ...requestTo(session, recordingPath(id)), onProgress, signal };
    const file = await takeFiles.fileOf(id);
    checkAnswer(await overNetwork(transfers.upload(file, request)));
  },

  async fetchRecording(session, id, onProgress, signal) {
    const request = { ...requestTo(session, recordingPath(id)), onProgress, signal };
    const answer = await overNetwork(transfers.download(request));
    if (answer.status === 404) throw new BackupFailure('notFound');
    checkAnswer(answer);
    await takeFiles.adopt(id, answer.file);
  },

  deleteRecording: (session, id, signal) =>
    callServer(session, 'DELETE', recordingPath(id), { signal }).catch((failure) => {
      if (failure.code !== 'notFound') throw failure;
    }),
});
