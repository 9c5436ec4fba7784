import { spanHolds } from './spans.js';

/** The style that puts a view on a box of the layout. */
export const onBox = ({ x, y, width, height }) => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});

/** The box around those of a row's cells that lie in a span of measures, or null. */
export function boxAround(cells, span) {
  'worklet';
  const inside = cells.filter(({ index }) => spanHolds(span, index));
  if (!inside.length) return null;
  const { x, y, height } = inside[0];
  const last = inside[inside.length - 1];
  return { x, y, width: last.x + last.width - x, height };
}

/** The measure nearest to a point. */
export function measureAt(cells, x, y) {
  'worklet';
  let nearest = 0;
  let least = Infinity;
  for (const cell of cells) {
    const across = Math.max(0, cell.x - x, x - cell.x - cell.width);
    const down = Math.max(0, cell.y - y, y - cell.y - cell.height);
    if (across + down < least) {
      least = across + down;
      nearest = cell.index;
    }
  }
  return nearest;
}
