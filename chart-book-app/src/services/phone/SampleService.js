import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { BANK_ASSETS } from '../../../assets/bank/index.js';
import { createSampleLoader } from '../sampleLoader.js';

async function readBankAsset(name) {
  // In a release this needs no network: Android copies the file out of the app, and iOS finds it.
  const { localUri } = await Asset.fromModule(BANK_ASSETS[name]).downloadAsync();
  return new File(localUri).bytes();
}

export const createSampleService = () => createSampleLoader(readBankAsset);
