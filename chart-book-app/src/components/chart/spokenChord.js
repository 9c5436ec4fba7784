import { isFreeText, readQuality } from '../../music/theory/qualities.js';
import { degreeOf } from '../../music/theory/transpose.js';

const QUALITY_PARTS = /sus|add|alt|1[13]|./g;
const IMPLIED_SEVENTHS = { '^': '^7', h: 'h7' };

// A chart's labels need hundreds of words, so the table is read once for each translator `t`.
const wordTables = new WeakMap();

function translatePart(part, t) {
  if (!wordTables.has(t)) wordTables.set(t, t('chart.spoken.parts', { returnObjects: true }));
  return wordTables.get(t)[part];
}

function spokenNote(note, t, numbersKey) {
  const parts = [...(numbersKey ? degreeOf(note, numbersKey) : note)];
  return parts.map((part) => ('b#'.includes(part) ? translatePart(part, t) : part)).join(' ');
}

function spokenQuality(quality, t, keepsDigits) {
  const token = readQuality(quality);
  if (token === null || isFreeText(token)) return quality;
  const parts = (IMPLIED_SEVENTHS[token] ?? token).match(QUALITY_PARTS) ?? [];
  return parts
    .map((part) => (keepsDigits && Number(part) ? part : translatePart(part, t)))
    .join(' ');
}

/** A chord or a slot as it is said: "B flat major seven", or "1 7" counted from `numbersKey`. */
export function spokenChord({ root, quality, bass, isRest, isSlash }, t, numbersKey) {
  if (isRest) return t('chart.spoken.noChord');
  return [
    isSlash && t('chart.spoken.slash'),
    root && spokenNote(root, t, numbersKey),
    quality && spokenQuality(quality, t, Boolean(numbersKey)),
    bass && t('chart.spoken.over', { bass: spokenNote(bass, t, numbersKey) }),
  ]
    .filter(Boolean)
    .join(' ');
}
