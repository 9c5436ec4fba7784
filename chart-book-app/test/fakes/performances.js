import { DRUM_KEYS } from '../../src/music/band/drumKeys.js';
import { perform } from '../../src/music/band/perform.js';
import { styleById } from '../../src/music/band/styles.js';
import { settingsFor } from '../../src/music/chart/songSettings.js';
import { MAJOR_KEYS } from '../../src/music/theory/keys.js';
import { plainSong } from './songs.js';

/** Notes that follow each other within this time are one strummed or rolled chord. */
const MAX_STRUM_GAP_SECONDS = 0.05;

/** [upper bound within the beat, syllable]. A swung eighth counts as `&`. */
const SUBDIVISIONS = [
  [0.12, ''],
  [0.42, 'e'],
  [0.735, '&'],
  [1, 'a'],
];
const EARLY_TOLERANCE_BEATS = 0.1;

/** Returns every bar of `song`, played with the settings in `changes`. */
export const performSong = (song, changes) => [...perform(song, settingsFor(song, changes))];

/** Plays `bars`, such as `C|F G7`, once in a style at the style's tempo and meter. */
export function performInStyle(styleId, bars, fields, changes) {
  const { tempo, timeSig } = styleById(styleId);
  return performSong(plainSong(bars, { styleId, tempo, timeSig, repeats: 1, ...fields }), changes);
}

/** Returns the sounding notes of `part`, which is a role or a name in DRUM_KEYS. */
export function selectNotes(bar, part) {
  const isInPart = ({ role, pitch }) =>
    part in DRUM_KEYS ? role === 'drums' && pitch === DRUM_KEYS[part] : role === part;
  return bar.notes.filter((note) => isInPart(note) && note.touch !== 'dead');
}

/** Returns the beat on which `note` starts, counted from 1. */
export const getBeat = (note, { time, duration, ringSeconds = 0, beats }) =>
  1 + ((note.time - time) / (duration - ringSeconds)) * beats;

export function listChords(bar, part = 'comp') {
  const chords = [];
  selectNotes(bar, part).forEach((note, index, notes) => {
    if (note.time - notes[index - 1]?.time < MAX_STRUM_GAP_SECONDS) chords.at(-1).push(note);
    else chords.push([note]);
  });
  return chords;
}

/** Returns the onsets of `part` as a musician counts them, such as `1 2& 4`. */
export function formatRhythm(bar, part) {
  const formatOnset = ([note]) => {
    const beat = getBeat(note, bar);
    const wholeBeat = Math.floor(beat + EARLY_TOLERANCE_BEATS);
    return wholeBeat + SUBDIVISIONS.find(([bound]) => beat - wholeBeat < bound)[1];
  };
  return listChords(bar, part).map(formatOnset).join(' ');
}

/** Returns the note name without its octave, spelled with flats. */
export const getNoteName = ({ pitch }) => MAJOR_KEYS[pitch % 12];

export const formatLine = (notes) => notes.map(getNoteName).join(' ');

/** Returns the distinct note names of `notes` in alphabetical order, such as `C E G`. */
export const formatNoteSet = (notes) => [...new Set(notes.map(getNoteName))].sort().join(' ');
