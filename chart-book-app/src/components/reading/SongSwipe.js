import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SLOP = 20;
const SHORTEST_SWIPE = 60;

/** A swipe to the left calls `onStep(1)`, and one to the right `onStep(-1)`. */
export default function SongSwipe({ onStep, children }) {
  const swipe = Gesture.Pan()
    .enabled(Boolean(onStep))
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onEnd(({ translationX }, isFinished) => {
      if (isFinished && Math.abs(translationX) > SHORTEST_SWIPE) onStep(-Math.sign(translationX));
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
