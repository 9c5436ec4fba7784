import { useKeyPresses } from '../common/useKeyPresses.js';

// Page-turn pedals send one of these pairs, depending on their make and mode.
const DIRECTIONS = {
  ArrowRight: 1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: 1,
  PageUp: -1,
};

/** Calls `onTurn(1)` or `onTurn(-1)` once for each press of a pedal, however long it is held. */
export function usePageTurns(onTurn) {
  useKeyPresses(({ key, command, isRepeat }) => {
    const direction = !command && DIRECTIONS[key];
    if (direction && !isRepeat) onTurn(direction);
    return Boolean(direction);
  });
}
