import { Asset } from 'expo-asset';

const asDataUrl = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export function createFontService() {
  return {
    async readBase64(font) {
      const response = await fetch(Asset.fromModule(font).uri, { cache: 'force-cache' });
      if (!response.ok) throw new Error(`A font could not be loaded (${response.status})`);
      return (await asDataUrl(await response.blob())).split(',')[1];
    },
  };
}
