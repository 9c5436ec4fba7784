import { timeSigsOf } from '../chart/meter.js';
import { writeForumBar } from './forumBarWriter.js';
import { DEFAULT_BAR_WIDTH } from './forumCellLayout.js';
import { settleSimiles } from './forumSimiles.js';

const CELLS_PER_ROW = 16;
const CELLS_PER_PAGE = 192;

// From the most readable to the most compact. The first that fits the page is used.
const PAGE_LAYOUTS = [
  { minWidth: DEFAULT_BAR_WIDTH, alignsRows: true },
  { minWidth: DEFAULT_BAR_WIDTH, alignsRows: false },
  { minWidth: 2, alignsRows: true },
  { minWidth: 2, alignsRows: false },
  { minWidth: 1, alignsRows: false },
];

/**
 * The number of empty cells to put before a bar, so that a section or a coda starts a row, a second
 * ending sits under the first, and no bar spans two rows.
 */
function getPaddingWidth(measure, { width, isCodaTarget }, { cellCount, firstEndingColumn }) {
  // The cells that follow a two-bar repeat sign are its second bar, so no padding may precede it.
  if (measure.simile === 'pairSecond') return 0;
  const getDistanceTo = (column) =>
    (column + CELLS_PER_ROW - (cellCount % CELLS_PER_ROW)) % CELLS_PER_ROW;
  if (measure.sectionLabel || isCodaTarget) return getDistanceTo(0);
  if (measure.ending === 2) return getDistanceTo(firstEndingColumn);
  return width > getDistanceTo(0) ? getDistanceTo(0) : 0;
}

function writePage(song, { minWidth, alignsRows }) {
  const timeSigs = timeSigsOf(song);
  const codaTargetIndex = song.measures.findLastIndex((measure) => measure.coda);
  const page = { chart: '', cellCount: 0, firstEndingColumn: 0, losses: new Set() };
  let isPreviousClosed = true;
  song.measures.forEach((measure, index) => {
    const isCodaTarget = index === codaTargetIndex;
    const context = {
      timeSig: timeSigs[index],
      showsTimeSig: timeSigs[index] !== timeSigs[index - 1],
      isCodaTarget,
      isLast: index === song.measures.length - 1,
      minWidth,
    };
    const { text, width, isClosed } = writeForumBar(measure, context, page.losses);
    const padding = alignsRows ? getPaddingWidth(measure, { width, isCodaTarget }, page) : 0;
    if (padding > 0 && !isPreviousClosed) page.chart += '|';
    page.chart += ' '.repeat(padding) + text;
    if (measure.ending === 1) page.firstEndingColumn = (page.cellCount + padding) % CELLS_PER_ROW;
    page.cellCount += padding + width;
    isPreviousClosed = isClosed;
  });
  page.chart += ' ';
  return page;
}

/** @returns {{chart: string, losses: Set<string>}} The song's measures as a plain forum chart. */
export function writeForumChart(song) {
  // Editing can leave half of a two-bar repeat sign, which the format has no token for.
  const bars = {
    timeSig: song.timeSig,
    measures: song.measures.map((measure) => ({ ...measure })),
  };
  settleSimiles(bars);
  let page;
  for (const layout of PAGE_LAYOUTS) {
    page = writePage(bars, layout);
    if (page.cellCount <= CELLS_PER_PAGE) return page;
  }
  page.losses.add('length');
  return page;
}
