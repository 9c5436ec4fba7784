import { marginsOf } from './barLines.js';
import { CHORD_GAP } from './bars.js';
import { SIGNS, SIGN_FONT } from './glyphs.js';
import { letter } from './lettering.js';
import { sum, write } from './marks.js';

const [FERMATA, REPEAT_BAR, REPEAT_PAIR] = [SIGNS.fermata, SIGNS.repeatBar, SIGNS.repeatPair].map(
  (sign) => letter(sign, { font: SIGN_FONT })
);

/**
 * What is drawn over chords, nearest first. `height` and `size` are multiples of `page.small`.
 * `maxScale` limits the size relative to the chords below.
 */
const TIERS = [
  {
    height: 1.55,
    size: 1.35,
    maxScale: 0.7,
    drop: 0.22,
    ink: 'faintInk',
    of: ({ alternate }) => alternate,
  },
  {
    height: 0.95,
    size: 2,
    maxScale: 1.4,
    drop: 0.08,
    ink: 'ink',
    of: ({ slot }) => slot.fermata && FERMATA,
  },
];

const tiersOver = (bars) => TIERS.filter((tier) => bars.some((bar) => bar.slots.some(tier.of)));

/** The height that a row's alternate chords and fermatas take over each line of its chords. */
export const tierHeight = (bars, page) =>
  sum(tiersOver(bars).map((tier) => tier.height)) * page.small;

/**
 * Sets items, each `{claim, wantedX}`, as near to where they are wanted as lets none touch the next.
 * Where they are too wide they first narrow, and then get lower too so as not to turn into threads.
 */
function setInLine(items, left, right, fullSize) {
  const fit = Math.min(1, (right - left) / (sum(items.map((item) => item.claim)) * fullSize));
  const size = fullSize * Math.min(1, (fit / 0.75) ** 0.55);
  let from = left;
  let toCome = sum(items.map((item) => item.claim)) * fullSize * fit;
  return items.map((item) => {
    const width = item.claim * fullSize * fit;
    const x = Math.max(from, Math.min(item.wantedX, right - toCome));
    from = x + width;
    toCome -= width;
    return { item, x, size, squeeze: (fit * fullSize) / size };
  });
}

function drawTiers(tiers, chords, { left, right, top, chordSize }, page) {
  let floor = top;
  return tiers.flatMap((tier) => {
    const size = Math.min(tier.size * page.small, tier.maxScale * chordSize);
    const baseline = floor - tier.drop * size;
    floor -= tier.height * page.small;
    const items = chords.flatMap(({ item, x }) => {
      const lettering = tier.of(item);
      return lettering ? [{ lettering, claim: lettering.width + CHORD_GAP, wantedX: x }] : [];
    });
    return setInLine(items, left, right, size).map((place) =>
      write(place.item.lettering, { ...place, baseline, ink: tier.ink })
    );
  });
}

/** A bar with more chords than a row can hold goes on over several lines. */
function linesOf({ slots, beats }, lineCount, left, right) {
  const perLine = Math.ceil(slots.length / lineCount);
  const shareOf = ({ slot }, i) => (lineCount > 1 ? i / perLine : (slot.beat - 1) / beats);
  return Array.from({ length: lineCount }, (_, line) =>
    slots
      .slice(line * perLine, (line + 1) * perLine)
      .map((item, i) => ({ ...item, wantedX: left + shareOf(item, i) * (right - left) }))
  );
}

function drawRepeatSign(sign, centre, room, staff) {
  const size = Math.min(staff.size * 1.05, room / sign.width);
  return write(sign, {
    x: centre - (sign.width * size) / 2,
    baseline: staff.top + staff.height / 2,
    size,
  });
}

function innerEdges(bar, page) {
  const [before, after] = marginsOf(bar, page);
  return [bar.x + before, bar.x + bar.width - after];
}

function drawSimile(bar, after, staff, page) {
  const [left, right] = innerEdges(bar, page);
  if (bar.opensPair) {
    const reach = Math.min(after.x - left, innerEdges(after, page)[1] - after.x);
    return [drawRepeatSign(REPEAT_PAIR, after.x, 2 * reach, staff)];
  }
  if (bar.measure.simile !== 'bar') return [];
  return [drawRepeatSign(REPEAT_BAR, (left + right) / 2, right - left, staff)];
}

/**
 * What stands in and over each bar of a row.
 * @returns {{marks: object[], chords: {beat: number, x: number, width: number}[]}[]}
 */
export function drawChords({ bars, lineCount }, staff, page) {
  const tiers = tiersOver(bars);
  return bars.map((bar, i) => {
    const [left, right] = innerEdges(bar, page);
    const marks = drawSimile(bar, bars[i + 1], staff, page);
    const chords = [];
    linesOf(bar, lineCount, left, right).forEach((items, line) => {
      const top = staff.top + line * staff.linePitch;
      const places = setInLine(items, left, right, staff.size);
      for (const place of places.filter(({ item }) => item.lettering.width)) {
        const mark = write(place.item.lettering, { ...place, baseline: top + staff.baseline });
        marks.push(mark);
        chords.push({ beat: place.item.slot.beat, x: mark.x - bar.x, width: mark.width });
      }
      marks.push(...drawTiers(tiers, places, { left, right, top, chordSize: staff.size }, page));
    });
    return { marks, chords };
  });
}
