import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { measureAt } from './boxes.js';

const SLOP = 12;

/**
 * Dragging across bars to loop them. `span` follows the finger on the UI thread, and `onLoop` hears
 * of it when the finger lifts. `fromTapped` goes on the tapped bar and takes any direction;
 * `fromAnywhere` goes on the chart, and leaves up and down to one that scrolls.
 */
export function useLoopDrag({ cells, tappedCell, loop = null, scrolls, onLoop }) {
  const span = useSharedValue(loop);
  const anchor = useSharedValue(0);
  useEffect(() => span.set(loop), [span, loop]);

  return useMemo(() => {
    // A gesture reports points from the corner of the view that it is on.
    const drag = (left, top) =>
      Gesture.Pan()
        .enabled(Boolean(onLoop))
        .maxPointers(1)
        .onBegin(({ x, y }) => anchor.set(measureAt(cells, left + x, top + y)))
        .onUpdate(({ x, y }) => {
          const ends = [anchor.get(), measureAt(cells, left + x, top + y)];
          span.set({ startMeasure: Math.min(...ends), endMeasure: Math.max(...ends) });
        })
        .onEnd((_event, isFinished) => {
          const dragged = span.get();
          // A finger that stays in one bar is a tap that slipped.
          if (isFinished && dragged?.startMeasure < dragged?.endMeasure)
            scheduleOnRN(onLoop, dragged);
          else span.set(loop);
        });
    const sideways = () => drag(0, 0).activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]);
    const chartGesture = scrolls ? sideways() : drag(0, 0).minDistance(SLOP);
    return {
      span,
      fromTapped: onLoop && tappedCell && drag(tappedCell.x, tappedCell.y).minDistance(SLOP / 2),
      fromAnywhere: chartGesture.withTestId('loop-drag'),
    };
  }, [span, anchor, cells, tappedCell, loop, scrolls, onLoop]);
}
