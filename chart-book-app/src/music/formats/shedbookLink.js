import { percentEncode } from './linkEncoding.js';
import { findInRecords } from './recordList.js';

// The records are in the URL's path, because some programs convert a host name to lower case.
const PATH_PREFIX = 'charts/';
// A truncated record is often still valid, so the suffix is what proves that a link is complete.
const PATH_SUFFIX = '/end';
const PATH_SUFFIX_PATTERN = /(?<=[|\]}Z])\/end[^\n]*$/;
// Markdown reads these characters as emphasis or as the end of a link.
const MARKDOWN_PUNCTUATION = /[!'()*_~]/g;

export const SHEDBOOK_LINK_PREFIX = `shedbook://${PATH_PREFIX}`;

/** @param {string} recordsText One record, or the result of `joinRecords`. */
export const writeShedbookLink = (recordsText) =>
  SHEDBOOK_LINK_PREFIX + percentEncode(recordsText, MARKDOWN_PUNCTUATION) + PATH_SUFFIX;

/**
 * @param {string} body The decoded text after `shedbook://`.
 * @returns {Iterable<import('./findCharts.js').Found>}
 */
export function findInShedbookLink(body) {
  if (!body.startsWith(PATH_PREFIX)) return findInRecords(body);
  const suffixIndex = body.search(PATH_SUFFIX_PATTERN);
  return suffixIndex < 0
    ? findInRecords(body.slice(PATH_PREFIX.length), { isTruncated: true })
    : findInRecords(body.slice(PATH_PREFIX.length, suffixIndex));
}
