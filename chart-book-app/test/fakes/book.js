import { randomUUID } from 'node:crypto';
import { createStorageService } from '../../src/services/StorageService.js';
import { createNoticeStore } from '../../src/stores/noticeStore.js';
import { createPlaylistStore } from '../../src/stores/playlistStore.js';
import { createPreferenceStore } from '../../src/stores/preferenceStore.js';
import { createSongStore } from '../../src/stores/songStore.js';
import { createStartupStore } from '../../src/stores/startupStore.js';
import { createMemoryKeyValue } from './memoryKeyValue.js';

/** The real storage service and the stores of the book, opened over memory. */
export async function openTestBook({ keyValue = createMemoryKeyValue(), ...more } = {}) {
  const services = { storage: createStorageService(keyValue), newId: randomUUID, ...more };
  const stores = { startup: createStartupStore(services), notices: createNoticeStore() };
  stores.preferences = createPreferenceStore(services, stores);
  stores.playlists = createPlaylistStore(services, stores);
  stores.songs = createSongStore(services, stores);
  await stores.startup.getState().openBook();
  return { keyValue, services, stores };
}
