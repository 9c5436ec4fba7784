// Writes the glyph sizes that let a chart be laid out without asking the platform to measure text.
// Run it after changing a font or adding a sign.
import { writeFileSync } from 'node:fs';
import opentype from 'opentype.js';
import { format } from 'prettier';
import {
  DIMINISHED,
  HALF_DIMINISHED,
  HAND_FONT,
  SIGNS,
  SIGN_FONT,
  TRIANGLE,
} from '../src/music/chart/layout/glyphs.js';
import { readChartFonts } from './chartFontFiles.js';

const OUTPUT = new URL('../src/music/chart/layout/glyphSizes.js', import.meta.url);
const LATIN = Array.from({ length: 0x160 }, (_, i) => String.fromCodePoint(0x20 + i));

function measure(family, characters) {
  const font = opentype.parse(
    Uint8Array.from(Buffer.from(readChartFonts()[family], 'base64')).buffer
  );
  const sizeOf = (character) => {
    const glyph = font.charToGlyph(character);
    const { y1, y2 } = glyph.getBoundingBox();
    return [character.codePointAt(0), glyph.advanceWidth, Math.ceil(y2), Math.ceil(-y1)];
  };
  return characters.filter((character) => font.charToGlyphIndex(character) > 0).flatMap(sizeOf);
}

const sizes = {
  [HAND_FONT]: measure(HAND_FONT, [...LATIN, '♭', '♮', '♯', TRIANGLE, DIMINISHED, HALF_DIMINISHED]),
  [SIGN_FONT]: measure(SIGN_FONT, [...Object.values(SIGNS).join('')]),
};
const source = `// Written by scripts/measureFonts.js. Each glyph has four numbers: its code point, then its
// width, its rise above the baseline and its drop below it, in thousandths of an em.
export const GLYPH_SIZES = ${JSON.stringify(sizes)};`;
writeFileSync(OUTPUT, await format(source, { parser: 'babel', printWidth: 100 }));
