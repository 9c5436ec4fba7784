import { HAND_FONT } from './glyphs.js';
import { GLYPH_SIZES } from './glyphSizes.js';

/**
 * @typedef {object} Lettering Runs of text that are placed as one. Every length is in ems from
 *   the start of the baseline, with y downward.
 * @property {{text: string, font: string, size: number, x: number, y: number}[]} runs
 * @property {number} width
 * @property {number} top
 * @property {number} bottom
 * @property {number} [strokeWidth] Simulates bold, since the fonts have only one weight.
 */

// The system draws what our fonts lack, so these are as large as such glyphs come.
const OTHER_ALPHABET = [800, 900, 250];
const IDEOGRAPH_OR_EMOJI = [1250, 900, 250];
const FIRST_SYMBOL = 0x2000;

const PLAIN_PUNCTUATION = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '·': '-',
  '…': '...',
};

function byCodePoint(numbers) {
  const sizes = new Map();
  for (let i = 0; i < numbers.length; i += 4) sizes.set(numbers[i], numbers.slice(i + 1, i + 4));
  return sizes;
}

const SIZES_BY_FONT = Object.fromEntries(
  Object.entries(GLYPH_SIZES).map(([font, numbers]) => [font, byCodePoint(numbers)])
);

function sizeOf(character, font) {
  const code = character.codePointAt(0);
  return (
    SIZES_BY_FONT[font].get(code) ?? (code < FIRST_SYMBOL ? OTHER_ALPHABET : IDEOGRAPH_OR_EMOJI)
  );
}

/** @returns {Lettering} */
export function letter(text, { font = HAND_FONT, size = 1, x = 0, y = 0 } = {}) {
  let [width, rise, drop] = [0, 0, -1000];
  for (const character of text) {
    const glyph = sizeOf(character, font);
    width += glyph[0];
    rise = Math.max(rise, glyph[1]);
    drop = Math.max(drop, glyph[2]);
  }
  const scale = size / 1000;
  return {
    runs: [{ text, font, size, x, y }],
    width: x + width * scale,
    top: y - rise * scale,
    bottom: y + drop * scale,
  };
}

/** @returns {Lettering} Parts that were lettered from one origin, as one. */
export const joinLetterings = (parts) => ({
  runs: parts.flatMap((part) => part.runs),
  width: Math.max(0, ...parts.map((part) => part.width)),
  top: Math.min(0, ...parts.map((part) => part.top)),
  bottom: Math.max(0, ...parts.map((part) => part.bottom)),
});

/** Anybody's text on one line, with the punctuation that the hand font has. */
export const plainLine = (text) =>
  text
    .replace(/[‘’“”–—·…]/g, (mark) => PLAIN_PUNCTUATION[mark])
    .replace(/[\0-\x20\s]+/g, ' ')
    .trim();

function* wrapLine(text, widest) {
  let line = '';
  let width = 0;
  for (const character of text) {
    const advance = sizeOf(character, HAND_FONT)[0] / 1000;
    if (line && character !== ' ' && width + advance > widest) {
      const cut = line.lastIndexOf(' ') + 1 || line.length;
      yield line.slice(0, cut).trimEnd();
      line = line.slice(cut);
      width = letter(line).width;
    }
    line += character;
    width += advance;
  }
  if (line) yield line;
}

/** @returns {Lettering[]} Lines of at most `widest` ems. Dots stand for any past `mostLines`. */
export function letterParagraph(text, widest, mostLines) {
  const lines = [];
  for (const written of text.split('\n')) {
    for (const line of wrapLine(plainLine(written), widest)) {
      if (lines.length === mostLines) return [...lines, letter('...')];
      lines.push(letter(line));
    }
  }
  return lines;
}
