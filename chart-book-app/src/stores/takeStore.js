import { createStore } from 'zustand/vanilla';

export function createTakeStore() {
  return createStore(() => ({}));
}
