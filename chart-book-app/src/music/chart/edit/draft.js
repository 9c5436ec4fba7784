import { impliedBeat } from '../impliedBeat.js';
import { meterOf, timeSigsOf } from '../meter.js';

// Every edit in this directory is a pure function `(draft, ...args) => Draft`.

/**
 * @typedef {object} Draft
 * @property {import('../song.js').Song} song
 * @property {Cursor} cursor
 */

/**
 * @typedef {object} Cursor
 * @property {number} measure Measure index. `measures.length` addresses a measure that is created
 *   on first write.
 * @property {number} slot Chord index. `chords.length` addresses a new slot.
 * @property {number} anchor Measure index of the other end of the selection.
 * @property {'none'|'root'|'quality'|'slash'|'bass'|'chord'} lastInput Last input at this position.
 * @property {boolean} onAlternate Whether input edits the slot's alternate chord.
 */

export const MAX_KEYPAD_CHORDS = 4;
export const EMPTY_MEASURE = { chords: [] };

export const isBlankMeasure = (measure) =>
  !measure.chords.length && Object.keys(measure).length === 1;

export const createCursor = (measure, slot = 0) => ({
  measure,
  slot,
  anchor: measure,
  lastInput: 'none',
  onAlternate: false,
});

export const createDraft = (song) => ({ song, cursor: createCursor(0) });

export const updateCursor = (draft, fields) => ({
  ...draft,
  cursor: { ...draft.cursor, ...fields },
});

export const getCursorMeasure = ({ song, cursor }) =>
  song.measures[cursor.measure] ?? EMPTY_MEASURE;

export const getCursorSlot = (draft) => getCursorMeasure(draft).chords[draft.cursor.slot];

/** Returns the cursor's chord or its alternate, or undefined. */
export const getCursorChord = (draft) =>
  draft.cursor.onAlternate ? getCursorSlot(draft)?.alternate : getCursorSlot(draft);

export function getCursorTimeSig({ song, cursor }) {
  const timeSigs = timeSigsOf(song);
  return timeSigs[cursor.measure] ?? timeSigs.at(-1) ?? song.timeSig;
}

export const getSelection = ({ cursor: { measure, anchor } }) => ({
  startMeasure: Math.min(measure, anchor),
  endMeasure: Math.max(measure, anchor),
});

/**
 * Returns a copy of `object` with `fields` merged in. Undefined values are omitted, as the Song
 * model requires.
 */
export const mergeFields = (object, fields) =>
  Object.fromEntries(
    Object.entries({ ...object, ...fields }).filter(([, value]) => value !== undefined)
  );

/** Merges `fields` into the cursor's measure, creating the measure if necessary. */
export function updateMeasure(draft, fields) {
  const measures = [...draft.song.measures];
  measures[draft.cursor.measure] = mergeFields(getCursorMeasure(draft), fields);
  return { ...draft, song: { ...draft.song, measures } };
}

export const distributeSlots = (slots, timeSig) =>
  slots.map((slot, index) => ({
    ...slot,
    beat: impliedBeat(index, slots.length, meterOf(timeSig)),
  }));

export const hasDefaultBeats = (slots, timeSig) =>
  distributeSlots(slots, timeSig).every(({ beat }, index) => beat === slots[index].beat);
