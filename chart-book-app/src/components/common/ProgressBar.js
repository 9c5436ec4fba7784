import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';

/** `fraction` runs from 0 to 1. */
export default function ProgressBar({ label, fraction, color = colors.teal }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.groove}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  groove: {
    height: space.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.strongBorder,
  },
  done: { height: '100%', borderRadius: radius.round },
});
