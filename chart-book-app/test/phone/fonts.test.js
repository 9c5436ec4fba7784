import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { readFileSync } from 'node:fs';
import { createFontService } from '../../src/services/phone/FontService.js';
import { resetDisk } from '../fakes/expoFileSystem.js';

const FONT_BYTES = readFileSync(require.resolve('@vexflow-fonts/leland/leland.otf'));
const FONT_MODULE = { uri: 'leland.otf' };

/** A bundled asset has no readable `localUri` until `downloadAsync` copies it to the cache. */
async function copyAssetToCache() {
  const file = new File(Paths.cache, `ExponentAsset-${this.uri}`);
  file.create();
  file.write(new Uint8Array(FONT_BYTES));
  return Object.assign(this, { localUri: file.uri, downloaded: true });
}

beforeEach(resetDisk);

test('a bundled font is read as base64, byte for byte', async () => {
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementationOnce(copyAssetToCache);
  expect(await createFontService().readBase64(FONT_MODULE)).toBe(FONT_BYTES.toString('base64'));
});

test('a failed copy rejects with its cause', async () => {
  jest
    .spyOn(Asset.prototype, 'downloadAsync')
    .mockRejectedValueOnce(new Error('No space left on device'));
  await expect(createFontService().readBase64(FONT_MODULE)).rejects.toThrow('No space left');
});
