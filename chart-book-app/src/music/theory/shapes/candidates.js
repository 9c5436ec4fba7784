import { holdsAll, toneSet } from '../chordTones.js';
import { placeEffort } from './effort.js';
import { fingered, heldWith } from './fingering.js';
import { findGrips } from './grips.js';
import { findListedShapes } from './listed.js';
import { MUTED, TUNINGS, frettedPitches, matchesTones, toneAt } from './neck.js';
import { searchNeck } from './search.js';

/**
 * @typedef {object} Target Three tone sets that say what a shape has to sound.
 * @property {number} allowed
 * @property {number} needed
 * @property {number} first What the first string played may have.
 */

const TOP_FOUR_STRINGS_FROM = 2;
const SEARCHED_TO_FINGER = 16;

/** High on the neck, an open string can lie under the note that was meant as the bass. */
const keepsItsBass = (frets, tuning, { first }) =>
  holdsAll(first, toneSet([Math.min(...frettedPitches(frets, tuning))]));

function onItsBass({ frets, fingers, source }, tuning, target) {
  const bassString = frets.findIndex((fret, string) => toneAt(tuning[string], fret) & target.first);
  // Barres are often listed across all six strings, though the bass note is on the fifth.
  const trimmed = frets.map((fret, string) => (string < bassString ? MUTED : fret));
  if (bassString < 0 || bassString > TOP_FOUR_STRINGS_FROM) return [];
  if (!matchesTones(trimmed, 0, tuning, target) || !keepsItsBass(trimmed, tuning, target))
    return [];
  const shape = heldWith(trimmed, fingers) ?? fingered(trimmed);
  return shape ? [{ shape, source }] : [];
}

/** The shapes that players know, where their notes really are the target's. */
export function knownCandidates(chord, instrument, target) {
  const tuning = TUNINGS[instrument];
  const grips = instrument === 'guitar' ? findGrips(chord.bass ?? chord.root, target) : [];
  return [...grips, ...findListedShapes(chord.root, instrument, target)].flatMap((known) =>
    onItsBass(known, tuning, target)
  );
}

/** The most promising shapes on the whole neck. Only these few are worth fingering. */
export function searchedCandidates(instrument, target) {
  const tuning = TUNINGS[instrument];
  const byPlace = searchNeck(tuning, target)
    .map((frets) => ({ frets, effort: placeEffort(frets, tuning) }))
    .sort((a, b) => a.effort - b.effort);
  const candidates = [];
  for (const { frets } of byPlace) {
    const shape = keepsItsBass(frets, tuning, target) && fingered(frets);
    if (shape) candidates.push({ shape, source: 'searched' });
    if (candidates.length === SEARCHED_TO_FINGER) break;
  }
  return candidates;
}
