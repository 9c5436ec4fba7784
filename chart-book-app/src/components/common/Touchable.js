import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be pressed. It has a role and a label, and shows that it was pressed. */
export default function Touchable({ label, role = 'button', disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
