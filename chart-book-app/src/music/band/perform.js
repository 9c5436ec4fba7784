import { generateBarContexts } from './barContext.js';
import { DRUM_KEYS } from './drumKeys.js';
import { createEnsemble } from './ensemble.js';
import { soundsFor } from './styles.js';
import { createTimeline, getBarSeconds } from './timeline.js';

/**
 * @typedef {import('../chart/songSettings.js').SongSettings & object} PerformOptions
 * @property {string} [key] The sounding key of the first pass.
 * @property {number} [seed] The same seed gives the same performance.
 * @property {boolean} [countIn]
 * @property {{pass?: number, step?: number, measure?: number}} [from] The first bar to play.
 * @property {number} [startTime] The time of the first bar, in seconds.
 */

/**
 * @typedef {object} Note
 * @property {'comp'|'extra'|'bass'|'drums'|'click'} role
 * @property {string} sound A key of SOUNDS.
 * @property {number} pitch A MIDI note number, or one of DRUM_KEYS.
 * @property {number} velocity From 1 to 127.
 * @property {number} [gainDb] The mix gain of its sound in the style.
 * @property {number} time Seconds from the start of the performance.
 * @property {number} duration In seconds.
 * @property {'muted'|'dead'} [touch]
 */

/**
 * @typedef {object} PlayedBar
 * @property {number|null} measure The index of the written measure, or null in the count-in. Bars
 *   that the ending adds keep the index of the last measure.
 * @property {number} [nextMeasure] The `measure` of the next bar after the count-in or this bar.
 *   The last bar has none.
 * @property {number} pass
 * @property {number} step The index of the bar within its pass.
 * @property {number} time
 * @property {number} duration In seconds, including `ringSeconds`.
 * @property {number} tempo
 * @property {string} timeSig
 * @property {number} beats The number of beats that a musician counts.
 * @property {string} key
 * @property {string} [nextKey] Set in the last bars before a key change.
 * @property {true} [isCountIn]
 * @property {true} [isEnding]
 * @property {number} [ringSeconds] How long the final chord sustains after the last bar's beats.
 * @property {Note[]} notes The notes that start in the bar, sorted by time.
 */

/** A bar shorter than this is counted twice, since one is too short to convey the tempo. */
const MIN_COUNT_IN_SECONDS = 1.2;

function createCountInBars({ measure, pass, step, tempo, timeSig, beats, key }) {
  const duration = getBarSeconds(timeSig, tempo);
  const bar = {
    measure: null,
    nextMeasure: measure,
    pass,
    step,
    duration,
    tempo,
    timeSig,
    beats,
    key,
    isCountIn: true,
  };
  return duration < MIN_COUNT_IN_SECONDS ? [bar, bar] : [bar];
}

const createClicks = ({ time, duration, beats }, sound) =>
  Array.from({ length: beats }, (_, beat) => ({
    role: 'click',
    sound,
    pitch: DRUM_KEYS.crossStick,
    velocity: beat === 0 ? 116 : 96,
    time: time + (beat * duration) / beats,
    duration: duration / beats / 2,
  }));

function planPerformance(song, options) {
  const timeline = createTimeline(song, options);
  const startIndex = timeline.findBarIndex(options.from ?? {});
  const countInBars = options.countIn ? createCountInBars(timeline.getBar(startIndex)) : [];
  return { timeline, startIndex, countInBars };
}

/**
 * Composes a performance lazily, one bar for each iteration.
 * @param {PerformOptions} options
 * @returns {Generator<PlayedBar>}
 */
export function* perform(song, options) {
  if (!song.measures.length) return;
  const { timeline, startIndex, countInBars } = planPerformance(song, options);
  const { seed = 0, startTime = 0 } = options;
  const sounds = soundsFor(options);
  let time = startTime;

  for (const countInBar of countInBars) {
    const bar = { ...countInBar, time };
    yield { ...bar, notes: createClicks(bar, sounds.drums) };
    time += bar.duration;
  }

  const ensemble = createEnsemble(timeline.style, sounds, seed);
  for (const context of generateBarContexts(timeline, startIndex, seed)) {
    yield { time, notes: ensemble.playBar(context, time), ...context.bar };
    time += context.bar.duration;
  }
}

/** Returns the total duration of the bars of `perform`, without composing their notes. */
export function performanceSeconds(song, options) {
  if (!song.measures.length) return 0;
  const { timeline, startIndex, countInBars } = planPerformance(song, options);
  let seconds = countInBars.reduce((sum, { duration }) => sum + duration, 0);
  for (let barIndex = startIndex; barIndex < timeline.barCount; barIndex++) {
    seconds += timeline.getBar(barIndex).duration;
  }
  return seconds;
}
