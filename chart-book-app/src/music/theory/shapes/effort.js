import { pressedStrings } from './fingering.js';
import { MUTED, frettedPitches, pressedRange } from './neck.js';

// By the distance from the lowest pressed fret to the highest.
const SPAN_EFFORT = [0, 0.2, 0.8, 2.2];
// By the first string that is played.
const THIN_EFFORT = [0, 0.1, 1.2, 4];
const MUDDY_BELOW = 50;

const isPlayed = (fret) => fret !== MUTED;

function getMuteEffort(frets, playedCount) {
  const first = frets.findIndex(isPlayed);
  const last = frets.findLastIndex(isPlayed);
  const gaps = last - first + 1 - playedCount;
  // The finger on the bass note damps the next string by itself.
  const isDamped = frets[first] > 0 && frets[first + 1] === MUTED;
  return THIN_EFFORT[first] + 0.45 * (frets.length - 1 - last) + gaps * (isDamped ? 0.9 : 2.5);
}

function getRoughness(pitches) {
  const sorted = [...pitches].sort((a, b) => a - b);
  let roughness = 0;
  for (let index = 1; index < sorted.length; index++) {
    const interval = sorted[index] - sorted[index - 1];
    if (interval === 1) roughness += 1;
    if (interval < 4 && sorted[index] < MUDDY_BELOW) roughness += 1.5;
  }
  return roughness;
}

/** How far frets are from easy and clear, whatever the fingers: 0 is open strings that ring. */
export function placeEffort(frets, tuning) {
  const { lowest, highest } = pressedRange(frets);
  const pitches = frettedPitches(frets, tuning);
  const strandedOpenStrings = highest > 4 && frets.includes(0) ? 2.5 : 0;
  return (
    SPAN_EFFORT[highest - lowest] +
    0.35 * highest +
    strandedOpenStrings +
    getMuteEffort(frets, pitches.length) +
    getRoughness(pitches)
  );
}

/** What a fingering adds: each finger and barre, and each stretch between neighbouring fingers. */
export function handEffort({ frets, fingers, barres = [] }) {
  const pressed = pressedStrings(frets);
  const strain = pressed.slice(1).reduce((sum, string, place) => {
    const before = pressed[place];
    const stretch = frets[string] - frets[before] - (fingers[string] - fingers[before]);
    const reachBack = fingers[before] > 1 ? before - string - 2 : 0;
    return sum + 0.8 * Math.max(0, stretch) + 0.8 * Math.max(0, reachBack);
  }, 0);
  return 0.5 * new Set(fingers.filter(Boolean)).size + 0.7 * barres.length + strain;
}
