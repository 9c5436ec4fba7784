import { impliedBeat } from '../chart/impliedBeat.js';
import { meterOf, timeSigsOf } from '../chart/meter.js';
import { isFreeText } from '../theory/qualities.js';
import { quote, quoteIfNeeded } from './recordText.js';
import { jumpWords, meterToken } from './tokens.js';

const BARS_IN_ROW = 4;

function qualityWord(quality) {
  if (!isFreeText(quality)) return quality;
  return `*${/[*"\s]/.test(quality) ? quote(quality) : quoteIfNeeded(quality)}*`;
}

function chordWord({ root, quality, bass, isRest, isSlash }) {
  if (isRest) return 'N.C.';
  const over = bass ? `/${bass}` : '';
  if (root) return root + qualityWord(quality) + over;
  return (isSlash ? '/' : '') + over || '_';
}

const slotWord = (slot) =>
  chordWord(slot) +
  (slot.alternate ? `(${chordWord(slot.alternate)})` : '') +
  (slot.fermata ? '~' : '');

/** The plainest form that keeps the beats: chords alone, a dot for each held beat, or `@beat`. */
function chordWords(slots, meter) {
  const isImplied = ({ beat }, place) => beat === impliedBeat(place, slots.length, meter);
  if (slots.every(isImplied)) return slots.map(slotWord);

  const length = meter.isCompound ? meter.pulses : meter.upper;
  const onBeats = Array.from({ length }, (_, place) =>
    slots.find(({ beat }) => beat === impliedBeat(place, length, meter))
  );
  if (onBeats.filter(Boolean).length === slots.length) {
    return onBeats.map((slot) => (slot ? slotWord(slot) : '.'));
  }
  return slots.map(
    (slot, place) => slotWord(slot) + (isImplied(slot, place) ? '' : `@${slot.beat}`)
  );
}

const SIMILE_WORDS = { bar: 'x', pairFirst: 'r1', pairSecond: 'r2' };
const CLOSING_LINES = { double: ']', final: 'Z' };

function barWords(measure, meter) {
  const { sectionLabel, timeSig, ending, simile, repeatCount, text, textAbove } = measure;
  const words = [];
  if (sectionLabel)
    words.push(`*${/^[A-Za-z]$/.test(sectionLabel) ? sectionLabel : quote(sectionLabel)}`);
  if (timeSig) words.push(meterToken(timeSig));
  if (ending !== undefined) words.push(`N${ending}`);
  if (measure.segno) words.push('Segno');
  if (measure.coda) words.push('Coda');
  if (simile) words.push(SIMILE_WORDS[simile]);
  if (measure.chords.length > 0) words.push(...chordWords(measure.chords, meter));
  else if (!simile) words.push('.');
  if (textAbove !== undefined) words.push(`^${quote(textAbove)}`);
  if (text !== undefined) words.push(quote(text));
  if (repeatCount !== undefined) words.push(`${repeatCount}x`);
  if (measure.end) words.push('END');
  if (measure.fine) words.push('Fine');
  if (measure.jump) words.push(jumpWords(measure.jump));
  const { repeatEnd, closingLine } = measure;
  if (repeatEnd || closingLine)
    words.push((repeatEnd ? '}' : '') + (CLOSING_LINES[closingLine] ?? ''));
  return words.join(' ');
}

/** A song's measures as the rows of a record: four to a row, with each section on a new one. */
export function writeRecordBars(song) {
  const timeSigs = timeSigsOf(song);
  const parts = [];
  let barsInRow = BARS_IN_ROW;
  let isClosed = true;
  song.measures.forEach((measure, index) => {
    const startsRow = barsInRow === BARS_IN_ROW || measure.sectionLabel;
    const ownLine = (measure.doubleStart ? '[' : '') + (measure.repeatStart ? '{' : '');
    const line = ownLine || (startsRow || !isClosed ? '|' : '');
    parts.push(
      startsRow ? '\n' : ' ',
      line && `${line} `,
      barWords(measure, meterOf(timeSigs[index]))
    );
    barsInRow = startsRow ? 1 : barsInRow + 1;
    isClosed = measure.repeatEnd || measure.closingLine;
  });
  if (!isClosed) parts.push(' |');
  return parts.join('');
}
