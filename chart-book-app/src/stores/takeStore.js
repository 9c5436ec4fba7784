import { createStore } from 'zustand/vanilla';
import { keepingSlice } from './takes/keeping.js';
import { listeningSlice } from './takes/listening.js';
import { recordingSlice } from './takes/recording.js';

export function createTakeStore(services, stores) {
  const store = createStore((set, get) => ({
    ...keepingSlice(services, stores, get),
    ...recordingSlice(services, stores, set, get),
    ...listeningSlice(services, stores, set, get),
  }));

  stores.startup.subscribe(({ status }) => {
    if (status === 'ready') store.getState().recoverDrafts();
  });

  return store;
}
