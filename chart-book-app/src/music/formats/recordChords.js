import { readChord } from '../theory/chords.js';
import { unquote } from './recordText.js';

const STRING = String.raw`"(?:[^"\\]|\\.)*"`;
const FREE_TEXT = String.raw`\*(?:${STRING}|[^*\s]*)\*`;

/** One chord with whatever is attached to it. It ends at a space, a comma, a bar line or a text. */
export const CHORD_WORD = new RegExp(String.raw`(?:${FREE_TEXT}|,(?=[b#]?\d)|[^\s,:|[\]{}Z"“])+`);

const WITH_FREE_TEXT = new RegExp(`^([A-G][b#]?)(${FREE_TEXT})(?:/([A-G][b#]?))?$`);
const WITH_ALTERNATE = new RegExp(String.raw`^((?:${FREE_TEXT}|[^*])+?)\(([A-G].*)\)$`);
const CARRIED = /^(?:_|(\/|p))?(?:\/([A-G][b#]?))?$/;
const ATTACHMENTS = /^(.+?)(~)?(?:@(\d+(?:\.\d+)?))?$/;

function readNamedChord(word) {
  if (!word.includes('*')) return readChord(word);
  const [, root, starred, bass] = WITH_FREE_TEXT.exec(word) ?? [];
  return root ? { root, quality: unquote(starred.slice(1, -1)), ...(bass && { bass }) } : null;
}

function readHead(word) {
  if (/^(n|N\.?C\.?)$/i.test(word)) return { isRest: true };
  const [carried, slash, bass] = CARRIED.exec(word) ?? [];
  return carried
    ? { ...(slash && { isSlash: true }), ...(bass && { bass }) }
    : readNamedChord(word);
}

/** A word of a record as a ChordSlot, with a beat only if it names one. Null if it is not one. */
export function readSlotWord(word) {
  const [, chords, fermata, beat] = ATTACHMENTS.exec(word) ?? [];
  if (!chords) return null;
  const [, head = chords, above] = (chords.endsWith(')') && WITH_ALTERNATE.exec(chords)) || [];
  const slot = readHead(head);
  const alternate = above && readNamedChord(above);
  if (!slot || alternate === null) return null;
  if (alternate) slot.alternate = alternate;
  if (fermata) slot.fermata = true;
  if (beat) slot.beat = Number(beat);
  return slot;
}
