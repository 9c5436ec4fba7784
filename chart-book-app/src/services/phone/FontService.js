import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export function createFontService() {
  return {
    async readBase64(font) {
      const { localUri } = await Asset.fromModule(font).downloadAsync();
      return new File(localUri).base64();
    },
  };
}
