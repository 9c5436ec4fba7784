import { StyleSheet, View } from 'react-native';
import { colors, radius, tint } from '../../constants/look.js';
import { usePlayer } from '../../stores/hooks.js';

const DOT = 7;

export default function BeatDots() {
  const beats = usePlayer((state) => state.bar?.beats ?? 0);
  const beat = usePlayer((state) => state.beat);
  return (
    <View style={styles.dots}>
      {Array.from({ length: beats }, (_, index) => (
        <View key={index} style={[styles.dot, index === beat && styles.lit]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { height: DOT, maxWidth: 40, flexDirection: 'row', gap: 2 },
  dot: {
    width: DOT,
    flexShrink: 1,
    borderRadius: radius.round,
    backgroundColor: tint(colors.text, 0.3),
  },
  lit: { backgroundColor: colors.gold },
});
