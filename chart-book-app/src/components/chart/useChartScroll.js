import { useDeferredValue, useRef, useState } from 'react';
import { clamp } from '../../music/limits.js';
import { getPlaybackOffset, getRevealOffset } from './scrollOffsets.js';

const MIN_SCROLL_DISTANCE = 2;

// Distances in viewport heights.
const PAGE_STEP = 0.8;
const OVERSCAN = 0.5;
const RENDER_STEP = 0.2;

/** Scrolls a chart in a viewport of `height`. `rows` are the rows in or near the viewport. */
export function useChartScroll(layout, height) {
  const scroller = useRef(null);
  const offset = useRef(0);
  const [renderedOffset, setRenderedOffset] = useState(0);
  const range = { min: 0, max: Math.max(0, layout.height - height) };
  // The first render has only the visible rows. The rest follow at low priority.
  const overscan = useDeferredValue(range.max > 0 ? OVERSCAN : 0, 0);
  const top = clamp(renderedOffset, range) - height * overscan;
  const bottom = top + height * (1 + 2 * overscan);
  const getViewport = () => ({ offset: clamp(offset.current, range), height });

  function updateOffset(y) {
    offset.current = y;
    if (Math.abs(y - renderedOffset) > height * RENDER_STEP) setRenderedOffset(y);
  }

  function scrollTo(targetOffset) {
    const y = clamp(targetOffset, range);
    const distance = Math.abs(y - getViewport().offset);
    if (distance < MIN_SCROLL_DISTANCE) return false;
    const animated = distance < height;
    scroller.current?.scrollTo({ y, animated });
    // An animated scroll reports its own progress. After a jump, the new rows are needed at once.
    if (!animated) updateOffset(y);
    return true;
  }

  return {
    scroller,
    rows: layout.rows.filter((row) => row.y + row.height > top && row.y < bottom),

    handleScroll: ({ nativeEvent }) => updateOffset(nativeEvent.contentOffset.y),

    revealCell(cell) {
      if (cell) scrollTo(getRevealOffset(cell, getViewport()));
    },

    followPlayback(cell, loop) {
      const loopCells = loop ? layout.cells.slice(loop.startMeasure, loop.endMeasure + 1) : [];
      if (cell) scrollTo(getPlaybackOffset(cell, loopCells, getViewport()));
    },

    /** Scrolls one page down (1) or up (-1). Returns false if the chart is already at that end. */
    turnPage: (direction) => scrollTo(getViewport().offset + direction * height * PAGE_STEP),
  };
}
