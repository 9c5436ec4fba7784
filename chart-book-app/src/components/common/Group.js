import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import Words from './Words.js';

/** A titled panel of rows, as in Settings. */
export default function Group({ title, note, children }) {
  return (
    <View style={styles.group}>
      {title ? (
        <Words look="subheading" role="heading" aria-level={2}>
          {title}
        </Words>
      ) : null}
      {note ? <Words look="secondary">{note}</Words> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
});
