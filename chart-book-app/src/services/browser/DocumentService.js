import { getDocumentAsync } from 'expo-document-picker';
import { readTextFile } from '../readTextFile.js';

export function createDocumentService() {
  return {
    /** Resolves to a TextInput, or to null if the user cancels the picker. */
    async pickText({ maxBytes }) {
      const { canceled, assets } = await getDocumentAsync({ base64: false });
      if (canceled || assets.length === 0) return null;
      URL.revokeObjectURL(assets[0].uri);
      return readTextFile(assets[0].file, maxBytes);
    },
  };
}
