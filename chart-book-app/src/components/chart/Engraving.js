import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, TSpan, Text } from 'react-native-svg';
import { svgElements } from '../../music/chart/layout/marks.js';

const SHAPES = { path: Path, rect: Rect, text: Text, tspan: TSpan };

function draw({ tag, attributes, children, text }, key) {
  const Shape = SHAPES[tag];
  return (
    <Shape key={key} {...attributes}>
      {text ?? children?.map(draw)}
    </Shape>
  );
}

/** Draws marks in `inks`. It is only a picture: whoever uses it gives the label. */
export default memo(function Engraving({ marks, inks, width, height }) {
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={width} height={height}>
        {svgElements(marks, inks).map(draw)}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none', userSelect: 'none' },
});
