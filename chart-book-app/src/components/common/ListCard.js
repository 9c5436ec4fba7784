import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import CheckMark from './CheckMark.js';
import Touchable from './Touchable.js';
import Words from './Words.js';

/**
 * A row of a list. With `checked` given it is a checkbox. `badge` is pressed with the row;
 * `before` and the children are controls of their own, at its left and right.
 */
export default function ListCard({
  title,
  detail,
  label = title,
  checked,
  badge,
  before,
  children,
  ...rest
}) {
  const isCheckbox = checked !== undefined;
  return (
    <View style={[styles.card, checked && styles.checked]}>
      {before}
      <Touchable
        label={label}
        accessibilityHint={detail}
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={checked}
        style={[styles.main, before && styles.afterControl, children && styles.beforeControl]}
        {...rest}
      >
        {isCheckbox && <CheckMark checked={checked} />}
        <View style={styles.texts}>
          <Words numberOfLines={1}>{title}</Words>
          {detail ? (
            <Words look="secondary" numberOfLines={1}>
              {detail}
            </Words>
          ) : null}
        </View>
        {badge}
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 6,
    borderRadius: radius.listRow,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  checked: { borderColor: colors.violet },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
  },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: 0 },
  texts: { flex: 1, gap: 1 },
});
