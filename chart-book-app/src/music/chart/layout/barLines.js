import { SIGNS, SIGN_FONT } from './glyphs.js';
import { letter } from './lettering.js';
import { block, write } from './marks.js';

// Each kind of bar line from the edge of its bar inward, in hairlines: strokes as [offset, width],
// where its dots are, and the room that it takes.
const SINGLE = { strokes: [[0, 1]], room: 1, ink: 'faintInk' };
const DOUBLE = {
  strokes: [
    [0, 2],
    [4, 2],
  ],
  room: 6,
};
const FINAL = {
  strokes: [
    [0, 4],
    [6, 1],
  ],
  room: 7,
};
const REPEAT = { ...FINAL, dots: 8.5, room: 11 };

const DOT = 3.5;
const CLEARANCE = 4;
const METER_WIDTH = 0.95;

function openingOf({ repeatStart, doubleStart }) {
  if (repeatStart) return REPEAT;
  return doubleStart ? DOUBLE : SINGLE;
}

function closingOf({ repeatEnd, closingLine }) {
  if (repeatEnd) return REPEAT;
  return { double: DOUBLE, final: FINAL }[closingLine] ?? SINGLE;
}

const lineRoom = (bar, page) => (openingOf(bar.measure).room + CLEARANCE) * page.hairline;

/** The room that bar lines and a change of meter take from a bar, as `[left, right]`. */
export function marginsOf(bar, page) {
  const meterRoom = bar.newTimeSig && !bar.isAtMargin ? (METER_WIDTH + 0.25) * page.small : 0;
  return [lineRoom(bar, page) + meterRoom, (closingOf(bar.measure).room + 1.5) * page.hairline];
}

function drawLine({ strokes, dots, ink }, edge, direction, { top, height }, { hairline }) {
  const xOf = (offset, width) => edge + (direction > 0 ? offset : -offset - width) * hairline;
  const dot = DOT * hairline;
  const dotAt = (share) =>
    block(xOf(dots, DOT), top + height * share - dot / 2, dot, dot, ink, dot / 2);
  return [
    ...strokes.map(([offset, width]) =>
      block(xOf(offset, width), top, width * hairline, height, ink)
    ),
    ...(dots ? [dotAt(0.39), dotAt(0.61)] : []),
  ];
}

/** At the start of a row the meter stands in the margin, which leaves the bar to its chords. */
function drawMeter(bar, staff, page) {
  const room = METER_WIDTH * page.small;
  const left = bar.isAtMargin ? bar.x - room - 2 * page.hairline : bar.x + lineRoom(bar, page);
  const size = Math.min(page.small * 1.8, staff.height * 0.8);
  return bar.newTimeSig.split('/').map((number, place) => {
    const digits = letter(
      number.replace(/\d/g, (digit) => SIGNS.meterDigits[digit]),
      { font: SIGN_FONT }
    );
    const width = Math.min(room, digits.width * size);
    return write(digits, {
      x: left + (room - width) / 2,
      baseline: staff.top + staff.height / 2 + (place - 0.5) * size * 0.58,
      size,
      squeeze: width / (digits.width * size),
    });
  });
}

/** The two-bar repeat sign stands on a bar line, which is drawn only above and below it. */
function drawBrokenLine({ x }, { top, height, size }, { hairline }) {
  const stub = (height - size * 0.8) / 2;
  return [top, top + height - stub].map((y) => block(x, y, hairline, stub, SINGLE.ink));
}

/** Whether nothing but a single line stands between two neighbours in a row. */
export const isPlainJoin = (before, bar) =>
  closingOf(before.measure) === SINGLE && openingOf(bar.measure) === SINGLE && !bar.newTimeSig;

function drawOpening(bar, before, staff, page) {
  const opening = openingOf(bar.measure);
  if (before?.opensPair) return drawBrokenLine(bar, staff, page);
  const isDrawnBefore = before && closingOf(before.measure) !== SINGLE && opening !== REPEAT;
  return isDrawnBefore ? [] : drawLine(opening, bar.x, 1, staff, page);
}

function drawClosing(bar, after, staff, page) {
  const closing = closingOf(bar.measure);
  const isDrawnAfter =
    after && (closing === SINGLE || (closing === DOUBLE && after.measure.repeatStart));
  return isDrawnAfter ? [] : drawLine(closing, bar.x + bar.width, -1, staff, page);
}

/** The bar lines and meters of a row. */
export const drawBarLines = (bars, staff, page) =>
  bars.flatMap((bar, i) => [
    ...drawOpening(bar, bars[i - 1], staff, page),
    ...(bar.newTimeSig ? drawMeter(bar, staff, page) : []),
    ...drawClosing(bar, bars[i + 1], staff, page),
  ]);
