import { meterOf, timeSigsOf } from '../chart/meter.js';
import { soundingChords } from '../chart/soundingChords.js';
import { planEnding } from './ending.js';
import { countPatternBeats } from './feel.js';
import { planPasses } from './passes.js';
import { styleById } from './styles.js';

const KEY_WARNING_BARS = 4;
const RITARDANDO_FACTOR = 1.12;
const FINAL_RING_SECONDS = 1.2;

export const getBarSeconds = (timeSig, tempo) => (meterOf(timeSig).pulses * 60) / tempo;

/**
 * Lays out the bars of a performance, without notes. `barIndex` counts from 0 across all passes.
 * Bars are computed on demand, so memory does not grow with `options.repeats`.
 */
export function createTimeline(song, options) {
  const style = styleById(options.styleId);
  const isLoop = Boolean(options.loop);
  const timeSigs = timeSigsOf(song);
  const chart = {
    song,
    timeSigs,
    chords: soundingChords(song),
    beatCounts: timeSigs.map((timeSig) => countPatternBeats(style, timeSig, song, options.tempo)),
  };
  const passes = planPasses(song, options);
  const lastPass = passes.length - 1;
  const passLength = passes[0].order.length;
  const ending = planEnding(chart, passes[lastPass].order, style, isLoop);
  const barCount = lastPass * passLength + ending.endStep;

  /** @returns {import('./perform.js').PlayedBar} Without `time` and `notes`. */
  function getBar(barIndex) {
    const pass = Math.min(Math.floor(barIndex / passLength), lastPass);
    const step = barIndex - pass * passLength;
    const { tempo, key, order } = passes[pass];
    const measure = order[Math.min(step, order.length - 1)];
    const timeSig = timeSigs[measure];
    const { pulses, upper, isCompound } = meterOf(timeSig);
    const beats = isCompound ? pulses : upper;
    const duration = getBarSeconds(timeSig, tempo);
    const bar = { measure, pass, step, duration, tempo, timeSig, beats, key };

    if (pass < lastPass) {
      const nextKey = passes[pass + 1].key;
      if (nextKey !== key && order.length - step <= KEY_WARNING_BARS) bar.nextKey = nextKey;
    } else {
      if (step >= ending.ritardandoStep) bar.duration *= RITARDANDO_FACTOR;
      if (step >= ending.startStep) bar.isEnding = true;
    }
    if (barIndex === barCount - 1) {
      bar.ringSeconds = FINAL_RING_SECONDS;
      bar.duration += FINAL_RING_SECONDS;
    }
    return bar;
  }

  /** A `measure` that only the last pass plays, such as a coda, resolves to that pass. */
  function findBarIndex({ pass = 0, step, measure }) {
    const startPass = Math.min(pass, lastPass);
    if (step !== undefined) return Math.min(startPass * passLength + step, barCount - 1);
    const foundPass = [startPass, lastPass].find((index) => passes[index].order.includes(measure));
    if (foundPass === undefined) return startPass * passLength;
    return foundPass * passLength + passes[foundPass].order.indexOf(measure);
  }

  return { style, chart, passes, ending, isLoop, barCount, getBar, findBarIndex };
}
