import { useEffect, useEffectEvent } from 'react';
import { useStores } from '../../stores/hooks.js';
import { heardBar } from './heardBar.js';

/** Tells `onMove` the cell being heard, or undefined, whenever that changes. Nothing is redrawn. */
export function useHeardCell(ownerId, cells, onMove) {
  const { player } = useStores();
  const handleMove = useEffectEvent(onMove);
  useEffect(() => {
    const cellOf = (state) => cells[heardBar(state, ownerId)?.measure];
    handleMove(cellOf(player.getState()));
    return player.subscribe((state, before) => {
      if (cellOf(state) !== cellOf(before)) handleMove(cellOf(state));
    });
  }, [player, ownerId, cells]);
}
