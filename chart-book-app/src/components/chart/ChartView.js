import { memo, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { chartInks } from '../../constants/look.js';
import { usePreferences } from '../../stores/hooks.js';
import ChartPage from './ChartPage.js';

/**
 * Fills its parent with the chart of `song`, drawn as given: transpose it first.
 * @param {object} props
 * @param {boolean} [props.numbers]
 * @param {string} [props.ownerId] Lights the bar being heard while the player has this owner.
 * @param {{startMeasure: number, endMeasure: number, beat?: number}} [props.selection]
 * @param {{startMeasure: number, endMeasure: number}} [props.loop]
 * @param {(loop: object) => void} [props.onLoop] Turns on dragging across bars.
 * @param {(index: number, fractionAcross: number) => void} [props.onPressMeasure]
 * @param {(index: number) => void} [props.onPressSection]
 * @param {() => void} [props.onAddMeasure] Adds a + after the last bar, and keeps the size steady.
 * @param {object} [props.ref] Gets `turnPage(direction)`.
 */
export default memo(function ChartView(props) {
  const inks = usePreferences((state) => (state.paperChart ? chartInks.paper : chartInks.dark));
  const frame = useRef(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  // A screen behind another measures nothing in a browser, and keeps the chart that it had.
  function resize(box) {
    if (!box?.width || !box.height) return;
    setWidth(Math.round(box.width));
    setHeight(Math.round(box.height));
  }

  // Measuring before the first paint spares a blank frame.
  useLayoutEffect(() => resize(frame.current.getBoundingClientRect?.()), []);

  return (
    <View
      ref={frame}
      testID="chart"
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
      style={[styles.frame, { backgroundColor: inks.ground }]}
    >
      {width > 0 && (
        <ChartPage key={props.ownerId} {...props} inks={inks} width={width} height={height} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
