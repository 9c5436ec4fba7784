import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, colors } from '../../constants/look.js';
import { clamp } from '../../music/limits.js';

const DIRECTIONS = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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
  function nudge(action) {
    if (!DIRECTIONS[action]) return;
    const next = clamp(value + DIRECTIONS[action] * step, range);
    onChange?.(next);
    onRelease?.(next);
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={Math.round(range.min)}
      aria-valuemax={Math.round(range.max)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
      onKeyDown={({ nativeEvent }) => nudge(nativeEvent.key)}
      style={style}
    >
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
