import { createStore } from 'zustand/vanilla';

export function createPlayerStore() {
  return createStore(() => ({}));
}
