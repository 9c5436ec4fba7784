import { impliedBeat } from '../chart/impliedBeat.js';
import { meterOf } from '../chart/meter.js';
import { LIMITS } from '../limits.js';
import { refuse } from './failures.js';
import { CHORD_WORD, readSlotWord } from './recordChords.js';
import { unquote } from './recordText.js';
import { JUMP_WORDS, TIME_SIG_OF_TOKEN, jumpOf } from './tokens.js';

const CLOSING_MARKS = ['repeatEnd', 'closingLine', 'repeatCount', 'fine', 'jump', 'end'];

const refuseWord = ({ measures }, found) => refuse('badToken', { found, bar: measures.length + 1 });

/** Bar lines with no chords between them are one line, which closes the measure before it. */
function passClosingMarksBack({ marks, measures }) {
  for (const name of CLOSING_MARKS) {
    if (name in marks && measures.length > 0) measures.at(-1)[name] = marks[name];
    delete marks[name];
  }
}

function closeBar(reading) {
  const { marks, places, measures } = reading;
  if (places.length === 0 && !marks.simile) return passClosingMarksBack(reading);
  if (measures.length === LIMITS.writtenMeasures) {
    refuse('tooManyBars', { limit: LIMITS.writtenMeasures });
  }
  reading.meter = meterOf(marks.timeSig) ?? reading.meter;
  places.forEach((slot, place) => {
    if (slot) slot.beat ??= impliedBeat(place, places.length, reading.meter);
  });
  measures.push({ chords: places.filter(Boolean), ...marks });
  reading.marks = {};
  reading.places = [];
}

function addPlace(reading, slot) {
  if (reading.places.push(slot) > LIMITS.chordsInMeasure) {
    refuse('tooManyChords', { limit: LIMITS.chordsInMeasure, bar: reading.measures.length + 1 });
  }
}

const mark = (fields) => (reading) => Object.assign(reading.marks, fields);

const opening = (fields) => (reading) => {
  closeBar(reading);
  Object.assign(reading.marks, fields);
};

const closing = (fields) => (reading) => {
  Object.assign(reading.marks, fields);
  closeBar(reading);
};

function readRepeatEnd(reading, [, before, after]) {
  const count = before ?? after;
  closing({ repeatEnd: true, ...(count && { repeatCount: Number(count) }) })(reading);
}

function readPlainLine(reading, [, gap]) {
  closeBar(reading);
  if (gap) addPlace(reading, null);
}

function readText({ marks }, [, above, written]) {
  const inOneLine = written.replace(/\r?\n/g, ' ');
  marks[above ? 'textAbove' : 'text'] = unquote(inOneLine, inOneLine.slice(1, -1));
}

function readMeter(reading, [word]) {
  const timeSig = TIME_SIG_OF_TOKEN.get(word.replace('T128', 'T12')) ?? word;
  reading.marks.timeSig = meterOf(timeSig) ? timeSig : refuseWord(reading, word);
}

function readChordWord(reading, [word]) {
  addPlace(reading, readSlotWord(word) ?? refuseWord(reading, word));
}

// The first rule that matches is taken, so the words come before the chords that they start like.
const RULES = [
  [/[\s,]+/, () => {}],
  // Most words are plain chords, which no other rule can match, so they are tried early.
  [/[A-G][\d#b^ho+-]*(?=\s)/, readChordWord],
  [/\{|\|\|?:/, opening({ repeatStart: true })],
  [/(?:\}|:\|+(?![|:])|:(?=\|))(?: *(?:(\d+)x|x(\d+)))?/, readRepeatEnd],
  [/\|\|/, closing({ closingLine: 'double' })],
  [/\|([ \t]+(?=\|(?!\|?:)))?/, readPlainLine],
  [/\[/, opening({ doubleStart: true })],
  [/\]/, closing({ closingLine: 'double' })],
  [/Z/, closing({ closingLine: 'final' })],
  [/\*intro\b/i, mark({ sectionLabel: 'i' })],
  [/\*verse\b/i, mark({ sectionLabel: 'v' })],
  [
    /\*([A-Za-z]|"(?:[^"\\]|\\.)*")/,
    ({ marks }, [, label]) => (marks.sectionLabel = unquote(label)),
  ],
  [/T128|T\d\d|\d+\/\d+/, readMeter],
  [/N(\d)/, ({ marks }, [, number]) => (marks.ending = Number(number))],
  [/(\^?)("(?:[^"\\]|\\.)*"|“[^”]*”)/, readText],
  [
    /(\d+)x|x(\d+)/,
    ({ marks }, [, before, after]) => (marks.repeatCount = Number(before ?? after)),
  ],
  [/[x%]/, mark({ simile: 'bar' })],
  [/r1/, mark({ simile: 'pairFirst' })],
  [/r2/, mark({ simile: 'pairSecond' })],
  [/segno\b/i, mark({ segno: true })],
  [/coda\b/i, mark({ coda: true })],
  [/fine\b/i, mark({ fine: true })],
  [/end\b/i, mark({ end: true })],
  [JUMP_WORDS, ({ marks }, match) => (marks.jump = jumpOf(match))],
  [/\./, (reading) => addPlace(reading, null)],
  [CHORD_WORD, readChordWord],
  [/\S+/, (reading, [word]) => refuseWord(reading, word)],
].map(([pattern, act]) => ({ pattern: new RegExp(pattern.source, `${pattern.flags}y`), act }));

/** The measures that the rows of a record describe. Refuses the song at a word it cannot read. */
export function readRecordBars(rows, timeSig) {
  const reading = { measures: [], marks: {}, places: [], meter: meterOf(timeSig) };
  for (let at = 0; at < rows.length;) {
    for (const { pattern, act } of RULES) {
      pattern.lastIndex = at;
      const match = pattern.exec(rows);
      if (!match) continue;
      at = pattern.lastIndex;
      act(reading, match);
      break;
    }
  }
  closeBar(reading);
  return reading.measures;
}
