import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, radius, space } from '../../constants/look.js';
import Touchable from './Touchable.js';
import Words from './Words.js';

/** One of a set of choices. Pass `role="checkbox"` for one that stands alone. */
export default function Chip({
  label,
  text = label,
  icon: Icon,
  chosen = false,
  role = 'radio',
  style,
  ...rest
}) {
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={chosen}
      style={[styles.chip, chosen && styles.chosen, style]}
      {...rest}
    >
      {Icon && <Icon color={colors.text} size={16} />}
      <Words numberOfLines={1} style={styles.text}>
        {text}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.row,
  },
  chosen: { borderColor: colors.violet, backgroundColor: colors.violet },
  text: { flexShrink: 1, fontSize: 14, fontWeight: '600' },
});
