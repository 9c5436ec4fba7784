import { styleById } from '../music/band/styles.js';
import { readRecordHeader } from '../music/formats/record.js';
import { fold } from './fold.js';

/**
 * @typedef {object} SongRow List item for a song, built from the record header only.
 * @property {string} id
 * @property {string} title
 * @property {string} detail Composer and style name.
 * @property {string} key
 * @property {{title: string, composer: string, date: number}} sortKeys
 * @property {string} searchText
 */

export const SORT_ORDERS = ['title', 'composer', 'date'];

const LEADING_ARTICLE = /^(the|an?) /;
const MAX_SORT_KEY = '\uffff';

function buildSongRow({ id, record, editedAt, updatedAt }) {
  const header = record && readRecordHeader(record);
  if (!header) return null;
  const { title, composer, key } = header;
  const style = header.styleLabel || styleById(header.styleId).name;
  const [normalizedTitle, normalizedComposer] = [fold(title), fold(composer)];
  const titleKey = normalizedTitle.replace(LEADING_ARTICLE, '');
  const surname = normalizedComposer.slice(normalizedComposer.lastIndexOf(' ') + 1) || MAX_SORT_KEY;
  return {
    id,
    title,
    detail: composer ? `${composer} · ${style}` : style,
    key,
    sortKeys: {
      title: titleKey,
      composer: `${surname} ${normalizedComposer}`,
      date: -Date.parse(editedAt ?? updatedAt),
    },
    searchText: [normalizedTitle, normalizedComposer, fold(style)].join(' '),
  };
}

// By song id. A change to a song's settings or takes reuses its row.
const rowCache = new Map();

/** @returns {SongRow|null} Null for a deleted song, an exercise, or no entry at all. */
export function getSongRow(entry) {
  if (!entry || entry.deleted) return null;
  const { id, record, editedAt } = entry;
  const cached = rowCache.get(id);
  if (cached && cached.record === record && cached.editedAt === editedAt) return cached.row;
  const row = buildSongRow(entry);
  rowCache.set(id, { record, editedAt, row });
  return row;
}

/** Returns the rows for `ids` in that order, omitting ids that have no row. */
export const getSongRows = (entries, ids = [...entries.keys()]) =>
  ids.map((id) => getSongRow(entries.get(id))).filter(Boolean);

const compareValues = (a, b) => (a < b ? -1 : Number(a > b));

/** Titles sort without a leading article, composers by surname, and dates newest first. */
export const sortRows = (rows, order) =>
  [...rows].sort(
    ({ sortKeys: a }, { sortKeys: b }) =>
      compareValues(a[order], b[order]) || compareValues(a.title, b.title)
  );

/** Returns the rows that contain every word of `searchInput`, title prefix matches first. */
export function searchRows(rows, searchInput) {
  const query = fold(searchInput);
  if (!query) return rows;
  let matches = rows;
  for (const word of query.split(/\s+/)) {
    matches = matches.filter((row) => row.searchText.includes(word));
  }
  const isPrefixMatch = (row) =>
    row.searchText.startsWith(query) || row.sortKeys.title.startsWith(query);
  return [...matches.filter(isPrefixMatch), ...matches.filter((row) => !isPrefixMatch(row))];
}

/** Returns the index of the first sorted row at or after `letter`, or else the last index. */
export function findLetterIndex(rows, order, letter) {
  const index = rows.findIndex((row) => row.sortKeys[order] >= letter.toLowerCase());
  return index < 0 ? rows.length - 1 : index;
}
