import { createBackupService } from '../../../chart-book-app/src/services/server/BackupService.js';
import {
  createMemoryTakeFiles,
  openDevice,
} from '../../../chart-book-app/test/fakes/backupDevice.js';

async function transfer(method, { url, headers, signal }, body) {
  const response = await fetch(url, { method, headers, body, signal });
  const text = await response.text();
  return { status: response.status, body: text, file: text };
}

const transfers = {
  upload: (file, request) => transfer('PUT', request, file),
  download: (request) => transfer('GET', request),
};

/** The app's own stores and backup service, signed in to a real server with `token`. */
export async function signedInDevice({ address }, token) {
  const takeFiles = createMemoryTakeFiles();
  const device = await openDevice({
    takeFiles,
    accounts: { signIn: async () => ({ token }) },
    backups: createBackupService(takeFiles, transfers),
  });
  await device.backup().signIn({ address });
  await device.preferences().change({ backUpRecordings: true });
  return device;
}
