import { styleById } from '../band/styles.js';
import { transposeForDisplay } from '../chart/displayedSong.js';
import { keyNote } from '../chart/keyNote.js';
import { layOutChart } from '../chart/layout/chartLayout.js';
import { letter, plainLine } from '../chart/layout/lettering.js';
import { block, write } from '../chart/layout/marks.js';
import { displayedKey, printedKey } from '../theory/keys.js';

/**
 * @typedef {object} Sheet One side of paper.
 * @property {{x: number, y: number, marks: object[], linksTo?: number}[]} groups
 */

/** Every sheet is drawn this wide, and scaled to its paper. */
export const SHEET_WIDTH = 720;

const MARGIN = 46;
const RIGHT = SHEET_WIDTH - MARGIN;
const CHART_LEFT = 22;
const HEAD = 112;
const FOOT = 52;
const CONTENTS_LINE = 26;

// The height that a page break can leave unused: about one tall row.
const PAGE_BREAK_ALLOWANCE = 100;

export const PRINT_LAYOUT_OPTIONS = {
  width: SHEET_WIDTH - CHART_LEFT - 34,
  wordSize: 15,
  lineWidth: 1.3,
  maxChordSize: 50,
  fit: 'page',
};

const ALIGNMENTS = { left: 0, centre: 0.5, right: 1 };

/** A line of text between `from` and `to`, made smaller if it would not fit there. */
function line(text, { baseline, size, from = MARGIN, to = RIGHT, align = 'left' }) {
  const lettering = letter(plainLine(text));
  if (!lettering.width) return [];
  const fitted = Math.min(size, (to - from) / lettering.width);
  const x = from + (to - from - lettering.width * fitted) * ALIGNMENTS[align];
  return [write(lettering, { x, baseline, size: fitted })];
}

const onSheet = (...lines) => ({ x: 0, y: 0, marks: lines.flat() });

const titleLine = (text) => line(text, { baseline: 62, size: 30, align: 'centre' });

const readKeyOf = ({ soundingKey, settings }, { part }) =>
  displayedKey(soundingKey, { instrument: part, capo: capoOf(settings, part) });

/** A capo is the guitarist's, and has no place on a horn's part. */
const capoOf = (settings, part) => (part === 'C' ? settings.capo : 0);

function heading({ song, settings, soundingKey }, isFirstSheet, { part, t }) {
  const style = song.styleLabel || styleById(song.styleId).name;
  const key = keyNote(
    { soundingKey, part, capo: capoOf(settings, part), numbers: settings.numbers },
    t,
    // The chart font has no middle dot, and a dash after a key would read as minor.
    '; '
  );
  const middle = SHEET_WIDTH * 0.55;
  return onSheet(
    titleLine(isFirstSheet ? song.title : `${song.title} ${t('chart.print.continued')}`),
    line(`${style}, ${t('chart.print.tempo', { tempo: settings.tempo })}`, {
      baseline: 86,
      size: 15,
      to: middle,
    }),
    line(song.composer, { baseline: 86, size: 15, from: middle + 12, align: 'right' }),
    line(key, { baseline: 104, size: 13 })
  );
}

/** Fits a chart on one sheet if possible, or else on two, which need no page turn on a stand. */
function layOutForPrint(item, book, sheetHeight) {
  const { numbers } = item.settings;
  const song = transposeForDisplay(item.song, readKeyOf(item, book), numbers);
  const options = { ...book, ...PRINT_LAYOUT_OPTIONS, numbers };
  const layout = layOutChart(song, { ...options, height: sheetHeight });
  if (layout.height <= sheetHeight) return layout;
  return layOutChart(song, { ...options, height: 2 * sheetHeight - PAGE_BREAK_ALLOWANCE });
}

/** The rows of a song's chart, shared out among as few sheets as hold them. */
export function rowsBySheet(item, book) {
  const height = book.height - HEAD - FOOT;
  const { rows } = layOutForPrint(item, book, height);
  const sheets = [[]];
  for (const row of rows) {
    if (row.y + row.height - sheets.at(-1)[0]?.y > height) sheets.push([]);
    sheets.at(-1).push(row);
  }
  return sheets;
}

/** @returns {Sheet[]} */
export const songSheets = (item, book) =>
  rowsBySheet(item, book).map((rows, i) => ({
    groups: [
      heading(item, i === 0, book),
      ...rows.map((row) => ({
        x: CHART_LEFT,
        y: HEAD + row.y - rows[0].y,
        marks: row.engrave().marks,
      })),
    ],
  }));

export const contentsPerSheet = ({ height }) => Math.floor((height - HEAD - FOOT) / CONTENTS_LINE);

function contentsEntry({ item, place, page }, i, book) {
  const baseline = HEAD + (i + 0.7) * CONTENTS_LINE;
  const entry = onSheet(
    line(`${place}.`, { baseline, size: 14, to: MARGIN + 30, align: 'right' }),
    line(item.song.title, { baseline, size: 17, from: MARGIN + 40, to: 390 }),
    line(item.song.composer, { baseline, size: 13, from: 402, to: 574 }),
    line(printedKey(readKeyOf(item, book)), { baseline, size: 15, from: 586, to: 630 }),
    line(String(page), { baseline, size: 17, from: 634, align: 'right' }),
    block(MARGIN, baseline + 7, RIGHT - MARGIN, 0.25)
  );
  return { ...entry, linksTo: page };
}

/** @returns {Sheet} Each of `entries` is `{item, place, page}`. */
export const contentsSheet = (entries, book) => ({
  groups: [
    onSheet(
      titleLine(book.title),
      line(book.t('chart.print.contents'), { baseline: 90, size: 17, align: 'centre' })
    ),
    ...entries.map((entry, i) => contentsEntry(entry, i, book)),
  ],
});

export const pageNumber = (page, { height }) =>
  onSheet(line(String(page), { baseline: height - 28, size: 13, align: 'centre' }));
