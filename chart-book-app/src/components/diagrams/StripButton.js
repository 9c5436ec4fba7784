import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, radius } from '../../constants/look.js';
import Touchable from '../common/Touchable.js';
import Words from '../common/Words.js';

export default function StripButton({ icon: Icon, text, ...rest }) {
  return (
    <Touchable style={styles.button} {...rest}>
      <Icon color={colors.violetText} size={18} />
      <Words look="small" color={colors.text} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {text}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minWidth: 54,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.listRow,
    backgroundColor: colors.row,
  },
});
