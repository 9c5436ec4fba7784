import fc from 'fast-check';
import * as keys from '../../src/music/chart/edit/chordKeys.js';
import { updateMeasure } from '../../src/music/chart/edit/draft.js';
import * as measures from '../../src/music/chart/edit/measures.js';
import * as moves from '../../src/music/chart/edit/moves.js';
import { eraseAtCursor, shiftSlot, updateSlot } from '../../src/music/chart/edit/slots.js';
import { TIME_SIGNATURES } from '../../src/music/chart/meter.js';
import { MAJOR_KEYS } from '../../src/music/theory/keys.js';
import { chordArbitrary } from './songArbitrary.js';

const EDITS_WITHOUT_ARGUMENTS = [
  keys.pressSlash,
  keys.enterBarRepeat,
  keys.enterPairRepeat,
  keys.toggleAlternate,
  eraseAtCursor,
  moves.moveToNextSlot,
  moves.moveToNextMeasure,
  moves.moveToPreviousChord,
  moves.selectSection,
  measures.appendMeasure,
  measures.deleteMeasures,
  measures.duplicateSection,
];
const MEASURE_FIELDS = [
  { sectionLabel: 'B' },
  { repeatEnd: true },
  { ending: 1 },
  { text: '"a|b"' },
  { text: undefined },
];

const bindArgument = (edit, arbitrary) => arbitrary.map((value) => (draft) => edit(draft, value));

const pasteSelection = (draft, measureIndex) =>
  measures.pasteBars(moves.moveCursor(draft, measureIndex), measures.getSelectedBars(draft));

/** Generates functions `Draft => Draft` that cover every editor operation. */
export const editArbitrary = fc.oneof(
  ...EDITS_WITHOUT_ARGUMENTS.map((edit) => fc.constant(edit)),
  bindArgument(keys.pressLetter, fc.constantFrom('A', 'C', 'F')),
  bindArgument(keys.pressAccidental, fc.constantFrom('b', '#')),
  bindArgument(keys.pressQuality, fc.constantFrom('-', '7', '6', 'sus')),
  bindArgument(
    keys.enterChord,
    fc.oneof(chordArbitrary, fc.constantFrom({ isRest: true }, { isSlash: true }))
  ),
  bindArgument(shiftSlot, fc.constantFrom(-1, 1)),
  bindArgument(updateSlot, fc.constant({ fermata: true })),
  bindArgument(updateMeasure, fc.constantFrom(...MEASURE_FIELDS)),
  bindArgument(moves.moveCursor, fc.nat(12)),
  bindArgument((draft, index) => moves.moveCursorToFraction(draft, index, 0.6), fc.nat(12)),
  bindArgument(moves.extendSelection, fc.nat(12)),
  bindArgument(measures.insertMeasure, fc.constantFrom(0, 1)),
  bindArgument(pasteSelection, fc.nat(12)),
  bindArgument(measures.setMeter, fc.constantFrom(...TIME_SIGNATURES)),
  bindArgument(measures.transposeDraft, fc.constantFrom(...MAJOR_KEYS))
);
