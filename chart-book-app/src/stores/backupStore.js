import { createStore } from 'zustand/vanilla';
import { createAccountSlice } from './backup/accountSlice.js';
import { createFileSlice } from './backup/fileSlice.js';
import { createSafetyCopySlice } from './backup/safetyCopySlice.js';
import { createServerSlice } from './backup/serverSlice.js';

export const createBackupStore = (services, stores) =>
  createStore((set, get) => ({
    ...createAccountSlice(services, stores, set, get),
    ...createServerSlice(services, stores, set, get),
    ...createFileSlice(services, stores),
    ...createSafetyCopySlice(services, stores, set, get),
  }));
