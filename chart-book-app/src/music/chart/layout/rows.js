import { marginsOf } from './barLines.js';
import { sum } from './marks.js';

// Widths of an em of lettering, as shares of the page's small size. A row is cut short before its
// chords go under the first, and bar lines leave their columns before they go under the second.
const LEAST_EM = 0.7;
const TIGHT_EM = 1.35;

const EPSILON = 0.01;

const opensPhrase = ({ measure, isCodaLanding }, before) =>
  measure.sectionLabel ||
  measure.repeatStart ||
  measure.doubleStart ||
  isCodaLanding ||
  before.measure.closingLine ||
  before.measure.repeatEnd;

function phraseOutruns(bars, start, columnsLeft) {
  for (let i = start + 1; i <= start + columnsLeft; i++) {
    if (!bars[i] || opensPhrase(bars[i], bars[i - 1])) return false;
  }
  return true;
}

/** Sections and the coda start rows, as does any phrase too long for the rest of this one. */
function asksForRow(bars, index, columnsLeft) {
  const bar = bars[index];
  if (bar.measure.sectionLabel || bar.isCodaLanding) return true;
  return opensPhrase(bar, bars[index - 1]) && phraseOutruns(bars, index, columnsLeft);
}

const marginWidth = (bar, page) => sum(marginsOf(bar, page));

/** @returns {{indent: number, lineCount: number, bars: object[]}[]} `indent` counts columns. */
export function breakRows(bars, page) {
  const { measuresPerRow, columnWidth, staffWidth } = page;
  const rows = [];
  let [column, used, endingColumn] = [measuresPerRow, 0, 0];
  bars.forEach((bar, index) => {
    const { ending } = bar.measure;
    const least = marginWidth(bar, page) + bar.claim * page.small * LEAST_EM;
    const isLaterEnding = ending > 1 && bars[index - 1]?.measure.repeatEnd;
    const isFull = column === measuresPerRow || used + least > staffWidth;
    if (isFull || isLaterEnding || asksForRow(bars, index, measuresPerRow - column)) {
      const sitsUnder = isLaterEnding && endingColumn * columnWidth + least <= staffWidth;
      column = sitsUnder ? endingColumn : 0;
      used = column * columnWidth;
      const lineCount = Math.min(bar.slots.length || 1, Math.ceil(least / staffWidth));
      rows.push({ indent: column, lineCount, bars: [] });
    }
    if (bar.measure.repeatStart) endingColumn = 0;
    if (ending === 1) endingColumn = column;
    rows.at(-1).bars.push({ ...bar, isAtMargin: column === 0 });
    column++;
    used += least;
  });
  return rows;
}

/** The width of the uncrowded bars, once the crowded ones have what they need. */
function commonWidth(needs, room, widest) {
  const crowded = needs.filter((need) => need > widest);
  const share = (room - sum(crowded)) / (needs.length - crowded.length);
  return share < widest - EPSILON ? commonWidth(needs, room, share) : widest;
}

function widthsOf(bars, room, page) {
  const margins = bars.map((bar) => marginWidth(bar, page));
  const fullEm = (room - sum(margins)) / sum(bars.map((bar) => bar.claim));
  const tightEm = page.small * TIGHT_EM;
  const needs = bars.map((bar, i) => margins[i] + bar.claim * Math.min(fullEm, tightEm));
  if (fullEm <= tightEm) return needs;
  // In a row with unused columns, a crowded bar spans several and the bar lines stay aligned.
  const spanWidths = needs.map((need) => Math.ceil(need / page.columnWidth) * page.columnWidth);
  if (sum(spanWidths) <= room + EPSILON) return spanWidths;
  const common = commonWidth(needs, room, page.columnWidth);
  return needs.map((need) => Math.max(need, common));
}

/** Gives each bar of a row its `x` and `width`: a column each, unless one needs more. */
export function spreadBars({ indent, bars }, page) {
  const indentWidth = indent * page.columnWidth;
  const widths = widthsOf(bars, page.staffWidth - indentWidth, page);
  let edge = page.gutter + indentWidth;
  return bars.map((bar, i) => {
    const x = Math.round(edge);
    edge += widths[i];
    return { ...bar, x, width: Math.round(edge) - x };
  });
}
