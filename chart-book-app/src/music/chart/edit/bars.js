import { timeSigsOf } from '../meter.js';
import { soundingChords } from '../soundingChords.js';
import { EMPTY_MEASURE, mergeFields } from './draft.js';

/**
 * @typedef {object} Bar A measure with its inherited meter and chords resolved, so it can be moved.
 * @property {import('../song.js').Measure} measure
 * @property {string} timeSig
 * @property {object[]} sounding
 */

/** @returns {Bar[]} */
export function getBars(song) {
  const timeSigs = timeSigsOf(song);
  const sounding = soundingChords(song);
  return song.measures.map((measure, i) => ({
    measure,
    timeSig: timeSigs[i],
    sounding: sounding[i],
  }));
}

export const createBar = (timeSig, measure = EMPTY_MEASURE) => ({ measure, timeSig, sounding: [] });

function isUnpairedRepeat({ simile }, previous, next) {
  if (simile === 'pairFirst') return next?.simile !== 'pairSecond';
  return simile === 'pairSecond' && previous?.simile !== 'pairFirst';
}

/**
 * Returns `song` with its measures replaced by `bars`. Each bar keeps its meter, and an unpaired
 * half of a two-bar repeat is expanded to chords. The result has at least one measure.
 */
export function replaceBars(song, bars) {
  if (!bars.length) return { ...song, measures: [EMPTY_MEASURE] };
  const measures = bars.map(({ measure, timeSig, sounding }, i) => {
    const changesMeter = i > 0 && timeSig !== bars[i - 1].timeSig;
    const measureWithMeter = changesMeter ? { ...measure, timeSig } : measure;
    return isUnpairedRepeat(measure, bars[i - 1]?.measure, bars[i + 1]?.measure)
      ? mergeFields(measureWithMeter, { simile: undefined, chords: sounding })
      : measureWithMeter;
  });
  measures[0] = mergeFields(measures[0], { timeSig: undefined });
  return { ...song, timeSig: bars[0].timeSig, measures };
}

export const repairPairRepeats = (draft) => ({
  ...draft,
  song: replaceBars(draft.song, getBars(draft.song)),
});
