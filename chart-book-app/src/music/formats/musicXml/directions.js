import { jumpWords } from '../tokens.js';
import { xmlText } from './xmlText.js';

const SECTION_NAMES = { i: 'Intro', v: 'Verse' };
const JUMP_SOUNDS = { start: 'dacapo="yes"', segno: 'dalsegno="segno"' };

const direction = (mark, sound, placement = 'above') =>
  `<direction placement="${placement}"><direction-type>${mark}</direction-type>` +
  `${sound ? `<sound ${sound}/>` : ''}</direction>`;

const words = (text) => `<words>${xmlText(text)}</words>`;

const closingWords = (text, sound) => direction(`<words justify="right">${text}</words>`, sound);

export const styleDirection = (name) => direction(words(name));

/** The mark counts the meter's pulse, while a program always plays by quarter notes. */
export function tempoDirection(tempo, { isCompound }) {
  const unit = `<beat-unit>quarter</beat-unit>${isCompound ? '<beat-unit-dot/>' : ''}`;
  return direction(
    `<metronome>${unit}<per-minute>${tempo}</per-minute></metronome>`,
    `tempo="${isCompound ? tempo * 1.5 : tempo}"`
  );
}

export const openingDirections = ({ sectionLabel, segno, textAbove, text }, isCodaLanding) => [
  sectionLabel &&
    direction(`<rehearsal>${xmlText(SECTION_NAMES[sectionLabel] ?? sectionLabel)}</rehearsal>`),
  segno && direction('<segno/>', 'segno="segno"'),
  isCodaLanding && direction('<coda/>', 'coda="coda"'),
  textAbove && direction(words(textAbove)),
  text && direction(words(text), null, 'below'),
];

export const closingDirections = ({ coda, fine, jump, end }, isCodaLanding) => [
  coda && !isCodaLanding && closingWords('To Coda', 'tocoda="coda"'),
  fine && closingWords('Fine', 'fine="yes"'),
  jump && closingWords(jumpWords(jump), JUMP_SOUNDS[jump.from]),
  end && closingWords('END'),
];
