import assert from 'node:assert/strict';
import { test } from 'node:test';
import { letterChord, printedQuality } from '../../../src/music/chart/layout/chordLettering.js';
import { HAND_FONT } from '../../../src/music/chart/layout/glyphs.js';
import { GLYPH_SIZES } from '../../../src/music/chart/layout/glyphSizes.js';
import { readChord } from '../../../src/music/theory/chords.js';
import { QUALITIES } from '../../../src/music/theory/qualities.js';
import { getMarkText } from '../../fakes/layoutChecks.js';

const getChordText = (chord, options) => getMarkText({ lettering: letterChord(chord, options) });

for (const [quality, symbols, letters] of [
  ['-7', '-7', 'm7'],
  ['^7', '\ue18a7', 'maj7'],
  ['h7', 'ø7', 'm7♭5'],
  ['o7', '°7', 'dim7'],
  ['-^7', '-\ue18a7', 'm(maj7)'],
  ['69', '69', '6/9'],
  ['7b9#11', '7♭9♯11', '7♭9♯11'],
]) {
  test(`the quality ${quality} is spelled in symbols and in letters`, () => {
    assert.equal(printedQuality(quality, 'symbols'), symbols);
    assert.equal(printedQuality(quality, 'letters'), letters);
  });
}

test('the chart font has every glyph of every quality', () => {
  const codePoints = new Set(GLYPH_SIZES[HAND_FONT].filter((_, index) => index % 4 === 0));
  const characters = ['symbols', 'letters'].flatMap((spelling) =>
    QUALITIES.flatMap((quality) => [
      ...getChordText({ root: 'Bb', quality, bass: 'F#' }, { spelling }),
    ])
  );
  assert.deepEqual(
    characters.filter((character) => !codePoints.has(character.codePointAt(0))),
    []
  );
});

test('the diminished circle is raised above the half-diminished one', () => {
  const getCircleBaseline = (symbol) => letterChord(readChord(symbol), {}).runs[1].y;
  assert.ok(getCircleBaseline('Go7') < getCircleBaseline('Gh7') - 0.4);
});

test('F7 in F has the text "1 7", with a smaller quality', () => {
  const [degree, quality] = letterChord(readChord('F7'), { numbersKey: 'F' }).runs;
  assert.equal(degree.text + quality.text, '1 7');
  assert.ok(quality.size < degree.size);
});

test('numbers in a minor key count from its tonic, for the bass too', () => {
  assert.equal(getChordText(readChord('G7/B'), { numbersKey: 'A-' }), '♭7 7/2');
});
