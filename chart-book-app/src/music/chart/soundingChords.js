import { meterOf, timeSigsOf } from './meter.js';

/** @typedef {{beat: number} & (import('./song.js').Chord | {isRest: true})} SoundingChord */

const SILENCE = { isRest: true };

function resolveSlot(slot, before) {
  const { beat } = slot;
  if (slot.isRest) return { beat, isRest: true };
  const { root, quality, bass: carriedBass } = slot.root ? slot : before;
  const bass = slot.bass ?? carriedBass;
  if (root) return bass ? { beat, root, quality, bass } : { beat, root, quality };
  // A bass note with no chord before it is played as a bare fifth, which claims no third.
  return bass ? { beat, root: bass, quality: '5' } : { beat, isRest: true };
}

function resolveSlots(slots, before) {
  let chord = before;
  const fromBeatOne = slots[0]?.beat === 1 ? slots : [{ beat: 1 }, ...slots];
  return fromBeatOne.map((slot) => (chord = resolveSlot(slot, chord)));
}

function refit(chords, fromTimeSig, toTimeSig) {
  if (fromTimeSig === toTimeSig) return chords;
  const scale = meterOf(toTimeSig).upper / meterOf(fromTimeSig).upper;
  return chords.map((chord) => ({ ...chord, beat: 1 + (chord.beat - 1) * scale }));
}

/**
 * What sounds in each written measure, with repeat signs, slashes and lone bass notes resolved to
 * whole chords. Every measure has a chord or a rest on beat 1.
 * @returns {SoundingChord[][]}
 */
export function soundingChords(song) {
  const timeSigs = timeSigsOf(song);
  const bars = [];
  song.measures.forEach((measure, index) => {
    const source = measure.simile ? index - (measure.simile === 'bar' ? 1 : 2) : -1;
    bars.push(
      source >= 0
        ? refit(bars[source], timeSigs[source], timeSigs[index])
        : resolveSlots(measure.chords, bars[index - 1]?.at(-1) ?? SILENCE)
    );
  });
  return bars;
}
