import { MAX_KEYPAD_CHORDS } from '../chart/edit/draft.js';
import { attempt, refuse } from './failures.js';
import { readRecordBars } from './recordBarReader.js';

const BAR_LINE_AT_END = /[|[\]{}Z:]$/;
const BAR_LINE_AT_START = /^[|[{]/;

/** A new line starts a new bar, with or without a bar line of its own. */
const joinLines = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .reduce((rows, line) => {
      const hasBarLine = !rows || BAR_LINE_AT_END.test(rows) || BAR_LINE_AT_START.test(line);
      return `${rows}${hasBarLine ? '' : ' |'}\n${line}`;
    }, '');

/** Reads bars typed as in a record, `Dm7 G7 | Cmaj7 | %`, into `{measures}` or `{failure}`. */
export const readTypedBars = (text, timeSig) =>
  attempt(() => {
    const measures = readRecordBars(joinLines(text), timeSig);
    // Without bar lines, more than MAX_KEYPAD_CHORDS chords could mean one measure or one per
    // chord.
    const isAmbiguous = measures.length === 1 && measures[0].chords.length > MAX_KEYPAD_CHORDS;
    if (isAmbiguous && !text.includes('|')) refuse('noBarLines');
    return { measures };
  });
