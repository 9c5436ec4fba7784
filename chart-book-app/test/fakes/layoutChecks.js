import { PRINT_LAYOUT_OPTIONS } from '../../src/music/formats/printSheets.js';

const TOLERANCE = 0.05;

/** Options for `layOutChart`. Each size is the chart's area on that viewport or paper. */
export const LAYOUT_OPTIONS = {
  '320x568': { width: 320, height: 388 },
  '320x568, 8 per row, letters': {
    width: 320,
    height: 388,
    measuresPerRow: 8,
    spelling: 'letters',
  },
  '390x844': { width: 390, height: 664 },
  '390x844, 2 per row, numbers': { width: 390, height: 664, measuresPerRow: 2, numbers: true },
  '844x390': { width: 844, height: 258 },
  '1024x768': { width: 1024, height: 636 },
  A4: { ...PRINT_LAYOUT_OPTIONS, height: 839 },
  Letter: { ...PRINT_LAYOUT_OPTIONS, height: 753 },
};

const doBoxesOverlap = (a, b) =>
  a.x + TOLERANCE < b.x + b.width &&
  b.x + TOLERANCE < a.x + a.width &&
  a.y + TOLERANCE < b.y + b.height &&
  b.y + TOLERANCE < a.y + a.height;

const isWithinBounds = (box, { width, height }) =>
  box.x >= -TOLERANCE &&
  box.y >= -TOLERANCE &&
  box.width >= 0 &&
  box.height >= 0 &&
  box.x + box.width <= width + TOLERANCE &&
  box.y + box.height <= height + TOLERANCE;

const findOverlappingPairs = (boxes) =>
  boxes.flatMap((box, index) =>
    boxes
      .slice(index + 1)
      .filter((other) => doBoxesOverlap(box, other))
      .map((other) => [box, other])
  );

/** Returns the text of `mark`, or undefined if it is a filled rectangle. */
export const getMarkText = (mark) => mark.lettering?.runs.map((run) => run.text).join('');

const describeMark = (mark) => getMarkText(mark) ?? 'a rectangle';

const isLabelOnBackground = ([a, b]) => a.ink === 'section' && b.ink === 'onSection';

function findRowErrors(row) {
  const { marks } = row.engrave();
  const clippedMarks = marks.filter((mark) => !isWithinBounds(mark, row));
  const overlaps = findOverlappingPairs(marks).filter((pair) => !isLabelOnBackground(pair));
  return [
    ...clippedMarks.map((mark) => `${describeMark(mark)} is clipped`),
    ...overlaps.map((pair) => pair.map(describeMark).join(' overlaps ')),
  ].map((error) => `row at measure ${row.cells[0].index + 1}: ${error}`);
}

/** Returns one message for each row or mark of a layout that is clipped or overlaps another. */
export const findLayoutErrors = ({ rows, height }, width) => [
  ...rows.filter((row) => !isWithinBounds(row, { width, height })).map(() => 'a row is clipped'),
  ...findOverlappingPairs(rows).map(() => 'two rows overlap'),
  ...rows.flatMap(findRowErrors),
];
