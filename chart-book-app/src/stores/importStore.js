import { createStore } from 'zustand/vanilla';

export function createImportStore() {
  return createStore(() => ({}));
}
