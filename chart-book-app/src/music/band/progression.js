import { meterOf } from '../chart/meter.js';
import { chordText } from '../theory/chords.js';
import { transposeChord } from '../theory/transpose.js';
import { getOrCreate } from './cache.js';
import { analyzeChord, getDominant } from './harmony.js';
import { getHits } from './patterns.js';

/** How many bars ahead to search for the next different chord. */
const LOOKAHEAD_BARS = 4;
const MAX_PIVOT_BEATS = 2;

/**
 * @typedef {object} Change
 * @property {number} offset The fraction of the bar before it, from 0 to 1.
 * @property {import('../chart/soundingChords.js').SoundingChord} chord
 * @property {string} text The chord symbol.
 * @property {boolean} isHeld The patterns stop and the chord is sustained, as under a fermata.
 */

const createChange = (chord, offset, isHeld = false) => ({
  offset,
  chord,
  text: chordText(chord),
  isHeld,
});

/** Replaces the end of the last of `changes` with the dominant of `targetChord`. */
function appendPivot(changes, targetChord, pulses) {
  const last = changes.at(-1);
  const pivotBeats = Math.min(MAX_PIVOT_BEATS, Math.floor(((1 - last.offset) * pulses) / 2));
  if (pivotBeats === 0 || last.chord.isRest || targetChord.isRest) return changes;
  const pivot = createChange(getDominant(targetChord), 1 - pivotBeats / pulses);
  return pivot.text === last.text ? changes : [...changes, pivot];
}

/** Marks each change that sounds at or after the first fermata of `measure` as held. */
function applyFermata(changes, measure, timeSig) {
  const slot = measure.chords.find(({ fermata }) => fermata);
  if (!slot) return changes;
  const fermataOffset = (slot.beat - 1) / meterOf(timeSig).upper;
  return changes.map((change, index) => ({
    ...change,
    isHeld: (changes[index + 1]?.offset ?? 1) > fermataOffset,
  }));
}

/** Resolves the chords of each bar of a timeline: transposed, with key pivots and the ending. */
export function createProgression({ chart, ending, passes, isLoop, barCount, getBar }) {
  const writtenChanges = new Map();
  const harmonies = new Map();

  const getWrittenChanges = ({ measure, key, timeSig }) =>
    getOrCreate(writtenChanges, `${key} ${measure}`, () =>
      chart.chords[measure]
        .map((chord) => transposeChord(chord, chart.song.key, key))
        .map((chord) => createChange(chord, (chord.beat - 1) / meterOf(timeSig).upper))
        .filter((change, index, changes) => change.text !== changes[index - 1]?.text)
    );

  function getFinalChanges({ step, measure, key, isEnding }) {
    const { figure, startStep } = ending;
    const chord = transposeChord(ending.finalChord, chart.song.key, key);
    if (!isEnding) return [createChange(chord, 0)];
    if (!figure?.cadence) return [createChange(chord, 0, !figure)];
    const beatCount = chart.beatCounts[measure];
    return getHits(figure.cadence, step - startStep, beatCount).map(({ symbol, beat }) =>
      createChange(symbol === '5' ? getDominant(chord) : chord, beat / beatCount)
    );
  }

  function getChanges(barIndex) {
    const bar = getBar(barIndex);
    const changes = getWrittenChanges(bar);
    if (bar.pass === passes.length - 1) {
      if (bar.step >= ending.finalChordStep) return getFinalChanges(bar);
      if (isLoop) return changes;
      return applyFermata(changes, chart.song.measures[bar.measure], bar.timeSig);
    }
    const nextBar = bar.nextKey && getBar(barIndex + 1);
    if (!nextBar || nextBar.key === bar.key) return changes;
    return appendPivot(changes, getWrittenChanges(nextBar)[0].chord, meterOf(bar.timeSig).pulses);
  }

  function findNextChange(barIndex, currentText) {
    const lastIndex = Math.min(barIndex + LOOKAHEAD_BARS, barCount - 1);
    for (let index = barIndex + 1; index <= lastIndex; index++) {
      const change = getChanges(index).find(({ text }) => text !== currentText);
      if (change) return change;
    }
    return undefined;
  }

  /** @returns {(Change & {harmony?: import('./harmony.js').Harmony})[]} N.C. has no `harmony`. */
  function analyzeBar(barIndex) {
    const { key } = getBar(barIndex);
    return getChanges(barIndex).map((change, index, changes) => {
      if (change.chord.isRest) return change;
      const next = changes[index + 1] ?? findNextChange(barIndex, change.text);
      const harmony = getOrCreate(harmonies, `${change.text} ${next?.text} ${key}`, () =>
        analyzeChord(change.chord, next?.chord.isRest ? undefined : next?.chord, key)
      );
      return { harmony, ...change };
    });
  }

  return { analyzeBar };
}
