import { meterOf } from '../chart/meter.js';
import { familyOf } from '../theory/scales/harmony.js';
import { findFinalChord, hasSameRoot, isCadence } from './finalChord.js';
import { countBars } from './patterns.js';

/** A shorter pass is a vamp or an exercise, and is played in full before the ending. */
const MIN_TUNE_BARS = 8;

/**
 * @typedef {object} EndingPlan Steps index the bars of the last pass, and may exceed its length.
 * @property {import('./styles/endings.js').Figure} [figure] Without one, the last chord is held.
 * @property {object} [finalChord] In the written key. It sounds from `finalChordStep` on.
 * @property {number} finalChordStep
 * @property {number} startStep The first bar of the figure or the held chord.
 * @property {number} endStep One past the last bar.
 * @property {number} ritardandoStep The first slowed bar, or Infinity.
 */

/**
 * Returns how many of the last two bars are played on `finalChord`. A turnaround that resolves to
 * it is played as written; one that leads elsewhere is dropped.
 */
function countFinalChordBars(bars, finalChord) {
  const isFinal = (chord) =>
    hasSameRoot(chord, finalChord) && !chord.bass && familyOf(chord) === familyOf(finalChord);
  const [secondLastBar, lastBar] = bars.slice(-2);
  if ([...secondLastBar, ...lastBar].some((chord) => chord.isRest)) return 0;
  const lastChord = lastBar.at(-1);
  if (isCadence(lastChord, finalChord)) return 0;
  const isTurnaround = familyOf(lastChord) === 'dominant' && !isFinal(lastChord);
  if (lastBar.every(isFinal) || (isTurnaround && isFinal(lastBar[0]))) {
    return secondLastBar.every(isFinal) ? 2 : 1;
  }
  return isTurnaround && isFinal(secondLastBar[0]) ? 2 : 0;
}

/** @returns {EndingPlan} For a last pass that plays the measure indexes in `order`. */
export function planEnding({ song, chords, beatCounts }, order, style, isLoop) {
  const stepCount = order.length;
  const isTune = !isLoop && stepCount >= MIN_TUNE_BARS;
  const getRitardandoStep = (startStep) =>
    isTune && style.ending.hasRitardando ? startStep - 1 : Infinity;

  if (!isLoop && song.measures[order.at(-1)].chords.at(-1)?.fermata) {
    return {
      finalChordStep: stepCount,
      startStep: stepCount - 1,
      endStep: stepCount,
      ritardandoStep: getRitardandoStep(stepCount - 1),
    };
  }

  const bars = order.map((measure) => chords[measure]);
  const finalChord = findFinalChord(bars, chords, song.key);
  const finalChordBars = isTune ? countFinalChordBars(bars, finalChord) : 0;
  const isStyleMeter = (measure) => beatCounts[measure] === meterOf(style.timeSig).pulses;
  const canPlayFigure = !finalChord.isRest && order.slice(-2).every(isStyleMeter);
  const figure = canPlayFigure ? style.ending.figure : undefined;
  const endingBars = figure ? countBars(figure.bass) : 1;
  const startStep = stepCount - Math.min(finalChordBars, endingBars);
  return {
    figure,
    finalChord,
    finalChordStep: stepCount - finalChordBars,
    startStep,
    endStep: startStep + endingBars,
    ritardandoStep: getRitardandoStep(startStep),
  };
}
