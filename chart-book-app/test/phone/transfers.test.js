import { createTakeFileService } from '../../src/services/phone/TakeFileService.js';
import { createTransferService } from '../../src/services/phone/TransferService.js';
import { createBackupService } from '../../src/services/server/BackupService.js';
import { allFiles, resetDisk } from '../fakes/expoFileSystem.js';
import { mockDownload, mockUpload } from '../fakes/expoTransfers.js';

const SESSION = { address: 'https://backup.test', token: 'issued-token' };
const TAKE_ID = 'take-1';
const TAKE_URL = 'https://backup.test/backup/recordings/take-1';
const HEADERS = { Authorization: 'Bearer issued-token' };

const takeFiles = createTakeFileService();
const backups = createBackupService(takeFiles, createTransferService());

async function uploadTake({ onProgress = () => {}, signal } = {}) {
  (await takeFiles.fileOf(TAKE_ID)).write('audio bytes!');
  return backups.sendRecording(SESSION, TAKE_ID, onProgress, signal);
}

const downloadTake = () => backups.fetchRecording(SESSION, TAKE_ID, () => {});

beforeEach(resetDisk);
afterEach(() => jest.restoreAllMocks());

test('a take is uploaded as the raw body of an authorised PUT', async () => {
  const upload = mockUpload({});
  await uploadTake();
  const [[url, options]] = upload.mock.calls;
  const [file] = upload.mock.contexts;
  expect([url, await file.text()]).toEqual([TAKE_URL, 'audio bytes!']);
  expect(options).toMatchObject({ httpMethod: 'PUT', headers: HEADERS });
});

test('an upload reports its progress as a fraction', async () => {
  mockUpload({});
  const onProgress = jest.fn();
  await uploadTake({ onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test("a rejected upload fails with the server's error code", async () => {
  mockUpload({ status: 413, body: '{"code":"quotaFull"}' });
  await expect(uploadTake()).rejects.toMatchObject({ code: 'quotaFull' });
});

test('aborting the signal ends a stalled upload', async () => {
  mockUpload({ stalls: true });
  const controller = new AbortController();
  const upload = uploadTake({ onProgress: () => controller.abort(), signal: controller.signal });
  await expect(upload).rejects.toThrow();
});

test('a downloaded take is stored under its id, with no temporary file left', async () => {
  const download = mockDownload({ body: 'audio bytes!' });
  await downloadTake();
  const [[url, , { headers }]] = download.mock.calls;
  expect([url, headers]).toEqual([TAKE_URL, HEADERS]);
  const file = await takeFiles.fileOf(TAKE_ID);
  expect(await file.text()).toBe('audio bytes!');
  expect(allFiles().map(({ uri }) => uri)).toEqual([file.uri]);
});

test.each([
  [401, 'signedOut'],
  [404, 'notFound'],
  [503, 'serverFault'],
])('a download with status %i fails as %s', async (status, code) => {
  mockDownload({ status });
  await expect(downloadTake()).rejects.toMatchObject({ code });
});

test('an interrupted download leaves no partial file', async () => {
  mockDownload({ body: 'audio bytes!', disconnects: true });
  await expect(downloadTake()).rejects.toMatchObject({ code: 'unreachable' });
  expect(allFiles()).toEqual([]);
});
