import { Asset } from 'expo-asset';
import { BANK_ASSETS } from '../../../assets/bank/index.js';
import { createSampleLoader } from '../sampleLoader.js';

async function readBankAsset(name) {
  const response = await fetch(Asset.fromModule(BANK_ASSETS[name]).uri);
  if (!response.ok) throw new Error(`The ${name} samples did not load (HTTP ${response.status})`);
  return new Uint8Array(await response.arrayBuffer());
}

export const createSampleService = () => createSampleLoader(readBankAsset);
