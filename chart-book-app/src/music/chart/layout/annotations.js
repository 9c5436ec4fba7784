import { directionsOf, sectionName } from './directions.js';
import { SIGNS, SIGN_FONT } from './glyphs.js';
import { letter, letterParagraph } from './lettering.js';
import { baselineAround, block, write } from './marks.js';

/**
 * @typedef {object} Annotation A sign or a text that goes over or under a bar.
 * @property {object} bar
 * @property {number} width
 * @property {number} [levels] How many levels high it is, if more than one.
 * @property {boolean} [atEnd] It belongs at the end of its bar and not at the start.
 * @property {(x: number, top: number) => import('./marks.js').Mark[]} draw
 */

const MOST_TEXT_LINES = 40;
const MAX_SHORT_TEXT_LINES = 2;

// Font sizes, as multiples of `page.small`.
const TEXT_SCALE = 1.14;
const SECTION_LABEL_SCALE = 1.1;

const LABEL_STROKE_WIDTH = 0.04;
const SIGN_STROKE_WIDTH = 0.03;

/** Wraps a short `text` near its `bar`, and a longer one, such as lyrics, across the whole row. */
function wrapText(text, bar, fontSize, { gutter, staffWidth }) {
  const wrapToWidth = (width) => letterParagraph(text, width / fontSize, MOST_TEXT_LINES);
  const lines = wrapToWidth(Math.max(gutter + staffWidth - bar.x, staffWidth * 0.6));
  return lines.length <= MAX_SHORT_TEXT_LINES ? lines : wrapToWidth(staffWidth);
}

function words(bar, text, page, { ink, atEnd }) {
  const { levelHeight } = page;
  const fontSize = page.small * TEXT_SCALE;
  const lines = wrapText(text, bar, fontSize, page);
  return {
    bar,
    atEnd,
    isWords: true,
    levels: lines.length,
    width: Math.max(0, ...lines.map((line) => line.width)) * fontSize,
    draw: (x, top) =>
      lines.map((line, i) => {
        // Accents over descenders can outgrow a level, and then the line gives way.
        const size = Math.min(fontSize, (levelHeight * 0.86) / (line.bottom - line.top));
        const lowest = levelHeight - line.bottom * size;
        const baseline = Math.min(lowest, levelHeight * 0.14 + Math.max(0.82, -line.top) * size);
        return write(line, { x, baseline: top + i * levelHeight + baseline, size, ink });
      }),
  };
}

function sign(bar, glyph, { levelHeight }, atEnd) {
  const lettering = { ...letter(glyph, { font: SIGN_FONT }), strokeWidth: SIGN_STROKE_WIDTH };
  const size = (levelHeight * 1.15) / (lettering.bottom - lettering.top);
  return {
    bar,
    atEnd,
    levels: 1.3,
    width: lettering.width * size,
    draw: (x, top) => [
      write(lettering, {
        x,
        baseline: top + levelHeight * 0.05 - lettering.top * size,
        size,
        ink: 'note',
      }),
    ],
  };
}

function sectionBox(bar, page) {
  const { small, levelHeight, hairline } = page;
  const name = letter(sectionName(bar.measure.sectionLabel, page.t));
  const size = Math.min(small * SECTION_LABEL_SCALE, (page.staffWidth - small) / name.width);
  const height = levelHeight - 2 * hairline;
  const width = Math.max(height * 1.1, name.width * size + small * 0.6);
  return {
    bar,
    width,
    draw: (x, top) => [
      { ...block(x, top, width, height, 'section', 3 * hairline), measure: bar.index },
      write(
        { ...name, strokeWidth: LABEL_STROKE_WIDTH },
        {
          x: x + (width - name.width * size) / 2,
          baseline: baselineAround(top + height / 2, name, size),
          size,
          ink: 'onSection',
        }
      ),
    ],
  };
}

/** The hook and number of an ending. Its line is drawn once everything else has its place. */
function endingHook(bar, { small, levelHeight, hairline }) {
  const number = letter(bar.measure.ending ? `${bar.measure.ending}.` : '');
  const inset = 5 * hairline;
  return {
    bar,
    isEnding: true,
    width: inset + number.width * small,
    draw: (x, top) => [
      block(x, top + hairline, hairline, levelHeight - 3 * hairline),
      ...(number.width
        ? [write(number, { x: x + inset, baseline: top + levelHeight * 0.84, size: small })]
        : []),
    ],
  };
}

function signsOver(bar, page) {
  const { sectionLabel, segno, coda, ending, repeatCount } = bar.measure;
  const times = repeatCount && page.t('chart.signs.times', { times: repeatCount });
  return [
    sectionLabel && sectionBox(bar, page),
    segno && sign(bar, SIGNS.segno, page),
    coda && sign(bar, SIGNS.coda, page, !bar.isCodaLanding),
    ending !== undefined && endingHook(bar, page),
    times && words(bar, times, page, { ink: 'ink', atEnd: true }),
  ];
}

const remark = (bar, text, page) => text?.trim() && words(bar, text, page, { ink: 'note' });

/** @returns {Annotation[]} Signs come first, which gives them the places nearest the bars. */
export const annotationsOver = (bars, page) =>
  [
    ...bars.flatMap((bar) => signsOver(bar, page)),
    ...bars.map((bar) => remark(bar, bar.measure.textAbove, page)),
  ].filter(Boolean);

/** @returns {Annotation[]} */
export const annotationsUnder = (bars, page) =>
  [
    ...bars.flatMap((bar) =>
      directionsOf(bar.measure, page.t).map((text) =>
        words(bar, text, page, { ink: 'ink', atEnd: true })
      )
    ),
    ...bars.map((bar) => remark(bar, bar.measure.text, page)),
  ].filter(Boolean);
