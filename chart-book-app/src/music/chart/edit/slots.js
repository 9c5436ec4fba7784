import { meterOf } from '../meter.js';
import { repairPairRepeats } from './bars.js';
import {
  isBlankMeasure,
  hasDefaultBeats,
  updateMeasure,
  getCursorMeasure,
  getCursorSlot,
  distributeSlots,
  getCursorTimeSig,
  updateCursor,
  mergeFields,
} from './draft.js';
import { moveCursor, moveToPreviousChord } from './moves.js';

const SHIFT_BEATS = 0.5;

const getEndBeat = (timeSig) => meterOf(timeSig).upper + 1;

/** Appends an empty slot. Default beats are redistributed; custom beats are preserved. */
function appendSlot(slots, timeSig) {
  if (hasDefaultBeats(slots, timeSig)) return distributeSlots([...slots, {}], timeSig);
  const lastBeat = slots.at(-1).beat;
  const nextBeat = Math.floor(lastBeat) + 1;
  return [
    ...slots,
    { beat: nextBeat < getEndBeat(timeSig) ? nextBeat : (lastBeat + getEndBeat(timeSig)) / 2 },
  ];
}

function setChords(draft, chords) {
  const updated = updateMeasure(draft, { chords, simile: undefined });
  return getCursorMeasure(draft).simile ? repairPairRepeats(updated) : updated;
}

/** Merges `fields` into the cursor's slot, creating the slot if necessary. */
export function updateSlot(draft, fields) {
  const { chords } = getCursorMeasure(draft);
  const slots = getCursorSlot(draft) ? chords : appendSlot(chords, getCursorTimeSig(draft));
  return setChords(
    draft,
    slots.map((slot, i) => (i === draft.cursor.slot ? mergeFields(slot, fields) : slot))
  );
}

/**
 * Shifts the slot by SHIFT_BEATS in `direction` (-1 or 1), unless it would reach an adjacent slot.
 */
export function shiftSlot(draft, direction) {
  const { chords } = getCursorMeasure(draft);
  const { slot } = draft.cursor;
  const beat = chords[slot]?.beat + direction * SHIFT_BEATS;
  const isInBounds =
    beat >= 1 &&
    beat > (chords[slot - 1]?.beat ?? 0) &&
    beat < (chords[slot + 1]?.beat ?? getEndBeat(getCursorTimeSig(draft)));
  return isInBounds ? updateSlot(draft, { beat }) : draft;
}

function eraseSlot(draft) {
  const { measure, slot } = draft.cursor;
  const { chords } = getCursorMeasure(draft);
  const timeSig = getCursorTimeSig(draft);
  const remaining = chords.filter((_, i) => i !== slot);
  const erased = setChords(
    draft,
    hasDefaultBeats(chords, timeSig) ? distributeSlots(remaining, timeSig) : remaining
  );
  return moveCursor(erased, measure, Math.max(0, slot - 1));
}

/**
 * Erases the chord at the cursor. If there is none, moves back and removes a trailing blank
 * measure.
 */
export function eraseAtCursor(draft) {
  const { song, cursor } = draft;
  const measure = getCursorMeasure(draft);
  if (cursor.onAlternate) {
    return updateCursor(
      getCursorSlot(draft) ? updateSlot(draft, { alternate: undefined }) : draft,
      {
        onAlternate: false,
        lastInput: 'none',
      }
    );
  }
  if (getCursorSlot(draft) || measure.simile) return eraseSlot(draft);
  const isTrailingBlank =
    isBlankMeasure(measure) && cursor.measure > 0 && cursor.measure === song.measures.length - 1;
  return moveToPreviousChord(
    isTrailingBlank ? { cursor, song: { ...song, measures: song.measures.slice(0, -1) } } : draft
  );
}
