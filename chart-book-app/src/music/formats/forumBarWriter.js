import { isFreeText } from '../theory/qualities.js';
import { findCellLayout } from './forumCellLayout.js';
import { sanitizeQuality, writeTextToken } from './forumTextWriter.js';
import { jumpWords, meterToken } from './tokens.js';

const EMPTY_CELL = ' ';
const SUPPORTED_SECTION = /^[ABCDiv]$/;
const MAX_ENDING = 3;

function writeChordToken({ root, quality, bass }, losses) {
  const qualityToken = isFreeText(quality) ? `*${sanitizeQuality(quality, losses)}*` : quality;
  return root + qualityToken + (bass ? `/${bass}` : '');
}

function writeSlotToken(slot, losses) {
  if (slot.isRest) return 'n';
  if (slot.root) return writeChordToken(slot, losses);
  if (slot.bass) return `W/${slot.bass}`;
  if (slot.isSlash) return 'p';
  return slot.beat === 1 || slot.fermata ? 'W' : EMPTY_CELL;
}

function writeChordCells({ chords }, { timeSig, minWidth }, losses) {
  // A reader drops empty cells at the start of a bar, and drops a bar that has only empty cells.
  const slots = chords[0]?.beat === 1 ? chords : [{ beat: 1, isSlash: true }, ...chords];
  const { width, cellIndexes, isExact } = findCellLayout(slots, timeSig, minWidth);
  if (!isExact) losses.add('beats');

  const cells = Array(width).fill(EMPTY_CELL);
  slots.forEach((slot, index) => {
    const cellIndex = cellIndexes[index];
    const cellSpan = (cellIndexes[index + 1] ?? width) - cellIndex;
    const fermata = slot.fermata ? 'f' : '';
    const alternate = slot.alternate ? `(${writeChordToken(slot.alternate, losses)})` : '';
    const token = fermata + writeSlotToken(slot, losses) + alternate;
    if (cellSpan > 1) cells[cellIndex] = token;
    else cells[cellIndex] = slot.root ? `s${token},l` : `${token},`;
  });
  return cells;
}

function writeSimileCells(simile, width) {
  const cells = Array(width).fill(EMPTY_CELL);
  if (simile === 'bar') cells[Math.floor((width - 1) / 2)] = 'x';
  if (simile === 'pairFirst') cells[width - 1] = 'r';
  return cells;
}

function writeSectionToken(label, losses) {
  if (SUPPORTED_SECTION.test(label)) return `*${label}`;
  losses.add('sections');
  return writeTextToken(label, { isAbove: true }, losses);
}

function writeEndingToken(ending, losses) {
  if (ending <= MAX_ENDING) return `N${ending}`;
  losses.add('endings');
  return 'N0';
}

function writeOpeningLine({ repeatStart, doubleStart }) {
  if (repeatStart) return '{';
  return doubleStart ? '[' : '|';
}

/** Empty for a single bar line, which is written as the opening line of the next bar. */
function writeClosingLine({ repeatEnd, closingLine, jump }, isLast) {
  if (repeatEnd) return '}';
  if (closingLine === 'final' || (isLast && !closingLine)) return 'Z';
  // A reader takes a jump at the next closing line, so the bar that jumps needs one.
  return closingLine || jump ? ']' : '';
}

/**
 * One measure in forum tokens.
 * @param {object} context
 * @param {string} context.timeSig The meter in force.
 * @param {boolean} context.showsTimeSig
 * @param {boolean} context.isCodaTarget The measure holds the song's last coda sign.
 * @param {boolean} context.isLast
 * @param {number} context.minWidth In cells.
 * @param {Set<string>} losses Receives a code for each detail that the format cannot represent.
 * @returns {{text: string, width: number, isClosed: boolean}}
 */
export function writeForumBar(measure, context, losses) {
  const cells = measure.simile
    ? writeSimileCells(measure.simile, context.minWidth)
    : writeChordCells(measure, context, losses);
  const closingLine = writeClosingLine(measure, context.isLast);
  const tokens = [
    writeOpeningLine(measure),
    measure.sectionLabel && writeSectionToken(measure.sectionLabel, losses),
    context.showsTimeSig && meterToken(context.timeSig),
    measure.ending !== undefined && writeEndingToken(measure.ending, losses),
    measure.segno && 'S',
    context.isCodaTarget && 'Q',
    measure.textAbove && writeTextToken(measure.textAbove, { isAbove: true }, losses),
    measure.text && writeTextToken(measure.text, { isAbove: false }, losses),
    ...cells.slice(0, -1),
    measure.coda && !context.isCodaTarget && 'Q',
    measure.end && 'U',
    measure.repeatCount && `<${measure.repeatCount}x>`,
    measure.fine && '<Fine>',
    measure.jump && `<${jumpWords(measure.jump)}>`,
    cells.at(-1),
    closingLine,
  ];
  return {
    text: tokens.filter(Boolean).join(''),
    width: cells.length,
    isClosed: closingLine !== '',
  };
}
