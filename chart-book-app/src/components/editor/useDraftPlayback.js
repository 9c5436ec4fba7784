import { hasChords } from '../../music/chart/song.js';
import { settingsFor } from '../../music/chart/songSettings.js';
import { usePlayer, useStores } from '../../stores/hooks.js';
import { useStopOnLeave } from '../player/usePlayback.js';

export const DRAFT_OWNER = 'draft';

/** Plays the draft once through, from the cursor. */
export function useDraftPlayback() {
  const { editor, notices, player } = useStores();
  const isPlaying = usePlayer(
    (state) => state.ownerId === DRAFT_OWNER && state.status !== 'stopped'
  );
  useStopOnLeave(DRAFT_OWNER);

  function togglePlaying() {
    const { song, cursor } = editor.getState().draft;
    if (isPlaying) return player.getState().stop();
    if (!hasChords(song)) return notices.getState().show('editor.nothingToPlay');
    player.getState().play({
      ownerId: DRAFT_OWNER,
      song,
      settings: settingsFor(song, { repeats: 1 }),
      key: song.key,
      fromMeasure: cursor.measure % song.measures.length,
      countIn: false,
    });
  }

  return { isPlaying, togglePlaying };
}
