import { createBackupStore } from './backupStore.js';
import { createEditorStore } from './editorStore.js';
import { createImportStore } from './importStore.js';
import { createNoticeStore } from './noticeStore.js';
import { createPlayerStore } from './playerStore.js';
import { createPlaylistStore } from './playlistStore.js';
import { createPreferenceStore } from './preferenceStore.js';
import { createSongStore } from './songStore.js';
import { createStartupStore } from './startupStore.js';
import { createTakeStore } from './takeStore.js';

// Each store is made from the services and the stores above it.
const FACTORIES = {
  startup: createStartupStore,
  notices: createNoticeStore,
  preferences: createPreferenceStore,
  playlists: createPlaylistStore,
  songs: createSongStore,
  player: createPlayerStore,
  takes: createTakeStore,
  importing: createImportStore,
  editor: createEditorStore,
  backup: createBackupStore,
};

export function createStores(services) {
  const stores = {};
  for (const [name, create] of Object.entries(FACTORIES)) stores[name] = create(services, stores);
  return stores;
}
