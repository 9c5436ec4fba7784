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
  return [
    sectionLabel && `*${/^[A-Za-z]$/.test(sectionLabel) ? sectionLabel : quote(sectionLabel)}`,
    timeSig && meterToken(timeSig),
    ending !== undefined && `N${ending}`,
    measure.segno && 'Segno',
    measure.coda && 'Coda',
    SIMILE_WORDS[simile],
    chordWords(measure.chords, meter).join(' ') || (!simile && '.'),
    textAbove !== undefined && `^${quote(textAbove)}`,
    text !== undefined && quote(text),
    repeatCount !== undefined && `${repeatCount}x`,
    measure.end && 'END',
    measure.fine && 'Fine',
    measure.jump && jumpWords(measure.jump),
    (measure.repeatEnd ? '}' : '') + (CLOSING_LINES[measure.closingLine] ?? ''),
  ]
    .filter(Boolean)
    .join(' ');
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
