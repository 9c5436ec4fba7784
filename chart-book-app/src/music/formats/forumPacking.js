// How an irealb:// link packs its chart: three substitutions, then a shuffle of each 50 characters.

export const PACKED_MARKER = '1r34LbKcu7';

export const SUBSTITUTIONS = [
  ['XyQ', '   '],
  ['LZ', ' |'],
  ['Kcl', '| x'],
];

const BLOCK = 50;
const MAX_ARGUMENT_COUNT = 4096;
const SHORTEST_SCRAMBLED_REST = 52;

const SOURCES = Array.from({ length: BLOCK }, (_, place) => {
  const fromEdge = Math.min(place, BLOCK - 1 - place);
  return fromEdge < 5 || (fromEdge >= 10 && fromEdge < 24) ? BLOCK - 1 - place : place;
});

/** The character codes of `text` from `startIndex` on, scrambled. Scrambling is its own inverse. */
function getScrambledCodes(text, startIndex) {
  const codes = new Array(text.length - startIndex);
  let index = 0;
  for (; codes.length - index >= SHORTEST_SCRAMBLED_REST; index += BLOCK) {
    for (let offset = 0; offset < BLOCK; offset++) {
      codes[index + offset] = text.charCodeAt(startIndex + index + SOURCES[offset]);
    }
  }
  for (; index < codes.length; index++) codes[index] = text.charCodeAt(startIndex + index);
  return codes;
}

/** Overwrites each occurrence of `pattern` with `replacement`, which has the same length. */
function replaceCodesInPlace(codes, pattern, replacement) {
  const firstCode = pattern.charCodeAt(0);
  const maxIndex = codes.length - pattern.length;
  let index = codes.indexOf(firstCode);
  for (; index >= 0 && index <= maxIndex; index = codes.indexOf(firstCode, index + 1)) {
    let matchLength = 1;
    while (
      matchLength < pattern.length &&
      codes[index + matchLength] === pattern.charCodeAt(matchLength)
    ) {
      matchLength++;
    }
    if (matchLength < pattern.length) continue;
    for (let offset = 0; offset < matchLength; offset++) {
      codes[index + offset] = replacement.charCodeAt(offset);
    }
  }
}

function convertCodesToString(codes) {
  if (codes.length <= MAX_ARGUMENT_COUNT) return String.fromCharCode.apply(null, codes);
  let text = '';
  for (let start = 0; start < codes.length; start += MAX_ARGUMENT_COUNT) {
    text += convertCodesToString(codes.slice(start, start + MAX_ARGUMENT_COUNT));
  }
  return text;
}

export function packChart(chart) {
  const substituted = SUBSTITUTIONS.reduce(
    (text, [packed, plain]) => text.replaceAll(plain, packed),
    chart
  );
  return PACKED_MARKER + convertCodesToString(getScrambledCodes(substituted, 0));
}

/** A field with no marker was never packed. */
export function unpackChart(field) {
  if (!field.startsWith(PACKED_MARKER)) return field;
  const codes = getScrambledCodes(field, PACKED_MARKER.length);
  for (const [packed, plain] of SUBSTITUTIONS) replaceCodesInPlace(codes, packed, plain);
  return convertCodesToString(codes);
}
