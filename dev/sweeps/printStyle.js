// Prints the notes of a style's bars, part by part, for reading as a score.
// Usage: node dev/sweeps/printStyle.js [--bars 'C^7|D-7 G7'] [--key C] [--repeats N] [STYLE_ID...]
import { parseArgs } from 'node:util';
import { DRUM_KEYS } from '../../chart-book-app/src/music/band/drumKeys.js';
import { perform } from '../../chart-book-app/src/music/band/perform.js';
import { createPreviewSong } from '../../chart-book-app/src/music/band/stylePreview.js';
import { STYLES } from '../../chart-book-app/src/music/band/styles.js';
import { settingsFor } from '../../chart-book-app/src/music/chart/songSettings.js';
import { MAJOR_KEYS } from '../../chart-book-app/src/music/theory/keys.js';

const DRUM_NAMES = new Map(Object.entries(DRUM_KEYS).map(([name, pitch]) => [pitch, name]));
/** Notes that follow each other within this time are printed as one chord. */
const MAX_STRUM_GAP_SECONDS = 0.045;
const COLUMN_WIDTH = 14;

const formatPitch = ({ pitch, touch }) =>
  touch === 'dead' ? 'x' : MAJOR_KEYS[pitch % 12] + (Math.floor(pitch / 12) - 1);

function formatBeat(note, { time, duration, ringSeconds = 0, beats }) {
  const beat = 1 + ((note.time - time) / (duration - ringSeconds)) * beats;
  return String(Number(beat.toFixed(1)));
}

function groupIntoChords(notes) {
  const chords = [];
  notes.forEach((note, index) => {
    if (note.time - notes[index - 1]?.time < MAX_STRUM_GAP_SECONDS) chords.at(-1).push(note);
    else chords.push([note]);
  });
  return chords;
}

const getRowName = ({ role, pitch }) => (role === 'drums' ? DRUM_NAMES.get(pitch) : role);

function formatBar(bar, rowName) {
  const notes = bar.notes.filter((note) => getRowName(note) === rowName);
  if (rowName in DRUM_KEYS) return notes.map((note) => formatBeat(note, bar)).join(' ');
  return groupIntoChords(notes)
    .map((chord) => `${formatBeat(chord[0], bar)}:${chord.map(formatPitch).join('')}`)
    .join(' ');
}

function printStyle(style, { bars = style.preview.bars, key = style.preview.key, repeats = '1' }) {
  const song = createPreviewSong({ ...style, preview: { bars, key } });
  const played = [...perform(song, settingsFor(song, { repeats: Number(repeats) }))];
  console.log(`\n${style.name}: ${bars}`);
  const rowNames = new Set(played.flatMap((bar) => bar.notes.map(getRowName)));
  for (const rowName of [...rowNames].sort()) {
    const row = played.map((bar) => formatBar(bar, rowName)).join(' | ');
    console.log(rowName.padEnd(COLUMN_WIDTH) + row);
  }
}

const { values, positionals: styleIds } = parseArgs({
  options: { bars: { type: 'string' }, key: { type: 'string' }, repeats: { type: 'string' } },
  allowPositionals: true,
});
for (const style of STYLES) {
  if (styleIds.length === 0 || styleIds.includes(style.id)) printStyle(style, values);
}
