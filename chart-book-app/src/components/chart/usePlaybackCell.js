import { useEffect, useEffectEvent } from 'react';
import { useStores } from '../../stores/hooks.js';
import { heardBar } from './heardBar.js';

/**
 * Calls `onChange` with the cell at `getMeasure(bar, beat)` whenever that changes, without a
 * render. The cell is undefined while `ownerId` is not playing.
 */
export function usePlaybackCell(ownerId, cells, getMeasure, onChange) {
  const { player } = useStores();
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    function getCell(state) {
      const bar = heardBar(state, ownerId);
      return bar ? cells[getMeasure(bar, state.beat)] : undefined;
    }
    handleChange(getCell(player.getState()));
    return player.subscribe((state, previousState) => {
      if (getCell(state) !== getCell(previousState)) handleChange(getCell(state));
    });
  }, [player, ownerId, cells, getMeasure]);
}
