import { useNavigation } from '@react-navigation/native';
import { usePlaylists } from '../../stores/hooks.js';

/**
 * A song's place in the playlist that it was opened from, or null outside one.
 * `step(1)` opens the next song and `step(-1)` the one before, where there is one.
 */
export function useSetList(playlistId, songId) {
  const navigation = useNavigation();
  const playlist = usePlaylists((state) => state.entries.get(playlistId));
  const place = playlist?.songIds?.indexOf(songId) ?? -1;
  if (place < 0) return null;
  return {
    playlist,
    place,
    step(direction) {
      const neighbour = playlist.songIds[place + direction];
      if (neighbour) navigation.setParams({ songId: neighbour });
    },
  };
}
