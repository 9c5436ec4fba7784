import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tint } from '../../constants/look.js';
import Touchable from './Touchable.js';
import { useScreenShape } from './useScreenShape.js';
import Words from './Words.js';

/** A large action, with a coloured edge and an icon disc. */
export default function ActionCard({
  label,
  detail,
  icon: Icon,
  color = colors.violetText,
  style,
  ...rest
}) {
  const { isShort } = useScreenShape();
  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      style={[styles.card, { borderLeftColor: color }, style]}
      {...rest}
    >
      <View style={[styles.disc, { backgroundColor: tint(color, 0.16) }]}>
        <Icon color={color} size={22} />
      </View>
      <View style={styles.texts}>
        <Words look="strong">{label}</Words>
        <Words look="secondary">{detail}</Words>
      </View>
      {!isShort && <ChevronRight color={colors.secondaryText} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderLeftWidth: 4,
    backgroundColor: colors.panel,
  },
  disc: { padding: 11, borderRadius: radius.round },
  texts: { flex: 1, gap: 2 },
});
