import { useRef, useState } from 'react';
import { clamp } from '../../music/limits.js';

/** Scrolls a chart, and keeps to the rows within a screen or so of what is in view. */
export function useChartScroll(layout, height) {
  const scroller = useRef(null);
  const offset = useRef(0);
  const [anchor, setAnchor] = useState(0);
  const range = { min: 0, max: Math.max(0, layout.height - height) };
  const top = clamp(anchor, range);

  function scrollTo(wanted) {
    const y = clamp(wanted, range);
    const distance = Math.abs(y - offset.current);
    if (distance < 2) return false;
    scroller.current?.scrollTo({ y, animated: distance < height });
    offset.current = y;
    return true;
  }

  return {
    scroller,
    rows: layout.rows.filter(
      (row) => row.y + row.height > top - height && row.y < top + 2 * height
    ),

    handleScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
      if (Math.abs(offset.current - anchor) > height / 3) setAnchor(offset.current);
    },

    /** Brings a cell into view, with `ahead` of the screen's height still to read under it. */
    reveal(cell, ahead) {
      if (!cell) return;
      const spare = Math.max(0, height - cell.height);
      const above = cell.y - offset.current;
      if (above < 0 || above > spare * (1 - ahead)) scrollTo(cell.y - spare * (ahead ? 0.2 : 0.5));
    },

    /** Moves most of a screen down (1) or up (-1). False if the chart ends there already. */
    turnPage: (direction) => scrollTo(offset.current + direction * height * 0.8),
  };
}
