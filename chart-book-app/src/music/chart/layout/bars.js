import { meterOf, timeSigsOf } from '../meter.js';
import { letterChord } from './chordLettering.js';
import { sum } from './marks.js';

/**
 * @typedef {object} Bar A measure with its chords lettered.
 * @property {number} index
 * @property {import('../song.js').Measure} measure
 * @property {number} beats
 * @property {string} [newTimeSig] A meter to show at its start.
 * @property {boolean} isCodaLanding
 * @property {{slot: object, lettering: object, alternate?: object, claim: number}[]} slots
 * @property {number} claim The ems that its chords would like, with the space after each.
 */

// The space after a chord, in ems. The bar line already separates the last one from the next.
export const CHORD_GAP = 0.28;
const LAST_CHORD_GAP = 0.14;

// Even in a crowded bar a longer chord keeps some space after it, or 2+1+1 would look like 1+1+2.
const HELD_CHORD_GAP = 0.75;

/** A chart repeats a few chords many times, so `manner.letteringCache` keeps each by its symbol. */
function letterSlot(slot, manner) {
  const { letteringCache } = manner;
  const cacheKey = `${slot.isRest} ${slot.isSlash} ${slot.root} ${slot.bass} ${slot.quality}`;
  if (!letteringCache.has(cacheKey)) {
    letteringCache.set(cacheKey, letterChord(slot, { ...manner, stacksBass: true }));
  }
  return letteringCache.get(cacheKey);
}

function letterSlots(chords, beats, manner) {
  const lengths = chords.map((slot, i) => (chords[i + 1]?.beat ?? beats + 1) - slot.beat);
  const shortest = Math.min(...lengths);
  function getGap(index) {
    if (lengths[index] > shortest * 1.6) return HELD_CHORD_GAP;
    return index === chords.length - 1 ? LAST_CHORD_GAP : CHORD_GAP;
  }
  return chords.map((slot, index) => {
    const lettering = letterSlot(slot, manner);
    const alternate = slot.alternate && letterChord(slot.alternate, manner);
    return { slot, lettering, alternate, claim: lettering.width + getGap(index) };
  });
}

/** @returns {Bar} The bar showing these chords. */
export function withChords(bar, chords, manner) {
  const slots = letterSlots(chords, bar.beats, manner);
  return { ...bar, slots, claim: Math.max(1, sum(slots.map((slot) => slot.claim))) };
}

/** @returns {Bar[]} */
export function letterBars(song, manner) {
  const timeSigs = timeSigsOf(song);
  const landing = song.measures.findLastIndex((measure) => measure.coda);
  return song.measures.map((measure, index) => {
    const bar = {
      index,
      measure,
      beats: meterOf(timeSigs[index]).upper,
      newTimeSig: timeSigs[index] === timeSigs[index - 1] ? undefined : timeSigs[index],
      isCodaLanding: index === landing,
    };
    return withChords(bar, measure.chords, manner);
  });
}
