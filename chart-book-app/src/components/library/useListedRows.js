import { useMemo } from 'react';
import { searchRows, sortRows } from '../../utils/songRows.js';
import { useSongRows } from './useSongRows.js';

/**
 * Returns the rows of `songIds` (default: all songs) that match `query`. Without `sortBy` they keep
 * the order of `songIds`.
 */
export function useListedRows({ songIds, sortBy, query }) {
  const rows = useSongRows(songIds);
  const sortedRows = useMemo(() => (sortBy ? sortRows(rows, sortBy) : rows), [rows, sortBy]);
  return useMemo(() => searchRows(sortedRows, query), [sortedRows, query]);
}
