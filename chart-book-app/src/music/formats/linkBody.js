import { decodeXML } from 'entities/decode';

/** Stands where the lines of a wrapped link were joined. It is no character, so no text has it. */
export const JOIN = '\uffff';

/** Marks a join that may or may not have replaced a space. */
export const AMBIGUOUS_JOIN = JOIN + JOIN;

export const withoutJoins = (text) => (text.includes(JOIN) ? text.replaceAll(JOIN, '') : text);

const upTo = (text, end) => (end < 0 ? text : text.slice(0, end));

const ONE_CHARACTER_ESCAPED = /%[0-7][\da-f]|%[c-f][\da-f](?:%[89ab][\da-f]){1,3}/gi;

function decodeOr(text, otherwise) {
  try {
    return decodeURIComponent(text);
  } catch {
    return otherwise();
  }
}

/** Keeps a `%` that starts no valid escape, so that one damaged song does not cost the playlist. */
const unescapeLink = (text) =>
  decodeOr(text, () => text.replace(ONE_CHARACTER_ESCAPED, (one) => decodeOr(one, () => one)));

const LINK_PIECE = /%[\da-f]{2}|=\d+=/i;
const SALUTATION = /^[A-Z][a-z]+[,!]$/;
const UNFINISHED = /%[\da-f]?$|\d(=|%3D)$/i;

/**
 * An escaped link holds no spaces. So its pieces are the words that follow it, for as long as they
 * hold escapes or follow a line that was filled to the margin.
 */
function joinEscapedPieces(text, startColumn) {
  const pieces = [];
  let margin = Infinity;
  let isFull = false;
  for (const [, gap, piece] of text.replace(/<w?br ?\/?>/gi, '\n').matchAll(/(^|\s[\s>]*)(\S*)/g)) {
    const isWrapped =
      isFull && piece.length <= margin && !/\n[^]*\n/.test(gap) && !SALUTATION.test(piece);
    const looksLikeLink = LINK_PIECE.test(piece) && !piece.includes('://');
    const isAwaited = pieces.length === 0 || UNFINISHED.test(pieces.at(-1).slice(-4));
    if (!isAwaited && !isWrapped && !looksLikeLink) break;
    isFull = piece.length >= margin;
    margin = piece.length + (pieces.length === 0 ? startColumn : 0);
    pieces.push(piece);
  }
  return pieces.join('');
}

/** In a link that escapes its brackets, a bare one is markup. A sentence may end with it too. */
function withoutWhatFollows(link) {
  const bare = /%(5B|5D|7B|7C)/i.test(link) ? upTo(link, link.search(/[[\]<>"]/)) : link;
  return bare.slice(0, -8) + bare.slice(-8).replace(/[,;]$|(?<=%[\da-f]{2}|[=Z])[.!?]+$/i, '');
}

const MIN_WRAP_WIDTH = 60;
const MAX_WRAP_WIDTH = 100;
const MAX_AMBIGUOUS_BREAK_COUNT = 2;

/**
 * Returns the separator that restores the line breaks in `lines`. Word wrapping deletes a space at
 * each break, where the next word would have exceeded the margin. Column wrapping deletes nothing
 * and gives lines of equal width. One or two breaks can fit both descriptions.
 */
function getLineSeparator(lines, startColumn) {
  const brokenLines = lines.slice(0, -1);
  const widths = brokenLines.map((line, index) => line.length + (index === 0 ? startColumn : 0));
  // A line without a space is a single word, which word wrapping lets exceed the margin.
  const margin = widths
    .filter((_, index) => lines[index].includes(' '))
    .reduce((max, width) => Math.max(max, width), MIN_WRAP_WIDTH);
  const fitsWordWrap =
    margin <= MAX_WRAP_WIDTH &&
    !brokenLines.every((line) => line.endsWith(' ')) &&
    widths.every((width, index) => width + lines[index + 1].search(/ |$/) >= margin);
  if (!fitsWordWrap) return JOIN;
  const fitsColumnWrap =
    widths.every((width) => width === widths[0]) && lines.at(-1).length <= widths[0];
  if (!fitsColumnWrap) return ' ';
  return brokenLines.length <= MAX_AMBIGUOUS_BREAK_COUNT ? AMBIGUOUS_JOIN : JOIN;
}

const isChartLine = (line) => /[=|\]}]|Z *$/.test(line);

/** A link with bare spaces runs to a blank line, less any greeting directly under it. */
function joinPlainLines(text, quoteMarks, startColumn) {
  const [first, ...others] = upTo(text, text.search(/\n[ \t>]*\r?\n/)).split(/\r\n?|\n/);
  if (!/[^=]==?$/.test(first.slice(-3)) && !others.some(isChartLine)) return first;
  const removeQuoteMarks = (line) =>
    line.startsWith(quoteMarks) ? line.slice(quoteMarks.length) : line;
  const lines = [first, ...others.map(removeQuoteMarks)];
  const lastChartIndex = lines.findLastIndex(isChartLine);
  const greetingIndex = lines.findIndex(
    (line, index) => index > lastChartIndex && SALUTATION.test(line.split(' ', 1)[0])
  );
  const linkLines = upTo(lines, greetingIndex);
  return linkLines.join(getLineSeparator(linkLines, startColumn));
}

function unwrap(lead, text) {
  const [quoteMarks = ''] = /^(?: ?>)+ ?/.exec(lead) ?? [];
  const firstWords = text
    .slice(0, 2000)
    .replace(/[\r\n][\s>]*/g, '')
    .split(' ', 3);
  const startColumn = lead.slice(quoteMarks.length).trimStart().length;
  return firstWords.join('').includes('%20')
    ? withoutWhatFollows(joinEscapedPieces(text, startColumn))
    : joinPlainLines(text, quoteMarks, startColumn);
}

const CLOSING_TAG = /\[\/(?:url|code|quote|html)\]|<\/(?:a|p|div|span|li|td|pre|code|body)>/i;
const CLOSERS = { '(': ')', '<': '>', '[': ']', '=': ']', "'": "'", '“': '”', '`': '`' };

function withoutCloser(link, opener) {
  if (!(opener in CLOSERS)) return link;
  const end = link.lastIndexOf(CLOSERS[opener]);
  return /[=%|]/.test(link.slice(end + 1)) ? link : upTo(link, end);
}

/** A link inside a sentence does not own the full stop, nor a parenthesis opened before it. */
function removeSentencePunctuation(link, lead) {
  if (!/[\w:] [a-z]+:\/\/$/i.test(lead.slice(-24))) return link;
  const withoutFullStop = link.endsWith('.') ? link.slice(0, -1) : link;
  const isInParentheses = lead.lastIndexOf('(') > lead.lastIndexOf(')');
  return isInParentheses ? withoutCloser(withoutFullStop, '(') : withoutFullStop;
}

/**
 * A link's own text, unescaped, out of whatever mail or a forum has put around and inside it.
 * @param {string} lead Its line, up to and including the scheme.
 * @param {string} rest Everything after the scheme, up to the next link.
 */
export function linkBody(lead, rest) {
  const [, attribute, opener] = /(href=)?(\W?)[a-z]+:\/\/$/i.exec(lead.slice(-24));
  if (opener === '"' || (attribute && opener === "'")) {
    const end = opener === '"' ? rest.indexOf('"') : rest.search(/'(>|\s\w+=['"])/);
    return unescapeLink(unwrap(lead, decodeXML(upTo(rest, end))));
  }
  const link = withoutCloser(unwrap(lead, upTo(rest, rest.search(CLOSING_TAG))), opener);
  return unescapeLink(removeSentencePunctuation(link, lead));
}
