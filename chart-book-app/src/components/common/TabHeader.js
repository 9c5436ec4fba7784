import { StyleSheet, View } from 'react-native';
import { colors, space, tint } from '../../constants/look.js';
import { useScreenShape } from './useScreenShape.js';
import Words from './Words.js';

/** The head of a tab. Its children are the actions at the right. */
export default function TabHeader({ title, subtitle, children }) {
  const { isShort } = useScreenShape();
  return (
    <View style={[styles.header, isShort && styles.short]}>
      <View style={[styles.titles, isShort && styles.oneLine]}>
        <Words look="title" role="heading" numberOfLines={1}>
          {title}
        </Words>
        <Words look="secondary" numberOfLines={1} style={styles.subtitle}>
          {subtitle}
        </Words>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    paddingTop: space.lg,
    paddingBottom: 14,
    borderBottomWidth: 2,
    borderBottomColor: tint(colors.gold, 0.3),
  },
  short: { paddingTop: space.xs, paddingBottom: space.xs },
  titles: { flex: 1 },
  oneLine: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  subtitle: { flexShrink: 1 },
});
