import { hasValidBeats } from './beatOrder.js';
import { attempt, refuse } from './failures.js';
import { readFields, readRecord } from './record.js';
import { readRecordBars } from './recordBarReader.js';

/** The line that starts a record, which in a typed one may be its title. */
const RECORD_START = /^[ \t>\ufeff]*(?:Shedbook +\d+[ \t]*$|(?:Title|Playlist):)/gim;

const BAR_LINE = /[|[\]{}]/;
const ENDS_IN_BAR_LINE = /[|\]}Z]\s*$/;

/** Tells a row of chords from a signature such as `Bob | Piano`. */
function isRow(line) {
  const firstLine = line.search(BAR_LINE);
  return firstLine >= 0 && !attempt(() => readRecordBars(line.slice(0, firstLine), '4/4')).failure;
}

/** A record's rows end where words follow a blank line or a closed bar, with no row after them. */
function withoutGreeting(rows) {
  const lines = rows.split('\n');
  const lastRow = lines.findLastIndex(isRow);
  let end =
    Math.max(
      lastRow,
      lines.findIndex((line) => line.trim())
    ) + 1;
  while (
    lines[end]?.trim() &&
    (BAR_LINE.test(lines[end]) || !ENDS_IN_BAR_LINE.test(lines[end - 1]))
  )
    end++;
  return lines.slice(0, end).join('\n');
}

/** Cuts before each version line, and before a title or playlist line that comes after another. */
function* splitRecords(text) {
  let start = 0;
  let isNamed = false;
  for (const { 0: line, index } of text.matchAll(RECORD_START)) {
    const isName = line.endsWith(':');
    if (index > start && (!isName || isNamed)) {
      yield text.slice(start, index);
      start = index;
    }
    isNamed = isName;
  }
  yield text.slice(start);
}

function readWithoutGreeting(piece, rowsStart) {
  const result = readRecord(piece.slice(0, rowsStart) + withoutGreeting(piece.slice(rowsStart)));
  // Only a record can state its beats. Those of a forum chart are computed, and always valid.
  if (result.failure || hasValidBeats(result.song)) return result;
  return { failure: { code: 'badBeats', title: result.song.title } };
}

/** Several texts as one. The empty `Playlist:` line ends any playlist that a text has opened. */
export const joinChartTexts = (texts) => texts.join('\n\nPlaylist:\n\n');

/**
 * The records in a text, which mail may have quoted. A playlist's header names all that follow it.
 * With `isTruncated`, the last record is reported as cut off.
 * @returns {Iterable<import('./findCharts.js').Found>}
 */
export function* findInRecords(text, { isTruncated = false } = {}) {
  const start = text.search(RECORD_START);
  if (start < 0) return;
  const unquoted = text
    .slice(start)
    .replace(/\r\n?/g, '\n')
    .replace(/^[ \t]*>[ \t>]*/gm, '');
  let playlist = '';
  let offset = 0;
  for (const piece of splitRecords(unquoted)) {
    const { playlist: name, title, rowsStart } = readFields(piece);
    const hasBars = piece.includes('|', rowsStart);
    offset += piece.length;
    if (isTruncated && offset === unquoted.length) {
      yield { read: () => attempt(() => refuse('cutOff'), title) };
    } else if (name !== undefined) {
      yield { playlist };
      playlist = name;
    } else if (hasBars || /^\s*Shedbook/i.test(piece)) {
      yield { read: () => readWithoutGreeting(piece, rowsStart) };
    }
  }
  yield { playlist };
}
