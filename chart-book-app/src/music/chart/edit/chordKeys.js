import { isFreeText } from '../../theory/qualities.js';
import { repairPairRepeats } from './bars.js';
import { getCursorChord, updateMeasure, updateCursor, mergeFields } from './draft.js';
import { moveCursor, moveToNextChord, moveToNextMeasure } from './moves.js';
import { updateSlot } from './slots.js';

// The cursor advances lazily: it stays on an entered chord so that further keys can modify it, and
// a key that starts a new chord advances it first. This saves one tap per measure.

const CLEARED_CHORD_FIELDS = {
  root: undefined,
  quality: undefined,
  bass: undefined,
  isRest: undefined,
  isSlash: undefined,
};
const COMPLETE_INPUTS = ['quality', 'bass', 'chord'];

function writeChord(draft, fields, lastInput) {
  const slotFields = draft.cursor.onAlternate
    ? { alternate: mergeFields(getCursorChord(draft), fields) }
    : fields;
  return updateCursor(updateSlot(draft, slotFields), { lastInput });
}

const advanceAfterInput = (draft, moveForward) =>
  draft.cursor.lastInput === 'none' ? draft : moveForward(draft);

/** Enters `letter` (A to G) as the bass note after the slash key, otherwise as the root. */
export function pressLetter(draft, letter) {
  const { lastInput } = draft.cursor;
  if (lastInput === 'slash')
    return writeChord(draft, { bass: letter, isRest: undefined, isSlash: undefined }, 'bass');
  return writeChord(
    COMPLETE_INPUTS.includes(lastInput) ? moveToNextChord(draft) : draft,
    { ...CLEARED_CHORD_FIELDS, root: letter, quality: '' },
    'root'
  );
}

/** Returns the chord field, 'root' or 'bass', that the letter and accidental keys edit. */
export const getActiveNoteField = (draft) =>
  ['slash', 'bass'].includes(draft.cursor.lastInput) || !getCursorChord(draft)?.root
    ? 'bass'
    : 'root';

/** Toggles `accidental` ('b' or '#') on the active note. */
export function pressAccidental(draft, accidental) {
  const field = getActiveNoteField(draft);
  const note = getCursorChord(draft)?.[field];
  if (!note) return draft;
  return writeChord(
    draft,
    { [field]: note[0] + (note[1] === accidental ? '' : accidental) },
    draft.cursor.lastInput
  );
}

export const setQuality = (draft, quality) =>
  getCursorChord(draft)?.root ? writeChord(draft, { quality }, 'quality') : draft;

/**
 * Appends `key` to the quality if the result is valid (`-` and `6` give `-6`), otherwise toggles
 * it.
 */
export function pressQuality(draft, key) {
  const quality = getCursorChord(draft)?.quality;
  const canConcatenate = draft.cursor.lastInput !== 'none' && !isFreeText(`${quality}${key}`);
  return setQuality(draft, canConcatenate ? quality + key : quality === key ? '' : key);
}

/** Switches letter input to the bass note. A second press removes the bass note. */
export function pressSlash(draft) {
  const hasRoot = Boolean(getCursorChord(draft)?.root);
  if (draft.cursor.lastInput !== 'slash') {
    return hasRoot || !draft.cursor.onAlternate
      ? updateCursor(draft, { lastInput: 'slash' })
      : draft;
  }
  return hasRoot
    ? writeChord(draft, { bass: undefined }, 'quality')
    : updateCursor(draft, { lastInput: 'none' });
}

/** `chord` is a complete chord, `{isRest: true}` or `{isSlash: true}`. */
export function enterChord(draft, chord) {
  const moved = advanceAfterInput(draft, moveToNextChord);
  return writeChord(
    chord.root ? moved : updateCursor(moved, { onAlternate: false }),
    { ...CLEARED_CHORD_FIELDS, ...chord },
    'chord'
  );
}

const writeSimile = (draft, simile) =>
  updateCursor(moveCursor(updateMeasure(draft, { chords: [], simile }), draft.cursor.measure), {
    lastInput: 'chord',
  });

export const enterBarRepeat = (draft) =>
  repairPairRepeats(writeSimile(advanceAfterInput(draft, moveToNextMeasure), 'bar'));

export function enterPairRepeat(draft) {
  const first = writeSimile(advanceAfterInput(draft, moveToNextMeasure), 'pairFirst');
  return repairPairRepeats(writeSimile(moveToNextMeasure(first), 'pairSecond'));
}

export const toggleAlternate = (draft) =>
  updateCursor(draft, { onAlternate: !draft.cursor.onAlternate, lastInput: 'none' });
