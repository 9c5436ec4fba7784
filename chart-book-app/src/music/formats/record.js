import { findNearestStyle } from '../band/styleMatching.js';
import { styleById } from '../band/styles.js';
import { meterOf } from '../chart/meter.js';
import { attempt, refuse } from './failures.js';
import { readRecordBars } from './recordBarReader.js';
import { writeRecordBars } from './recordBarWriter.js';
import { quoteIfNeeded, unquote } from './recordText.js';
import { USUAL_REPEATS, readKey } from './tokens.js';

// Shedbook's own text form of a song, for storing and for sharing: see docs/record-format.md.

const VERSION = 1;
const FIRST_LINE = `Shedbook ${VERSION}`;

const FIELD_NAMES = Object.entries({
  playlist: 'Playlist',
  title: 'Title',
  composer: 'Composer',
  styleId: 'Style',
  styleLabel: 'Label',
  key: 'Key',
  chosenKey: 'Play in',
  timeSig: 'Time',
  tempo: 'Tempo',
  repeats: 'Repeats',
});
const FIELD_BY_NAME = new Map(FIELD_NAMES.map(([field, name]) => [name.toLowerCase(), field]));

function writeHeader(values) {
  let header = FIRST_LINE;
  for (const [field, name] of FIELD_NAMES) {
    if (values[field]) header += `\n${name}: ${quoteIfNeeded(String(values[field]))}`;
  }
  return header;
}

/** `chosenKey` is the key that the sender plays the song in, for a record that is shared. */
export const writeRecord = (song, { chosenKey } = {}) =>
  writeHeader({ ...song, chosenKey }) + writeRecordBars(song);

/** Several `records` as one text. With a `playlistName`, they are imported as a playlist. */
export const joinRecords = (records, playlistName) =>
  (playlistName ? [writeHeader({ playlist: playlistName }), ...records] : records).join('\n\n');

const VERSION_LINE = /^\s*Shedbook +(\d+)/i;
const FIELD_LINE = /\s*([a-z][a-z ]*):(.*)/iy;

/** The `Name: value` lines that open a record, as text by field, and where its rows start. */
export function readFields(record) {
  const [versionLine = '', version = VERSION] = VERSION_LINE.exec(record) ?? [];
  const fields = { version: Number(version), rowsStart: versionLine.length };
  FIELD_LINE.lastIndex = fields.rowsStart;
  for (let line; (line = FIELD_LINE.exec(record)); fields.rowsStart = FIELD_LINE.lastIndex) {
    const field = FIELD_BY_NAME.get(line[1].trim().toLowerCase());
    if (field) fields[field] = unquote(line[2].trim());
    else if (line[2].includes('|')) break;
  }
  return fields;
}

function headerFrom(fields) {
  if (fields.version > VERSION) refuse('newerVersion');
  const { title = '', composer = '', styleId: style = '' } = fields;
  const timeSig = fields.timeSig || '4/4';
  if (!meterOf(timeSig)) refuse('badMeter', { found: timeSig });
  // People type a style's name, not its id.
  const isId = /^[a-z\d]+(-[a-z\d]+)+$/.test(style) || styleById(style).id === style;
  const styleLabel = fields.styleLabel ?? (isId ? '' : style);
  const styleId = isId
    ? style
    : findNearestStyle({ playbackStyle: '', label: style || styleLabel, timeSig }).id;
  return {
    title,
    composer,
    styleId,
    styleLabel,
    key: readKey(fields.key || 'C'),
    timeSig,
    tempo: parseInt(fields.tempo || styleById(styleId).tempo, 10),
    repeats: parseInt(fields.repeats || USUAL_REPEATS, 10),
  };
}

/** A song without its measures, which are not looked at, or null if the record cannot be read. */
export function readRecordHeader(record) {
  const fields = readFields(record);
  const header = attempt(() => headerFrom(fields));
  return header.failure || fields.rowsStart === 0 ? null : header;
}

/** @returns {{song: object, chosenKey?: string} | {failure: import('./failures.js').Failure}} */
export function readRecord(record) {
  const fields = readFields(record);
  return attempt(() => {
    const song = headerFrom(fields);
    song.measures = readRecordBars(record.slice(fields.rowsStart), song.timeSig);
    return fields.chosenKey ? { song, chosenKey: readKey(fields.chosenKey) } : { song };
  }, fields.title);
}
