import { clamp } from '../../limits.js';
import { meterOf } from '../meter.js';
import {
  MAX_KEYPAD_CHORDS,
  createCursor,
  updateMeasure,
  getCursorMeasure,
  getCursorTimeSig,
  updateCursor,
} from './draft.js';

export const moveCursor = ({ song }, measure, slot) => ({
  song,
  cursor: createCursor(clamp(measure, { min: 0, max: song.measures.length }), slot),
});

/** Moves the cursor to the chord that sounds at `fraction` (0 to 1) of `measure`. */
export function moveCursorToFraction(draft, measure, fraction) {
  const moved = moveCursor(draft, measure);
  const beat = 1 + fraction * meterOf(getCursorTimeSig(moved)).upper;
  const startedCount = getCursorMeasure(moved).chords.filter((slot) => slot.beat <= beat).length;
  return moveCursor(draft, measure, Math.max(0, startedCount - 1));
}

/** If the cursor is past the end, creates that measure before advancing. */
export function moveToNextMeasure(draft) {
  const isNew = draft.cursor.measure === draft.song.measures.length;
  return moveCursor(isNew ? updateMeasure(draft, {}) : draft, draft.cursor.measure + 1);
}

function advanceSlot(draft, slotCount) {
  const { measure, slot } = draft.cursor;
  return slot + 1 < slotCount ? moveCursor(draft, measure, slot + 1) : moveToNextMeasure(draft);
}

/** Moves to the next existing chord, or else to the next measure. */
export const moveToNextChord = (draft) => advanceSlot(draft, getCursorMeasure(draft).chords.length);

/**
 * Like `moveToNextChord`, but stops on a new slot while the measure has fewer than
 * MAX_KEYPAD_CHORDS.
 */
export function moveToNextSlot(draft) {
  const { length } = getCursorMeasure(draft).chords;
  return advanceSlot(draft, length < MAX_KEYPAD_CHORDS ? length + 1 : length);
}

export function moveToPreviousChord(draft) {
  const { measure, slot } = draft.cursor;
  if (slot > 0 || measure === 0) return moveCursor(draft, measure, Math.max(0, slot - 1));
  return moveCursorToFraction(draft, measure - 1, 1);
}

export const extendSelection = (draft, measure) =>
  updateCursor(moveCursor(draft, measure), { anchor: draft.cursor.anchor });

/** Selects from the section mark at or before the cursor up to the next one. */
export function selectSection(draft) {
  const { measures } = draft.song;
  let start = Math.min(draft.cursor.measure, measures.length - 1);
  let end = start;
  while (start > 0 && !measures[start].sectionLabel) start--;
  while (end + 1 < measures.length && !measures[end + 1].sectionLabel) end++;
  return extendSelection(moveCursor(draft, start), end);
}
