import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import PageScroll from './PageScroll.js';
import { useScreenShape } from './useScreenShape.js';
import Words from './Words.js';

/** Fills a screen that has nothing to show. Its children are what to do next. */
export default function EmptyState({ icon: Icon, title, message, children }) {
  const { isShort } = useScreenShape();
  return (
    <PageScroll>
      <View style={[styles.middle, isShort && styles.fullWidth]}>
        {Icon && !isShort && (
          <View style={styles.disc}>
            <Icon color={colors.violetText} size={32} />
          </View>
        )}
        <Words look="heading" role="heading" aria-level={2} style={styles.text}>
          {title}
        </Words>
        <Words look="secondary" style={styles.text}>
          {message}
        </Words>
        <View style={[styles.actions, isShort && styles.actionRow]}>{children}</View>
      </View>
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  disc: {
    alignSelf: 'center',
    padding: 20,
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.violetTile,
  },
  text: { textAlign: 'center' },
  actions: { gap: 12, marginTop: space.md },
  fullWidth: { maxWidth: '100%' },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
