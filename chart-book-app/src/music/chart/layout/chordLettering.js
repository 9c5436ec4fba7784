import { isFreeText } from '../../theory/qualities.js';
import { degreeOf } from '../../theory/transpose.js';
import { DIMINISHED, HALF_DIMINISHED, SIGNS, SIGN_FONT, TRIANGLE } from './glyphs.js';
import { joinLetterings, letter, plainLine } from './lettering.js';

const QUALITY_SIZE = 0.56;
const BASS_SIZE = 0.58;
const LONE_PART_SIZE = 0.78;
const KERN = 0.03;

const IN_SYMBOLS = [
  [/\^/, TRIANGLE],
  [/^h/, 'ø'],
  [/^o/, '°'],
];

const IN_LETTERS = [
  [/^h7?$/, 'm7b5'],
  [/^h9$/, 'm9b5'],
  [/^\^$/, 'maj7'],
  [/^([-o])\^(\d)$/, '$1(maj$2)'],
  [/^-add9$/, 'm(add9)'],
  [/\^/, 'maj'],
  [/^-/, 'm'],
  [/^o/, 'dim'],
  [/^\+/, 'aug'],
  [/69$/, '6/9'],
];

const withAccidentals = (text) => text.replaceAll('b', '♭').replaceAll('#', '♯');

/** A quality as it is drawn: `-7` and `△7` in 'symbols', `m7` and `maj7` in 'letters'. */
export function printedQuality(quality, spelling) {
  if (isFreeText(quality)) return plainLine(quality).replace(/[b#](?=\d)/g, withAccidentals);
  const respellings = spelling === 'letters' ? IN_LETTERS : IN_SYMBOLS;
  return withAccidentals(respellings.reduce((text, [from, to]) => text.replace(from, to), quality));
}

/** `°` is a superscript after the root and `ø` is on the baseline, so they differ at a distance. */
function letterCircle(symbol, position, rootWidth) {
  if (symbol === '°') return letter(DIMINISHED, { size: 0.58, x: rootWidth + KERN, y: -0.42 });
  if (symbol === 'ø') return letter(HALF_DIMINISHED, { ...position, size: position.size * 1.15 });
  return null;
}

function letterQuality(quality, spelling, position, rootWidth) {
  const text = printedQuality(quality, spelling);
  if (!text) return [];
  const circle = !isFreeText(quality) && letterCircle(text[0], position, rootWidth);
  if (!circle) return [letter(text, position)];
  const extension = text.slice(1);
  return extension ? [circle, letter(extension, { ...position, x: circle.width })] : [circle];
}

/** A letter's accidental is raised after it, with the quality tucked underneath. */
function letterName(root) {
  const name = letter(root[0]);
  const x = name.width + KERN;
  const accidental = root[1] && letter(withAccidentals(root.slice(1)), { size: 0.68, x, y: -0.33 });
  return { parts: accidental ? [name, accidental] : [name], qualityX: x };
}

/** A number's accidental comes before it. The space keeps `1 7` from reading as seventeen. */
function letterDegree(degree) {
  const sign = withAccidentals(degree.slice(0, -1));
  const before = sign ? [letter(sign, { size: 0.8, y: -0.14 })] : [];
  const at = { x: sign ? before[0].width + KERN : 0 };
  const { width } = letter(degree.at(-1), at);
  const number = { ...letter(`${degree.at(-1)} `, at), width };
  return { parts: [...before, number], qualityX: width + 3 * KERN };
}

function letterBass(text, upper, isStacked) {
  if (!upper.runs.length) return letter(text, { size: LONE_PART_SIZE });
  if (!isStacked) return letter(text, { size: LONE_PART_SIZE, x: upper.width + KERN });
  const x = Math.max(0.2, upper.width - letter(text).width * BASS_SIZE);
  return letter(text, { size: BASS_SIZE, x: Math.min(x, 0.45), y: 0.56 });
}

/**
 * Letters a chord or a chord slot. With no root, its quality or its bass stands alone.
 * @param {{spelling?: string, numbersKey?: string, stacksBass?: boolean}} manner With a
 *   `numbersKey`, notes are numbers counted from its tonic.
 * @returns {import('./lettering.js').Lettering}
 */
export function letterChord(chord, { spelling, numbersKey, stacksBass }) {
  const { root, quality = '', bass } = chord;
  if (chord.isRest) return letter('N.C.', { size: 0.7, y: -0.1 });
  if (chord.isSlash && !bass) return letter(SIGNS.slash, { font: SIGN_FONT, size: 0.9, y: -0.36 });

  const head = root && (numbersKey ? letterDegree(degreeOf(root, numbersKey)) : letterName(root));
  const qualityAt = head
    ? { size: QUALITY_SIZE, x: head.qualityX, y: 0.05 }
    : { size: LONE_PART_SIZE, x: 0, y: -0.08 };
  const upper = joinLetterings([
    ...(head?.parts ?? []),
    ...letterQuality(quality, spelling, qualityAt, head?.parts.at(-1).width ?? 0),
  ]);
  if (!bass) return upper;

  const bassText = `/${withAccidentals(numbersKey ? degreeOf(bass, numbersKey) : bass)}`;
  return joinLetterings([upper, letterBass(bassText, upper, stacksBass)]);
}
