import { meterOf } from '../chart/meter.js';
import { internSingleChord } from './internChords.js';

// A cell of a forum chart is not a beat: a chord starts at its proportional place in its own bar,
// rounded to a step of the meter. A step is one beat, but for these.
const STEPS = new Map(
  Object.entries({ '2/4': 0.5, '2/2': 0.5, '3/2': 0.75, '6/4': 1.5, '6/8': 2, '9/8': 3, '12/8': 3 })
);

/** How many steps a bar has when it holds `chordCount` chords. */
export function stepsInBar(timeSig, chordCount) {
  let steps = meterOf(timeSig).upper / (STEPS.get(timeSig) ?? 1);
  while (steps < chordCount) steps *= 2;
  return steps;
}

/**
 * Replaces, in place, the cell index in each chord's `beat` with its beat. The first chord starts
 * the bar, which is `width` cells wide.
 */
export function convertCellsToBeats(chords, width, timeSig) {
  if (chords.length === 0) return;
  const { upper } = meterOf(timeSig);
  const firstCell = chords[0].beat;
  const span = width - firstCell;
  const isHalved = chords.length === 2 && (chords[1].beat - firstCell) * 2 === span;
  const splitsEvenly = isHalved && (timeSig === '3/4' || timeSig === '6/8');
  const stepCount = splitsEvenly ? 2 : stepsInBar(timeSig, chords.length);
  let step = -1;
  for (let index = 0; index < chords.length; index++) {
    step = Math.max(step + 1, Math.round(((chords[index].beat - firstCell) * stepCount) / span));
    const maxStep = stepCount - chords.length + index;
    chords[index].beat = 1 + (Math.min(step, maxStep) * upper) / stepCount;
  }
}

/**
 * Slashes, and alternates over empty cells, never move a chord. Each takes the free step nearest to
 * its place. Where there is none, a slash is left out and an alternate goes between its neighbours.
 */
function fitBetweenChords(slots, chords, shareOf, timeSig) {
  const { upper } = meterOf(timeSig);
  const steps = slots.length === upper ? upper : stepsInBar(timeSig, chords.length);
  const fitted = [];
  let chordsPassed = 0;
  for (const slot of slots) {
    if (slot === chords[chordsPassed]) {
      chordsPassed++;
      fitted.push(slot);
      continue;
    }
    const { isEmptyCell, ...shown } = slot;
    if (fitted.length === 0 && chords.length > 0) {
      Object.assign(chords[0], { ...shown, ...chords[0] });
      continue;
    }
    const after = fitted.at(-1)?.beat ?? 0;
    const before = chords[chordsPassed]?.beat ?? upper + 1;
    const firstFree = Math.floor(((after - 1) * steps) / upper) + 1;
    const beat = 1 + (Math.max(firstFree, Math.floor(shareOf(slot) * steps)) * upper) / steps;
    if (beat < before) fitted.push({ ...shown, beat });
    else if (shown.alternate || shown.fermata)
      fitted.push({ ...shown, beat: (after + before) / 2 });
  }
  return fitted;
}

const isChordCell = (slot) => Boolean(slot.root) || !(slot.isEmptyCell || slot.isSlash);

/** A stretch's slots, with their cell numbers turned into beats. */
export function placeOnBeats(slots, width, timeSig) {
  if (slots.length === 1 && isChordCell(slots[0])) {
    slots[0].beat = 1;
    return internSingleChord(slots);
  }
  if (slots.every(isChordCell)) {
    convertCellsToBeats(slots, width, timeSig);
    return slots;
  }
  const opener = slots.find((slot) => !slot.isEmptyCell);
  const firstCell = opener?.beat ?? 0;
  const chords = slots.filter((slot) => slot === opener || isChordCell(slot));
  convertCellsToBeats(chords, width, timeSig);
  const shareOf = (slot) => (slot.beat - firstCell) / (width - firstCell || 1);
  return fitBetweenChords(slots, chords, shareOf, timeSig);
}
