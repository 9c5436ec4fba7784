import { chordSoundId, shapeId, shapePitches, shapesFor } from '../../music/theory/shapes.js';
import { usePreferences, useStores } from '../../stores/hooks.js';

const AUDITIONS = {
  guitar: { sound: 'steel-guitar', strum: true },
  ukulele: { sound: 'ukulele', strum: true },
  piano: { sound: 'grand-piano' },
};

/**
 * A chord's variations and the place of the one that this musician uses. `choose` remembers
 * another and sounds it. A shape sounds `shift` semitones away, as it would under a capo.
 */
export function useShapes(chord, instrument, shift = 0) {
  const { player, preferences } = useStores();
  const choiceKey = `${instrument} ${chordSoundId(chord)}`;
  const chosenId = usePreferences((state) => state.shapeChoices[choiceKey]);
  const shapes = shapesFor(chord, instrument);
  const chosenAt = Math.max(0, shapes.map(shapeId).indexOf(chosenId));

  function sound(shape) {
    const pitches = shapePitches(shape, instrument).map((pitch) => pitch + shift);
    player.getState().audition(pitches, AUDITIONS[instrument]);
  }

  function choose(shape) {
    const { shapeChoices, change } = preferences.getState();
    change({ shapeChoices: { ...shapeChoices, [choiceKey]: shapeId(shape) } });
    sound(shape);
  }

  return { shapes, chosenAt, sound, choose };
}
