import { createStore } from 'zustand/vanilla';

export function createEditorStore() {
  return createStore(() => ({}));
}
