import { clamp } from '../../limits.js';
import { soundingChords } from '../soundingChords.js';
import { isPlainJoin } from './barLines.js';
import { letterBars, withChords } from './bars.js';
import { sum } from './marks.js';
import { placeRow, planRow, rowHeight } from './rowDrawing.js';
import { breakRows } from './rows.js';

/**
 * @typedef {object} Row A row of bars with what stands over and under them.
 * @property {number} x
 * @property {number} y
 * @property {number} width
 * @property {number} height
 * @property {{index, beats, x, y, width, height}[]} cells Each bar's box on the chart.
 * @property {() => {marks: object[], chords: object[][]}} engrave Its marks, from the row's own
 *   corner, and where each bar's chords lie. Only the rows that get drawn pay for it.
 */

const SMALLEST_CHORDS = 21;
const LARGEST_CHORDS = 68;
const NARROWEST_COLUMN = 270;
const COLUMN_GAP = 24;
const FOOT = 8;
const FITTING_STEPS = 24;

/** The lengths that follow from the width of a column. `small` is the size of its words. */
function pageOf(width, height, options) {
  const { measuresPerRow = 4, wordSize, lineWidth, maxChordSize = LARGEST_CHORDS, t } = options;
  const small = wordSize ?? clamp(Math.min(width / 27, height / 30), { min: 13, max: 20 });
  const gutter = Math.round(small * 1.45);
  const staffWidth = Math.floor(width - gutter - small * 0.7);
  const columnWidth = staffWidth / measuresPerRow;
  return {
    t,
    width,
    small,
    gutter,
    staffWidth,
    columnWidth,
    measuresPerRow,
    levelHeight: Math.round(small * 1.42),
    hairline: lineWidth ?? (small < 19 ? 1 : 1.5),
    fullSize: clamp(columnWidth * 0.42, { min: SMALLEST_CHORDS, max: maxChordSize }),
  };
}

/** From 0, as tight as can be read, to 1. Space gives way sooner than the size of the chords. */
function spacingAt(ease, { fullSize }) {
  const size = SMALLEST_CHORDS + (fullSize - SMALLEST_CHORDS) * Math.min(1, ease * 1.6);
  return { size, padding: size * (0.22 + 0.22 * ease), gap: size * (0.24 + 0.6 * ease * ease) };
}

/** A two-bar repeat sign needs both its bars side by side. Otherwise their chords are written out. */
function joinPairs(bars, writeOut) {
  const isPair = (first, second) =>
    first?.measure.simile === 'pairFirst' &&
    second?.measure.simile === 'pairSecond' &&
    isPlainJoin(first, second);
  return bars.map((bar, i) => {
    if (isPair(bar, bars[i + 1])) return { ...bar, opensPair: true };
    return bar.measure.simile?.startsWith('pair') && !isPair(bars[i - 1], bar)
      ? writeOut(bar)
      : bar;
  });
}

const heightOf = (plans, spacing) => sum(plans.map((plan) => rowHeight(plan, spacing))) + FOOT;

/** Splits rows near their middle, at the start of a section if one is there. */
function halve(plans) {
  const middle = Math.ceil(plans.length / 2);
  const startsSection = (i) => i > 0 && plans[i]?.bars[0].measure.sectionLabel;
  const cut = [middle, plans.length - middle].find(startsSection) ?? middle;
  return [plans.slice(0, cut), plans.slice(cut)];
}

/** The arrangement with the easiest spacing at which its columns fit in `height`, or null. */
function fitInto(height, columns, page) {
  const fits = (spacing) => columns.every((plans) => heightOf(plans, spacing) <= height);
  let spacing = null;
  for (let step = 0; step <= FITTING_STEPS; step++) {
    const easier = spacingAt(step / FITTING_STEPS, page);
    if (!fits(easier)) break;
    spacing = easier;
  }
  return spacing && { columns, page, spacing };
}

function scrolling(plans, page) {
  const fullSize = Math.min(page.fullSize, page.small * 2.7);
  return { columns: [plans], page, spacing: spacingAt(0.5, { fullSize }) };
}

function place({ columns, page, spacing }) {
  const rows = columns.flatMap((plans, column) => {
    let y = 0;
    return plans.map((plan) => {
      const row = placeRow(plan, { x: column * (page.width + COLUMN_GAP), y }, spacing, page);
      y += row.height;
      return row;
    });
  });
  return {
    rows,
    cells: rows.flatMap((row) => row.cells),
    chordSize: spacing.size,
    dividerX: columns.length > 1 ? page.width + COLUMN_GAP / 2 : null,
    height: Math.max(...columns.map((plans) => heightOf(plans, spacing))),
  };
}

/**
 * Lays a chart out for a screen or a sheet of paper. It is as large as fits in `height`, in two
 * columns where that makes it clearly larger. One that cannot fit runs on at an easy size.
 * @param {object} options `width`, `height`, `measuresPerRow`, `spelling`, `numbers`, the
 *   translator `t`, and `fit`: 'columns', 'page' for one column only, or 'none' for a fixed size.
 *   `wordSize`, `lineWidth` and `maxChordSize` override the sizes derived from `width`.
 * @returns {{rows: Row[], cells: object[], chordSize: number, dividerX: ?number, height: number}}
 *   `dividerX` lies between the two columns, and is null for one.
 */
export function layOutChart(song, options) {
  const { width, height, spelling, numbers, fit = 'columns' } = options;
  const manner = {
    spelling,
    numbersKey: numbers ? song.key : undefined,
    letteringCache: new Map(),
  };
  const bars = letterBars(song, manner);
  let sounding;
  const writeOut = (bar) => withChords(bar, (sounding ??= soundingChords(song))[bar.index], manner);
  const plansFor = (page) =>
    breakRows(bars, page).map((row) =>
      planRow({ ...row, bars: joinPairs(row.bars, writeOut) }, page)
    );

  const page = pageOf(width, height, options);
  const plans = plansFor(page);
  if (fit === 'none') return place(scrolling(plans, page));

  const whole = fitInto(height, [plans], page);
  const halfPage = pageOf(Math.floor((width - COLUMN_GAP) / 2), height, options);
  const maySplit =
    fit === 'columns' && width > height && plans.length > 1 && halfPage.width >= NARROWEST_COLUMN;
  const split = maySplit && fitInto(height, halve(plansFor(halfPage)), halfPage);
  if (split && split.spacing.size > (whole?.spacing.size ?? 0) * 1.2) return place(split);
  return place(whole ?? scrolling(plans, page));
}
