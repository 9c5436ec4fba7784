import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * Hides an inactive screen in a browser, which removes it from the keyboard focus order. Phones
 * detach it natively. With `display: none`, a FlashList would measure every row at zero height,
 * render all of them and lose its scroll position.
 */
function ScreenVisibility({ children }) {
  const isFocused = useIsFocused();
  return <View style={[styles.screen, !isFocused && styles.hidden]}>{children}</View>;
}

/** The `screenLayout` prop of a navigator. */
export const renderScreenLayout = ({ children }) => <ScreenVisibility>{children}</ScreenVisibility>;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
