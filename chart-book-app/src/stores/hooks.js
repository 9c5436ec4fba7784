import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{services, stores}` for the whole app. */
export const Wiring = createContext(null);

export const useServices = () => useContext(Wiring).services;

/** For reading state in a handler, or subscribing without a redraw. */
export const useStores = () => useContext(Wiring).stores;

export const useBackup = (selector) => useStore(useStores().backup, selector);
export const useEditor = (selector) => useStore(useStores().editor, selector);
export const useImporting = (selector) => useStore(useStores().importing, selector);
export const useNotices = (selector) => useStore(useStores().notices, selector);
export const usePlayer = (selector) => useStore(useStores().player, selector);
export const usePlaylists = (selector) => useStore(useStores().playlists, selector);
export const usePreferences = (selector) => useStore(useStores().preferences, selector);
export const useSongs = (selector) => useStore(useStores().songs, selector);
export const useStartup = (selector) => useStore(useStores().startup, selector);
export const useTakes = (selector) => useStore(useStores().takes, selector);
