import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, radius } from '../../constants/look.js';
import Touchable from './Touchable.js';

/** A round button. A `bare` one has no disc behind its icon. */
export default function IconButton({
  icon: Icon,
  color = colors.text,
  fill = 'none',
  bare,
  style,
  ...rest
}) {
  return (
    <Touchable style={[styles.button, !bare && styles.disc, style]} {...rest}>
      <Icon color={color} fill={fill} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disc: { backgroundColor: colors.control },
});
