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

  return (
    <View {...adjustable({ label, value, valueText, range, onNudge: handleNudge })} style={style}>
      <View aria-hidden>
        <Slider
          tapToSeek
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          minimumTrackTintColor={color}
          maximumTrackTintColor={colors.strongBorder}
          thumbTintColor={colors.text}
          onValueChange={onChange}
          onSlidingComplete={onRelease}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
});
