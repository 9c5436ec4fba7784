import { LIMITS } from '../../limits.js';
import { playOrder } from '../playOrder.js';

/**
 * @typedef {{code: string, measure?: number, limit?: number}} ValidationError `measure` is
 *   one-based.
 */

const hasRepeatEndFrom = (measures, index) =>
  measures.slice(index).some((measure) => measure.repeatEnd);

// Predicates `(measure, index, measures) => isInvalid`, keyed by error code.
const MEASURE_RULES = {
  nothingToRepeat: ({ simile }, index) =>
    (simile === 'bar' && index < 1) || (simile === 'pairFirst' && index < 2),
  openRepeat: ({ repeatStart }, index, measures) =>
    repeatStart && !hasRepeatEndFrom(measures, index),
  openEnding: ({ ending }, index, measures) => ending === 1 && !hasRepeatEndFrom(measures, index),
  noEarlierEnding: ({ ending }, index, measures) =>
    ending > 1 && !measures.slice(0, index).some((other) => other.ending === ending - 1),
  noSegno: ({ jump }, _, measures) =>
    jump?.from === 'segno' && !measures.some((other) => other.segno),
  noCodas: ({ jump }, _, measures) =>
    jump?.to === 'coda' && measures.filter((other) => other.coda).length < 2,
  noFine: ({ jump }, _, measures) => jump?.to === 'fine' && !measures.some((other) => other.fine),
  noSuchEnding: ({ jump }, _, measures) =>
    jump?.to > 0 && !measures.some((other) => other.ending === jump.to),
};

/**
 * Returns the first error that prevents saving `song`, or null. Many imported charts violate a
 * measure rule and still play, so a rule fails only if `song` has more violations than `original`.
 * @returns {ValidationError|null}
 */
export function validateSong(song, original) {
  if (!song.title) return { code: 'titleRequired' };
  if (song.title.length > LIMITS.titleLength)
    return { code: 'titleTooLong', limit: LIMITS.titleLength };
  for (const [code, isInvalid] of Object.entries(MEASURE_RULES)) {
    if (song.measures.filter(isInvalid).length > original.measures.filter(isInvalid).length) {
      return { code, measure: song.measures.findIndex(isInvalid) + 1 };
    }
  }
  const isTooLong = (isLastPass) => playOrder(song, { isLastPass }).length > LIMITS.playedMeasures;
  return [true, false].some(isTooLong)
    ? { code: 'playsTooLong', limit: LIMITS.playedMeasures }
    : null;
}
