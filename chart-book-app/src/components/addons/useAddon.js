import { usePreferences, useStores } from '../../stores/hooks.js';

/** The pack that holds each instrument's shapes. The ukulele needs none. */
export const SHAPE_ADDONS = { guitar: 'guitar-chords', piano: 'piano-chords' };

/** Every pack ships with the app, so unlocking is only a preference. No id is never locked. */
export function useAddon(addonId) {
  const { preferences } = useStores();
  const isLocked = usePreferences(
    ({ unlockedAddons }) => Boolean(addonId) && !unlockedAddons.includes(addonId)
  );

  function unlock() {
    const { unlockedAddons, change } = preferences.getState();
    return change({ unlockedAddons: [...new Set([...unlockedAddons, addonId])] });
  }

  return { isLocked, unlock };
}
