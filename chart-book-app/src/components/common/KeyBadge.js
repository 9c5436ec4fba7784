import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import { printedKey } from '../../music/theory/keys.js';
import Words from './Words.js';

export default function KeyBadge({ songKey, text = printedKey(songKey), icon: Icon }) {
  return (
    <View style={styles.badge}>
      {Icon && <Icon color={colors.onVioletTile} size={14} />}
      <Words look="strong" color={colors.onVioletTile}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 40,
    minHeight: space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.listRow,
    backgroundColor: colors.violetTile,
  },
});
