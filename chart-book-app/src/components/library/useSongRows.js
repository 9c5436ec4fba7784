import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSongs } from '../../stores/hooks.js';
import { getSongRows } from '../../utils/songRows.js';

const haveSameRows = (first, second) =>
  first.length === second.length && first.every((row, index) => row === second[index]);

/**
 * Returns the rows of `songIds` (default: all songs). The array keeps its identity until a row
 * changes, and is not updated while the screen is unfocused, so callers rarely sort it again.
 */
export function useSongRows(songIds) {
  const isFocused = useIsFocused();
  const entries = useSongs((state) => (isFocused ? state.entries : null));
  const currentRows = useMemo(() => entries && getSongRows(entries, songIds), [entries, songIds]);
  const [rows, setRows] = useState(currentRows ?? []);
  const isStale = useMemo(
    () => currentRows && !haveSameRows(currentRows, rows),
    [currentRows, rows]
  );
  if (isStale) setRows(currentRows);
  return isStale ? currentRows : rows;
}
