import { LIMITS } from '../limits.js';
import { refuse } from './failures.js';
import { placeOnBeats } from './forumBeats.js';
import { readStretches } from './forumCells.js';
import { addText, moveJumpsToClosingLines } from './forumTexts.js';
import { settleSimiles } from './forumSimiles.js';

const SIMILES = { x: 'bar', r: 'pairFirst' };

const isFilled = (slot) => !slot.isEmptyCell;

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
  const { measures, next: measure } = reading;
  if (measures.length === LIMITS.writtenMeasures) {
    refuse('tooManyBars', { limit: LIMITS.writtenMeasures });
  }
  const slots = stretch.sign && !simile ? withSignAsSlash(stretch) : stretch.slots;
  if (slots.length > LIMITS.chordsInMeasure) {
    refuse('tooManyChords', { limit: LIMITS.chordsInMeasure, bar: measures.length + 1 });
  }
  if (slots.length > 0) measure.chords = placeOnBeats(slots, stretch.width, reading.timeSig);
  if (simile) measure.simile = simile;
  if (measures.length === 0) reading.openingTimeSig = reading.timeSig;
  else if (reading.timeSig !== reading.lastTimeSig) measure.timeSig = reading.timeSig;
  reading.lastTimeSig = reading.timeSig;
  measures.push(measure);
  reading.next = { chords: [] };
}

/** Marks in empty cells between bars go to the next bar, and commands there to the one before. */
function addMarks(reading, { texts, timeSig, ...marks }, isBar) {
  const { next, measures } = reading;
  Object.assign(next, marks);
  reading.timeSig = timeSig ?? reading.timeSig;
  const commanded = isBar || next.repeatStart ? next : (measures.at(-1) ?? next);
  for (const text of texts) addText(text, commanded, next);
}

function addLine({ measures, next }, line) {
  const last = measures.at(-1) ?? {};
  if (line === '[') next.doubleStart = true;
  else if (line === '{') next.repeatStart = true;
  else if (line === '}') last.repeatEnd = true;
  else if (line === ']') last.closingLine ??= 'double';
  else if (line === 'Z') last.closingLine = 'final';
}

function addStretch(reading, stretch) {
  const hasChords = stretch.slots.some(isFilled);
  const endsPair = reading.isInPair && stretch.width > 0;
  const simile = !hasChords && (SIMILES[stretch.sign] ?? (endsPair && 'pairSecond'));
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
    next: { chords: [] },
    openingTimeSig: '4/4',
    lastTimeSig: '4/4',
    timeSig: '4/4',
    isInPair: false,
  };
  readStretches(chart, (stretch) => addStretch(reading, stretch));
  keepTrailingText(reading);
  const bars = { timeSig: reading.openingTimeSig, measures: reading.measures };
  moveJumpsToClosingLines(bars.measures);
  settleSimiles(bars);
  return bars;
}
