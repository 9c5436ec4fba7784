import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { usePlayer } from '../../stores/hooks.js';
import { heardBar } from './heardBar.js';
import RowEngraving from './RowEngraving.js';
import { useHeardCell } from './useHeardCell.js';

const NOWHERE = { x: 0, y: 0, width: 0, height: 0 };

/**
 * Lights the bar being heard. It is a window onto a copy of the rows in dark ink, so that moving
 * it from bar to bar draws nothing anew.
 */
export default function Highlight({ ownerId, rows, cells, inks, width, height }) {
  const isHeard = usePlayer((state) => Boolean(heardBar(state, ownerId)));
  const darkInks = useMemo(
    () => ({ ...inks, ink: inks.onSounding, faintInk: inks.onSounding }),
    [inks]
  );
  const lit = useSharedValue(NOWHERE);
  useHeardCell(ownerId, cells, (cell) => lit.set(cell ?? NOWHERE));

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
        {isHeard &&
          rows.map((row) => <RowEngraving key={row.cells[0].index} row={row} inks={darkInks} />)}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, top: 0, overflow: 'hidden', pointerEvents: 'none' },
});
