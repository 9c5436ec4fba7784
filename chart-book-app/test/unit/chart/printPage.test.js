import { decodeHTML } from 'entities';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settingsFor } from '../../../src/music/chart/songSettings.js';
import { writePrintPage } from '../../../src/music/formats/printPage.js';
import { createTranslator } from '../../../src/utils/translator.js';
import { AABA_IN_F, createLongSong, typedSong } from '../../fakes/charts.js';
import { songArbitrary } from '../../fakes/songArbitrary.js';

const { t } = createTranslator();
const FONTS = { MuseJazzText: 'AAAA', Leland: 'BBBB' };
const ALLOWED_TAGS = new Set(
  '!doctype html head meta title style body section svg a g path rect text tspan'.split(' ')
);

const createItem = (song, changes) => ({
  song,
  settings: settingsFor(song, changes),
  soundingKey: song.key,
});

const printItems = (items, options) =>
  writePrintPage({ title: items[0].song.title, items, fonts: FONTS, t, ...options });

/** Returns the contents of the SVG text elements of `html`, as one array for each page. */
function getPageTexts(html) {
  const getTextContent = (element) => decodeHTML(element.replace(/<[^>]+>/g, ''));
  return html
    .match(/<section.*?<\/section>/gs)
    .map((page) => page.match(/<text.*?<\/text>/gs).map(getTextContent));
}

test('a 32-bar song takes one page on either paper', () => {
  for (const paperSize of ['a4', 'letter']) {
    assert.equal(getPageTexts(printItems([createItem(AABA_IN_F)], { paperSize })).length, 1);
  }
});

test('a song too long for one page is fitted on two', () => {
  const pages = getPageTexts(printItems([createItem(createLongSong(160))]));
  assert.deepEqual(
    pages.map(([title]) => title),
    ['The Long Road', 'The Long Road (continued)']
  );
});

test('page breaks lose no measure', () => {
  const pages = getPageTexts(printItems([createItem(typedSong('| G7 '.repeat(1000)))]));
  assert.equal(pages.flat().filter((text) => text === 'G7').length, 1000);
});

test('the page loads nothing but its embedded fonts', () => {
  assert.deepEqual(printItems([createItem(AABA_IN_F)]).match(/url\(.*?\)|src=|https?:/g), [
    'url(data:font/otf;base64,AAAA)',
    'url(data:font/otf;base64,BBBB)',
  ]);
});

test('an Eb part is transposed and names both keys', () => {
  const [texts] = getPageTexts(printItems([createItem(typedSong('| C7 |'))], { part: 'Eb' }));
  assert.ok(texts.includes('E♭ part in A; sounds in C'));
  assert.ok(texts.includes('A7'));
});

test('the concert part follows the capo', () => {
  const [texts] = getPageTexts(
    printItems([createItem(typedSong('| A7 |', { key: 'A' }), { capo: 2 })])
  );
  assert.ok(texts.includes('Capo 2, G shapes; sounds in A'));
  assert.ok(texts.includes('G7'));
});

test('a transposing part ignores the capo', () => {
  const printPart = (capo) => printItems([createItem(AABA_IN_F, { capo })], { part: 'Bb' });
  assert.equal(printPart(3), printPart(0));
});

test('numbers keep their written degree in a key that would respell the chord', () => {
  const item = { ...createItem(typedSong('| Db7 |'), { numbers: true }), soundingKey: 'Db' };
  assert.ok(getPageTexts(printItems([item]))[0].includes('♭2 7'));
});

test('the contents of a book give the page on which each song starts', () => {
  const titles = Array.from({ length: 40 }, (_, index) => `Song ${index}`);
  const items = titles.map((title, index) =>
    createItem(createLongSong(index % 10 ? 4 : 120, { title }))
  );
  const pages = getPageTexts(printItems(items, { title: 'Friday trio', isPlaylist: true }));
  const contents = pages.filter((texts) => texts.includes('Contents')).flat();

  for (const title of titles) {
    const [, , pageNumber] = contents.slice(contents.indexOf(title));
    assert.equal(pages[Number(pageNumber) - 1][0], title);
  }
});

test('markup in a title, a composer or a measure is printed as text', () => {
  const text = 'A/B <script> & "Co"';
  const song = { ...AABA_IN_F, title: text, composer: text, measures: [{ chords: [], text }] };
  const html = printItems([createItem(song)]);
  assert.ok(!html.includes('<script'));
  assert.equal(getPageTexts(html)[0].filter((printed) => printed === text).length, 3);
});

test('no song adds an element to the page', () => {
  fc.assert(
    fc.property(songArbitrary, (song) => {
      const html = printItems([createItem(song)], { isPlaylist: true });
      const tags = [...html.matchAll(/<\/?([^\s>]*)/g)].map(([, tag]) => tag);
      assert.deepEqual(
        tags.filter((tag) => !ALLOWED_TAGS.has(tag)),
        []
      );
    }),
    { seed: 1, numRuns: 60 }
  );
});

test('every coordinate of any song is a finite number', () => {
  fc.assert(
    fc.property(songArbitrary, (song) => {
      assert.doesNotMatch(printItems([createItem(song)]), /="[^"]*(NaN|Infinity|undefined)/);
    }),
    { seed: 2, numRuns: 60 }
  );
});
