import { File, Paths } from 'expo-file-system';

// A fake of expo-document-picker. Like its native modules, it copies the picked file to the cache,
// and resolves with null assets on cancellation.

/** `pickedText` is the content of the file that the user picks, or null if they cancel. */
export const documentPicker = { pickedText: null };

export async function getDocumentAsync() {
  if (documentPicker.pickedText === null) return { canceled: true, assets: null };
  const file = new File(Paths.cache, 'DocumentPicker', 'picked.txt');
  file.create({ intermediates: true });
  file.write(documentPicker.pickedText);
  return {
    canceled: false,
    assets: [{ uri: file.uri, name: file.name, size: file.size, mimeType: 'text/plain' }],
  };
}
