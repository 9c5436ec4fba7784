import { SPECTRUM_CODEBOOKS } from './codebooks.js';

export const SILENT_BOOK = 0;
const ESCAPE_BOOK = 11;
const ESCAPE = 16;

/**
 * Books come in twins that code the same values, with different odds: so many `lines` to a code, no
 * larger than `limit`, with their signs inside the code or after it.
 */
const KINDS = [
  { books: [1, 2], lines: 4, limit: 1, isSigned: true },
  { books: [3, 4], lines: 4, limit: 2, isSigned: false },
  { books: [5, 6], lines: 2, limit: 4, isSigned: true },
  { books: [7, 8], lines: 2, limit: 7, isSigned: false },
  { books: [9, 10], lines: 2, limit: 12, isSigned: false },
  { books: [ESCAPE_BOOK, ESCAPE_BOOK], lines: 2, limit: ESCAPE, isSigned: false },
];

/** In a band this narrow, a roomier book wastes less than a new section would cost. */
const NARROW_BAND = 12;

const rankOf = (book) => (book - 1) >> 1;

function rankFor(largest) {
  let rank = 0;
  while (rank < KINDS.length - 1 && KINDS[rank].limit < largest) rank++;
  return rank;
}

/** Notes the index of each code at its first line. Returns the bits that the second twin saves. */
function indexBand({ quantised, indexes }, from, to, { books, lines, limit, isSigned }) {
  const first = SPECTRUM_CODEBOOKS[books[0]].lengths;
  const second = SPECTRUM_CODEBOOKS[books[1]].lengths;
  const base = isSigned ? 2 * limit + 1 : limit + 1;
  let saving = 0;
  for (let at = from; at < to; at += lines) {
    let index = 0;
    for (let line = at; line < at + lines; line++) {
      const value = quantised[line];
      const digit = isSigned ? value + limit : value * (1 | (value >> 31));
      index = index * base + (digit < ESCAPE ? digit : ESCAPE);
    }
    indexes[at] = index;
    saving += first[index] - second[index];
  }
  return saving;
}

/** Gives each band a codebook, and keeps to the one before unless a change pays for itself. */
export function chooseBooks(channel, { edges, bandsInGroup }, sectionBits) {
  const { largest, books } = channel;
  for (let band = 0; band < edges.length - 1; band++) {
    books[band] = SILENT_BOOK;
    if (!largest[band]) continue;
    const previous = band % bandsInGroup ? books[band - 1] : SILENT_BOOK;
    const needed = rankFor(largest[band]);
    const stays = rankOf(previous) === needed + 1 && edges[band + 1] - edges[band] <= NARROW_BAND;
    const kind = KINDS[stays ? needed + 1 : needed];
    let saving = indexBand(channel, edges[band], edges[band + 1], kind);
    if (previous === kind.books[0]) saving -= sectionBits;
    if (previous === kind.books[1]) saving += sectionBits;
    books[band] = kind.books[saving > 0 ? 1 : 0];
  }
}

function writeEscape(put, value) {
  const size = Math.abs(value);
  if (size < ESCAPE) return;
  const bits = 31 - Math.clz32(size);
  put((1 << (bits - 3)) - 2, bits - 3);
  put(size - (1 << bits), bits);
}

export function writeBand(put, { quantised, indexes }, from, to, book) {
  const { codes, lengths } = SPECTRUM_CODEBOOKS[book];
  const { lines, isSigned } = KINDS[rankOf(book)];
  for (let at = from; at < to; at += lines) {
    const index = indexes[at];
    let code = codes[index];
    let length = lengths[index];
    for (let line = at; !isSigned && line < at + lines; line++) {
      const value = quantised[line];
      if (value === 0) continue;
      code = (code << 1) | (value >>> 31);
      length++;
    }
    put(code, length);
    if (book === ESCAPE_BOOK) {
      writeEscape(put, quantised[at]);
      writeEscape(put, quantised[at + 1]);
    }
  }
}
