import { chordText } from '../../theory/chords.js';
import { harmony } from './harmony.js';

/** To a quarter note. */
export const DIVISIONS = 480;

const NOTE_TYPES = { 2: 'half', 4: 'quarter', 8: 'eighth' };

/** A silent slash on the middle line, altered as the key is so that it needs no accidental. */
function slash({ lower, isCompound }, duration, fifths, hasFermata) {
  const alter = fifths < 0 ? -1 : Number(fifths >= 7);
  const type = isCompound ? '<type>quarter</type><dot/>' : `<type>${NOTE_TYPES[lower]}</type>`;
  return (
    `<note dynamics="0"><pitch><step>B</step><alter>${alter}</alter><octave>4</octave></pitch>` +
    `<duration>${duration}</duration>${type}<stem>none</stem><notehead>slash</notehead>` +
    `${hasFermata ? '<notations><fermata/></notations>' : ''}</note>`
  );
}

const isChordChange = (chord, index, chords) =>
  index === 0 || chordText(chord) !== chordText(chords[index - 1]);

/** A repeat sign is written out, and a lone bass note gets the chord that it is under. */
function symbolsOf(measure, sounding) {
  if (measure.simile) {
    return sounding.filter(isChordChange).map((chord) => ({ beat: chord.beat, chord }));
  }
  const unwritten = sounding.length - measure.chords.length;
  return measure.chords.map(({ beat, root, bass, isRest, alternate, fermata }, index) => ({
    beat,
    chord: (root || bass || isRest) && sounding[index + unwritten],
    alternate,
    fermata,
  }));
}

/** One slash for each beat, so that every measure adds up wherever its chords fall. */
export function slashesWithChords(measure, sounding, meter, fifths) {
  const beatLength = (DIVISIONS * 4) / meter.lower;
  const length = meter.isCompound ? 3 * beatLength : beatLength;
  const symbols = symbolsOf(measure, sounding);
  const elements = [];
  for (let start = 0; start < meter.upper * beatLength; start += length) {
    let hasFermata = false;
    for (const { beat, chord, alternate, fermata } of symbols) {
      const offset = Math.round((beat - 1) * beatLength) - start;
      if (offset < 0 || offset >= length) continue;
      if (chord) elements.push(harmony(chord, offset));
      if (alternate) elements.push(harmony(alternate, offset, { isAlternate: true }));
      hasFermata ||= fermata;
    }
    elements.push(slash(meter, length, fifths, hasFermata));
  }
  return elements;
}
