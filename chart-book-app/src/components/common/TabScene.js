import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * Removes an inactive tab from the keyboard focus order in a browser. Phones detach it natively.
 * `display: none` is not used because it resets the measured layout of a FlashList.
 */
export default function TabScene({ children }) {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
