import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tint } from '../../constants/look.js';
import Words from './Words.js';

/** A message that stays on the screen. Its children go under the text. */
export default function Banner({ message, isFailure, style, children }) {
  const [Icon, color] = isFailure ? [TriangleAlert, colors.dangerText] : [Info, colors.teal];
  return (
    <View style={[styles.banner, { backgroundColor: tint(color, 0.12) }, style]}>
      <Icon color={color} size={20} />
      <View style={styles.body}>
        <Words look="secondary" role={isFailure ? 'alert' : 'status'} color={colors.text}>
          {message}
        </Words>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: radius.row },
  body: { flex: 1, justifyContent: 'center', gap: space.sm },
});
