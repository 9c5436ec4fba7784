import { chordText } from '../theory/chords.js';
import { localKeys } from '../theory/scales/localKeys.js';
import { meterOf } from './meter.js';
import { playOrder } from './playOrder.js';
import { soundingChords } from './soundingChords.js';

/**
 * @typedef {object} Change A chord where it starts, with the place in the tune that scalesFor takes.
 * @property {import('./song.js').Chord} chord
 * @property {string} symbol
 * @property {string} key The key of the moment.
 * @property {import('./song.js').Chord} [next] The next chord on another root.
 * @property {number} [step] Its measure's place in the order.
 * @property {number} [beat]
 */

function inContext(changes, homeKey) {
  const chords = changes.map(({ chord }) => chord);
  // The form goes round, so its last chord leads to its first.
  let next = chords.find(({ root }) => root !== chords.at(-1).root);
  const turnaround = chords.slice(-2);
  const keys = localKeys(turnaround.concat(chords, next ?? []), homeKey).slice(turnaround.length);
  const placed = [];
  for (let at = changes.length - 1; at >= 0; at--) {
    if (chords[at + 1] && chords[at + 1].root !== chords[at].root) next = chords[at + 1];
    placed.push({ ...changes[at], key: keys[at], next });
  }
  return placed.reverse();
}

/** @returns {Change[]} Each change of chord as the measures in `order` are played. */
export function chordChanges(song, order) {
  const bars = soundingChords(song);
  const changes = [];
  order.forEach((measure, step) => {
    for (const { beat, ...chord } of bars[measure]) {
      const symbol = chordText(chord);
      if (chord.root && symbol !== changes.at(-1)?.symbol)
        changes.push({ chord, symbol, step, beat });
    }
  });
  return inContext(changes, song.key);
}

/** @returns {Change[]} Every measure once, in the order that they are met, then the alternates. */
export function writtenChanges(song) {
  const order = new Set([...playOrder(song), ...song.measures.keys()]);
  const alternates = song.measures
    .flatMap(({ chords }) =>
      chords.flatMap(({ alternate }) => (alternate?.root ? [alternate] : []))
    )
    .map((chord) => ({ chord, symbol: chordText(chord), key: song.key }));
  return [...chordChanges(song, [...order]), ...alternates];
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
