import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { boxAround, onBox } from './boxes.js';

/** Shades the part of one row that lies in `span`, a shared value that follows the finger. */
export default function LoopShade({ cells, span, color }) {
  const reach = useAnimatedStyle(() => {
    const box = boxAround(cells, span.get());
    return { width: box ? box.width : 0, transform: [{ translateX: box ? box.x : 0 }] };
  });
  const line = onBox({ ...cells[0], x: 0, width: 0 });
  return <Animated.View testID="loop-shade" style={[line, { backgroundColor: color }, reach]} />;
}
