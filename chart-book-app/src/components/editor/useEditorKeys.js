import { deleteMeasures, pasteBars } from '../../music/chart/edit/measures.js';
import {
  moveCursor,
  moveToNextChord,
  moveToPreviousChord,
  extendSelection,
} from '../../music/chart/edit/moves.js';
import { eraseAtCursor } from '../../music/chart/edit/slots.js';
import { useStores } from '../../stores/hooks.js';
import { useKeyPresses } from '../common/useKeyPresses.js';

const CHORD_START_KEY = /^[a-gnx%|{[*]$/i;

/**
 * Binds hardware keyboard shortcuts. A key that starts a chord calls `onType`, and is delivered to
 * the input that it focuses.
 */
export function useEditorKeys({ onSave, onPlay, onType }) {
  const { editor, preferences } = useStores();

  useKeyPresses(({ key, command, shift }) => {
    const { draft, clipboard, applyEdit, undo, redo, copySelection } = editor.getState();
    const { measure, anchor } = draft.cursor;
    const rowLength = preferences.getState().measuresPerRow;
    const createMoveAction = (target) => () =>
      applyEdit((current) => (shift ? extendSelection : moveCursor)(current, target));
    const isPastEnd = measure === draft.song.measures.length;

    const actions = command
      ? {
          z: shift ? redo : undo,
          y: redo,
          c: copySelection,
          s: onSave,
          enter: onPlay,
          v: clipboard.length && (() => applyEdit((current) => pasteBars(current, clipboard))),
        }
      : {
          arrowleft: shift ? createMoveAction(measure - 1) : () => applyEdit(moveToPreviousChord),
          arrowright:
            shift || isPastEnd ? createMoveAction(measure + 1) : () => applyEdit(moveToNextChord),
          arrowup: createMoveAction(measure - rowLength),
          arrowdown: createMoveAction(measure + rowLength),
          home: createMoveAction(0),
          end: createMoveAction(Infinity),
          backspace: () => applyEdit(measure === anchor ? eraseAtCursor : deleteMeasures),
          delete: () => applyEdit(deleteMeasures),
        };
    const action = actions[key.toLowerCase()];
    if (action) action();
    else if (command ? key === 'v' : CHORD_START_KEY.test(key)) onType();
    return Boolean(action);
  });
}
