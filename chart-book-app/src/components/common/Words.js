import { Text } from 'react-native';
import { textStyles } from '../../constants/look.js';

const LARGEST_SCALE = 1.6;

/** All text outside the chart. `look` names one of `textStyles`. */
export default function Words({ look = 'body', color, style, ...rest }) {
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_SCALE}
      style={[textStyles[look], color && { color }, style]}
      {...rest}
    />
  );
}
