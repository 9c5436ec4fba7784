import { useEffect } from 'react';
import { useStores } from '../../stores/hooks.js';

const RECENT_SONGS_KEPT = 30;

/** Puts a song first among the Library's recent ones. */
export function useRecentSong({ id, isExercise }) {
  const { preferences } = useStores();
  useEffect(() => {
    const { recentSongIds, change } = preferences.getState();
    if (isExercise || recentSongIds[0] === id) return;
    change({ recentSongIds: [...new Set([id, ...recentSongIds])].slice(0, RECENT_SONGS_KEPT) });
  }, [preferences, id, isExercise]);
}
