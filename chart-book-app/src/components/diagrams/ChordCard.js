import { memo } from 'react';
import ShapeCard from './ShapeCard.js';
import { useShapes } from './useShapes.js';

/** The shape that this musician uses for a chord. A tap sounds it, and tells `onSelect`. */
export default memo(function ChordCard({ chord, instrument, shift, onSelect, ...card }) {
  const { shapes, chosenAt, sound } = useShapes(chord, instrument, shift);
  const shape = shapes[chosenAt];

  function handlePress() {
    sound(shape);
    onSelect?.(chord);
  }

  return (
    <ShapeCard
      chord={chord}
      shape={shape}
      instrument={instrument}
      onPress={handlePress}
      {...card}
    />
  );
});
