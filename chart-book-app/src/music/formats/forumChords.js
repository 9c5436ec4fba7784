import { QUALITIES, readQuality } from '../theory/qualities.js';

/** `W` is an invisible root: the previous chord continues, possibly over a new bass note. */
const INVISIBLE_ROOT = 'W';

const ALPHABET_SIZE = 256;
// A transition is stored in one byte.
const MAX_NODE_COUNT = 256;

/** A trie as a table of transitions by node and character code, and the value of each node. */
function buildTrie(valuesByToken) {
  const transitions = new Uint8Array(MAX_NODE_COUNT * ALPHABET_SIZE);
  const values = [''];
  for (const [token, value] of valuesByToken) {
    let node = 0;
    for (const character of token) {
      const transitionIndex = node * ALPHABET_SIZE + character.charCodeAt(0);
      transitions[transitionIndex] ||= values.push('') - 1;
      node = transitions[transitionIndex];
    }
    values[node] = value;
  }
  return { transitions, values };
}

/** The value of the longest token at `startIndex`, or `''`. Unlike a regex, it allocates nothing. */
function matchLongestToken({ transitions, values }, text, startIndex) {
  let value = '';
  let node = 0;
  for (let index = startIndex; index < text.length; index++) {
    const code = text.charCodeAt(index);
    node = code < ALPHABET_SIZE ? transitions[node * ALPHABET_SIZE + code] : 0;
    if (node === 0) break;
    value = values[node] || value;
  }
  return value;
}

const ROOT_TRIE = buildTrie(
  [...`ABCDEFG${INVISIBLE_ROOT}`]
    .flatMap((letter) => [letter, `${letter}b`, `${letter}#`])
    .map((root) => [root, root])
);
const QUALITY_TRIE = buildTrie(
  QUALITIES.flatMap((quality) => [
    [quality, quality],
    [quality.replace(/^h/, 'ø'), quality],
  ])
);

// What may follow a root and a listed quality: free text between asterisks directly after the root,
// or the rest of a quality that another program spelled out as in `Cm7`; and then a bass note.
const SPELLED = String.raw`[\d#+^abdmM-]`;
const CHORD_SUFFIX = new RegExp(
  String.raw`(?:(?<=[A-GW][b#]?)\*([^*|[\]{}]*)\*|(${SPELLED}(?:sus|alt|aj|in|im|${SPELLED})*))?` +
    String.raw`(?:/([A-G][b#]?))?`,
  'y'
);
const ADDED_DEGREES = /^([b#]?([245679]|11|13))+$/;

/** These follow most chords and cannot start a suffix, so CHORD_SUFFIX need not run. */
const isCommonTerminator = (character) =>
  character === ' ' ||
  character === ',' ||
  character === '|' ||
  character === '(' ||
  character === ')';

function resolveQuality(listedQuality, [, freeText, spelledText]) {
  if (freeText !== undefined) return freeText.trim();
  if (!spelledText) return listedQuality;
  const quality = listedQuality + spelledText;
  return readQuality(quality) ?? (ADDED_DEGREES.test(spelledText) ? quality : null);
}

/**
 * Parses the chord at `startIndex` of a plain forum chart.
 * @returns {{slot: object, endIndex: number} | null} `slot` is a ChordSlot on `beat`.
 */
export function readForumChord(chart, startIndex, beat) {
  const root = matchLongestToken(ROOT_TRIE, chart, startIndex);
  if (!root) return null;
  let quality = matchLongestToken(QUALITY_TRIE, chart, startIndex + root.length);
  let endIndex = startIndex + root.length + quality.length;
  let bass;
  if (!isCommonTerminator(chart[endIndex])) {
    CHORD_SUFFIX.lastIndex = endIndex;
    const suffixMatch = CHORD_SUFFIX.exec(chart);
    quality = resolveQuality(quality, suffixMatch);
    if (quality === null) return null;
    bass = suffixMatch[3];
    endIndex = CHORD_SUFFIX.lastIndex;
  }
  const slot = root[0] === INVISIBLE_ROOT ? { beat } : { beat, root, quality };
  if (bass) slot.bass = bass;
  return { slot, endIndex };
}
