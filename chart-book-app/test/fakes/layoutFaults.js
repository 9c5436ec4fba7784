const SLACK = 0.05;

const overlap = (a, b) =>
  a.x + SLACK < b.x + b.width && b.x + SLACK < a.x + a.width && a.y + SLACK < b.y + b.height && b.y + SLACK < a.y + a.height;

const isInside = (box, { width, height }) =>
  box.x >= -SLACK && box.y >= -SLACK && box.width >= 0 && box.height >= 0 &&
  box.x + box.width <= width + SLACK && box.y + box.height <= height + SLACK;

const overlappingPairs = (boxes) =>
  boxes.flatMap((a, i) => boxes.slice(i + 1).filter((b) => overlap(a, b)).map((b) => [a, b]));

/** What a mark says, or "a line". */
export const textOf = ({ lettering }) => lettering?.runs.map((run) => run.text).join('') ?? 'a line';

const isLabelInItsBox = ([a, b]) => a.ink === 'section' && b.ink === 'onSection';

function rowFaults(row) {
  const { marks } = row.engrave();
  return [
    ...marks.filter((mark) => !isInside(mark, row)).map((mark) => `${textOf(mark)} is cut off`),
    ...overlappingPairs(marks).filter((pair) => !isLabelInItsBox(pair)).map((pair) => pair.map(textOf).join(' overlaps ')),
  ].map((fault) => `from bar ${row.cells[0].index + 1}: ${fault}`);
}

/** Everything in a chart's layout that overlaps something else or is cut off, in words. */
export const layoutFaults = ({ rows, height }, width) => [
  ...rows.filter((row) => !isInside(row, { width, height })).map(() => 'a row is cut off'),
  ...overlappingPairs(rows).map(() => 'two rows overlap'),
  ...rows.flatMap(rowFaults),
];
