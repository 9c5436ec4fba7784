import { SUBSTITUTIONS } from './forumPacking.js';
import { TOP_HEIGHT, readCommand } from './forumTexts.js';

// Each function that takes `losses`, a Set, adds 'characters' to it when it has to alter the text.

const CONTROL_CHARACTERS = /[\p{Cc}\p{Cs}\uffff]/gu;
// It is unknown how other readers count these characters when they unscramble a chart.
const ASTRAL_CHARACTERS = /[\u{10000}-\u{10ffff}]/gu;
const COMPRESSION_SEQUENCES = new RegExp(SUBSTITUTIONS.map(([packed]) => packed).join('|'), 'g');

const FIELD_REPLACEMENTS = [
  [CONTROL_CHARACTERS, ' '],
  [/=/g, '-'],
];
const CHART_REPLACEMENTS = [
  ...FIELD_REPLACEMENTS,
  [ASTRAL_CHARACTERS, ''],
  [/</g, '('],
  [/>/g, ')'],
  [COMPRESSION_SEQUENCES, (sequence) => sequence.toLowerCase()],
];
const QUALITY_REPLACEMENTS = [[/[*|[\]{}]/g, ''], ...CHART_REPLACEMENTS];

function applyReplacements(text, replacements, losses) {
  const result = replacements.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    text
  );
  if (result !== text) losses.add('characters');
  return result;
}

export const sanitizeField = (text, losses) => applyReplacements(text, FIELD_REPLACEMENTS, losses);

export const sanitizeQuality = (text, losses) =>
  applyReplacements(text, QUALITY_REPLACEMENTS, losses);

/** A `<text>` token. Text that a reader would execute as a command is put in parentheses. */
export function writeTextToken(text, { isAbove }, losses) {
  const sanitized = applyReplacements(text, CHART_REPLACEMENTS, losses).trim();
  const content = readCommand(sanitized).command ? `(${sanitized})` : sanitized;
  return `<*${isAbove ? TOP_HEIGHT : '00'}${content}>`;
}
