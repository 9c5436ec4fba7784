import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, tint } from '../../constants/look.js';
import { usePlayer } from '../../stores/hooks.js';
import { onBox } from './boxes.js';
import { heardBar } from './heardBar.js';
import { spokenMeasure } from './spokenMeasure.js';

/** What a finger and a screen reader find over an engraved bar. `drag` is a gesture that starts on it. */
export default memo(function MeasureTarget({
  cell,
  measure,
  numbersKey,
  ownerId,
  isSelected,
  drag,
  onPress,
  t,
}) {
  const isSounding = usePlayer((state) => heardBar(state, ownerId)?.measure === cell.index);
  const spoken = {
    'aria-label': spokenMeasure(measure, cell.index, t, numbersKey),
    'aria-current': isSounding || undefined,
    testID: `bar-${cell.index + 1}`,
  };
  if (!onPress) return <View accessible role="img" {...spoken} style={onBox(cell)} />;

  // A touch has `locationX`, a click has `offsetX`, and a key has neither.
  const handlePress = ({ nativeEvent }) =>
    onPress(cell.index, (nativeEvent?.locationX ?? nativeEvent?.offsetX ?? 0) / cell.width);

  return (
    <Pressable
      role="button"
      aria-pressed={isSelected}
      {...spoken}
      onPress={handlePress}
      style={({ pressed }) => [onBox(cell), pressed && styles.pressed]}
    >
      {drag && (
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.handle} />
        </GestureDetector>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  pressed: { backgroundColor: tint(colors.violetText, 0.2) },
  handle: { flex: 1 },
});
