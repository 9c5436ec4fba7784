import { ActivityIndicator, StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, radius, space } from '../../constants/look.js';
import Touchable from './Touchable.js';
import Words from './Words.js';

const KINDS = {
  primary: { ground: colors.violet, ink: colors.text },
  secondary: { ground: colors.control, ink: colors.text },
  danger: { ground: colors.danger, ink: colors.page },
  plain: { ground: 'transparent', ink: colors.violetText },
};

/** `text` is drawn in place of `label` where a screen reader needs more words than the eye. */
export default function Button({
  label,
  text = label,
  icon: Icon,
  kind = 'primary',
  busy,
  disabled,
  style,
  ...rest
}) {
  const { ground, ink } = KINDS[kind];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: ground }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Icon && <Icon color={ink} size={20} />
      )}
      <Words look="strong" color={ink} style={styles.text}>
        {text}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
  },
  text: { flexShrink: 1, textAlign: 'center' },
});
