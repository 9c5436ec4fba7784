import { QUALITIES, readQuality } from '../theory/qualities.js';

const LONGEST_FIRST = QUALITIES.filter(Boolean)
  .sort((a, b) => b.length - a.length)
  .map((quality) => quality.replace(/[+^]/g, '\\$&').replace(/^h/, '[hø]'));

// A quality is listed, typed between asterisks, or, from other programs, spelled out as in `Cm7`.
const SPELLED = String.raw`[\d#+^abdmM-]`;
const CHORD = new RegExp(
  String.raw`([A-GW][b#]?)(?:\*([^*|[\]{}]*)\*|(${LONGEST_FIRST.join('|')})?` +
    String.raw`(${SPELLED}(?:sus|alt|aj|in|im|${SPELLED})*)?)(?:/([A-G][b#]?))?`,
  'y'
);
const ADDED_DEGREES = /^([b#]?([245679]|11|13))+$/;

function qualityOf([, , typed, listed = '', more]) {
  if (typed !== undefined) return typed.trim();
  const quality = listed[0] === 'ø' ? `h${listed.slice(1)}` : listed;
  if (!more) return quality;
  return readQuality(quality + more) ?? (ADDED_DEGREES.test(more) ? quality + more : null);
}

/**
 * Reads the chord that starts at `at` into `slot`. `W` is an unseen root, which leaves only a bass.
 * @returns {number} Where the chord ends, or -1 if there is none.
 */
export function readForumChord(chart, at, slot) {
  CHORD.lastIndex = at;
  const match = CHORD.exec(chart);
  const quality = match && qualityOf(match);
  if (quality === null) return -1;
  if (chart[at] !== 'W') {
    slot.root = match[1];
    slot.quality = quality;
  }
  if (match[5]) slot.bass = match[5];
  return CHORD.lastIndex;
}
