import { transposeAbove } from '../harmony.js';
import { findMinimum } from './findMinimum.js';
import { BASS_MIN_PITCH } from './ranges.js';

const OCTAVE = 12;
const DEFAULT_ROOT_RANGE = 12;
/** A line may lead to a root this many semitones above the root range, where it then stays. */
const DEFAULT_ROOT_MARGIN = 4;

/**
 * Selects the octave of a chord's bass note: near `previousPitch`, and in the part's root range.
 * `allowsMargin` extends that range by `part.rootMargin`.
 */
export function selectRootPitch({ bass }, previousPitch, part, allowsMargin = false) {
  const {
    minRoot = BASS_MIN_PITCH,
    rootRange = DEFAULT_ROOT_RANGE,
    rootMargin = DEFAULT_ROOT_MARGIN,
  } = part;
  const lowPitch = transposeAbove(minRoot, bass);
  const highPitch = lowPitch + OCTAVE;
  const margin = allowsMargin || previousPitch === highPitch ? rootMargin : 0;
  if (highPitch > minRoot + rootRange + margin) return lowPitch;
  const center = minRoot + rootRange / 2;
  return findMinimum(
    [lowPitch, highPitch],
    (pitch) => Math.abs(pitch - (previousPitch ?? center)) + Math.abs(pitch - center) / 2
  );
}

/**
 * Moves each of `events` after the first by an octave if it is over an octave from the next. The
 * notes that lead to it by step move with it, down to `minPitch`.
 */
export function reduceLeaps(events, targetPitch, { minPitch = BASS_MIN_PITCH }) {
  let nextPitch = targetPitch;
  let nextShift = 0;
  for (let index = events.length - 1; index > 0; index--) {
    const event = events[index];
    const interval = nextPitch - event.pitch;
    const wasStep = Math.abs(interval - nextShift) <= 2;
    let shift = 0;
    if (Math.abs(interval) > OCTAVE) shift = Math.sign(interval) * OCTAVE;
    else if (wasStep && event.pitch + nextShift >= minPitch) shift = nextShift;
    event.pitch += shift;
    nextPitch = event.pitch;
    nextShift = shift;
  }
}
