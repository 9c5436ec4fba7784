import { findInPackedLink, findInPlainLink } from './forumLink.js';
import { linkBody } from './linkBody.js';
import { findInRecords } from './recordList.js';
import { findInShedbookLink } from './shedbookLink.js';

/**
 * @typedef {{read: Function} | {playlist: string}} Found A song that is yet to be read, or the end
 *   of a run of songs with its name, which is empty unless the run is a playlist.
 */

const FINDERS = {
  irealb: findInPackedLink,
  irealbook: findInPlainLink,
  shedbook: findInShedbookLink,
};
const LONGEST_LEAD = 1000;

function leadOf(text, from, to) {
  const before = text.slice(Math.max(from, to - LONGEST_LEAD), to);
  return before.slice(before.lastIndexOf('\n') + 1);
}

// The end of `<a href="LINK">` or `[url=LINK]`, and the tags that close them.
const ANCHOR_START_TAG_END = /(["']>|\])$/;
const ANCHOR_END_TAG = /<\/a>|\[\/url\]/i;

/** Forums label an anchor with a shortened copy of its own URL, which is not a second link. */
const isAnchorLabel = (anchorText, linkText) =>
  ANCHOR_START_TAG_END.test(anchorText.slice(-2)) &&
  !ANCHOR_END_TAG.test(anchorText) &&
  ANCHOR_END_TAG.test(linkText);

/** @returns {Iterable<Found>} Everything in a text: its links, and the records between them. */
export function* findCharts(text) {
  const scheme = /(irealb|irealbook|shedbook):\/\//gi;
  let link = scheme.exec(text);
  let from = 0;
  let anchorText = '';
  yield* findInRecords(text.slice(0, link?.index));
  while (link) {
    const find = FINDERS[link[1].toLowerCase()];
    const lead = leadOf(text, from, scheme.lastIndex);
    from = scheme.lastIndex;
    link = scheme.exec(text);
    const rest = text.slice(from, link?.index);
    if (!isAnchorLabel(anchorText, rest)) yield* find(linkBody(lead, rest));
    anchorText = /(href|url)=["']?\w+:\/\/$/i.test(lead.slice(-24)) ? rest : '';
    yield { playlist: '' };
    const lineEndIndex = rest.indexOf('\n');
    if (lineEndIndex >= 0) yield* findInRecords(rest.slice(lineEndIndex));
  }
}
