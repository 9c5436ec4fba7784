import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READING_WIDTH, colors } from '../../constants/look.js';

/**
 * The ground of a screen, clear of the system's bars and the keyboard. A `wide` one fills a tablet.
 * `openBottom` is for a screen whose bottom edge is a bar that keeps clear by itself.
 */
export default function Page({ wide, openBottom, style, children }) {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const clear = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: openBottom ? 0 : bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.ground, style]}>
      <View style={[styles.content, !wide && styles.narrow, clear]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  content: { flex: 1, width: '100%' },
  narrow: { maxWidth: READING_WIDTH },
});
