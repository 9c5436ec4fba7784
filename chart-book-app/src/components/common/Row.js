import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import Touchable from './Touchable.js';
import Words from './Words.js';

/** A row to press in a Group or a Sheet. One that `leadsOn` ends in a chevron. */
export default function Row({
  label,
  detail,
  value,
  icon: Icon,
  danger,
  leadsOn,
  style,
  children,
  ...rest
}) {
  return (
    <Touchable
      label={label}
      accessibilityHint={[value, detail].filter(Boolean).join(', ')}
      style={[styles.row, style]}
      {...rest}
    >
      {Icon && <Icon color={danger ? colors.dangerText : colors.violetText} size={22} />}
      <View style={styles.texts}>
        <Words color={danger ? colors.dangerText : colors.text}>{label}</Words>
        {detail ? <Words look="small">{detail}</Words> : null}
      </View>
      {value === undefined ? null : <Words look="secondary">{value}</Words>}
      {children}
      {leadsOn && <ChevronRight color={colors.text} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: space.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    backgroundColor: colors.row,
  },
  texts: { flex: 1, gap: 2 },
});
