import { refuse } from './failures.js';
import { readForumChord } from './forumChords.js';
import { TIME_SIG_OF_TOKEN } from './tokens.js';

/**
 * @typedef {object} Stretch The cells between two bar lines of a forum chart.
 * @property {number} width In cells.
 * @property {object[]} slots ChordSlots whose `beat` is still the number of their cell, from 0.
 * @property {string} sign `x`, `r` or `''`.
 * @property {number} signCell
 * @property {object|null} marks The `fields` of a Measure, its unread `texts` and any `timeSig`.
 * @property {string} line The bar line that ends it.
 * @property {boolean} hasChords False if `slots` has only marks over empty cells.
 */

// Never mutated: `appendSlot` replaces an empty array.
const NO_SLOTS = [];

function resetStretch(stretch) {
  stretch.width = 0;
  stretch.slots = NO_SLOTS;
  stretch.sign = '';
  stretch.signCell = 0;
  stretch.marks = null;
  stretch.line = '';
  stretch.hasChords = false;
  return stretch;
}

const refuseAt = ({ chart }, at) => refuse('damaged', { found: chart.slice(at, at + 8).trim() });

/** Marks wait for the cell that comes next, which may lie past a bar line. */
const waitingMarks = (page) => (page.marks ??= { fields: {}, texts: [], timeSig: null });

function joinMarks(earlier, later) {
  if (!earlier || !later) return earlier ?? later;
  Object.assign(earlier.fields, later.fields);
  for (const text of later.texts) earlier.texts.push(text);
  earlier.timeSig = later.timeSig ?? earlier.timeSig;
  return earlier;
}

function takeMarks(page) {
  page.stretch.marks = joinMarks(page.stretch.marks, page.marks);
  page.marks = null;
}

function appendSlot(stretch, slot) {
  // Nearly all bars have one or two chords, and `push` would allocate capacity for 17.
  const { slots } = stretch;
  if (slots.length === 0) stretch.slots = [slot];
  else if (slots.length === 1) stretch.slots = [slots[0], slot];
  else slots.push(slot);
}

function addCell(page, slot) {
  const { stretch } = page;
  if (page.marks) takeMarks(page);
  if (slot) {
    appendSlot(stretch, slot);
    stretch.hasChords = true;
  }
  stretch.width++;
  if (page.hasFermata) {
    (stretch.slots.at(-1) ?? slotOfLastCell(stretch)).fermata = true;
    page.hasFermata = false;
  }
}

function slotOfLastCell(stretch) {
  const beat = Math.max(0, stretch.width - 1);
  if (stretch.slots.at(-1)?.beat !== beat) appendSlot(stretch, { beat, isEmptyCell: true });
  return stretch.slots.at(-1);
}

function readChordCell(page, at) {
  const { slot, endIndex } =
    readForumChord(page.chart, at, page.stretch.width) ?? refuseAt(page, at);
  if (slot.root) page.lastChord = slot;
  addCell(page, slot);
  return endIndex;
}

function readAlternates(page, start) {
  const { chart } = page;
  let at = start + 1;
  while (chart[at] !== ')') {
    if (at < chart.length && ' ,slnp'.includes(chart[at])) {
      at++;
      continue;
    }
    const { slot, endIndex } = readForumChord(chart, at, 0) ?? refuseAt(page, start);
    const { beat, ...chord } = slot;
    at = endIndex;
    if (chord.root) page.lastChord = chord;
    if (page.lastChord && (chord.root || chord.bass)) {
      const { root, quality } = page.lastChord;
      slotOfLastCell(page.stretch).alternate ??= { root, quality, ...chord };
    }
  }
  return at + 1;
}

function readText(page, at) {
  const end = page.chart.indexOf('>', at);
  if (end < 0) refuseAt(page, at);
  waitingMarks(page).texts.push(page.chart.slice(at + 1, end));
  return end + 1;
}

function readSection(page, at) {
  const letter = page.chart.charAt(at + 1);
  if (!/[A-Za-z]/.test(letter)) refuseAt(page, at);
  waitingMarks(page).fields.sectionLabel = letter === 'V' ? 'v' : letter;
  return at + 2;
}

function readEnding(page, at) {
  const digit = page.chart.charAt(at + 1);
  if (!/\d/.test(digit)) refuseAt(page, at);
  waitingMarks(page).fields.ending = Number(digit);
  return at + 2;
}

function readMeter(page, at) {
  const timeSig = TIME_SIG_OF_TOKEN.get(page.chart.slice(at, at + 3));
  waitingMarks(page).timeSig = timeSig ?? refuseAt(page, at);
  return at + (page.chart.startsWith('T128', at) ? 4 : 3);
}

function endStretch(page, line) {
  if (page.marks && page.stretch.width > 0 && ']}Z'.includes(line)) takeMarks(page);
  page.stretch.line = line;
  page.onStretch(page.stretch);
  resetStretch(page.stretch);
}

/** Reads the token at `at`, and returns where the next one starts. */
function readToken(page, at) {
  const token = page.chart[at];
  const beat = page.stretch.width;
  // prettier-ignore
  switch (token) {
    case ' ': case '\u00a0': addCell(page); break;
    case 'A': case 'B': case 'C': case 'D': case 'E': case 'F': case 'G': case 'W':
      return readChordCell(page, at);
    case '|': case '[': case ']': case '{': case '}': case 'Z': endStretch(page, token); break;
    case ',': case 's': case 'l': case 'Y': case '\n': case '\r': case '\t': break;
    case 'x': case 'r':
      page.stretch.sign = token;
      page.stretch.signCell = beat;
      addCell(page);
      break;
    case 'p': addCell(page, { beat, isSlash: true }); break;
    case 'n': addCell(page, { beat, isRest: true }); break;
    case 'f': page.hasFermata = true; break;
    case 'S': waitingMarks(page).fields.segno = true; break;
    case 'Q': waitingMarks(page).fields.coda = true; break;
    case 'U': waitingMarks(page).fields.end = true; break;
    case '*': return readSection(page, at);
    case 'N': return readEnding(page, at);
    case 'T': return readMeter(page, at);
    case '<': return readText(page, at);
    case '(': return readAlternates(page, at);
    default: return refuseAt(page, at);
  }
  return at + 1;
}

/**
 * Calls `onStretch` with each Stretch of a plain forum chart. The object is reused, so `onStretch`
 * must not retain it. A stray character refuses the song.
 */
export function readStretches(chart, onStretch) {
  const page = {
    chart,
    onStretch,
    stretch: resetStretch({}),
    marks: null,
    hasFermata: false,
    lastChord: null,
  };
  for (let at = 0; at < chart.length;) at = readToken(page, at);
  takeMarks(page);
  onStretch(page.stretch);
}
