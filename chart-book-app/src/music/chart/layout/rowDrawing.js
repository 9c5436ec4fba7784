import { annotationsOver, annotationsUnder } from './annotations.js';
import { drawChords, tierHeight } from './barChords.js';
import { drawBarLines } from './barLines.js';
import { spreadBars } from './rows.js';
import { drawShelfOver, drawShelfUnder, shelve } from './shelves.js';

// In ems of the chords.
const CAP_HEIGHT = 0.78;
const BASS_DROP = 0.68;

/**
 * @typedef {object} Spacing
 * @property {number} size The em of the chords.
 * @property {number} padding Over and under the chords, inside the bar lines.
 * @property {number} gap The least room between two staves. Annotations may stand in it.
 */

const hangsBass = ({ slots }) => slots.some(({ slot }) => slot.root && slot.bass);

/** Settles everything about a row that does not depend on the size of its chords. */
export function planRow(row, page) {
  const bars = spreadBars(row, page);
  return {
    bars,
    lineCount: row.lineCount,
    hasBass: bars.some(hangsBass),
    tiers: Math.ceil(tierHeight(bars, page)),
    over: shelve(annotationsOver(bars, page), page),
    under: shelve(annotationsUnder(bars, page), page),
  };
}

/** Where a row's bars lie, from the top of the row. */
function staffOf({ lineCount, hasBass, tiers, over }, { size, padding, gap }) {
  const baseline = padding + CAP_HEIGHT * size;
  const linePitch = baseline + (hasBass ? BASS_DROP * size : padding) + tiers;
  return {
    size,
    baseline,
    linePitch,
    top: Math.ceil(Math.max(gap, over.height + tiers + gap * 0.3)),
    height: Math.ceil(linePitch * lineCount - tiers),
  };
}

export function rowHeight(plan, spacing) {
  const staff = staffOf(plan, spacing);
  return staff.top + staff.height + Math.ceil(plan.under.height);
}

function engrave(plan, staff, page) {
  const contents = drawChords(plan, staff, page);
  return {
    chords: contents.map((content) => content.chords),
    marks: [
      ...drawShelfOver(plan.over, staff.top - plan.tiers, plan.bars, page),
      ...drawBarLines(plan.bars, staff, page),
      ...contents.flatMap((content) => content.marks),
      ...drawShelfUnder(plan.under, staff.top + staff.height, page),
    ],
  };
}

/** @returns {import('./chartLayout.js').Row} */
export function placeRow(plan, { x, y }, spacing, page) {
  const staff = staffOf(plan, spacing);
  let engraving;
  return {
    x,
    y,
    width: page.width,
    height: rowHeight(plan, spacing),
    cells: plan.bars.map(({ index, beats, ...bar }) => ({
      index,
      beats,
      x: x + bar.x,
      y: y + staff.top,
      width: bar.width,
      height: staff.height,
    })),
    engrave: () => (engraving ??= engrave(plan, staff, page)),
  };
}
