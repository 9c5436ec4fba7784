import { useCallback } from 'react';
import { getCursorChord } from '../../music/chart/edit/draft.js';
import { shapesFor } from '../../music/theory/shapes.js';
import { useStores } from '../../stores/hooks.js';

/** Returns a callback that applies an edit and plays the resulting chord at the cursor. */
export function useChordEntry() {
  const { editor, player, preferences } = useStores();
  return useCallback(
    (change, ...values) => {
      const chord = getCursorChord(
        editor.getState().applyEdit((draft) => change(draft, ...values))
      );
      if (chord?.root && preferences.getState().hearsEnteredChords) {
        player.getState().audition(shapesFor(chord, 'piano')[0]?.keys ?? []);
      }
    },
    [editor, player, preferences]
  );
}
