import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BANK_ASSETS } from '../../assets/bank/index.js';

async function copyToCache() {
  const copy = new File(Paths.cache, `ExponentAsset-${this.uri}`);
  copy.create({ overwrite: true });
  copy.write(new Uint8Array(readFileSync(join(__dirname, '../../assets/bank', this.uri))));
  return Object.assign(this, { localUri: copy.uri, downloaded: true });
}

/**
 * Jest turns every asset into the number 1. This tells the bank's files apart again, and copies each
 * real one into the cache when it is asked for, as Android does. Returns the spy on that copying.
 */
export function bundleBankAssets() {
  for (const name of Object.keys(BANK_ASSETS)) BANK_ASSETS[name] = { uri: `${name}.wav` };
  return jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(copyToCache);
}
