import { randomUUID } from 'expo-crypto';
import { createClipboardService } from './ClipboardService.js';
import { createHapticsService } from './HapticsService.js';
import { createKeepAwakeService } from './KeepAwakeService.js';
import { createNetworkService } from './NetworkService.js';
import { createServerServices } from './serverServices.js';
import { createStorageService } from './StorageService.js';

/** Completes one platform's services with those that are the same everywhere. */
export function createCommonServices({ keyValue, ...platform }) {
  return {
    ...platform,
    ...createServerServices(platform),
    clipboard: createClipboardService(),
    haptics: createHapticsService(),
    keepAwake: createKeepAwakeService(),
    network: createNetworkService(),
    newId: randomUUID,
    storage: createStorageService(keyValue),
  };
}
