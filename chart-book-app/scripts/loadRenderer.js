import { readFile } from 'node:fs/promises';
import { createSampleLoader } from '../src/services/sampleLoader.js';
import { BANK_FOLDER, ensureBank } from './ensureBank.js';

/** For plain Node: a new renderer that has these sounds. */
export async function loadRenderer(soundIds) {
  await ensureBank();
  const loader = createSampleLoader((name) => readFile(new URL(`${name}.wav`, BANK_FOLDER)));
  return loader.load(soundIds);
}
