import { createStore } from 'zustand/vanilla';
import { NewerFormatError } from '../services/StorageService.js';

export function createStartupStore({ storage }) {
  return createStore((set) => ({
    /** @type {'loading'|'ready'|'unreadable'|'tooNew'} */
    status: 'loading',
    damagedKeys: [],

    async openBook() {
      try {
        set({ ...(await storage.load()), status: 'ready' });
      } catch (error) {
        set({ status: error instanceof NewerFormatError ? 'tooNew' : 'unreadable' });
      }
    },
  }));
}
