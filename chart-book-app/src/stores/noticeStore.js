import { createStore } from 'zustand/vanilla';

/** Short messages that pass by themselves. The host mounted last draws them, so a sheet can. */
export function createNoticeStore() {
  return createStore((set) => ({
    notice: null,
    hosts: [],

    /** @param {string} textKey A key of the translations, with its `values`. */
    show: (textKey, values) => set({ notice: { textKey, values, isFailure: false } }),
    showFailure: (textKey, values) => set({ notice: { textKey, values, isFailure: true } }),
    dismiss: () => set({ notice: null }),

    addHost(id) {
      set(({ hosts }) => ({ hosts: [...hosts, id] }));
      return () => set(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
    },
  }));
}
