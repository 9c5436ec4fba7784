import { meterOf } from '../chart/meter.js';
import { convertCellsToBeats, stepsInBar } from './forumBeats.js';

export const DEFAULT_BAR_WIDTH = 4;

/** Slashes, and alternates over empty cells, have no effect on the beats that a reader computes. */
const isTimedSlot = (slot, index) =>
  index === 0 || Boolean(slot.root || slot.isRest || slot.bass || (slot.fermata && !slot.isSlash));

/** The cell nearest to each slot's proportional position, strictly increasing and below `width`. */
function assignCellIndexes(slots, width, timeSig) {
  const { upper } = meterOf(timeSig);
  let cellIndex = -1;
  return slots.map(({ beat }, index) => {
    cellIndex = Math.max(cellIndex + 1, Math.round(((beat - 1) * width) / upper));
    return Math.min(cellIndex, width - slots.length + index);
  });
}

function createCellLayout(slots, width, timeSig) {
  const cellIndexes = assignCellIndexes(slots, width, timeSig);
  const timedSlots = slots
    .map((slot, index) => ({ ...slot, beat: cellIndexes[index], expectedBeat: slot.beat }))
    .filter(isTimedSlot);
  convertCellsToBeats(timedSlots, width, timeSig);
  const isExact = timedSlots.every(({ beat, expectedBeat }) => beat === expectedBeat);
  return { width, cellIndexes, isExact };
}

/**
 * The narrowest cell layout, of at least `minWidth` cells, from which a reader recovers the beats
 * of `slots`. If none exists, the nearest layout is returned with `isExact` false.
 * @param {object[]} slots The first must be on beat 1.
 * @returns {{width: number, cellIndexes: number[], isExact: boolean}}
 */
export function findCellLayout(slots, timeSig, minWidth) {
  const stepCount = stepsInBar(timeSig, slots.length);
  const maxWidth = Math.max(2 * stepCount, minWidth);
  for (let width = Math.max(minWidth, slots.length); width <= maxWidth; width++) {
    // Readers disagree about the beats of a bar whose width has no simple ratio to its step count.
    const isConventional = width <= 2 || width === DEFAULT_BAR_WIDTH || width % stepCount === 0;
    const layout = isConventional && createCellLayout(slots, width, timeSig);
    if (layout?.isExact) return layout;
  }
  return createCellLayout(slots, stepCount, timeSig);
}
