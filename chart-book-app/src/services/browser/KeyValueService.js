import { createStore, getMany, setMany } from 'idb-keyval';

const NAME = 'shedbook';

export function createKeyValueService() {
  const store = createStore(NAME, 'book');
  const otherTabs = new BroadcastChannel(NAME);

  return {
    getMany: (keys) => getMany(keys, store),
    setMany: (pairs) => setMany(pairs, store),
    exclusively: (work) => navigator.locks.request(NAME, work),
    announce: (names) => otherTabs.postMessage(names),
    onAnnounce: (listener) => otherTabs.addEventListener('message', ({ data }) => listener(data)),
  };
}
