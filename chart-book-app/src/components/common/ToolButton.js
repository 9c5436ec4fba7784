import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/look.js';
import Touchable from './Touchable.js';
import Words from './Words.js';

/** An icon over a word, sharing a toolbar equally with its neighbours. */
export default function ToolButton({
  label,
  text = label,
  icon: Icon,
  color = colors.secondaryText,
  style,
  ...rest
}) {
  return (
    <Touchable label={label} style={[styles.tool, style]} {...rest}>
      <Icon color={color} size={20} />
      <Words look="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {text}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: { flex: 1, minHeight: space.xxl, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
