import { escapeUTF8 } from 'entities';
import { svgElements } from '../chart/layout/marks.js';
import {
  SHEET_WIDTH,
  contentsPerSheet,
  contentsSheet,
  pageNumber,
  rowsBySheet,
  songSheets,
} from './printSheets.js';

/** In points. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

const INKS = { ink: '#000', faintInk: '#000', note: '#000', section: '#000', onSection: '#fff' };

// A sheet is a little shorter than its paper, so that rounding never spills onto a blank page.
const SHEET_SHARE = 0.985;

const hyphenated = (name) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

function formatAttribute([name, value]) {
  if (name === 'transform') return ` transform="matrix(${value.join(' ')})"`;
  return ` ${hyphenated(name)}="${value}"`;
}

function markup({ tag, attributes, children = [], text = '' }) {
  const written = Object.entries(attributes).map(formatAttribute);
  return `<${tag}${written.join('')}>${escapeUTF8(text)}${children.map(markup).join('')}</${tag}>`;
}

function groupMarkup({ x, y, marks, linksTo }) {
  const group = `<g transform="translate(${x} ${y})">${svgElements(marks, INKS).map(markup).join('')}</g>`;
  return linksTo ? `<a href="#page-${linksTo}">${group}</a>` : group;
}

function sheetMarkup({ groups }, page, isNumbered, book) {
  const drawn = (isNumbered ? [...groups, pageNumber(page, book)] : groups).map(groupMarkup);
  return `<section id="page-${page}"><svg viewBox="0 0 ${SHEET_WIDTH} ${book.height}">${drawn.join('\n')}</svg></section>\n`;
}

const fontFace = ([family, base64]) =>
  `@font-face { font-family: ${family}; src: url(data:font/otf;base64,${base64}); }`;

// iOS ignores page margins and scales the page to the paper, so each sheet holds its own margins.
const opening = ({ title, paperSize, fonts }) => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>${escapeUTF8(title)}</title>
<style>
${Object.entries(fonts).map(fontFace).join('\n')}
@page { size: ${paperSize}; margin: 0; }
body { margin: 0; background: #fff; }
section { break-inside: avoid; }
section + section { break-before: page; }
svg { display: block; width: 100%; }
@media screen { section { max-width: 800px; margin: auto; content-visibility: auto; contain-intrinsic-size: auto 1100px; } }
</style></head><body>\n`;

function* contentsParts(book) {
  const perSheet = contentsPerSheet(book);
  const sheetCount = Math.ceil(book.items.length / perSheet);
  const entries = [];
  let page = sheetCount + 1;
  for (const item of book.items) {
    entries.push({ item, place: entries.length + 1, page });
    page += rowsBySheet(item, book).length;
    yield '';
  }
  for (let i = 0; i < sheetCount; i++) {
    yield sheetMarkup(
      contentsSheet(entries.slice(i * perSheet, (i + 1) * perSheet), book),
      i + 1,
      true,
      book
    );
  }
  return sheetCount;
}

/**
 * A self-contained HTML page to print, in pieces that each take one song's work at most. A playlist
 * yields an empty piece for each song while it counts pages, then its contents, then the songs.
 * @param {object} options
 * @param {string} options.title
 * @param {{song: object, settings: object, soundingKey: string}[]} options.items
 * @param {boolean} [options.isPlaylist]
 * @param {'C'|'Bb'|'Eb'|'F'|'G'} [options.part]
 * @param {'a4'|'letter'} [options.paperSize]
 * @param {'symbols'|'letters'} [options.spelling]
 * @param {number} [options.measuresPerRow]
 * @param {Object<string, string>} options.fonts The chart's fonts in base64, by family.
 * @param {Function} options.t The translator.
 */
export function* printPageParts({ part = 'C', paperSize = 'a4', ...options }) {
  const paper = PAPER_SIZES[paperSize];
  const height = Math.floor(((SHEET_WIDTH * paper.height) / paper.width) * SHEET_SHARE);
  const book = { ...options, part, paperSize, height };

  yield opening(book);
  let page = book.isPlaylist ? yield* contentsParts(book) : 0;
  for (const item of book.items) {
    const sheets = songSheets(item, book);
    const isNumbered = book.isPlaylist || sheets.length > 1;
    yield sheets.map((sheet) => sheetMarkup(sheet, ++page, isNumbered, book)).join('');
  }
  yield '</body></html>\n';
}

export const writePrintPage = (options) => [...printPageParts(options)].join('');
