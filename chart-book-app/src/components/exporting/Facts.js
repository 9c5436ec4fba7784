import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import Words from '../common/Words.js';

/** What a file will hold, as `[label, value]` rows. A row with no value is left out. */
export default function Facts({ rows }) {
  return (
    <View style={styles.facts}>
      {rows
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.row}>
            <Words look="secondary">{label}</Words>
            <Words look="secondary" color={colors.text} style={styles.value}>
              {value}
            </Words>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { borderTopWidth: 1, borderColor: colors.border },
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  value: { flex: 1, fontWeight: '600', textAlign: 'right' },
});
