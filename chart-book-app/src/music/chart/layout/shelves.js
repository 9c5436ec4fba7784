import { block } from './marks.js';

const isInWay = (other, { x, width, level, levels }, gap) =>
  other.level < level + levels &&
  level < other.level + other.levels &&
  other.x < x + width + gap - 0.01 &&
  x < other.x + other.width + gap - 0.01;

/** The free place nearest to the staff in which an annotation still touches its own bar. */
function findPlace(annotation, placed, page) {
  const { bar, width, atEnd, levels = 1 } = annotation;
  const gap = page.small * 0.35;
  const lastX = page.gutter + page.staffWidth - width;
  const wantedX = Math.max(
    page.gutter,
    Math.min(lastX, atEnd ? bar.x + bar.width - width - gap : bar.x)
  );
  const isAtBar = (x) =>
    atEnd
      ? x < wantedX && x + width > bar.x + bar.width / 2
      : x > wantedX && x < bar.x + bar.width * 0.8;
  const asides = placed
    .map((other) => (atEnd ? other.x - gap - width : other.x + other.width + gap))
    .filter((x) => x >= page.gutter && x <= lastX && isAtBar(x));
  return [0, ...placed.map((other) => other.level + other.levels)]
    .sort((a, b) => a - b)
    .flatMap((level) => [wantedX, ...asides].map((x) => ({ ...annotation, x, level, levels })))
    .find((place) => !placed.some((other) => isInWay(other, place, gap)));
}

/** Stacks annotations in levels away from the staff, so that none touches another. */
export function shelve(annotations, page) {
  const placed = [];
  for (const annotation of annotations) placed.push(findPlace(annotation, placed, page));
  const levels = Math.max(0, ...placed.map((place) => place.level + place.levels));
  return { placed, height: levels * page.levelHeight };
}

const closesEnding = ({ measure }, after) =>
  !after || measure.repeatEnd || measure.closingLine || after.measure.ending !== undefined;

/** An ending's line runs to the end of the ending or the row. Only a line of words fits under it. */
function drawEndingLine(hook, top, placed, bars, { hairline, small }) {
  const last = bars.find((bar, i) => bar.index >= hook.bar.index && closesEnding(bar, bars[i + 1]));
  const height = hook.level + 1;
  const obstacles = placed.filter(
    (other) =>
      other.x > hook.x &&
      other.level < height &&
      other.level + other.levels > height - 0.2 &&
      !(other.isWords && other.levels === 1 && other.level === hook.level)
  );
  const end = Math.min(last.x + last.width, ...obstacles.map((other) => other.x)) - small * 0.35;
  return block(hook.x + hairline, top + hairline, Math.max(0, end - hook.x - hairline), hairline);
}

/** Draws a shelf that stands on `floor`. */
export const drawShelfOver = ({ placed }, floor, bars, page) =>
  placed.flatMap((place) => {
    const top = floor - (place.level + place.levels) * page.levelHeight;
    const marks = place.draw(place.x, top);
    return place.isEnding ? [...marks, drawEndingLine(place, top, placed, bars, page)] : marks;
  });

/** Draws a shelf that hangs from `ceiling`. */
export const drawShelfUnder = ({ placed }, ceiling, page) =>
  placed.flatMap((place) => place.draw(place.x, ceiling + place.level * page.levelHeight));
