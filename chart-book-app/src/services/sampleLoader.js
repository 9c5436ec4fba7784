import { readBankFile } from '../music/formats/bankFile.js';
import { createBank, filesOf } from '../music/sound/bank.js';
import { createRenderer } from '../music/sound/renderer.js';

/** @param {(name: string) => Promise<Uint8Array>} readFile Reads one file of the sample bank. */
export function createSampleLoader(readFile) {
  const bank = createBank();
  const reads = new Map();
  let renderer;

  function loadFile(name) {
    if (!reads.has(name)) {
      const read = readFile(name).then((bytes) => bank.add(name, readBankFile(bytes)));
      reads.set(name, read);
      // Forgetting a failure lets the next press of Play try again.
      read.catch(() => reads.delete(name));
    }
    return reads.get(name);
  }

  return {
    /** Resolves to the one shared renderer, once it has these sounds. */
    async load(soundIds) {
      await Promise.all([...soundIds].flatMap(filesOf).map(loadFile));
      renderer ??= createRenderer(bank);
      return renderer;
    },
  };
}
