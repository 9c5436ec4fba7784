import { LIMITS } from '../limits.js';
import { refuse } from './failures.js';
import { placeOnBeats } from './forumBeats.js';
import { readStretches } from './forumCells.js';
import { addText, moveJumpsToClosingLines } from './forumTexts.js';
import { settleSimiles } from './forumSimiles.js';

function getSimile(sign, endsPair) {
  if (sign === 'x') return 'bar';
  if (sign === 'r') return 'pairFirst';
  return endsPair ? 'pairSecond' : null;
}

/** Beside chords, a repeat sign can only mean that the chord before it goes on. */
function withSignAsSlash({ slots, signCell }) {
  const { isEmptyCell, ...attached } = slots.find((slot) => slot.beat === signCell) ?? {};
  return [
    ...slots.filter((slot) => slot.beat < signCell),
    { ...attached, beat: signCell, isSlash: true },
    ...slots.filter((slot) => slot.beat > signCell),
  ];
}

function addMeasure(reading, stretch, simile) {
  const { measures } = reading;
  if (measures.length === LIMITS.writtenMeasures) {
    refuse('tooManyBars', { limit: LIMITS.writtenMeasures });
  }
  const slots = stretch.sign && !simile ? withSignAsSlash(stretch) : stretch.slots;
  if (slots.length > LIMITS.chordsInMeasure) {
    refuse('tooManyChords', { limit: LIMITS.chordsInMeasure, bar: measures.length + 1 });
  }
  const chords = slots.length > 0 ? placeOnBeats(slots, stretch.width, reading.timeSig) : [];
  const measure = reading.next ? Object.assign({ chords }, reading.next) : { chords };
  if (simile) {
    measure.simile = simile;
    reading.mayHaveUnsettledSimile ||= simile !== 'bar' || chords.length > 0;
  }
  if (measures.length === 0) reading.openingTimeSig = reading.timeSig;
  else if (reading.timeSig !== reading.lastTimeSig) measure.timeSig = reading.timeSig;
  reading.lastTimeSig = reading.timeSig;
  measures.push(measure);
  reading.next = null;
}

/** The fields of the measure that comes next. Most measures have none, so it is made on demand. */
const getNextMeasure = (reading) => (reading.next ??= {});

/** Marks in empty cells between bars go to the next bar, and commands there to the one before. */
function addMarks(reading, { texts, timeSig, fields }, isBar) {
  const next = getNextMeasure(reading);
  Object.assign(next, fields);
  reading.timeSig = timeSig ?? reading.timeSig;
  const commanded = isBar || next.repeatStart ? next : (reading.measures.at(-1) ?? next);
  for (const text of texts) addText(text, commanded, next);
}

function addLine(reading, line) {
  const last = reading.measures.at(-1) ?? {};
  if (line === '[') getNextMeasure(reading).doubleStart = true;
  else if (line === '{') getNextMeasure(reading).repeatStart = true;
  else if (line === '}') last.repeatEnd = true;
  else if (line === ']') last.closingLine ??= 'double';
  else if (line === 'Z') last.closingLine = 'final';
}

function addStretch(reading, stretch) {
  const { hasChords } = stretch;
  const endsPair = reading.isInPair && stretch.width > 0;
  const simile = hasChords ? null : getSimile(stretch.sign, endsPair);
  if (stretch.width > 0) reading.isInPair = stretch.sign === 'r';
  if (stretch.marks) addMarks(reading, stretch.marks, hasChords || simile);
  if (hasChords || simile) addMeasure(reading, stretch, simile);
  if (stretch.line !== '|') addLine(reading, stretch.line);
}

/** Words below the last bar, such as lyrics, stay with that bar. */
function keepTrailingText({ measures, next }) {
  const last = measures.at(-1);
  const text = [last?.text, next.textAbove, next.text].filter(Boolean).join(' ');
  if (last && text) last.text = text;
}

/** @returns {{timeSig: string, measures: object[]}} Of a plain forum chart. */
export function readForumBars(chart) {
  const reading = {
    measures: [],
    next: null,
    openingTimeSig: '4/4',
    lastTimeSig: '4/4',
    timeSig: '4/4',
    isInPair: false,
    mayHaveUnsettledSimile: false,
  };
  readStretches(chart, (stretch) => addStretch(reading, stretch));
  if (reading.next) keepTrailingText(reading);
  const bars = { timeSig: reading.openingTimeSig, measures: reading.measures };
  if (chart.includes('<')) moveJumpsToClosingLines(bars.measures);
  if (reading.mayHaveUnsettledSimile) settleSimiles(bars);
  return bars;
}
