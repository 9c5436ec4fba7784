import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSongs, useStores } from '../../stores/hooks.js';

/**
 * Returns the song entries, frozen while the screen is not focused, so that a settings change on a
 * chart does not re-sort a hidden list.
 */
export function useFocusedEntries() {
  const { songs } = useStores();
  const isFocused = useIsFocused();
  const currentEntries = useSongs((state) => (isFocused ? state.entries : null));
  const [snapshot, setSnapshot] = useState(() => songs.getState().entries);
  if (currentEntries && currentEntries !== snapshot) setSnapshot(currentEntries);
  return currentEntries ?? snapshot;
}
