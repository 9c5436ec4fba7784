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
    searchText: `${normalizedTitle} ${normalizedComposer} ${fold(style)}`,
  };
}

const rowCache = new WeakMap();

/** @returns {SongRow|null} Null for a deleted song, an exercise, or no entry at all. */
export function getSongRow(entry) {
  if (!entry || entry.deleted) return null;
  if (!rowCache.has(entry)) rowCache.set(entry, buildSongRow(entry));
  return rowCache.get(entry);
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
  const words = query.split(/\s+/);
  const prefixMatches = [];
  const otherMatches = [];
  for (const row of rows) {
    if (!words.every((word) => row.searchText.includes(word))) continue;
    const isPrefixMatch = row.searchText.startsWith(query) || row.sortKeys.title.startsWith(query);
    (isPrefixMatch ? prefixMatches : otherMatches).push(row);
  }
  return prefixMatches.concat(otherMatches);
}

/** Returns the index of the first sorted row at or after `letter`, or else the last index. */
export function findLetterIndex(rows, order, letter) {
  const index = rows.findIndex((row) => row.sortKeys[order] >= letter.toLowerCase());
  return index < 0 ? rows.length - 1 : index;
}
