import { perform } from '../../music/band/perform.js';
import { soundsFor } from '../../music/band/styles.js';
import { playOrder } from '../../music/chart/playOrder.js';
import { keyDistance, shiftKey } from '../../music/theory/keys.js';

/**
 * @typedef {object} Course What the band has been asked to play.
 * @property {import('../../music/chart/song.js').Song} song
 * @property {import('../../music/chart/songSettings.js').SongSettings} settings
 * @property {string} key
 * @property {number} seed
 * @property {{pass: number, tempoGain: number, keyShift: number}} [origin] How far practice had
 *   come when its settings last changed. The new ones count from there, so nothing jumps.
 */

const OUTSET = { pass: 0, tempoGain: 0, keyShift: 0 };

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

function whatShapesNotes({ key, settings }) {
  const { styleId, tempo, repeats, practice, loop } = settings;
  return [key, styleId, tempo, repeats, practice, loop, soundsFor(settings)];
}

export const playsSameNotes = (one, other) =>
  one.song === other.song && isSame(whatShapesNotes(one), whatShapesNotes(other));

/** Yields PlayedBars, each with its `course`. A pass under way is finished whatever the repeats. */
export function* performCourse(course, { from, startTime, countIn }) {
  const { song, settings, key, seed, origin = OUTSET } = course;
  const { tempo, practice, repeats } = settings;
  const bars = perform(song, {
    ...settings,
    tempo: Math.max(tempo, Math.min(practice.tempoMax, tempo + origin.tempoGain)),
    repeats: Math.max(repeats, from.pass + 1) - origin.pass,
    key: shiftKey(key, origin.keyShift),
    from: { ...from, pass: from.pass - origin.pass },
    seed,
    startTime,
    countIn,
  });
  for (const bar of bars) yield { ...bar, pass: bar.pass + origin.pass, course };
}

const originAt = ({ pass, tempo, key, course }, { tempoStep, keyMode }) => ({
  pass,
  tempoGain: tempoStep ? tempo - course.settings.tempo : 0,
  keyShift: keyMode === 'off' ? 0 : keyDistance(course.key, key),
});

/** The measure after the loop, if `settings` clear a loop whose last bar is `previousBar`. */
export function getLoopExit(previousBar, settings) {
  const loop = previousBar?.course.settings.loop;
  if (!loop || settings.loop || previousBar.measure !== loop.endMeasure) return undefined;
  return loop.endMeasure + 1;
}

/** True for a bar that only the last pass plays: an outro coda, or a bar added by the ending. */
function isOutroBar({ step, measure, isCountIn, course }) {
  const order = playOrder(course.song, { isLastPass: false, loop: course.settings.loop });
  return !isCountIn && order[step] !== measure;
}

/**
 * The course and the place that take over at `bar`, given a new `{song, settings, key}` and perhaps
 * a `measure` to go to. Setting or clearing a loop starts the count of passes again.
 */
export function changeCourse(bar, wanted, measure) {
  const { settings } = bar.course;
  const course = { ...bar.course, ...wanted };
  const { loop, practice } = course.settings;
  if (!isSame(loop, settings.loop)) {
    const from = { pass: 0, measure: measure ?? bar.measure ?? undefined };
    return { course: { ...course, origin: OUTSET }, from };
  }
  if (!isSame(practice, settings.practice)) course.origin = originAt(bar, practice);
  const { pass, step } = bar;
  if (measure !== undefined) return { course, from: { pass, measure } };
  const hasNextPass = course.settings.repeats > pass + 1;
  if (hasNextPass && isOutroBar(bar)) return { course, from: { pass: pass + 1, step: 0 } };
  return { course, from: { pass, step } };
}
