// How an irealb:// link packs its chart: three substitutions, then a shuffle of each 50 characters.

export const PACKED_MARKER = '1r34LbKcu7';

export const SUBSTITUTIONS = [
  ['XyQ', '   '],
  ['LZ', ' |'],
  ['Kcl', '| x'],
];

const BLOCK = 50;
const SHORTEST_SCRAMBLED_REST = 52;

const SOURCES = Array.from({ length: BLOCK }, (_, place) => {
  const fromEdge = Math.min(place, BLOCK - 1 - place);
  return fromEdge < 5 || (fromEdge >= 10 && fromEdge < 24) ? BLOCK - 1 - place : place;
});

/** Its own inverse. */
function scramble(text) {
  const codes = [...SOURCES];
  let scrambled = '';
  let start = 0;
  for (; text.length - start >= SHORTEST_SCRAMBLED_REST; start += BLOCK) {
    for (let place = 0; place < BLOCK; place++)
      codes[place] = text.charCodeAt(start + SOURCES[place]);
    scrambled += String.fromCharCode.apply(null, codes);
  }
  return scrambled + text.slice(start);
}

export const packChart = (chart) =>
  PACKED_MARKER +
  scramble(SUBSTITUTIONS.reduce((text, [packed, plain]) => text.replaceAll(plain, packed), chart));

/** A field with no marker was never packed. */
export function unpackChart(field) {
  if (!field.startsWith(PACKED_MARKER)) return field;
  // `join` returns a flat string, where `replaceAll` allocates two string nodes for each match.
  return SUBSTITUTIONS.reduce(
    (text, [packed, plain]) => text.split(packed).join(plain),
    scramble(field.slice(PACKED_MARKER.length))
  );
}
