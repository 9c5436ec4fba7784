import { File, Paths } from 'expo-file-system';

// A refused download has no status but the one in its message. Only Android writes the colon.
const REFUSED = /response has status:? (\d{3})/;

const reportTo =
  (onProgress) =>
  ({ bytesSent, bytesWritten, totalBytes }) => {
    if (totalBytes > 0) onProgress((bytesSent ?? bytesWritten) / totalBytes);
  };

/** Files go between disk and network in native code. Each call rejects only if it breaks off. */
export const createTransferService = () => ({
  upload: (file, { url, headers, onProgress, signal }) =>
    file.upload(url, {
      httpMethod: 'PUT',
      // An iOS background session would wait for days on a lost connection, and say nothing.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: reportTo(onProgress),
    }),

  async download({ url, headers, onProgress, signal }) {
    // Android leaves a broken download where it was going, so it goes to the cache first.
    const file = new File(Paths.cache, 'arriving-take');
    try {
      const options = { idempotent: true, headers, signal, onProgress: reportTo(onProgress) };
      return { status: 200, file: await File.downloadFileAsync(url, file, options) };
    } catch (error) {
      if (file.exists) file.delete();
      const refused = REFUSED.exec(error.message);
      if (!refused) throw error;
      return { status: Number(refused[1]) };
    }
  },
});
