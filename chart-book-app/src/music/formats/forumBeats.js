import { meterOf } from '../chart/meter.js';

// A cell of a forum chart is not a beat: a chord starts at its proportional place in its own bar,
// rounded to a step of the meter. A step is one beat, but for these.
const STEPS = { '2/4': 0.5, '2/2': 0.5, '3/2': 0.75, '6/4': 1.5, '6/8': 2, '9/8': 3, '12/8': 3 };

/** How many steps a bar has when it holds `chordCount` chords. */
export function stepsInBar(timeSig, chordCount) {
  let steps = meterOf(timeSig).upper / (STEPS[timeSig] ?? 1);
  while (steps < chordCount) steps *= 2;
  return steps;
}

/** The beats of the chords in `cells` of a bar `width` cells wide. The first starts the bar. */
export function beatsOfCells(cells, width, timeSig) {
  const { upper } = meterOf(timeSig);
  const [first] = cells;
  const span = width - first;
  const isHalved = cells.length === 2 && (cells[1] - first) * 2 === span;
  if (isHalved && (timeSig === '3/4' || timeSig === '6/8')) return [1, 1 + upper / 2];

  const steps = stepsInBar(timeSig, cells.length);
  let step = -1;
  return cells.map((cell, index) => {
    step = Math.max(step + 1, Math.round(((cell - first) * steps) / span));
    return 1 + (Math.min(step, steps - cells.length + index) * upper) / steps;
  });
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
    else if (shown.alternate || shown.fermata) fitted.push({ ...shown, beat: (after + before) / 2 });
  }
  return fitted;
}

/** A stretch's slots, with their cell numbers turned into beats. */
export function placeOnBeats(slots, width, timeSig) {
  if (slots.length === 1 && !slots[0].isEmptyCell) {
    slots[0].beat = 1;
    return slots;
  }
  const opener = slots.find((slot) => !slot.isEmptyCell);
  const firstCell = opener?.beat ?? 0;
  const chords = slots.filter((slot) => slot === opener || !(slot.isEmptyCell || slot.isSlash));
  const cells = chords.map((slot) => slot.beat);
  beatsOfCells(cells, width, timeSig).forEach((beat, index) => (chords[index].beat = beat));
  if (chords.length === slots.length) return chords;
  const shareOf = (slot) => (slot.beat - firstCell) / (width - firstCell || 1);
  return fitBetweenChords(slots, chords, shareOf, timeSig);
}
