import { memo } from 'react';
import { hasKnownTones } from '../../music/theory/chordTones.js';
import { getCardLayout } from './cardLayout.js';
import ShapeCard from './ShapeCard.js';
import UnknownChordCard from './UnknownChordCard.js';
import { useShapes } from './useShapes.js';

/** The user's preferred shape for `chord`. A press plays it and calls `onSelect`. */
export default memo(function ChordCard({ chord, instrument, height, shift, onSelect, ...rest }) {
  const { shapes, chosenAt, sound } = useShapes(chord, instrument, shift);
  const shape = shapes[chosenAt];
  const frameProps = { chord, layout: getCardLayout(instrument, height), ...rest };

  function handlePress() {
    sound(shape);
    onSelect?.(chord);
  }

  return hasKnownTones(chord) ? (
    <ShapeCard shape={shape} instrument={instrument} onPress={handlePress} {...frameProps} />
  ) : (
    <UnknownChordCard onPress={() => onSelect(chord)} {...frameProps} />
  );
});
