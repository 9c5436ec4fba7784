import { soundsFor } from '../../music/band/styles.js';
import { SAMPLE_RATE } from '../../music/sound/renderer.js';
import { MIN_SLICE_MS, createTimeSlicer } from '../../utils/slices.js';
import { createLiveBand, getBeatSeconds } from './liveBand.js';
import { SLICE_FRAMES, startStream } from './stream.js';

// A beat is announced this early, since it takes the screen about a frame to show it.
const DRAWING_SECONDS = 0.015;
const SHORTEST_WAIT_MS = 4;
const WARM_UP_FRAMES = 3 * SAMPLE_RATE;

const loadSounds = (samples, settings) => samples.load(Object.values(soundsFor(settings)));

/** Resolves to a live band whose first seconds are composed and cached, for `startRun`. */
export async function warmUp({ samples }, course, start, signal) {
  const yieldIfDue = createTimeSlicer(signal, MIN_SLICE_MS);
  const band = createLiveBand(await loadSounds(samples, course.settings), course, start);
  await yieldIfDue();
  await band.prepare(WARM_UP_FRAMES, yieldIfDue);
  // The output is discarded. Rendering caches the sustained part of each note, and warms the JIT.
  for (let frame = 0; frame < WARM_UP_FRAMES; frame += SLICE_FRAMES) {
    band.read(frame, SLICE_FRAMES);
    await yieldIfDue();
  }
  return band;
}

/**
 * Plays a Course and follows what is heard.
 * @param {{from: object, countIn?: boolean, band?: object}} start `band` is the result of `warmUp`
 *   for the same course and start, if there is one.
 * @param {object} listeners
 * @param {(bar: object, beat: number) => void} [listeners.onBeat]
 * @param {(heard: {notes: object[], mixer: object, zeroAt: number}) => void} [listeners.onHeard]
 *   After each bar, and for what was heard of the last. `zeroAt` is time 0 by `performance.now()`.
 * @param {(reason: string) => void} listeners.onEnd As for a stream.
 */
export function startRun({ samples, speaker }, course, start, { onBeat, onHeard, onEnd }) {
  let { mixer } = course.settings;
  let band, stream, timer;
  let shown = {};
  let reportedUntil = 0;
  let isOver = false;
  let loading = Promise.resolve();

  const secondsHeard = () => stream.position() / SAMPLE_RATE;

  function reportNotes(until) {
    const notes = band.takeNotes(reportedUntil, until);
    reportedUntil = until;
    if (notes.length)
      onHeard?.({ notes, mixer, zeroAt: performance.now() - secondsHeard() * 1000 });
  }

  function follow() {
    clearTimeout(timer);
    if (isOver) return;
    const time = secondsHeard() + DRAWING_SECONDS;
    const bar = band.barAt(time);
    const beatSeconds = getBeatSeconds(bar);
    const beatsGone = Math.max(0, Math.floor((time - bar.time) / beatSeconds));
    const waitMs = (bar.time + (beatsGone + 1) * beatSeconds - time) * 1000;
    timer = setTimeout(follow, Math.max(SHORTEST_WAIT_MS, Math.ceil(waitMs)));

    const beat = Math.min(beatsGone, bar.beats - 1);
    if (bar !== shown.bar) reportNotes(bar.time);
    else if (beat === shown.beat) return;
    shown = { bar, beat };
    onBeat?.(bar, beat);
  }

  function stop() {
    if (isOver) return;
    isOver = true;
    clearTimeout(timer);
    if (!stream) return;
    reportNotes(secondsHeard());
    stream.stop();
  }

  function end(reason) {
    if (isOver) return;
    stop();
    onEnd(reason);
  }

  /** Steps wait their turn, so a slow load cannot undo a later change. */
  function withSounds(settings, step) {
    loading = loading
      .then(() => loadSounds(samples, settings))
      .then((renderer) => isOver || step(renderer))
      .catch(() => end('failed'));
  }

  speaker.wake();
  withSounds(course.settings, (renderer) => {
    band = start.band ?? createLiveBand(renderer, course, start);
    stream = startStream(speaker, band, { onProgress: follow, onEnd: end });
  });

  return {
    stop,
    /** Goes on with a new `{song, settings, key}`, and from `measure` if that is given. */
    change: (wanted, measure) =>
      withSounds(wanted.settings, () => {
        mixer = wanted.settings.mixer;
        stream.revise((frame) => band.change(frame, wanted, measure));
      }),
  };
}
