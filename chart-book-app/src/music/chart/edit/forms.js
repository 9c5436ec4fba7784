import { readChord } from '../../theory/chords.js';
import { isMinorKey } from '../../theory/keys.js';
import { transposeSong } from '../song.js';
import { EMPTY_MEASURE, isBlankMeasure, createDraft } from './draft.js';

const MAJOR_BLUES = 'C7 F7 C7 C7 F7 F7 C7 C7 G7 F7 C7 G7';
const MINOR_BLUES = 'C-7 F-7 C-7 C-7 F-7 F-7 C-7 C-7 Ab7 G7 C-7 G7';
const SECTION_LENGTH = 8;

function buildBlues(key) {
  const measures = (isMinorKey(key) ? MINOR_BLUES : MAJOR_BLUES)
    .split(' ')
    .map((symbol) => ({ chords: [{ beat: 1, ...readChord(symbol) }] }));
  return transposeSong({ key: 'C', measures }, key).measures;
}

const buildSections = (labels) =>
  [...labels].flatMap((sectionLabel) => [
    { chords: [], sectionLabel, doubleStart: true },
    ...Array(SECTION_LENGTH - 2).fill(EMPTY_MEASURE),
    { chords: [], closingLine: 'double' },
  ]);

const FORM_BUILDERS = {
  blues: buildBlues,
  aaba: () => buildSections('AABA'),
  sixteen: () => buildSections('AB'),
};

export const SONG_FORMS = Object.keys(FORM_BUILDERS);

export function applyForm({ song }, form) {
  const measures = FORM_BUILDERS[form](song.key);
  measures.push({ ...measures.pop(), closingLine: 'final' });
  return createDraft({ ...song, measures });
}

export const isBlankChart = ({ measures }) => measures.length === 1 && isBlankMeasure(measures[0]);

export const createBlankSong = (style) => ({
  title: '',
  composer: '',
  styleId: style.id,
  styleLabel: '',
  key: 'C',
  timeSig: style.timeSig,
  tempo: style.tempo,
  repeats: 3,
  measures: [EMPTY_MEASURE],
});
