import { StyleSheet, TextInput, View } from 'react-native';
import { TOUCH_TARGET, colors, radius, space, textStyles } from '../../constants/look.js';
import Words from './Words.js';

/**
 * A labelled text input with its error or hint under it. `accessory` is a button inside its right
 * end. Other props go to the input.
 */
export default function Field({ label, error, hint, accessory, style, inputStyle, ...rest }) {
  return (
    <View style={[styles.field, style]}>
      <Words look="secondary">{label}</Words>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.hintText}
          style={[
            styles.input,
            error && styles.invalid,
            accessory && styles.withAccessory,
            inputStyle,
          ]}
          {...rest}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {error ? (
        <Words look="error" role="alert">
          {error}
        </Words>
      ) : null}
      {hint && !error ? <Words look="small">{hint}</Words> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    ...textStyles.body,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.listRow,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.row,
  },
  withAccessory: { paddingRight: TOUCH_TARGET },
  accessory: { position: 'absolute', top: 0, right: 0 },
  invalid: { borderColor: colors.danger },
});
