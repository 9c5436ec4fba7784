import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { readTextFile } from '../readTextFile.js';

export function createDocumentService() {
  return {
    /** Resolves to a TextInput, or to null if the user cancels the picker. */
    async pickText({ maxBytes }) {
      const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (canceled) return null;
      const cachedCopy = new File(assets[0].uri);
      const input = await readTextFile(cachedCopy, maxBytes);
      if (cachedCopy.exists) cachedCopy.delete();
      return input;
    },
  };
}
