import { useMemo } from 'react';
import { useSongs } from '../../stores/hooks.js';

/** A song's takes, newest first. */
export function useTakesOf(songId) {
  const stored = useSongs((state) => state.entries.get(songId)?.takes);
  return useMemo(
    () =>
      (stored ?? [])
        .filter(({ deleted }) => !deleted)
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [stored]
  );
}
