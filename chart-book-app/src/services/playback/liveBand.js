import { toFrames } from '../../music/sound/frames.js';
import { RING_SECONDS, SAMPLE_RATE } from '../../music/sound/renderer.js';
import { changeCourse, getLoopExit, performCourse, playsSameNotes } from './course.js';

/** How long the last chord and the room take to die away once it is let go. */
export const FADE_OUT_SECONDS = 1;
// A join this far ahead of a beat is covered by the beat's attack.
const JOIN_LEAD_SECONDS = 0.015;
// Time to render a bar's new beginning before it is due.
const SPLICE_LEAD_SECONDS = 0.08;

/** The final bar's `duration` includes the sustain after its last beat. */
export const getBeatSeconds = ({ duration, beats, ringSeconds = 0 }) =>
  (duration - ringSeconds) / beats;

const endOf = ({ time, duration }) => time + duration;
const lastReleaseOf = (bar) => bar.notes.reduce((last, note) => Math.max(last, endOf(note)), 0);
const silentFrom = (bar) => Math.max(endOf(bar), lastReleaseOf(bar) + RING_SECONDS);

/** Fits notes held over a bar line to the bar that now follows: its tempo, or another chord. */
function refitHeldNotes(notes, replaced, bar) {
  const keepsChord = bar.measure === replaced.measure && bar.key === replaced.key;
  const share = keepsChord ? bar.duration / replaced.duration : 0;
  return notes.map((note) => {
    const overhang = endOf(note) - bar.time;
    return overhang > 0 ? { ...note, duration: note.duration - overhang * (1 - share) } : note;
  });
}

/**
 * A PcmSource that composes as it is read and can be changed on the way. It holds only the bars
 * between those still ringing and those last read.
 */
export function createLiveBand(renderer, course, start) {
  let { mixer } = course.settings;
  let upcoming = performCourse(course, start);
  let bars = [];
  let frameCount = Infinity;
  let preparedUntil = 0;

  function composeBar() {
    const { value, done } = upcoming.next();
    if (done) frameCount = toFrames(endOf(bars.at(-1)) + FADE_OUT_SECONDS);
    else bars.push(value);
  }

  function findBar(isWanted) {
    while (frameCount === Infinity && !bars.some(isWanted)) composeBar();
    return bars.find(isWanted);
  }

  const barAt = (time) => findBar((bar) => endOf(bar) > time) ?? bars.at(-1);

  function notesUntil(frame) {
    barAt(frame / SAMPLE_RATE);
    return bars.flatMap((bar) => bar.notes);
  }

  function replaceFrom(replaced, next) {
    bars = bars.slice(0, bars.indexOf(replaced));
    const before = bars.at(-1);
    upcoming = performCourse(next.course, { from: next.from, startTime: replaced.time });
    frameCount = Infinity;
    preparedUntil = Math.min(preparedUntil, replaced.time);
    composeBar();
    if (before) before.notes = refitHeldNotes(before.notes, replaced, bars.at(-1));
  }

  return {
    /** Unknown, and so Infinity, until the ending has been composed. */
    get frameCount() {
      return frameCount;
    },

    read: (startFrame, length) =>
      renderer.render(notesUntil(startFrame + length), startFrame, length, mixer),

    async prepare(endFrame, giveWay) {
      const until = endFrame / SAMPLE_RATE;
      const notes = notesUntil(endFrame).filter(
        ({ time }) => time >= preparedUntil && time < until
      );
      preparedUntil = Math.max(preparedUntil, until);
      for (const note of notes) {
        renderer.prepare(note);
        await giveWay();
      }
    },

    cutAfter(frame) {
      const time = frame / SAMPLE_RATE;
      const bar = barAt(time);
      const beat = getBeatSeconds(bar);
      const attack = bar.time + Math.ceil((time - bar.time) / beat) * beat;
      return toFrames(attack - JOIN_LEAD_SECONDS);
    },

    barAt,

    /** The notes that start from one time up to another. Bars silent before `from` are let go. */
    takeNotes(from, until) {
      while (bars.length > 1 && silentFrom(bars[0]) < from) bars.shift();
      return bars.flatMap((bar) => bar.notes.filter(({ time }) => time >= from && time < until));
    },

    /** The mix changes at `frame`, and the notes at the first bar line after it. */
    change(frame, wanted, measure) {
      mixer = wanted.settings.mixer;
      const earliest = frame / SAMPLE_RATE + SPLICE_LEAD_SECONDS;
      const bar = findBar(({ time, isCountIn }) => time >= earliest && !isCountIn);
      if (!bar) return;
      const previousBar = bars[bars.indexOf(bar) - 1];
      // Only a jump interrupts an ending that has started.
      if (previousBar?.isEnding && measure === undefined) return;
      const next = changeCourse(bar, wanted, measure ?? getLoopExit(previousBar, wanted.settings));
      if (measure !== undefined || !playsSameNotes(bar.course, next.course)) replaceFrom(bar, next);
    },
  };
}
