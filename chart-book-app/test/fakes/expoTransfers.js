import { File } from 'expo-file-system';
import { Platform } from 'react-native';

// expo-file-system's transfers, as its native code behaves. Undo with jest.restoreAllMocks().

const waitForAbort = (signal) =>
  new Promise((_resolve, reject) => {
    const error = Object.assign(new Error('The operation was aborted.'), { name: 'AbortError' });
    signal.addEventListener('abort', () => reject(error));
  });

/** An upload resolves whatever its HTTP `status`. One that `stalls` ends only when aborted. */
export const mockUpload = ({ status = 200, body = '', stalls = false }) =>
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (_url, options) {
    const abort = stalls && waitForAbort(options.signal);
    options.onProgress({ bytesSent: this.size / 2, totalBytes: this.size });
    await abort;
    options.onProgress({ bytesSent: this.size, totalBytes: this.size });
    return { status, body, headers: {} };
  });

/**
 * A download rejects on a `status` outside 2xx, with a message that differs by platform. Android
 * streams into the destination, so a download that `disconnects` leaves a partial file there.
 */
export const mockDownload = ({ status = 200, body = '', disconnects = false }) =>
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination, options) => {
    const isAndroid = Platform.OS === 'android';
    if (status >= 300) {
      const separator = isAndroid ? ': ' : ' ';
      throw new Error(`Unable to download a file: response has status${separator}${status}`);
    }
    if (destination.exists && !options.idempotent) throw new Error('Destination already exists');
    if (disconnects) {
      if (isAndroid) destination.write(body.slice(0, body.length / 2));
      throw new Error('Unable to download a file: connection lost');
    }
    destination.write(body);
    return new File(destination.uri);
  });
