// Each `viewport` is `{offset, height}`. A returned offset is not yet clamped to the chart.

// Vertical positions in the viewport: a cell below the threshold is scrolled up to the target.
const PLAYBACK_THRESHOLD = 0.55;
const PLAYBACK_TARGET = 0.25;

const isInViewport = (box, { offset, height }) =>
  box.y >= offset && box.y + box.height <= offset + height;

/** Returns the measure that a musician is reading: the next one from a bar's last beat on. */
export function getReadingMeasure(bar, beat) {
  const isReadingAhead = bar.isCountIn || beat === bar.beats - 1;
  return isReadingAhead ? (bar.nextMeasure ?? bar.measure) : bar.measure;
}

/** Returns the offset that centres `box`, or the current offset if `box` is visible. */
export function getRevealOffset(box, viewport) {
  if (isInViewport(box, viewport)) return viewport.offset;
  return box.y - Math.max(0, viewport.height - box.height) / 2;
}

/**
 * Returns the offset that shows `cell` and the rows after it. If all of `loopCells` fit in the
 * viewport, it shows those instead, so that the chart stays still during the loop.
 */
export function getPlaybackOffset(cell, loopCells, viewport) {
  if (loopCells.includes(cell)) {
    const top = loopCells[0].y;
    const bottom = loopCells.at(-1).y + loopCells.at(-1).height;
    const loopBox = { y: top, height: bottom - top };
    if (loopBox.height <= viewport.height) return getRevealOffset(loopBox, viewport);
  }
  const upperViewport = { ...viewport, height: viewport.height * PLAYBACK_THRESHOLD };
  if (isInViewport(cell, upperViewport)) return viewport.offset;
  return cell.y - Math.max(0, viewport.height - cell.height) * PLAYBACK_TARGET;
}
