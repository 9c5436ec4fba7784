import { File } from 'expo-file-system';

// A fake of expo-sharing. Like its Swift and Kotlin modules, it accepts only a readable local file.

/** `{file, mimeType}` for each share sheet that was shown. */
export const sharedFiles = [];

export async function shareAsync(uri, { mimeType } = {}) {
  const file = new File(uri);
  if (!uri.startsWith('file://') || !file.exists) throw new Error(`Cannot read the file at ${uri}`);
  sharedFiles.push({ file, mimeType });
}
