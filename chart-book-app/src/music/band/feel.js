import { meterOf } from '../chart/meter.js';

/**
 * @typedef {object} Feel
 * @property {number} [swing] The ratio of the long note to the short one, at the style's tempo.
 * @property {boolean} [isSwingFixed] `swing` does not depend on the tempo, as in a shuffle.
 * @property {boolean} [swingsSixteenths] Sixteenths swing, and eighths are even.
 * @property {Warp} [lilt] Uneven subdivisions that are not a swing ratio.
 * @property {boolean} [isInTwo] Felt in half notes, so a slow 2/4 bar holds a whole pattern bar.
 * @property {boolean} [isHalfTime] Charts also count it at half the tempo, two pattern bars to one.
 * @property {boolean} [hasClave]
 * @property {Feel} [bridge] Replaces the feel in the bridge.
 */

/**
 * @typedef {object} Warp
 * @property {number} period In beats.
 * @property {number[]} onsets Where each equal subdivision of `period` is played, from 0 to 1.
 */

/** [tempo, swing ratio] of a jazz ride cymbal. The short note stays near a tenth of a second. */
const RIDE_SWING_RATIOS = [
  [0, 2.6],
  [100, 2.6],
  [140, 2.45],
  [190, 2],
  [250, 1.5],
  [300, 1.1],
  [1200, 1],
];
const MAX_SWING_RATIO = 2.7;
const TRIPLET_RATIO = 2;

/** Up to this fraction of a style's tempo, a tempo is taken to count the style's half notes. */
const MAX_HALF_NOTE_TEMPO_RATIO = 0.73;

/** Returns how many beats of the style's patterns fill one bar of `timeSig`. */
export function countPatternBeats(style, timeSig, song, startTempo) {
  const { pulses } = meterOf(timeSig);
  const countsHalfNotes = (tempo) => tempo <= style.tempo * MAX_HALF_NOTE_TEMPO_RATIO;
  if (style.feel.isInTwo && timeSig === '2/4' && countsHalfNotes(startTempo)) return 2 * pulses;
  // This reads the chart's own tempo, so slowing down to practise does not double the patterns.
  const isSlowChart = song.styleId === style.id && countsHalfNotes(song.tempo);
  return style.feel.isHalfTime && timeSig === '4/4' && isSlowChart ? 2 * pulses : pulses;
}

function getRideSwingRatio(tempo) {
  const index = RIDE_SWING_RATIOS.findIndex(([rowTempo]) => rowTempo >= tempo);
  const [slowTempo, slowRatio] = RIDE_SWING_RATIOS[index - 1];
  const [fastTempo, fastRatio] = RIDE_SWING_RATIOS[index];
  return slowRatio + ((fastRatio - slowRatio) * (tempo - slowTempo)) / (fastTempo - slowTempo);
}

/** Scales `feel.swing` from `styleTempo` to `tempo` along RIDE_SWING_RATIOS. */
function getSwingRatio({ swing = 1, isSwingFixed, swingsSixteenths }, styleTempo, tempo) {
  if (isSwingFixed || swing === 1) return swing;
  const factor = swingsSixteenths ? 2 : 1;
  const scale =
    (getRideSwingRatio(tempo * factor) - 1) / (getRideSwingRatio(styleTempo * factor) - 1);
  return Math.min(MAX_SWING_RATIO, 1 + (swing - 1) * scale);
}

/** Maps `beat` through a Warp, interpolating linearly between its onsets. */
function warpBeat(beat, { period, onsets }) {
  const cycle = Math.floor(beat / period);
  const subdivision = (beat / period - cycle) * onsets.length;
  const index = Math.floor(subdivision);
  const width = (onsets[index + 1] ?? 1) - onsets[index];
  return (cycle + onsets[index] + (subdivision - index) * width) * period;
}

const isNearInteger = (value) => Math.abs(value - Math.round(value)) < 1e-6;

const isTriplet = (beat) => isNearInteger(beat * 6) && !isNearInteger(beat * 2);

function createSwing(ratio, period = 1) {
  if (ratio === 1) return (beat) => beat;
  const warp = { period, onsets: [0, ratio / (ratio + 1)] };
  return (beat) => (beat % 1 === 0 || isTriplet(beat) ? beat : warpBeat(beat, warp));
}

/** @returns {(beat: number) => number} Maps a written beat of the bar to the beat played. */
export function createBeatMap(style, { bar, beatCount, overrideNames }) {
  const feel = (overrideNames.includes('bridge') && style.feel.bridge) || style.feel;
  const { isCompound, lower, pulses } = meterOf(bar.timeSig);
  const isCompoundStyle = meterOf(style.timeSig).isCompound;
  // 3/8, 5/8 and 7/8 are counted in eighths, so those stay even.
  if (lower === 8 && !isCompound) return createSwing(1);
  if (feel.lilt && isCompound === isCompoundStyle) return (beat) => warpBeat(beat, feel.lilt);
  if (isCompound || isCompoundStyle) return createSwing(TRIPLET_RATIO);
  const ratio = getSwingRatio(feel, style.tempo, (bar.tempo * beatCount) / pulses);
  return createSwing(ratio, feel.swingsSixteenths ? 0.5 : 1);
}
