import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, colors, radius } from '../../constants/look.js';
import { HAND_FONT } from '../../music/chart/layout/glyphs.js';
import Touchable from '../common/Touchable.js';
import Words from '../common/Words.js';

/** A key that shows an `icon`, a `sign` in the chart's lettering, a `word`, or its children. */
export default function PadKey({
  icon: Icon,
  sign,
  word,
  isActive,
  outlined,
  style,
  children,
  ...rest
}) {
  return (
    <Touchable aria-pressed={isActive} style={[styles.touchTarget, style]} {...rest}>
      <View style={[styles.key, outlined && styles.outlined, isActive && styles.active]}>
        {Icon && <Icon color={colors.text} size={word ? 16 : 20} />}
        {sign ? (
          <Words allowFontScaling={false} numberOfLines={1} style={styles.sign}>
            {sign}
          </Words>
        ) : null}
        {word ? (
          <Words look="small" color={colors.text} allowFontScaling={false} numberOfLines={1}>
            {word}
          </Words>
        ) : null}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flex: 1, minHeight: TOUCH_TARGET, padding: 2.5 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.listRow,
    backgroundColor: colors.control,
  },
  outlined: { borderWidth: 1, borderColor: colors.strongBorder, backgroundColor: 'transparent' },
  active: { backgroundColor: colors.violet },
  sign: { fontFamily: HAND_FONT, fontSize: 20, lineHeight: 28 },
});
