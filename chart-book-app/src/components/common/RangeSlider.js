import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, colors } from '../../constants/look.js';
import { clamp } from '../../music/limits.js';
import { adjustable } from './adjustable.js';

/** The library's slider takes no keys in a browser, so the frame around it is the control. */
export default function RangeSlider({
  label,
  value,
  valueText,
  range,
  step = 1,
  color = colors.teal,
  onChange,
  onRelease,
  style,
}) {
  function handleNudge(direction) {
    const next = clamp(value + direction * step, range);
    onChange?.(next);
    onRelease?.(next);
  }

  // Slider treats a `value` of 0 as unset and draws it at the minimum, so it gets offsets from that.
  return (
    <View {...adjustable({ label, value, valueText, range, onNudge: handleNudge })} style={style}>
      <View aria-hidden>
        <Slider
          tapToSeek
          value={value - range.min}
          maximumValue={range.max - range.min}
          step={step}
          minimumTrackTintColor={color}
          maximumTrackTintColor={colors.strongBorder}
          thumbTintColor={colors.text}
          onValueChange={(offset) => onChange?.(range.min + offset)}
          onSlidingComplete={(offset) => onRelease?.(range.min + offset)}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
});
