import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { usePlayer } from '../../stores/hooks.js';
import RowEngraving from './RowEngraving.js';
import { usePlaybackCell } from './usePlaybackCell.js';

const NOWHERE = { x: 0, y: 0, width: 0, height: 0 };

const getSoundingMeasure = (bar) => bar.measure;

/**
 * Lights the bar being heard. It is a window onto a copy of the rows in dark ink, so that moving
 * it from bar to bar draws nothing anew.
 */
export default function Highlight({ ownerId, rows, cells, inks, width, height }) {
  // The copy mounts at low priority while the audio loads, so it delays neither Play nor beat 1.
  const isActive = useDeferredValue(usePlayer((state) => state.ownerId === ownerId));
  const darkInks = useMemo(
    () => ({ ...inks, ink: inks.onSounding, faintInk: inks.onSounding }),
    [inks]
  );
  const lit = useSharedValue(NOWHERE);
  usePlaybackCell(ownerId, cells, getSoundingMeasure, (cell) => lit.set(cell ?? NOWHERE));

  const frame = useAnimatedStyle(() => {
    const box = lit.get();
    return {
      width: box.width,
      height: box.height,
      transform: [{ translateX: box.x }, { translateY: box.y }],
    };
  });
  const heldStill = useAnimatedStyle(() => ({
    transform: [{ translateX: -lit.get().x }, { translateY: -lit.get().y }],
  }));

  return (
    <Animated.View
      testID="highlight"
      style={[styles.frame, { backgroundColor: inks.sounding }, frame]}
    >
      <Animated.View style={[{ width, height }, heldStill]}>
        {isActive &&
          rows.map((row) => <RowEngraving key={row.cells[0].index} row={row} inks={darkInks} />)}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, top: 0, overflow: 'hidden', pointerEvents: 'none' },
});
