import { hasChords, transposeSong } from '../song.js';
import { getBars, createBar, replaceBars } from './bars.js';
import {
  updateMeasure,
  getSelection,
  distributeSlots,
  getCursorTimeSig,
  mergeFields,
} from './draft.js';
import { moveCursor, selectSection } from './moves.js';

function spliceBars({ song }, start, deleteCount, insertedBars, cursorMeasure) {
  const bars = getBars(song);
  bars.splice(start, deleteCount, ...insertedBars);
  return moveCursor({ song: replaceBars(song, bars) }, cursorMeasure);
}

/** Inserts an empty measure before (`offset` 0) or after (`offset` 1) the cursor. */
export function insertMeasure(draft, offset) {
  const index = Math.min(draft.cursor.measure + offset, draft.song.measures.length);
  return spliceBars(draft, index, 0, [createBar(getCursorTimeSig(draft))], index);
}

/** Appends an empty measure, first creating the cursor's measure if it is past the end. */
export const appendMeasure = (draft) =>
  insertMeasure(moveCursor(updateMeasure(draft, {}), Infinity), 0);

export function deleteMeasures(draft) {
  const { startMeasure, endMeasure } = getSelection(draft);
  const remainder = spliceBars(draft, startMeasure, endMeasure - startMeasure + 1, [], 0);
  return moveCursor(remainder, Math.min(startMeasure, remainder.song.measures.length - 1));
}

/** @returns {import('./bars.js').Bar[]} */
export function getSelectedBars(draft) {
  const { startMeasure, endMeasure } = getSelection(draft);
  return getBars(draft.song).slice(startMeasure, endMeasure + 1);
}

const hasNoContent = ({ chords, simile }) => !chords.length && !simile;

/**
 * Writes `bars` over `overwriteCount` measures from the cursor, keeping their marks, and inserts
 * the remainder.
 */
function overwriteBars(draft, bars, overwriteCount) {
  const start = getSelection(draft).startMeasure;
  const mergedBars = bars.map((bar, i) => {
    const existing = i < overwriteCount ? draft.song.measures[start + i] : undefined;
    return {
      ...bar,
      measure: mergeFields(existing, { simile: undefined, timeSig: undefined, ...bar.measure }),
    };
  });
  return spliceBars(draft, start, overwriteCount, mergedBars, start + bars.length);
}

/** Overwrites the empty measures at the cursor and inserts the remaining `bars`. */
export function pasteBars(draft, bars) {
  const following = draft.song.measures.slice(getSelection(draft).startMeasure);
  const firstFilledIndex = following.findIndex((measure) => !hasNoContent(measure));
  return overwriteBars(
    draft,
    bars,
    Math.min(bars.length, firstFilledIndex < 0 ? Infinity : firstFilledIndex)
  );
}

/** Overwrites the measures from the cursor with `measures`. */
export const writeMeasures = (draft, measures) =>
  overwriteBars(draft, getBars({ measures, timeSig: getCursorTimeSig(draft) }), measures.length);

/** Appends a copy of the cursor's section to the chart. */
export function duplicateSection(draft) {
  const { measures } = draft.song;
  const atEnd = moveCursor(draft, measures.length - 1);
  const extensible =
    measures.at(-1).closingLine === 'final'
      ? updateMeasure(atEnd, { closingLine: 'double' })
      : draft;
  return spliceBars(
    extensible,
    measures.length,
    0,
    getSelectedBars(selectSection(draft)),
    measures.length
  );
}

/** Changes the meter from measure `start` up to the next change. */
export function setMeter(draft, timeSig, start = draft.cursor.measure) {
  const { song } = updateMeasure(moveCursor(draft, start), {});
  const bars = getBars(song);
  const previousTimeSig = bars[start].timeSig;
  if (previousTimeSig === timeSig) return draft;
  for (let i = start; bars[i]?.timeSig === previousTimeSig; i++) {
    const { measure } = bars[i];
    bars[i] = createBar(
      timeSig,
      mergeFields(measure, { timeSig: undefined, chords: distributeSlots(measure.chords, timeSig) })
    );
  }
  return { ...draft, song: replaceBars(song, bars) };
}

/** Merges header `fields` into the song. Setting `key` does not transpose. */
export const setDetails = (draft, fields) => ({ ...draft, song: { ...draft.song, ...fields } });

export const transposeDraft = (draft, key) => ({ ...draft, song: transposeSong(draft.song, key) });

/**
 * Applies the meter of `style` if the chart has no chords and still has the meter of
 * `previousStyle`.
 */
export function applyStyleMeter(draft, style, previousStyle) {
  const keepsMeter = hasChords(draft.song) || draft.song.timeSig !== previousStyle.timeSig;
  return keepsMeter ? draft : setMeter(draft, style.timeSig, 0);
}
