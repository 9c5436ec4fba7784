import { chordText } from '../theory/chords.js';
import { hasInterval, stepInKey } from '../theory/scales/harmony.js';
import { localKeys } from '../theory/scales/localKeys.js';
import { meterOf } from './meter.js';
import { playOrder } from './playOrder.js';
import { soundingChords } from './soundingChords.js';

/**
 * A chord where it starts. It is also the HarmonicContext that scalesFor takes.
 * @typedef {import('../theory/scales/preferredScales.js').HarmonicContext} Change
 * @property {import('./song.js').Chord} chord
 * @property {string} symbol
 * @property {number} [step] The index of its measure in the play order.
 * @property {number} [beat]
 * @property {number[]} measures The index of each written measure that it sounds in.
 */

const MIN_VAMP_MEASURES = 4;

/** For each of `chords`, the nearest earlier chord on another root. The sequence is cyclic. */
function findPreviousChords(chords) {
  let previous = chords.findLast(({ root }) => root !== chords[0].root);
  return chords.map((chord, index) => {
    if (index > 0 && chords[index - 1].root !== chord.root) previous = chords[index - 1];
    return previous;
  });
}

function addHarmonicContext(changes, homeKey) {
  const chords = changes.map(({ chord }) => chord);
  const previousChords = findPreviousChords(chords);
  const nextChords = findPreviousChords([...chords].reverse()).reverse();
  const nextByChord = new Map(chords.map((chord, index) => [chord, nextChords[index]]));
  // The form repeats, so a cadence can span its end and its start.
  const turnaround = chords.slice(-2);
  const keys = localKeys(turnaround.concat(chords, nextChords.at(-1) ?? []), homeKey);
  const hasDorianTonic = changes
    .filter(({ chord }) => stepInKey(chord, homeKey) === 0)
    .some(
      ({ chord, measures }) => measures.length >= MIN_VAMP_MEASURES || hasInterval(chord, '6M')
    );
  return changes.map((change, index) => ({
    ...change,
    key: keys[turnaround.length + index],
    previous: previousChords[index],
    next: nextChords[index],
    afterNext: nextByChord.get(nextChords[index]),
    hasDorianTonic,
  }));
}

/** @returns {Change[]} Each change of chord as the measures in `order` are played. */
export function chordChanges(song, order) {
  const bars = soundingChords(song);
  const changes = [];
  order.forEach((measure, step) => {
    for (const { beat, ...chord } of bars[measure].filter(({ root }) => root)) {
      const symbol = chordText(chord);
      const last = changes.at(-1);
      if (symbol !== last?.symbol) changes.push({ chord, symbol, step, beat, measures: [measure] });
      else if (last.measures.at(-1) !== measure) last.measures.push(measure);
    }
  });
  return addHarmonicContext(changes, song.key);
}

/** @returns {Change[]} Every measure as it is first played, then the alternate chords. */
export function writtenChanges(song) {
  const order = playOrder(song);
  const played = new Set(order);
  const unplayed = [...song.measures.keys()].filter((measure) => !played.has(measure));
  const fullOrder = [...order, ...unplayed];
  const firstSteps = new Map(fullOrder.map((measure, step) => [measure, step]).reverse());
  const firstChanges = chordChanges(song, fullOrder).filter(({ step, measures }) =>
    measures.some((measure) => firstSteps.get(measure) >= step)
  );
  const alternates = song.measures
    .flatMap(({ chords }) =>
      chords.flatMap(({ alternate }) => (alternate?.root ? [alternate] : []))
    )
    .map((chord) => ({ chord, symbol: chordText(chord), key: song.key, measures: [] }));
  return [...firstChanges, ...alternates];
}

/** The place in `changes` of the chord that is heard on a beat of a PlayedBar. */
export function changeHeardAt(changes, order, bar, beat) {
  // For a moment after a loop is set, the band is still counting steps in the order before it.
  const isInOrder = bar.isCountIn || order[bar.step] === bar.measure;
  const step = isInOrder ? bar.step : order.indexOf(bar.measure);
  const reached = bar.isCountIn ? 1 : 1 + ((beat + 0.5) * meterOf(bar.timeSig).upper) / bar.beats;
  const hasStarted = (change) =>
    change.step < step || (change.step === step && change.beat <= reached);
  return Math.max(0, changes.findLastIndex(hasStarted));
}
