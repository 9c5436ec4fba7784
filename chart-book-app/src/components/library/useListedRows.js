import { useMemo } from 'react';
import { usePreferences } from '../../stores/hooks.js';
import { getSongRows, searchRows, sortRows } from '../../utils/songRows.js';

/**
 * Returns the rows that match `query`: in recency order if `isRecent`, otherwise `songIds`
 * (default: all) sorted by `sortBy`.
 */
export function useListedRows(entries, { isRecent, songIds, sortBy, query }) {
  const recentIds = usePreferences((state) => (isRecent ? state.recentSongIds : null));
  const sortedRows = useMemo(
    () =>
      recentIds ? getSongRows(entries, recentIds) : sortRows(getSongRows(entries, songIds), sortBy),
    [entries, recentIds, songIds, sortBy]
  );
  return useMemo(() => searchRows(sortedRows, query), [sortedRows, query]);
}
